import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { BELT_COLORS } from '../../themes/palettes';
import { getRankBarColor, type BeltAppearance } from './belt-appearance';

interface MiniBeltProps {
  belt: BeltAppearance;
  stripes: number;
}

/** The belt on a tile or a row. It is decorative: the parent's label names the rank. */
export const MiniBelt = memo(function MiniBeltContent({
  belt,
  stripes,
}: MiniBeltProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.belt, { backgroundColor: belt.colorHex }]}>
      {belt.accentColorHex && (
        <View
          style={[styles.centerBand, { backgroundColor: belt.accentColorHex }]}
        />
      )}
      {belt.maxStripes > 0 && (
        <View
          style={[styles.rankBar, { backgroundColor: getRankBarColor(belt) }]}
        >
          {range(stripes).map(index => (
            <View key={index} style={styles.tape} />
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  belt: {
    width: 74,
    height: 12,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: 8,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.beltOutline,
  },
  centerBand: { position: 'absolute', top: 3, bottom: 3, left: 0, right: 0 },
  rankBar: { width: 27, flexDirection: 'row', gap: 3, paddingLeft: 3 },
  tape: { width: 3, backgroundColor: BELT_COLORS.tape },
}));
