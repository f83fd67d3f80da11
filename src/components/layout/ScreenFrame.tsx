import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../hooks/useTheme';

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];
const EDGES_BESIDE_RAIL: Edge[] = ['top', 'right', 'bottom'];
const EDGES_ABOVE_TABS: Edge[] = ['top', 'right', 'left'];

interface ScreenFrameProps {
  /** The tab bar or the rail already covers one edge's inset. */
  isInTab?: boolean;
  children: ReactNode;
}

/** The root of a screen: keeps its content clear of system bars and the keyboard. */
export function ScreenFrame({
  isInTab = false,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const tabEdges = isTablet ? EDGES_BESIDE_RAIL : EDGES_ABOVE_TABS;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView edges={isInTab ? tabEdges : ALL_EDGES} style={styles.frame}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
