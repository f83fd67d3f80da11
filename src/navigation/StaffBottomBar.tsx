import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { createStyleHook } from '../hooks/useTheme';
import { StaffTabButtons } from './StaffTabButtons';

export function StaffBottomBar({
  state,
  navigation,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.bar}>
      <StaffTabButtons
        state={state}
        navigation={navigation}
        placement="bottom"
        isLabelBesideIcon={isShort}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
