import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import type { Belt } from '../../types/api';
import { BeltBar } from '../belts/BeltBar';

/** The part of the belt that stays beyond the screen's edge, which hides its left corners. */
const OFFSCREEN_LENGTH = 24;
/** An ease-out curve as points, because the native driver cannot ease an interpolation. */
const SLIDE_TIMES = [0, 0.15, 0.3, 0.5, 0.7, 1];
const SLIDE_DISTANCES = [1, 0.52, 0.22, 0.04, 0, 0];

interface SlidingBeltProps {
  belt: Belt;
  stripes: number;
  height: number;
  length: number;
  entrance: Animated.Value;
}

/** Enters from the left edge. Its rank bar is on screen from the first frame. */
export function SlidingBelt({
  belt,
  stripes,
  height,
  length,
  entrance,
}: SlidingBeltProps): ReactElement {
  const translateX = entrance.interpolate({
    inputRange: SLIDE_TIMES,
    outputRange: SLIDE_DISTANCES.map(distance => -distance * length * 0.3),
  });
  return (
    <Animated.View
      style={[
        styles.belt,
        { width: length + OFFSCREEN_LENGTH, transform: [{ translateX }] },
      ]}
    >
      <BeltBar belt={belt} stripes={stripes} height={height} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  belt: { marginLeft: -OFFSCREEN_LENGTH },
});
