import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { IconCircle } from '../../components/feedback/IconCircle';
import { CORNER_HOLD_DURATION_MS } from '../../constants/staff-lock';
import { useAdapters } from '../../hooks/useAdapters';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { RootNavigation } from '../../types/navigation';

const CORNER_SIZE = 88;
/** A finger drifts during a long hold, and the default of 10 would cancel it. */
const MAX_DRIFT_DISTANCE = 50;

/** The lock icon appears after a third of the hold, so that a passing touch reveals nothing. */
function HoldIndicator({
  progress,
}: {
  progress: Animated.Value;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = progress.interpolate({
    inputRange: [0, 0.33, 0.45, 1],
    outputRange: [0, 0, 1, 1],
  });
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 1 : 0.4, 1],
  });
  return (
    <Animated.View style={{ opacity, transform: [{ scale }] }}>
      <IconCircle icon={Lock} size={72} />
    </Animated.View>
  );
}

/** The hidden entry to the staff area, over the top-left corner of its parent. */
export function StaffCorner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { hasNativeAnimationDriver } = useAdapters();
  const [progress] = useState(() => new Animated.Value(0));

  function openPinPad(): void {
    navigation.navigate('StaffPin');
  }

  const longPress = useLongPressGesture({
    testID: 'staff-corner',
    minDuration: CORNER_HOLD_DURATION_MS,
    maxDistance: MAX_DRIFT_DISTANCE,
    shouldCancelWhenOutside: false,
    onBegin: () =>
      Animated.timing(progress, {
        toValue: 1,
        duration: CORNER_HOLD_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: hasNativeAnimationDriver,
      }).start(),
    onActivate: openPinPad,
    onFinalize: () => progress.setValue(0),
  });

  return (
    <GestureDetector gesture={longPress}>
      <View
        accessible
        role="button"
        aria-label={t('access.corner.label')}
        accessibilityActions={[
          { name: 'activate', label: t('access.corner.action') },
        ]}
        onAccessibilityAction={openPinPad}
        onAccessibilityTap={openPinPad}
        testID="staff-corner"
        style={styles.corner}
      >
        <HoldIndicator progress={progress} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: 1,
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
