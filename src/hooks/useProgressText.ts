import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../redux/hooks';
import { selectBelts } from '../redux/selectors';
import type { Belt } from '../types/api';
import { getNextAward } from '../utils/awards';
import type { Progress } from '../utils/progress';

/** Returns a function that words progress for staff: "8 of 10 classes", "Stripe due" or "Ready for promotion". */
export function useProgressText(): (progress: Progress, belt: Belt) => string {
  const { t } = useTranslation();
  const ladder = useStoreSelector(selectBelts);

  return (progress, belt) => {
    const nextAward = getNextAward(progress, belt, ladder);
    if (nextAward === null) {
      return t('students.progress.highestRank');
    }
    if (progress.kind === 'promotion' || progress.isAwardDue) {
      return t(`students.progress.due.${nextAward}`);
    }
    return t('common.classProgress', {
      classCount: progress.classCount,
      count: progress.requiredCount,
    });
  };
}
