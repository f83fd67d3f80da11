import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';

interface SplitPaneProps {
  list: ReactNode;
  detail: ReactNode;
}

/** The two panes of a tablet screen. */
export function SplitPane({ list, detail }: SplitPaneProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>{list}</View>
      <View style={styles.detailPane}>{detail}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '42%',
    minWidth: 320,
    maxWidth: 440,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  detailPane: { flex: 1 },
}));
