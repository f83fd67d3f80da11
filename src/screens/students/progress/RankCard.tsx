import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BeltBar } from '../../../components/belts/BeltBar';
import { ProgressSegments } from '../../../components/belts/ProgressSegments';
import { PillButton } from '../../../components/buttons/PillButton';
import { Card } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { useLayout } from '../../../hooks/useLayout';
import { useProgressText } from '../../../hooks/useProgressText';
import type { StudentProgress } from '../../../hooks/useStudentProgress';
import { useStoreSelector } from '../../../redux/hooks';
import { selectBelts } from '../../../redux/selectors';
import { SPACING } from '../../../themes/metrics';
import type { AwardKind } from '../../../types/api';
import { getNextAward } from '../../../utils/awards';
import type { GymDay } from '../../../utils/student-filters';
import { AwardDialog, type AwardRequest } from '../awards/AwardDialog';
import { describeLastAward } from '../describe-last-award';
import { CardHeading } from './CardHeading';

interface RankCardProps extends StudentProgress {
  day: GymDay;
}

export function RankCard({
  student,
  belt,
  progress,
  day,
}: RankCardProps): ReactElement {
  const { t } = useTranslation();
  const { isWideTablet } = useLayout();
  const describeProgress = useProgressText();
  const ladder = useStoreSelector(selectBelts);
  const [awardRequest, setAwardRequest] = useState<AwardRequest | null>(null);
  const nextAward = getNextAward(progress, belt, ladder);
  const goal = nextAward && progress.kind !== 'promotion' ? progress : null;

  function renderAwardButton(kind: AwardKind): ReactElement {
    return (
      <PillButton
        label={t(`students.award.action.${kind}`)}
        icon={kind === nextAward ? Award : undefined}
        variant={kind === nextAward ? 'primary' : 'secondary'}
        style={styles.button}
        onPress={() => setAwardRequest({ kind, student, belt })}
      />
    );
  }

  return (
    <Card>
      <BeltBar
        belt={belt}
        stripes={student.stripes}
        height={isWideTablet ? 56 : 48}
      />
      <CardHeading
        title={
          goal && !goal.isAwardDue
            ? t(`students.progress.classesLeft.${goal.kind}`, {
                count: goal.classesLeft,
              })
            : describeProgress(progress, belt)
        }
        isAccented={nextAward !== null && progress.isAwardDue}
        detail={
          goal
            ? t('students.progress.fraction', {
                classCount: goal.classCount,
                requiredCount: goal.requiredCount,
              })
            : t('common.classCount', { count: progress.classCount })
        }
      />
      {goal && (
        <ProgressSegments
          classCount={goal.classCount}
          requiredCount={goal.requiredCount}
        />
      )}
      <Typography variant="caption" color="textMuted">
        {describeLastAward(t, student, day)}
      </Typography>
      <View style={styles.buttons}>
        {nextAward === 'stripe' && renderAwardButton('stripe')}
        {ladder.length > 1 && renderAwardButton('belt')}
      </View>
      {awardRequest && (
        <AwardDialog {...awardRequest} onClose={() => setAwardRequest(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
