import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  ALREADY_CHECKED_IN_DURATION_MS,
  CONFIRMATION_DURATION_MS,
} from '../constants/kiosk';
import { UNDO_TIMEOUT_MS } from '../constants/sync';
import { checkInStudent, undoCheckIn } from '../redux/actions';
import { useStoreDispatch } from '../redux/hooks';
import { selectIsCheckedIn } from '../redux/selectors';
import type { LocalCheckIn } from '../redux/thunks/check-in-thunks';
import type { StoreState } from '../redux/types';
import { reportError } from '../services/report-error';
import type { Student } from '../types/api';
import type { ClassOccurrence } from '../utils/class-windows';
import { splitName } from '../utils/names';
import { useExpiringState } from './useExpiringState';
import { useTapGuard } from './useTapGuard';
import { useToast } from './useToast';

export interface CheckInResult {
  student: Student;
  occurrence: ClassOccurrence;
  /** Null when the student was already checked in. */
  checkIn: LocalCheckIn | null;
}

export interface UndoOffer {
  checkInId: string;
  firstName: string;
}

export interface CheckInFlow {
  /** What Confirmation or Already Checked In shows, or null on Kiosk Home. */
  result: CheckInResult | null;
  undoOffer: UndoOffer | null;
  checkIn(student: Student, occurrence: ClassOccurrence): void;
  /** Checks the student on screen in to another class, in place of a check-in that was just made. */
  acceptClassOffer(occurrence: ClassOccurrence): void;
  undo(): void;
  dismiss(): void;
}

/** What follows a tap on a name. `onResult` is called each time a result is shown. */
export function useCheckInFlow(
  openClasses: ClassOccurrence[],
  onResult: () => void,
): CheckInFlow {
  const { t } = useTranslation();
  const store = useStore<StoreState>();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const runUnlessGuarded = useTapGuard();
  const result = useExpiringState<CheckInResult>();
  const undoOffer = useExpiringState<UndoOffer>();

  function runStorageWrite(failureMessage: string, write: () => void): void {
    runUnlessGuarded(() => {
      try {
        write();
      } catch (error) {
        reportError('Storing a kiosk operation failed', error);
        showToast(failureMessage, 'error');
      }
    });
  }

  function recordCheckIn(student: Student, occurrence: ClassOccurrence): void {
    const { sessionId } = occurrence;
    undoOffer.clearValue();
    if (selectIsCheckedIn(store.getState(), sessionId, student.id)) {
      result.setValue(
        { student, occurrence, checkIn: null },
        ALREADY_CHECKED_IN_DURATION_MS,
      );
    } else {
      const checkIn = dispatch(
        checkInStudent({ studentId: student.id, sessionId }),
      );
      const { firstName } = splitName(student.displayName);
      result.setValue(
        { student, occurrence, checkIn },
        CONFIRMATION_DURATION_MS,
      );
      undoOffer.setValue(
        { checkInId: checkIn.checkInId, firstName },
        UNDO_TIMEOUT_MS,
      );
    }
    onResult();
  }

  /**
   * An early check-in has no tick until its class takes over, so its student may
   * tap again. That tap refers to the later class and must not count a second one.
   */
  function resolveTappedClass(
    student: Student,
    shownClass: ClassOccurrence,
  ): ClassOccurrence {
    const checkedInClass = openClasses.find(
      ({ startsAtMs, sessionId }) =>
        startsAtMs >= shownClass.startsAtMs &&
        selectIsCheckedIn(store.getState(), sessionId, student.id),
    );
    return checkedInClass ?? shownClass;
  }

  function acceptClassOffer(occurrence: ClassOccurrence): void {
    const previousResult = result.value;
    if (!previousResult) {
      return;
    }
    runStorageWrite(t('kiosk.checkInNotSaved'), () => {
      // The new check-in is stored first, so a failure in between never leaves the student with none.
      recordCheckIn(previousResult.student, occurrence);
      if (previousResult.checkIn) {
        dispatch(undoCheckIn(previousResult.checkIn.checkInId));
      }
    });
  }

  function undo(): void {
    const offer = undoOffer.value;
    if (!offer) {
      return;
    }
    runStorageWrite(t('kiosk.undoNotSaved'), () => {
      dispatch(undoCheckIn(offer.checkInId));
      undoOffer.clearValue();
      result.clearValue();
      showToast(t('kiosk.undone', { name: offer.firstName }));
    });
  }

  return {
    result: result.value,
    undoOffer: undoOffer.value,
    checkIn: (student, occurrence) =>
      runStorageWrite(t('kiosk.checkInNotSaved'), () =>
        recordCheckIn(student, resolveTappedClass(student, occurrence)),
      ),
    acceptClassOffer,
    undo,
    dismiss: () => runUnlessGuarded(result.clearValue),
  };
}
