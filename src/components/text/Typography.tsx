import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { Palette } from '../../themes/palettes';
import {
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../themes/typography';

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: MAX_DISPLAY_FONT_SCALE,
  heading: MAX_HEADER_FONT_SCALE,
};

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
