import type { ComponentProps, ReactElement } from 'react';
import { Typography } from '../text/Typography';

const LINE_HEIGHT_RATIO = 1.3;
/** Confirmation's text is large to begin with and must fit without scrolling. */
const MAX_CONFIRMATION_FONT_SCALE = 1.2;

interface DisplayTextProps extends ComponentProps<typeof Typography> {
  fontSize: number;
}

/** Centred text whose size comes from the window. */
export function DisplayText({
  fontSize,
  style,
  ...typographyProps
}: DisplayTextProps): ReactElement {
  return (
    <Typography
      align="center"
      maxFontSizeMultiplier={MAX_CONFIRMATION_FONT_SCALE}
      {...typographyProps}
      style={[
        { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
        style,
      ]}
    />
  );
}
