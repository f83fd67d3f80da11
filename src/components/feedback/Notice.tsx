import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../themes/metrics';
import { STATUS_COLORS, type StatusTone } from '../../themes/palettes';
import {
  FONTS,
  MAX_FONT_SCALE,
  MAX_HEADER_FONT_SCALE,
} from '../../themes/typography';
import type { ButtonAction } from '../buttons/PillButton';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface NoticeProps {
  message: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  action?: ButtonAction;
  /** The notice does not scroll with the content, so its font scale is limited. */
  isPinned?: boolean;
}

/** An inline message that stays for as long as its cause does. */
export function Notice({
  message,
  tone = 'warning',
  icon: Icon = CircleAlert,
  action,
  isPinned = false,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_COLORS[tone];
  const { hasLargeText } = useLayout();
  const maxFontScale = isPinned ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE;
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon size={18} color={colors[foreground]} />
      <View style={[styles.content, !hasLargeText && styles.contentRow]}>
        <Typography
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={maxFontScale}
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.message, !hasLargeText && styles.messageInRow]}
        >
          {message}
        </Typography>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Typography
              variant="label"
              color={foreground}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.actionLabel}
            >
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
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
  content: { flex: 1 },
  contentRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  messageInRow: { flex: 1 },
  message: { paddingVertical: SPACING.md, fontFamily: FONTS.medium },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
