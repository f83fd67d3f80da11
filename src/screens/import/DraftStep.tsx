import type { ReactElement } from 'react';
import { ColumnsStep } from './ColumnsStep';
import type { ImportDraft, ImportOutcomes } from './import-draft';
import { NamesakesStep } from './NamesakesStep';
import { RanksStep } from './RanksStep';
import { ReviewStep } from './ReviewStep';
import type { ImportFlow } from './useImportFlow';

interface DraftStepProps {
  draft: ImportDraft;
  outcomes: ImportOutcomes;
  flow: ImportFlow;
}

/** The body of the step that `draft` is at. Each step scrolls by itself, so it opens at its top. */
export function DraftStep({
  draft,
  outcomes,
  flow,
}: DraftStepProps): ReactElement {
  const { preview } = draft;
  switch (draft.step) {
    case 'columns':
      return (
        <ColumnsStep
          preview={preview}
          onEdit={editedPreview => flow.editDraft({ preview: editedPreview })}
          onChangeSheet={flow.changeSheet}
          onChangeHeaderRow={flow.changeHeaderRow}
        />
      );
    case 'ranks':
      return (
        <RanksStep
          ranks={preview.unknownRanks}
          onChange={unknownRanks =>
            flow.editDraft({ preview: { ...preview, unknownRanks } })
          }
        />
      );
    case 'namesakes':
      return (
        <NamesakesStep
          groups={preview.namesakeGroups}
          decisions={draft.decisions}
          onChange={decisions => flow.editDraft({ decisions })}
        />
      );
    case 'review':
      return (
        <ReviewStep
          preview={preview}
          outcomes={outcomes}
          onOpenStep={step => flow.editDraft({ step })}
        />
      );
  }
}
