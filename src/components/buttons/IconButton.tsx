import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADIUS } from '../../themes/metrics';
import { BUTTON_COLORS, type ButtonVariant } from './button-colors';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  icon: LucideIcon;
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  variant = 'plain',
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon size={20} color={colors[foreground]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
