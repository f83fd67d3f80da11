import type { TFunction } from 'i18next';
import { API_LIMITS } from '../../constants/api-limits.generated';
import { describeFailure } from '../../i18n/failure-messages';
import { hasFailureCode } from '../../services/api/api-failure';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const FILE_ERROR_REASONS = [
  'file_empty',
  'file_unsupported',
  'quote_unclosed',
  'workbook_unreadable',
  'workbook_too_large',
  'too_many_rows',
  'too_many_columns',
  'ladder_empty',
] as const;

/** A fault that the app finds before it sends the file. */
export class SourceError extends Error {
  constructor(
    readonly reason: 'file_empty' | 'fileTooLarge' | 'fileNotOpened',
    detail: string,
  ) {
    super(`${reason}: ${detail}`);
  }
}

export function assertSourceSize(sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new SourceError('file_empty', 'sizeBytes is 0');
  }
  if (sizeBytes > API_LIMITS.importFileMaxBytes) {
    throw new SourceError('fileTooLarge', `sizeBytes is ${sizeBytes}`);
  }
}

/** True when a student or a belt of the preview was deleted or changed before the save. */
export function isPreviewOutdated(error: unknown): boolean {
  return ['not_found', 'unknown_belt', 'too_many_stripes'].some(code =>
    hasFailureCode(error, code),
  );
}

export function describeImportFailure(t: TFunction, error: unknown): string {
  if (error instanceof SourceError) {
    return t(`imports.errors.${error.reason}`, {
      limit: API_LIMITS.importFileMaxBytes / BYTES_PER_MEGABYTE,
    });
  }
  if (isPreviewOutdated(error)) {
    return t('imports.errors.outdated');
  }
  if (hasFailureCode(error, 'limit_exceeded')) {
    return t('imports.errors.studentLimit', { limit: error.details?.limit });
  }
  const details = hasFailureCode(error, 'import_unreadable')
    ? error.details
    : undefined;
  const reason = FILE_ERROR_REASONS.find(known => known === details?.reason);
  return reason
    ? t(`imports.errors.${reason}`, {
        limit: details?.limit,
        rowNumber: details?.rowNumber,
      })
    : describeFailure(t, error);
}
