import { createNativeStackNavigator } from '@react-navigation/native-stack';
import sortBy from 'lodash/sortBy';
import type { ReactElement, ReactNode } from 'react';
import { useGymOpening } from '../hooks/useGymOpening';
import { useStoreSelector } from '../redux/hooks';
import {
  selectAuthStatus,
  selectIsFirstSetup,
  selectIsOwner,
  selectIsSignInRequired,
  selectIsStaffUnlocked,
} from '../redux/selectors';
import type { StoreState } from '../redux/types';
import { SignInAgainScreen } from '../screens/auth/SignInAgainScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { KioskHomeScreen } from '../screens/kiosk/KioskHomeScreen';
import { StaffPinScreen } from '../screens/lock/StaffPinScreen';
import { GymSetupScreen } from '../screens/setup/GymSetupScreen';
import type { RootStackParamList } from '../types/navigation';
import { StaffTabsNavigator } from './StaffTabsNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const KIOSK_SCREENS = (
  <>
    <Stack.Screen name="KioskHome" component={KioskHomeScreen} />
    <Stack.Screen name="StaffPin" component={StaffPinScreen} />
  </>
);

const STAFF_SCREENS = [
  <Stack.Screen
    key="StaffTabs"
    name="StaffTabs"
    component={StaffTabsNavigator}
  />,
  <Stack.Screen key="GymSetup" name="GymSetup" component={GymSetupScreen} />,
  <Stack.Screen
    key="SignInAgain"
    name="SignInAgain"
    component={SignInAgainScreen}
  />,
];

function selectFirstStaffRoute(
  state: StoreState,
  isUnscheduledSignIn: boolean,
): keyof RootStackParamList {
  if (selectIsSignInRequired(state)) {
    return 'SignInAgain';
  }
  const needsSetup =
    selectIsFirstSetup(state) || (isUnscheduledSignIn && selectIsOwner(state));
  return needsSetup ? 'GymSetup' : 'StaffTabs';
}

/**
 * Only the screens of the current state exist, so no gesture or action reaches
 * a staff screen while it is locked. A change of state opens the first of them.
 */
export function RootStack(): ReactElement {
  const { phase, openGym } = useGymOpening();
  const authStatus = useStoreSelector(selectAuthStatus);
  const isStaffUnlocked = useStoreSelector(selectIsStaffUnlocked);
  const firstStaffRoute = useStoreSelector(state =>
    selectFirstStaffRoute(state, phase === 'unscheduled'),
  );

  function renderScreens(): ReactNode {
    if (authStatus !== 'signedIn' || phase === 'loading') {
      return (
        <Stack.Screen name="SignIn">
          {() => <SignInScreen onOpenGym={openGym} />}
        </Stack.Screen>
      );
    }
    return isStaffUnlocked
      ? sortBy(STAFF_SCREENS, screen => screen.key !== firstStaffRoute)
      : KIOSK_SCREENS;
  }

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        gestureEnabled: false,
        animation: 'fade',
        animationDuration: 200,
        autoHideHomeIndicator: authStatus === 'signedIn' && !isStaffUnlocked,
      }}
    >
      {renderScreens()}
    </Stack.Navigator>
  );
}
