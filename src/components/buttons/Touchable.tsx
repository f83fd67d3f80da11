import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useActivityReporter } from '../../hooks/useIdleTimeout';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../themes/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with pressed and disabled feedback. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const reportActivity = useActivityReporter();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={event => {
        // A screen reader activates a button without a touch.
        reportActivity();
        onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
