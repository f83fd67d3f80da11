import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useStoreSelector } from '../../../redux/hooks';
import {
  selectBelts,
  selectBeltsById,
  selectClassCount,
  selectGym,
  selectOperations,
  selectRoster,
} from '../../../redux/selectors';
import type { StoreState } from '../../../redux/types';
import { getDueAward } from '../../../utils/awards';
import { computeProgress } from '../../../utils/progress';
import type { StudentSummary } from '../../../utils/student-filters';

/** Only a student with a queued operation can have a count that differs from the snapshot's. */
function selectLocalClassCounts(state: StoreState): Record<string, number> {
  return Object.fromEntries(
    selectOperations(state).map(({ payload: { studentId } }) => [
      studentId,
      selectClassCount(state, studentId),
    ]),
  );
}

/** Active and inactive students with their progress, in name order. */
export function useStudentSummaries(): StudentSummary[] {
  const gym = useStoreSelector(selectGym);
  const roster = useStoreSelector(selectRoster);
  const ladder = useStoreSelector(selectBelts);
  const beltsById = useStoreSelector(selectBeltsById);
  const localClassCounts = useStoreSelector(
    selectLocalClassCounts,
    shallowEqual,
  );

  return useMemo(
    () =>
      roster.flatMap(entry => {
        const { student } = entry;
        const belt = beltsById[student.beltId];
        if (!gym || !belt) {
          return [];
        }
        const classCount =
          localClassCounts[student.id] ?? student.classesSinceLastAward;
        const progress = computeProgress({ student, belt, gym, classCount });
        const dueAward = getDueAward(progress, belt, ladder);
        return { ...entry, belt, progress, dueAward };
      }),
    [gym, roster, ladder, beltsById, localClassCounts],
  );
}
