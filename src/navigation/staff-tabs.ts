import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { StaffTabName } from '../types/navigation';

export const STAFF_TABS = [
  {
    name: 'AttendanceTab',
    labelKey: 'common.tabs.attendance',
    icon: ClipboardCheck,
  },
  { name: 'StudentsTab', labelKey: 'common.tabs.students', icon: Users },
  { name: 'ScheduleTab', labelKey: 'common.tabs.schedule', icon: CalendarDays },
  { name: 'SettingsTab', labelKey: 'common.tabs.settings', icon: Settings },
] as const satisfies {
  name: StaffTabName;
  labelKey: string;
  icon: LucideIcon;
}[];
