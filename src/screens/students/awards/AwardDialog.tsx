import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BeltBar } from '../../../components/belts/BeltBar';
import { BeltPicker } from '../../../components/belts/BeltPicker';
import { Dialog } from '../../../components/dialogs/Dialog';
import { Typography } from '../../../components/text/Typography';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useStoreSelector } from '../../../redux/hooks';
import { selectBelts } from '../../../redux/selectors';
import { SPACING } from '../../../themes/metrics';
import type { AwardKind, Belt, Student } from '../../../types/api';
import { findNextBelt, planAward } from '../../../utils/awards';
import { useSaveAwards } from './useSaveAwards';

/** The student as they were when the dialog opened, so that a sync cannot turn a retry into a second award. */
export interface AwardRequest {
  kind: AwardKind;
  student: Student;
  belt: Belt;
}

interface AwardDialogProps extends AwardRequest {
  onClose(): void;
}

export function AwardDialog({
  kind,
  student,
  belt,
  onClose,
}: AwardDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatBeltName, formatRank } = useFormatters();
  const showToast = useToast();
  const ladder = useStoreSelector(selectBelts);
  const [newBeltId, setNewBeltId] = useState(
    kind === 'stripe' ? belt.id : (findNextBelt(belt, ladder)?.id ?? null),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const newBelt = ladder.find(({ id }) => id === newBeltId);
  const award = newBelt && planAward(student, kind, newBelt);
  const name = student.displayName;

  const { save, isPending, errorMessage } = useSaveAwards(() => {
    showToast(
      t(`students.award.done.${kind}`, {
        name,
        belt: newBelt && formatBeltName(newBelt.name),
      }),
    );
    onClose();
  });

  function submitAward(): void {
    setHasSubmitted(true);
    if (award) {
      void save([award]);
    }
  }

  return (
    <Dialog
      icon={Award}
      title={t(`students.award.title.${kind}`, { name })}
      message={t('students.award.message')}
      errorMessage={errorMessage}
      confirmLabel={t(`students.award.action.${kind}`)}
      isPending={isPending}
      onConfirm={submitAward}
      onClose={onClose}
    >
      {award && (
        <View style={styles.preview}>
          <BeltBar
            belt={award.belt}
            stripes={award.stripes}
            height={48}
            showsNextStripe={false}
          />
          {kind === 'stripe' && (
            <Typography variant="bodyStrong" align="center">
              {formatRank(award.belt.name, award.stripes)}
            </Typography>
          )}
        </View>
      )}
      {kind === 'belt' && (
        <BeltPicker
          label={t('students.award.newBelt')}
          error={hasSubmitted && !award ? t('students.chooseBelt') : undefined}
          belts={ladder.filter(({ id }) => id !== belt.id)}
          value={newBeltId}
          onChange={setNewBeltId}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
});
