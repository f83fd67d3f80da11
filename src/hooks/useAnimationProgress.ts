import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useAdapters } from './useAdapters';
import { useReducedMotion } from './useReducedMotion';

/** Rises linearly from 0 to 1 after mounting. With reduced motion it is 1 from the start. */
export function useAnimationProgress(durationMs: number): Animated.Value {
  const { hasNativeAnimationDriver } = useAdapters();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: hasNativeAnimationDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs, isMotionReduced, hasNativeAnimationDriver]);

  return progress;
}
