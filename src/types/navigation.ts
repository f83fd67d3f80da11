import type { NavigatorScreenParams } from '@react-navigation/native';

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
  GymSetup: undefined;
  StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
};
