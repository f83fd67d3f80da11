import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import { useTheme } from '../hooks/useTheme';
import { useStoreSelector } from '../redux/hooks';
import { selectAuthStatus } from '../redux/selectors';
import { IdleRelock } from '../screens/lock/IdleRelock';
import { KioskDeviceControl } from '../screens/lock/KioskDeviceControl';
import { RecoveryBoundary } from '../screens/lock/RecoveryBoundary';
import { reportError } from '../services/report-error';
import { createNavigationTheme } from './navigation-theme';
import { RootStack } from './RootStack';

export function RootNavigator(): ReactElement | null {
  const { splashScreen } = useAdapters();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isRestored = useStoreSelector(
    state => selectAuthStatus(state) !== 'restoring',
  );

  useEffect(() => {
    if (isRestored) {
      splashScreen
        .hide()
        .catch(error => reportError('Hiding the splash screen failed', error));
    }
  }, [isRestored, splashScreen]);

  if (!isRestored) {
    return null;
  }
  return (
    <>
      <KioskDeviceControl />
      <RecoveryBoundary>
        <IdleRelock>
          <NavigationContainer theme={navigationTheme}>
            <RootStack />
          </NavigationContainer>
        </IdleRelock>
      </RecoveryBoundary>
    </>
  );
}
