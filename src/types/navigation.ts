import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type StaffTabParamList = {
  AttendanceTab: undefined;
  StudentsTab: undefined;
  ScheduleTab: undefined;
  SettingsTab: undefined;
};

export type StaffTabName = keyof StaffTabParamList;

export type RootStackParamList = {
  SignIn: undefined;
  KioskHome: undefined;
  StaffPin: undefined;
  SignInAgain: undefined;
  GymSetup: { isEditing?: boolean } | undefined;
  StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;
