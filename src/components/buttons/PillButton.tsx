import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../../themes/metrics';
import { Typography } from '../text/Typography';
import { BUTTON_COLORS, type ButtonVariant } from './button-colors';
import { Touchable } from './Touchable';

export interface ButtonAction {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
}

interface PillButtonProps extends ButtonAction {
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  icon: Icon,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
}: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {!isLoading && Icon && <Icon size={20} color={colors[foreground]} />}
      <Typography
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 112,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compactButton: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
