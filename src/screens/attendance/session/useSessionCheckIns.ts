import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useScheduleState } from '../../../hooks/useScheduleState';
import { useGymId, useStoreSelector } from '../../../redux/hooks';
import {
  selectPendingCheckIns,
  selectPendingOperations,
  selectSnapshotSessions,
} from '../../../redux/selectors';
import { useListSessionCheckInsQuery } from '../../../services/api/staff-api.generated';
import type { Session, SessionCheckIn } from '../../../types/api';
import { isDateCached } from '../../../utils/attendance-days';

/** A check-in from the cache or the queue has only the required fields. */
export type CheckInEntry = Pick<
  SessionCheckIn,
  'id' | 'studentId' | 'createdAt'
> &
  Partial<SessionCheckIn> & { isPending?: boolean };

export interface SessionCheckIns {
  /** The latest first. Undefined until they have loaded. */
  activeEntries: CheckInEntry[] | undefined;
  removedEntries: CheckInEntry[];
  timeZone: string;
  /** Today's classes mark the students who are due an award. */
  isCurrent: boolean;
  error: unknown;
  isFetching: boolean;
  refetch(): void;
}

/** The server's list, or the cache until that arrives, plus this device's unsent check-ins. */
export function useSessionCheckIns({
  id: sessionId,
  date,
}: Session): SessionCheckIns {
  const gymId = useGymId();
  const { today, timeZone } = useScheduleState();
  const { currentData, error, isFetching, refetch } =
    useListSessionCheckInsQuery(
      { gymId, sessionId },
      { refetchOnMountOrArgChange: true },
    );
  const cachedSession = useStoreSelector(state =>
    selectSnapshotSessions(state).find(({ id }) => id === sessionId),
  );
  const pendingCheckIns = useStoreSelector(state =>
    selectPendingCheckIns(state, sessionId),
  );
  const pendingOperations = useStoreSelector(selectPendingOperations);
  const undoneIds = pendingOperations
    .filter(({ type }) => type === 'undo')
    .map(({ checkInId }) => checkInId);

  const isLoaded = currentData !== undefined || isDateCached(date, today);
  const savedEntries: CheckInEntry[] =
    currentData?.checkIns ?? cachedSession?.checkIns ?? [];
  const [removedEntries, savedActiveEntries] = partition(
    savedEntries.filter(({ id }) => !undoneIds.includes(id)),
    entry => entry.status === 'removed',
  );
  const savedStudentIds = new Set(
    savedActiveEntries.map(entry => entry.studentId),
  );
  const pendingEntries = pendingCheckIns
    .filter(({ studentId }) => !savedStudentIds.has(studentId))
    .map(({ checkInId, studentId, createdAt }) => ({
      id: checkInId,
      studentId,
      createdAt,
      isPending: true,
    }));

  return {
    activeEntries: isLoaded
      ? sortBy(
          [...savedActiveEntries, ...pendingEntries],
          entry => entry.createdAt,
        ).reverse()
      : undefined,
    removedEntries,
    timeZone,
    isCurrent: date >= today,
    error,
    isFetching,
    refetch,
  };
}
