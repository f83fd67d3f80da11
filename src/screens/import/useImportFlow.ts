import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../adapters/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGymId } from '../../redux/hooks';
import {
  type PreviewStudentImportApiArg,
  usePreviewStudentImportMutation,
  useSaveStudentImportMutation,
} from '../../services/api/staff-api.generated';
import type { ImportPreview, ImportRow } from '../../types/api';
import {
  createDefaultDecisions,
  findNextStep,
  type ImportDraft,
  type ImportSource,
  type ImportStep,
} from './import-draft';
import {
  assertSourceSize,
  isPreviewOutdated,
  SourceError,
} from './import-failures';

/** Hermes has it, and React Native's type declarations leave it out. */
declare const TextEncoder: new () => {
  encode(text: string): Uint8Array<ArrayBuffer>;
};

type PreviewQuery = Omit<PreviewStudentImportApiArg, 'gymId' | 'body'>;

export interface ImportFlow {
  /** Null until a list has been read. */
  draft: ImportDraft | null;
  /** The name of the list whose first preview is on its way. */
  loadingSourceName: string | null;
  isSaved: boolean;
  isPending: boolean;
  error: unknown;
  pickFile(): void;
  readText(text: string): void;
  editDraft(changes: Partial<ImportDraft>): void;
  /** Starts the columns afresh, for another sheet of the workbook. */
  changeSheet(sheetIndex: number): void;
  changeHeaderRow(headerRow: number): void;
  completeStep(): void;
  saveRows(rows: ImportRow[]): void;
  startOver(): void;
  clearError(): void;
}

function createPreviewQuery(preview: ImportPreview): PreviewQuery {
  const mappings = preview.unknownRanks
    .filter(rank => rank.beltId !== null)
    .map(({ text, beltId }) => ({ text, beltId }));
  return {
    sheetIndex: preview.sheetIndex,
    headerRow: preview.headerRow,
    columnRoles: preview.columns.map(column => column.role).join(','),
    rankMappings: JSON.stringify(mappings),
  };
}

function throwNotOpened(error: unknown): never {
  throw new SourceError('fileNotOpened', String(error));
}

async function readPickedFile(file: PickedFile): Promise<ImportSource> {
  // Some providers report 0 for a file that they have not downloaded yet.
  if (file.sizeBytes) {
    assertSourceSize(file.sizeBytes);
  }
  return {
    name: file.name,
    bytes: await file.readBytes().catch(throwNotOpened),
  };
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const gymId = useGymId();
  const { filePicker } = useAdapters();
  const [previewImport] = usePreviewStudentImportMutation();
  const [saveImport] = useSaveStudentImportMutation();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [loadingSourceName, setLoadingSourceName] = useState<string | null>(
    null,
  );
  const [isSaved, setIsSaved] = useState(false);
  // One action for every request, so that they never overlap and share one error.
  const action = useAsyncAction((task: () => Promise<void>) => task());

  async function loadDraft(
    source: ImportSource,
    query: PreviewQuery,
  ): Promise<ImportDraft> {
    const preview = await previewImport({
      ...query,
      gymId,
      body: source.bytes,
      onProblem: 'report',
    }).unwrap();
    const decisions =
      draft && isEqual(draft.preview.namesakeGroups, preview.namesakeGroups)
        ? draft.decisions
        : createDefaultDecisions(preview);
    return {
      source,
      preview,
      decisions,
      step: findNextStep(preview, draft?.step),
    };
  }

  async function openSource(source: ImportSource): Promise<void> {
    assertSourceSize(source.bytes.byteLength);
    setLoadingSourceName(source.name);
    try {
      setDraft(await loadDraft(source, {}));
    } finally {
      setLoadingSourceName(null);
    }
  }

  async function pickFile(): Promise<void> {
    const file = await filePicker.pickSpreadsheet().catch(throwNotOpened);
    if (file) {
      await openSource(await readPickedFile(file));
    }
  }

  /** Without `step`, the draft moves on to the next step that has a question. */
  async function reloadDraft(
    createQuery = createPreviewQuery,
    step?: ImportStep,
  ): Promise<void> {
    if (draft) {
      const nextDraft = await loadDraft(
        draft.source,
        createQuery(draft.preview),
      );
      setDraft({ ...nextDraft, step: step ?? nextDraft.step });
    }
  }

  function editDraft(changes: Partial<ImportDraft>): void {
    action.clearError();
    setDraft(current => current && { ...current, ...changes });
  }

  async function saveRows(rows: ImportRow[]): Promise<void> {
    try {
      await saveImport({ gymId, saveImportRequest: { rows } }).unwrap();
      setIsSaved(true);
    } catch (error) {
      if (isPreviewOutdated(error)) {
        await reloadDraft();
      }
      throw error;
    }
  }

  function startOver(): void {
    action.clearError();
    setDraft(null);
  }

  return {
    draft,
    loadingSourceName,
    isSaved,
    isPending: action.isPending,
    error: action.error,
    clearError: action.clearError,
    editDraft,
    startOver,
    pickFile: () => action.run(pickFile),
    readText: text =>
      action.run(() =>
        openSource({
          name: t('imports.source.pastedList'),
          // The byte order mark tells the server the encoding.
          bytes: new TextEncoder().encode(`\ufeff${text}`).buffer,
        }),
      ),
    changeSheet: sheetIndex =>
      action.run(() => reloadDraft(() => ({ sheetIndex }), 'columns')),
    changeHeaderRow: headerRow =>
      action.run(() =>
        reloadDraft(
          preview => createPreviewQuery({ ...preview, headerRow }),
          'columns',
        ),
      ),
    // Namesake decisions are applied on the device, so they need no new preview.
    completeStep: () =>
      draft?.step === 'namesakes'
        ? editDraft({ step: 'review' })
        : action.run(reloadDraft),
    saveRows: rows => action.run(() => saveRows(rows)),
  };
}
