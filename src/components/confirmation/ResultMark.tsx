import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';
import { applyOpacity } from '../../utils/colors';

interface ResultMarkProps {
  size: number;
  isNewCheckIn: boolean;
  entrance: Animated.Value;
}

export function ResultMark({
  size,
  isNewCheckIn,
  entrance,
}: ResultMarkProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = isNewCheckIn ? Check : CheckCheck;
  const scale = entrance.interpolate({
    inputRange: [0, 0.3, 0.5, 1],
    outputRange: [0.6, 1.08, 1, 1],
  });
  return (
    <Animated.View
      style={[
        styles.halo,
        {
          width: size,
          height: size,
          padding: size * 0.115,
          transform: [{ scale }],
        },
      ]}
    >
      <View style={[styles.disc, isNewCheckIn && styles.filledDisc]}>
        <Icon
          size={size * 0.46}
          strokeWidth={2.75}
          color={isNewCheckIn ? colors.onAccent : colors.accentText}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  halo: {
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.accent, 0.18),
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  filledDisc: { backgroundColor: colors.accent },
}));
