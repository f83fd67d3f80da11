import { staffAccess } from '../auth/access.js';
import { listBelts } from '../belts/belt-queries.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { binaryBodySchema, defineRoute, type Route } from '../http/route.js';
import { LIMITS } from '../limits.js';
import { listStudents } from '../students/student-queries.js';
import { createPreview } from './create-preview.js';
import {
  importPreviewSchema,
  importResultSchema,
  previewQuerySchema,
  saveImportRequestSchema,
} from './import-schemas.js';
import { readSheets } from './read-sheets.js';
import { saveImport } from './save-import.js';

export const importRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/student-imports/preview',
    operationId: 'previewStudentImport',
    tag: 'imports',
    summary: 'Read a CSV, TSV or .xlsx file or a list of names; save nothing',
    access: staffAccess,
    input: { query: previewQuerySchema, body: binaryBodySchema },
    reply: importPreviewSchema,
    handle: async ({ context: { database }, caller, query, body }) => {
      const [sheets, belts, students] = await Promise.all([
        readSheets(body),
        listBelts(database, caller.gymId),
        listStudents(database, caller.gymId),
      ]);
      return createPreview(sheets, { belts, students }, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/student-imports',
    operationId: 'saveStudentImport',
    tag: 'imports',
    summary: 'Save all of the confirmed rows, or none',
    access: staffAccess,
    input: { body: saveImportRequestSchema },
    bodyMaxBytes: LIMITS.importFileMaxBytes,
    status: 201,
    reply: importResultSchema,
    handle: ({ context, caller, body }) =>
      runGymTransaction(context.database, caller.gymId, transaction =>
        saveImport(transaction, caller, body.rows, context.getNow()),
      ),
  }),
];
