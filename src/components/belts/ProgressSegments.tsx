import range from 'lodash/range';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';
import { applyOpacity } from '../../utils/colors';

const MAX_SEGMENT_COUNT = 20;

interface ProgressSegmentsProps {
  classCount: number;
  requiredCount: number;
  /** From 0 to 1: how far the newest class has filled. */
  newestFill?: Animated.AnimatedInterpolation<number> | number;
}

/** One segment per class, or a continuous bar for many. It is decorative: nearby text has the numbers. */
export function ProgressSegments({
  classCount,
  requiredCount,
  newestFill = 1,
}: ProgressSegmentsProps): ReactElement {
  const styles = useStyles();
  const filledCount = Math.min(classCount, requiredCount);
  const newestMark = (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.newest,
        { transform: [{ scaleX: newestFill }] },
      ]}
    />
  );

  if (requiredCount > MAX_SEGMENT_COUNT) {
    return (
      <View style={styles.track}>
        {filledCount > 0 && (
          <View
            style={[
              styles.barFill,
              { width: `${(100 * filledCount) / requiredCount}%` },
            ]}
          >
            <View style={styles.barTip}>{newestMark}</View>
          </View>
        )}
      </View>
    );
  }
  return (
    <View style={styles.segments}>
      {range(1, requiredCount + 1).map(classNumber => (
        <View
          key={classNumber}
          style={[
            styles.track,
            styles.segment,
            classNumber < filledCount && styles.filled,
          ]}
        >
          {classNumber === filledCount && newestMark}
        </View>
      ))}
    </View>
  );
}

const BAR_HEIGHT = 12;

const useStyles = createStyleHook(colors => ({
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1 },
  track: {
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  filled: { backgroundColor: colors.accentMuted },
  barFill: {
    minWidth: BAR_HEIGHT,
    alignItems: 'flex-end',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
  },
  barTip: { width: 2 * BAR_HEIGHT, maxWidth: '100%', height: BAR_HEIGHT },
  newest: {
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentText,
    boxShadow: `0 0 14px ${applyOpacity(colors.accent, 0.55)}`,
    transformOrigin: 'left',
  },
}));
