import { z } from 'zod';
import { stripesSchema } from '../belts/belt-schemas.js';
import {
  hasUniqueValues,
  idSchema,
  replyIdSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';
import {
  classCountSchema,
  studentNameSchema,
} from '../students/student-schemas.js';
import { MAX_COLUMN_COUNT } from './import-limits.js';

const columnRoleSchema = z
  .enum([
    'name',
    'firstName',
    'lastName',
    'rank',
    'stripes',
    'classCount',
    'status',
    'studentId',
    'ignore',
  ])
  .meta({ id: 'ImportColumnRole' });
export type ColumnRole = z.output<typeof columnRoleSchema>;

const rankMappingSchema = z.object({ text: z.string(), beltId: idSchema });
export type RankMapping = z.output<typeof rankMappingSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'must be JSON' });
    return z.NEVER;
  }
}

const indexParameterSchema = z.coerce.number().int().min(0);

export const previewQuerySchema = z.object({
  sheetIndex: indexParameterSchema
    .optional()
    .meta({ type: 'integer', description: 'An index into `sheetNames`.' }),
  headerRow: indexParameterSchema.optional().meta({
    type: 'integer',
    description: 'The row number of the column titles, or 0 for none.',
  }),
  columnRoles: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(columnRoleSchema).max(MAX_COLUMN_COUNT))
    .optional()
    .describe('One ImportColumnRole for each column, separated by commas.'),
  rankMappings: z
    .string()
    .transform(parseJson)
    .pipe(z.array(rankMappingSchema))
    .optional()
    .describe('JSON: `[{ text, beltId }]`, with `text` from `unknownRanks`.'),
  onProblem: z
    .enum(['refuse', 'report'])
    .default('refuse')
    .describe(
      'When the sheet or the columns are unclear, `refuse` replies 400, and `report` replies 200 with `problem` and no rows.',
    ),
});
export type PreviewQuery = z.output<typeof previewQuerySchema>;

const changedFieldSchema = z
  .enum(['name', 'rank', 'classCount', 'active'])
  .meta({ id: 'ImportChangedField' });
export type ChangedField = z.output<typeof changedFieldSchema>;

const importRowSchema = z
  .object({
    rowNumber: z.int(),
    studentId: replyIdSchema.nullable().describe('Null adds a student.'),
    displayName: z.string(),
    beltId: replyIdSchema,
    stripes: z.int(),
    classesSinceLastAward: z.int(),
    active: z.boolean(),
    changedFields: z
      .array(changedFieldSchema)
      .describe('What saving writes to the student with `studentId`.'),
    namesakeCount: z
      .int()
      .describe(
        'Students of this name at the time of the preview. Saving compares it with the current number, so that a retry adds nobody twice.',
      ),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.output<typeof importRowSchema>;

const skipReasonSchema = z
  .enum([
    'name_missing',
    'name_too_long',
    'not_a_student',
    'extra_cells',
    'rank_unknown',
    'stripes_invalid',
    'stripes_conflict',
    'too_many_stripes',
    'class_count_invalid',
    'status_unknown',
    'namesake_undecided',
  ])
  .meta({ id: 'ImportSkipReason' });
export type SkipReason = z.output<typeof skipReasonSchema>;

const skippedRowSchema = z
  .object({
    rowNumber: z.int(),
    displayName: z.string(),
    reason: skipReasonSchema,
    value: z.string().describe('The text that `reason` is about, if any.'),
  })
  .meta({ id: 'ImportSkippedRow' });
export type SkippedRow = z.output<typeof skippedRowSchema>;

const namesakeGroupSchema = z
  .object({
    displayName: z.string(),
    rowCount: z.int(),
    studentCount: z.int(),
    choices: z
      .array(
        z.object({ rowNumber: z.int(), options: z.array(importRowSchema) }),
      )
      .describe('A client may save one option in place of that row, or none.'),
  })
  .meta({ id: 'ImportNamesakeGroup' });
export type NamesakeGroup = z.output<typeof namesakeGroupSchema>;

const importColumnSchema = z
  .object({
    title: z.string(),
    role: columnRoleSchema,
    samples: z.array(z.string()),
  })
  .meta({ id: 'ImportColumn' });
export type ImportColumn = z.output<typeof importColumnSchema>;

const unknownRankSchema = z
  .object({
    text: z.string(),
    rowCount: z.int(),
    beltId: replyIdSchema.nullable().describe('From `rankMappings`.'),
  })
  .meta({ id: 'ImportUnknownRank' });
export type UnknownRank = z.output<typeof unknownRankSchema>;

export const importPreviewSchema = z
  .object({
    rows: z.array(importRowSchema).describe('Post them back to save them.'),
    skippedRows: z.array(skippedRowSchema),
    namesakeGroups: z.array(namesakeGroupSchema),
    unknownRanks: z.array(unknownRankSchema),
    columns: z.array(importColumnSchema),
    headerRow: z.int().describe('0 when no row is read as column titles.'),
    likelyHeaderRow: z.int().describe('The row to offer as `headerRow`.'),
    sheetNames: z.array(z.string()),
    sheetIndex: z.int(),
    problem: z
      .enum(['sheets_ambiguous', 'name_column_missing', 'columns_ambiguous'])
      .nullable(),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.output<typeof importPreviewSchema>;

const confirmedRowSchema = z
  .object({
    studentId: idSchema.nullable().default(null),
    displayName: studentNameSchema,
    beltId: idSchema,
    stripes: stripesSchema,
    classesSinceLastAward: classCountSchema.default(0),
    active: z.boolean(),
    changedFields: z
      .array(changedFieldSchema)
      .default(changedFieldSchema.options),
    namesakeCount: z.int().min(0).default(0),
  })
  .meta({ id: 'ConfirmedImportRow' });
export type ConfirmedRow = z.output<typeof confirmedRowSchema>;

export const saveImportRequestSchema = z
  .object({
    rows: z
      .array(confirmedRowSchema)
      .max(LIMITS.studentsPerGymMax)
      .refine(
        rows => hasUniqueValues(rows.map(row => row.studentId ?? undefined)),
        'must not repeat a studentId',
      ),
  })
  .meta({ id: 'SaveImportRequest' });

export const importResultSchema = z
  .object({
    addedCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;
