import max from 'lodash/max';
import { useEffect, useState } from 'react';
import { useScheduleState } from '../../../hooks/useScheduleState';
import { requestSync } from '../../../redux/actions';
import {
  useGymId,
  useStoreDispatch,
  useStoreSelector,
} from '../../../redux/hooks';
import {
  selectCancellations,
  selectSlots,
  selectSnapshotSessions,
  selectSyncStatus,
} from '../../../redux/selectors';
import { useListSessionsQuery } from '../../../services/api/staff-api.generated';
import type { SessionSummary } from '../../../types/api';
import {
  getDayPage,
  isDateCached,
  listCachedSessions,
  type DayPage,
} from '../../../utils/attendance-days';
import { getGymInstantMs } from '../../../utils/gym-time';

export interface AttendanceDayView {
  date: string;
  today: string;
  /** Today, or tomorrow once a window has opened before midnight. */
  latestDate: string;
  page: DayPage;
  /** Undefined until they have loaded. */
  sessions: SessionSummary[] | undefined;
  /** The class that was open when `date` was shown, or else the last one that had started. */
  currentSession: SessionSummary | undefined;
  openSessionIds: string[];
  datesWithCheckIns: string[];
  /** The nearest earlier date that has a class. */
  previousClassDate: string | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): void;
  selectDate(date: string): void;
}

/** A check-in that has just been sent is in neither the queue nor the snapshot until the next refresh. */
function useRefreshAfterSending(): void {
  const dispatch = useStoreDispatch();
  const isQueueSent = useStoreSelector(
    state => selectSyncStatus(state).pendingOperationCount === 0,
  );
  useEffect(() => {
    if (isQueueSent) {
      void dispatch(requestSync());
    }
  }, [dispatch, isQueueSent]);
}

export function useAttendanceDay(): AttendanceDayView {
  useRefreshAfterSending();
  const gymId = useGymId();
  const { today, nowMs, timeZone, openClasses } = useScheduleState();
  const slots = useStoreSelector(selectSlots);
  const cancellations = useStoreSelector(selectCancellations);
  const snapshotSessions = useStoreSelector(selectSnapshotSessions);
  const [date, setDate] = useState(openClasses[0]?.date ?? today);
  const [currentSessionId, setCurrentSessionId] = useState<string>();

  const latestDate =
    max([today, date, ...openClasses.map(openClass => openClass.date)]) ??
    today;
  const page = getDayPage(date, latestDate);
  const { currentData, error, isFetching, refetch } = useListSessionsQuery({
    gymId,
    from: page.from,
    to: page.to,
  });
  const pageSessions = currentData?.sessions ?? [];
  const sessions = isDateCached(date, today)
    ? listCachedSessions(date, {
        slots,
        cancellations,
        sessions: snapshotSessions,
      })
    : currentData?.sessions.filter(session => session.date === date);

  const openSessionIds = openClasses.map(openClass => openClass.sessionId);
  const startedSessions = sessions?.filter(
    ({ cancelled, startTime }) =>
      !cancelled && getGymInstantMs(date, startTime, timeZone) <= nowMs,
  );
  const currentSession =
    sessions?.find(({ id }) => id === currentSessionId) ??
    sessions?.find(({ id }) => openSessionIds.includes(id)) ??
    startedSessions?.at(-1);
  // Kept once shown, so that the next class never replaces it under an open form.
  if (currentSession && currentSession.id !== currentSessionId) {
    setCurrentSessionId(currentSession.id);
  }

  return {
    date,
    today,
    latestDate,
    page,
    sessions,
    currentSession,
    openSessionIds,
    datesWithCheckIns: pageSessions
      .filter(session => session.checkInCount > 0)
      .map(session => session.date),
    previousClassDate:
      pageSessions.find(session => session.date < date)?.date ??
      currentData?.previousDate ??
      undefined,
    error,
    isFetching,
    refetch,
    selectDate: selectedDate =>
      setDate(selectedDate < latestDate ? selectedDate : latestDate),
  };
}
