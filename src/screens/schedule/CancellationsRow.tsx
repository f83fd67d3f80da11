import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';

interface CancellationsRowProps {
  upcomingCount: number;
  onPress(): void;
}

export function CancellationsRow({
  upcomingCount,
  onPress,
}: CancellationsRowProps): ReactElement {
  const { t } = useTranslation();
  const hasUpcoming = upcomingCount > 0;
  return (
    <RowGroup>
      <ListRow
        icon={CalendarOff}
        iconColor={hasUpcoming ? 'warning' : 'textMuted'}
        title={t('schedule.cancellations.title')}
        subtitle={
          hasUpcoming
            ? t('schedule.cancellations.upcoming', { count: upcomingCount })
            : t('schedule.cancellations.hint')
        }
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
