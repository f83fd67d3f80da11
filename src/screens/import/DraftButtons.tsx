import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { DiscardDialog } from '../../components/dialogs/DiscardDialog';
import type { ImportOutcomes, ImportStep } from './import-draft';
import type { ImportFlow } from './useImportFlow';

interface DraftButtonsProps {
  step: ImportStep;
  outcomes: ImportOutcomes;
  flow: ImportFlow;
}

export function DraftButtons({
  step,
  outcomes,
  flow,
}: DraftButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const rows = [...outcomes.added, ...outcomes.updated];
  const hasNothingToSave = step === 'review' && rows.length === 0;
  return (
    <>
      <PillButton
        isCompact={!hasNothingToSave}
        variant={hasNothingToSave ? 'secondary' : 'plain'}
        label={t('imports.startOver')}
        disabled={flow.isPending}
        onPress={
          hasNothingToSave ? flow.startOver : () => setIsConfirmingDiscard(true)
        }
      />
      {step !== 'review' && (
        <PillButton
          label={t('imports.continue')}
          isLoading={flow.isPending}
          onPress={flow.completeStep}
        />
      )}
      {step === 'review' && rows.length > 0 && (
        <PillButton
          label={t('imports.review.save', { count: rows.length })}
          isLoading={flow.isPending}
          onPress={() => flow.saveRows(rows)}
        />
      )}
      {isConfirmingDiscard && (
        <DiscardDialog
          onConfirm={flow.startOver}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
