import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UNDO_TIMEOUT_MS } from '../../constants/sync';
import { useAnimationProgress } from '../../hooks/useAnimationProgress';
import { useKioskLayout } from '../../hooks/useKioskLayout';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../themes/metrics';
import { FONTS, MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface UndoButtonProps {
  firstName: string;
  onPress(): void;
}

/** Lies over both Confirmation and the footer, so it stays in place when Confirmation closes. */
export function UndoButton({
  firstName,
  onPress,
}: UndoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const { footerHeight } = useKioskLayout();
  const elapsed = useAnimationProgress(UNDO_TIMEOUT_MS);
  const remaining = elapsed.interpolate({
    inputRange: [0, 1],
    outputRange: [1, 0],
  });

  return (
    <View
      style={[
        styles.container,
        { bottom: insets.bottom, height: footerHeight },
      ]}
    >
      <Touchable
        onPress={() => onPress()}
        style={[styles.button, isShort && styles.shortButton]}
      >
        <Typography
          variant="subheading"
          color="onOverlayMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          style={styles.question}
        >
          {t('kiosk.notYou', { name: firstName })}
        </Typography>
        <Undo2 size={22} color={colors.onOverlay} />
        <Typography
          variant="subheading"
          color="onOverlay"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {t('kiosk.undo')}
        </Typography>
        <Animated.View
          style={[styles.countdown, { transform: [{ scaleX: remaining }] }]}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  button: {
    height: 56,
    maxWidth: 328,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.overlaySurface,
    overflow: 'hidden',
  },
  shortButton: { height: MIN_TOUCH_TARGET },
  question: { flexShrink: 1, fontFamily: FONTS.regular },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
}));
