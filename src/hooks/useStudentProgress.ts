import { useStoreSelector } from '../redux/hooks';
import {
  selectBeltsById,
  selectClassCount,
  selectGym,
  selectStudentsById,
} from '../redux/selectors';
import type { Belt, Student } from '../types/api';
import { computeProgress, type Progress } from '../utils/progress';

export interface StudentProgress {
  student: Student;
  belt: Belt;
  progress: Progress;
}

/** Includes this device's unsynced check-ins. Null when the student has been deleted. */
export function useStudentProgress(studentId: string): StudentProgress | null {
  const gym = useStoreSelector(selectGym);
  const student = useStoreSelector(
    state => selectStudentsById(state)[studentId],
  );
  const belt = useStoreSelector(
    state => student && selectBeltsById(state)[student.beltId],
  );
  const classCount = useStoreSelector(state =>
    selectClassCount(state, studentId),
  );
  if (!gym || !student || !belt) {
    return null;
  }
  return {
    student,
    belt,
    progress: computeProgress({ student, belt, gym, classCount }),
  };
}
