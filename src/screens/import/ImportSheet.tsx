import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { Notice } from '../../components/feedback/Notice';
import { ConnectionNotice } from './ConnectionNotice';
import { DoneStep } from './DoneStep';
import { DraftButtons } from './DraftButtons';
import { DraftStep } from './DraftStep';
import { computeOutcomes } from './import-draft';
import { describeImportFailure } from './import-failures';
import { ReadingStep, SourceStep } from './SourceStep';
import { useImportFlow } from './useImportFlow';

/** Every branch returns a `Sheet` at the root, so one modal stays mounted through all the steps. */
export function ImportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const [pastedText, setPastedText] = useState('');
  const { draft, loadingSourceName } = flow;
  const outcomes = useMemo(
    () => draft && computeOutcomes(draft.preview, draft.decisions),
    [draft],
  );
  const errorMessage = flow.error
    ? describeImportFailure(t, flow.error)
    : undefined;
  const hasPastedText = pastedText.trim() !== '';

  function editPastedText(text: string): void {
    flow.clearError();
    setPastedText(text);
  }

  function previewPastedText(): void {
    Keyboard.dismiss();
    flow.readText(pastedText);
  }

  if (!draft || !outcomes) {
    const isReading = loadingSourceName !== null;
    return (
      <Sheet
        title={t('imports.title')}
        subtitle={loadingSourceName ?? undefined}
        hasUnsavedChanges={hasPastedText}
        errorMessage={errorMessage}
        footer={
          hasPastedText &&
          !isReading && (
            <PillButton
              label={t('imports.source.previewList')}
              onPress={previewPastedText}
            />
          )
        }
        onClose={onClose}
      >
        {!errorMessage && <ConnectionNotice />}
        {isReading ? (
          <ReadingStep />
        ) : (
          <SourceStep
            pastedText={pastedText}
            onChangePastedText={editPastedText}
            onPickFile={flow.pickFile}
          />
        )}
      </Sheet>
    );
  }

  if (flow.isSaved) {
    return (
      <Sheet
        title={t('imports.title')}
        subtitle={draft.source.name}
        footer={<PillButton label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <DoneStep outcomes={outcomes} />
      </Sheet>
    );
  }

  const { step } = draft;
  const { problem } = draft.preview;
  const rowCount = outcomes.added.length + outcomes.updated.length;
  return (
    <Sheet
      title={t(`imports.${step}.title`)}
      subtitle={draft.source.name}
      hasUnsavedChanges={step !== 'review' || rowCount > 0}
      isSaving={step === 'review' && flow.isPending}
      hasOwnList
      banner={
        problem && <Notice message={t(`imports.columns.problems.${problem}`)} />
      }
      errorMessage={errorMessage}
      footer={<DraftButtons step={step} outcomes={outcomes} flow={flow} />}
      onClose={onClose}
    >
      <DraftStep draft={draft} outcomes={outcomes} flow={flow} />
    </Sheet>
  );
}
