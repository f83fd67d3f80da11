import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoMatchState } from '../../../components/students/NoMatchState';
import { searchRoster } from '../../../utils/names';
import type {
  StudentFilter,
  StudentSummary,
} from '../../../utils/student-filters';

const FILTER_ICONS: Record<StudentFilter, LucideIcon> = {
  active: Users,
  ready: Award,
  absent: CalendarCheck,
  inactive: UserX,
};

interface EmptyFilterProps {
  lists: Record<StudentFilter, StudentSummary[]>;
  filter: StudentFilter;
  query: string;
  onChangeFilter(filter: StudentFilter): void;
}

/** Stands in for the rows, and leads to matches that the current filter hides. */
export function EmptyFilter({
  lists,
  filter,
  query,
  onChangeFilter,
}: EmptyFilterProps): ReactElement {
  const { t } = useTranslation();
  if (query.trim() === '') {
    return (
      <EmptyState
        icon={FILTER_ICONS[filter]}
        tone="neutral"
        title={t(`students.empty.${filter}.title`)}
        message={t(`students.empty.${filter}.message`)}
      />
    );
  }
  return (
    <NoMatchState query={query}>
      {(['active', 'inactive'] as const).map(otherFilter => {
        const count = searchRoster(lists[otherFilter], query).length;
        return (
          count > 0 && (
            <PillButton
              key={otherFilter}
              label={t(`students.noMatch.show.${otherFilter}`, { count })}
              variant="secondary"
              onPress={() => onChangeFilter(otherFilter)}
            />
          )
        );
      })}
    </NoMatchState>
  );
}
