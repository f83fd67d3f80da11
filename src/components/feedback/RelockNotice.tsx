import Lock from 'lucide-react-native/icons/lock';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RelockCountdownContext } from '../../hooks/useRelockCountdown';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';
import { Typography } from '../text/Typography';

/**
 * Renders nothing until the idle staff area is about to lock. A modal covers
 * the root instance, so each modal mounts its own, inside its `ActivityView`.
 */
export function RelockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const secondsLeft = useContext(RelockCountdownContext);
  if (secondsLeft === null) {
    return null;
  }
  return (
    // It covers the screen, so the touch that dismisses it presses nothing beneath.
    <View style={[styles.overlay, { paddingTop: insets.top + SPACING.md }]}>
      <View style={styles.notice}>
        <Lock size={22} color={colors.warning} />
        <View style={styles.texts}>
          <Typography variant="bodyStrong" color="warning">
            {t('access.relock.title', { count: secondsLeft })}
          </Typography>
          <Typography variant="caption">
            {t('access.relock.message')}
          </Typography>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.backdrop,
  },
  notice: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  texts: { flex: 1 },
}));
