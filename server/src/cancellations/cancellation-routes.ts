import { staffAccess } from '../auth/access.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import {
  createCancellation,
  deleteCancellation,
} from './cancellation-queries.js';
import {
  cancellationSchema,
  createCancellationRequestSchema,
} from './cancellation-schemas.js';

export const cancellationRoutes = [
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/cancellations',
    operationId: 'createCancellation',
    tag: 'cancellations',
    summary: 'Cancel one class, or all classes, for a date or a range of dates',
    access: staffAccess,
    input: { body: createCancellationRequestSchema },
    status: 201,
    reply: cancellationSchema,
    handle: ({ context, caller: { gymId }, body }) =>
      runGymTransaction(context.database, gymId, transaction =>
        createCancellation(transaction, gymId, body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/gyms/{gymId}/cancellations/{id}',
    operationId: 'deleteCancellation',
    tag: 'cancellations',
    summary: 'Restore cancelled classes',
    access: staffAccess,
    input: { params: idParamsSchema },
    handle: ({ context, caller: { gymId }, params }) =>
      runGymTransaction(context.database, gymId, transaction =>
        deleteCancellation(transaction, gymId, params.id),
      ),
  }),
];
