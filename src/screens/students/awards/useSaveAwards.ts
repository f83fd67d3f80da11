import chunk from 'lodash/chunk';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { requestSync } from '../../../redux/actions';
import { useGymId, useStoreDispatch } from '../../../redux/hooks';
import { hasFailureCode } from '../../../services/api/api-failure';
import { useCreateAwardsMutation } from '../../../services/api/staff-api.generated';
import type { ApiErrorCode } from '../../../types/api';
import type { PlannedAward } from '../../../utils/awards';

/** Refusals of an award that was planned from an outdated snapshot. */
const OUTDATED_AWARD_CODES: ApiErrorCode[] = [
  'max_stripes_reached',
  'unknown_belt',
  'id_conflict',
  'invalid_input',
  'not_found',
];

interface SaveAwards {
  save(awards: PlannedAward[]): Promise<void>;
  isPending: boolean;
  errorMessage?: string;
}

export function useSaveAwards(
  onSaved: (awards: PlannedAward[]) => void,
): SaveAwards {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const gymId = useGymId();
  const [createAwards] = useCreateAwardsMutation();

  const { run, isPending, error } = useAsyncAction(
    async (awards: PlannedAward[]) => {
      const newAwards = awards.map(({ id, studentId, kind, belt }) => ({
        id,
        studentId,
        kind,
        toBeltId: kind === 'belt' ? belt.id : undefined,
      }));
      for (const batch of chunk(newAwards, API_LIMITS.batchMaxSize)) {
        await createAwards({
          gymId,
          createAwardsRequest: { awards: batch },
        }).unwrap();
      }
      onSaved(awards);
    },
  );
  const failureMessage = useFailureMessage(error);
  const isOutdated = OUTDATED_AWARD_CODES.some(code =>
    hasFailureCode(error, code),
  );

  // Staff are asked to check the rank again, so the snapshot must catch up.
  useEffect(() => {
    if (isOutdated) {
      void dispatch(requestSync());
    }
  }, [dispatch, isOutdated]);

  return {
    save: run,
    isPending,
    errorMessage: isOutdated ? t('students.award.outdated') : failureMessage,
  };
}
