import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { createStyleHook } from '../../hooks/useTheme';
import { BELT_COLORS } from '../../themes/palettes';
import { getRankBarColor, type BeltAppearance } from './belt-appearance';

const STITCH_COUNT = 6;
const SHADING_LOCATIONS = [0, 0.36, 0.4, 1];

/** Each length as a multiple of the belt's height. */
const PROPORTIONS = {
  cornerRadius: 0.1,
  tail: 0.55,
  rankBar: 1.87,
  rankBarPadding: 0.27,
  tape: 0.19,
};

interface BeltBarProps {
  belt: BeltAppearance;
  stripes: number;
  height: number;
  /** Draws the next stripe as a dashed outline. */
  showsNextStripe?: boolean;
}

/** The full-size belt, as wide as its parent. It is decorative: nearby text names the rank. */
export function BeltBar({
  belt,
  stripes,
  height,
  showsNextStripe = true,
}: BeltBarProps): ReactElement {
  const { Gradient } = useAdapters();
  const styles = useStyles();
  const borderRadius = Math.max(6, height * PROPORTIONS.cornerRadius);
  const tapeWidth = Math.round(height * PROPORTIONS.tape);
  const rankBarStyle = {
    width: Math.round(height * PROPORTIONS.rankBar),
    marginRight: Math.round(height * PROPORTIONS.tail),
    paddingLeft: Math.round(height * PROPORTIONS.rankBarPadding),
    gap: tapeWidth,
    backgroundColor: getRankBarColor(belt),
  };

  return (
    <View
      style={[
        styles.belt,
        { height, borderRadius, backgroundColor: belt.colorHex },
      ]}
    >
      {belt.accentColorHex && (
        <View
          style={[styles.centerBand, { backgroundColor: belt.accentColorHex }]}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.stitches]}>
        {range(STITCH_COUNT).map(index => (
          <View key={index} style={styles.stitch} />
        ))}
      </View>
      {belt.maxStripes > 0 && (
        <View style={[styles.rankBar, rankBarStyle]}>
          {range(stripes).map(index => (
            <View key={index} style={[styles.tape, { width: tapeWidth }]} />
          ))}
          {showsNextStripe && stripes < belt.maxStripes && (
            <View style={[styles.nextTape, { width: tapeWidth }]} />
          )}
        </View>
      )}
      <Gradient
        colors={BELT_COLORS.shading}
        locations={SHADING_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  belt: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  centerBand: {
    position: 'absolute',
    top: '33%',
    bottom: '33%',
    left: 0,
    right: 0,
  },
  stitches: { justifyContent: 'space-evenly' },
  stitch: { height: 1, backgroundColor: BELT_COLORS.stitch },
  rankBar: { flexDirection: 'row' },
  tape: { backgroundColor: BELT_COLORS.tape },
  nextTape: {
    marginVertical: 5,
    borderRadius: 3,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: BELT_COLORS.nextTapeOutline,
  },
  outline: { borderWidth: 1, borderColor: colors.beltOutline },
}));
