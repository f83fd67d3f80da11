import { ownerAccess } from '../auth/access.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import { createBelt, deleteBelt, updateBelt } from './belt-queries.js';
import {
  beltSchema,
  createBeltRequestSchema,
  updateBeltRequestSchema,
} from './belt-schemas.js';

export const beltRoutes = [
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/belts',
    operationId: 'createBelt',
    tag: 'belts',
    summary: 'Add a belt to the ladder',
    access: ownerAccess,
    input: { body: createBeltRequestSchema },
    status: 201,
    reply: beltSchema,
    handle: ({ context, caller: { gymId }, body }) =>
      runGymTransaction(context.database, gymId, transaction =>
        createBelt(transaction, gymId, body),
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/gyms/{gymId}/belts/{id}',
    operationId: 'updateBelt',
    tag: 'belts',
    summary: 'Edit a belt',
    access: ownerAccess,
    input: { params: idParamsSchema, body: updateBeltRequestSchema },
    reply: beltSchema,
    handle: ({ context, caller: { gymId }, params, body }) =>
      runGymTransaction(context.database, gymId, transaction =>
        updateBelt(transaction, gymId, params.id, body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/gyms/{gymId}/belts/{id}',
    operationId: 'deleteBelt',
    tag: 'belts',
    summary: 'Delete a belt that no student holds',
    access: ownerAccess,
    input: { params: idParamsSchema },
    handle: ({ context, caller: { gymId }, params }) =>
      runGymTransaction(context.database, gymId, transaction =>
        deleteBelt(transaction, gymId, params.id, context.getNow()),
      ),
  }),
];
