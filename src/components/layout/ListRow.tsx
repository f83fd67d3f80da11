import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';
import type { Palette } from '../../themes/palettes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Replaces the row's texts for a screen reader; needs `onPress`. */
  accessibilityLabel?: string;
  titleColor?: keyof Palette;
  subtitleColor?: keyof Palette;
  numberOfLines?: number;
  icon?: LucideIcon;
  iconColor?: keyof Palette;
  leading?: ReactNode;
  /** A belt, badge or labelled button: before `trailing`, or below the texts when they are large. */
  accessory?: ReactNode;
  /** Like `accessory`, must hold no button when the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Marks the row whose details fill the second pane. */
  isHighlighted?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  disabled?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  accessibilityLabel,
  titleColor,
  subtitleColor = 'textMuted',
  numberOfLines,
  icon: Icon,
  iconColor = 'textMuted',
  leading,
  accessory,
  trailing,
  hasChevron = false,
  isHighlighted = false,
  role = 'button',
  isChecked,
  disabled,
  onPress,
  style,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const rowStyle = [styles.row, isHighlighted && styles.highlightedRow, style];
  const content = (
    <>
      {Icon && <Icon size={20} color={colors[iconColor]} />}
      {leading}
      <View style={styles.texts}>
        <Typography
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={numberOfLines}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            color={subtitleColor}
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </Typography>
        ) : null}
        {hasLargeText && accessory ? (
          <View style={styles.stackedAccessory}>{accessory}</View>
        ) : null}
      </View>
      {!hasLargeText && accessory}
      {trailing}
      {hasChevron && <ChevronRight size={20} color={colors.textMuted} />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  highlightedRow: {
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
  stackedAccessory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
}));
