import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SnapshotPlaceholder } from '../../components/feedback/SnapshotPlaceholder';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { useLayout } from '../../hooks/useLayout';
import { useScheduleState } from '../../hooks/useScheduleState';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectCancellations,
  selectHasSnapshot,
  selectRoster,
  selectSlots,
} from '../../redux/selectors';
import type { StaffTabParamList } from '../../types/navigation';
import { listUpcomingCancellations } from '../../utils/cancellations';
import { getTimeZoneCity } from '../../utils/time-zones';
import { buildWeekSchedule } from '../../utils/week-schedule';
import { CancellationListSheet } from './CancellationListSheet';
import { CancellationsRow } from './CancellationsRow';
import { NextStepCard } from './NextStepCard';
import type { SlotTarget } from './slot-form';
import { SlotSheet } from './SlotSheet';
import { WeekBoard } from './WeekBoard';
import { WeekList } from './WeekList';

/** In points at a font scale of 1. Below it, seven columns would break class titles. */
const MIN_BOARD_WIDTH = 1000;

export function ScheduleTab({
  navigation,
}: BottomTabScreenProps<StaffTabParamList, 'ScheduleTab'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isWideTablet, width, fontScale } = useLayout();
  const hasSnapshot = useStoreSelector(selectHasSnapshot);
  const hasStudents = useStoreSelector(state => selectRoster(state).length > 0);
  const slots = useStoreSelector(selectSlots);
  const cancellations = useStoreSelector(selectCancellations);
  const { openClasses, today, timeZone } = useScheduleState();
  const [slotTarget, setSlotTarget] = useState<SlotTarget | null>(null);
  const [isListingCancellations, setIsListingCancellations] = useState(false);

  const hasSlots = slots.length > 0;
  const hasBoard = isWideTablet && width / fontScale >= MIN_BOARD_WIDTH;
  const Week = hasBoard ? WeekBoard : WeekList;
  const upcoming = listUpcomingCancellations(cancellations, slots, today);
  const addAction = {
    label: t('schedule.add'),
    icon: Plus,
    onPress: () => setSlotTarget({}),
  };
  const subtitle = t(
    isTablet ? 'schedule.classCountInCity' : 'schedule.classCount',
    {
      count: slots.length,
      city: getTimeZoneCity(timeZone),
    },
  );

  return (
    <ScreenFrame isInTab>
      <TabHeader
        title={t('common.tabs.schedule')}
        subtitle={hasSlots ? subtitle : undefined}
        mainAction={hasSlots ? addAction : undefined}
      >
        {hasSlots && hasBoard && (
          <PillButton
            label={t('schedule.cancellations.title')}
            icon={CalendarOff}
            variant="secondary"
            isCompact
            onPress={() => setIsListingCancellations(true)}
          />
        )}
      </TabHeader>
      <ScrollBody>
        {!hasSnapshot && <SnapshotPlaceholder />}
        {hasSnapshot && !hasSlots && (
          <EmptyState
            icon={CalendarDays}
            tone="accent"
            title={t('schedule.empty')}
            message={t('schedule.emptyHint')}
          >
            <PillButton {...addAction} />
          </EmptyState>
        )}
        {hasSlots && (
          <>
            {!hasStudents && (
              <NextStepCard
                onPress={() => navigation.navigate('StudentsTab')}
              />
            )}
            {!hasBoard && (
              <CancellationsRow
                upcomingCount={upcoming.length}
                onPress={() => setIsListingCancellations(true)}
              />
            )}
            <Week
              days={buildWeekSchedule({
                slots,
                cancellations,
                openClasses,
                today,
              })}
              onAdd={weekday => setSlotTarget({ weekday })}
              onEdit={slot => setSlotTarget({ slot })}
            />
          </>
        )}
      </ScrollBody>
      {slotTarget && (
        <SlotSheet
          target={slotTarget}
          today={today}
          onClose={() => setSlotTarget(null)}
        />
      )}
      {isListingCancellations && (
        <CancellationListSheet
          cancellations={upcoming}
          today={today}
          onClose={() => setIsListingCancellations(false)}
        />
      )}
    </ScreenFrame>
  );
}
