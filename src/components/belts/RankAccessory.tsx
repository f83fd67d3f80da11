import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';

/** Lays out a `MiniBelt` and its badge as the `accessory` of a `ListRow`. */
export function RankAccessory({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={hasLargeText ? styles.row : styles.column}>{children}</View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: 6 },
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
