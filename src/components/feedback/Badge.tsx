import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';
import { STATUS_COLORS, type StatusTone } from '../../themes/palettes';
import { MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';
import { Typography } from '../text/Typography';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: StatusTone;
  isSmall?: boolean;
}

export function Badge({
  label,
  icon: Icon,
  tone = 'neutral',
  isSmall = false,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        isSmall && styles.smallBadge,
        { backgroundColor: colors[background] },
      ]}
    >
      {Icon && <Icon size={isSmall ? 14 : 18} color={colors[foreground]} />}
      <Typography
        variant="label"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={[styles.label, isSmall && styles.smallLabel]}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
  smallBadge: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 12 },
});
