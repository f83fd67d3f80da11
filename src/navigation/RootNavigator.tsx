import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStoreSelector } from '../redux/hooks';
import { selectIsStaffUnlocked } from '../redux/selectors';
import { KioskHomeScreen } from '../screens/kiosk/KioskHomeScreen';
import type { RootStackParamList } from '../types/navigation';
import { StaffTabsNavigator } from './StaffTabsNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isStaffUnlocked = useStoreSelector(selectIsStaffUnlocked);
  return (
    <NavigationContainer theme={DarkTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isStaffUnlocked ? (
          <Stack.Screen name="StaffTabs" component={StaffTabsNavigator} />
        ) : (
          <Stack.Screen name="KioskHome" component={KioskHomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
