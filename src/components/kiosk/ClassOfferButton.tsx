import type { ReactElement } from 'react';
import { createStyleHook } from '../../hooks/useTheme';
import { useLayout } from '../../hooks/useLayout';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../../themes/metrics';
import { FONTS, MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface ClassOfferButtonProps {
  label: string;
  /** Emphasized after the label. */
  actionLabel?: string;
  onPress(): void;
}

/** Offers the other class while two check-in windows are open. */
export function ClassOfferButton({
  label,
  actionLabel,
  onPress,
}: ClassOfferButtonProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.button, isTablet && styles.tabletButton]}
    >
      <Typography
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
      {actionLabel ? (
        <Typography
          variant="bodyStrong"
          color="accentText"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {actionLabel}
        </Typography>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1.5,
    borderColor: colors.textDisabled,
  },
  tabletButton: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1, fontFamily: FONTS.medium },
}));
