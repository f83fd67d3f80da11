import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SplitLayoutProvider } from '../components/providers/SplitLayoutProvider';
import { useLayout } from '../hooks/useLayout';
import { useStoreSelector } from '../redux/hooks';
import { selectAccount, selectSlots } from '../redux/selectors';
import { AttendanceTab } from '../screens/attendance/AttendanceTab';
import { ScheduleTab } from '../screens/schedule/ScheduleTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { StudentsTab } from '../screens/students/StudentsTab';
import type { StaffTabParamList } from '../types/navigation';
import { StaffBottomBar } from './StaffBottomBar';
import { StaffRail } from './StaffRail';

const Tabs = createBottomTabNavigator<StaffTabParamList>();

function renderRail(props: BottomTabBarProps): ReactElement {
  return <StaffRail {...props} />;
}

function renderBottomBar(props: BottomTabBarProps): ReactElement {
  return <StaffBottomBar {...props} />;
}

export function StaffTabsNavigator(): ReactElement {
  const { isTablet } = useLayout();
  const hasSchedule = useStoreSelector(state => selectSlots(state).length > 0);
  const role = useStoreSelector(state => selectAccount(state)?.role);
  return (
    <SplitLayoutProvider>
      <Tabs.Navigator
        initialRouteName={hasSchedule ? 'AttendanceTab' : 'ScheduleTab'}
        backBehavior="history"
        detachInactiveScreens
        tabBar={isTablet ? renderRail : renderBottomBar}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isTablet ? 'left' : 'bottom',
        }}
      >
        <Tabs.Screen name="AttendanceTab" component={AttendanceTab} />
        <Tabs.Screen name="StudentsTab" component={StudentsTab} />
        <Tabs.Screen name="ScheduleTab" component={ScheduleTab} />
        <Tabs.Screen
          name="SettingsTab"
          component={SettingsTab}
          // A new key closes an owner's section when an instructor signs the device in again.
          navigationKey={role}
        />
      </Tabs.Navigator>
    </SplitLayoutProvider>
  );
}
