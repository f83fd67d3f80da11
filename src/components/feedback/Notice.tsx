import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../themes/metrics';
import { STATUS_COLORS, type StatusTone } from '../../themes/palettes';
import { FONTS } from '../../themes/typography';
import type { ButtonAction } from '../buttons/PillButton';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface NoticeProps {
  message: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  action?: ButtonAction;
}

/** An inline message that stays for as long as its cause does. */
export function Notice({
  message,
  tone = 'warning',
  icon: Icon = CircleAlert,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_COLORS[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon size={18} color={colors[foreground]} />
      <Typography
        variant="label"
        color={foreground}
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Typography>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Typography
            variant="label"
            color={foreground}
            style={styles.actionLabel}
          >
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
  },
  message: { flex: 1, paddingVertical: SPACING.md, fontFamily: FONTS.medium },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
