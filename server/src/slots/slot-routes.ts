import { staffAccess } from '../auth/access.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import { createSlot, deleteSlot, updateSlot } from './slot-queries.js';
import {
  classSlotSchema,
  createSlotRequestSchema,
  createSlotsRequestSchema,
  slotListSchema,
  updateSlotRequestSchema,
} from './slot-schemas.js';

export const slotRoutes = [
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/slots',
    operationId: 'createSlot',
    tag: 'slots',
    summary: 'Add a weekly class',
    access: staffAccess,
    input: { body: createSlotRequestSchema },
    status: 201,
    reply: classSlotSchema,
    handle: ({ context, caller: { gymId }, body }) =>
      runGymTransaction(context.database, gymId, transaction =>
        createSlot(transaction, gymId, body, context.getNow()),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/slots/batch',
    operationId: 'createSlots',
    tag: 'slots',
    summary: 'Add a class on several weekdays: all of them or none',
    access: staffAccess,
    input: { body: createSlotsRequestSchema },
    status: 201,
    reply: slotListSchema,
    handle: ({ context, caller: { gymId }, body }) =>
      runGymTransaction(context.database, gymId, async transaction => {
        const slots = [];
        for (const newSlot of body.slots) {
          slots.push(
            await createSlot(transaction, gymId, newSlot, context.getNow()),
          );
        }
        return { slots };
      }),
  }),
  defineRoute({
    method: 'patch',
    path: '/gyms/{gymId}/slots/{id}',
    operationId: 'updateSlot',
    tag: 'slots',
    summary: 'Edit a weekly class',
    access: staffAccess,
    input: { params: idParamsSchema, body: updateSlotRequestSchema },
    reply: classSlotSchema,
    handle: ({ context, caller: { gymId }, params, body }) =>
      runGymTransaction(context.database, gymId, transaction =>
        updateSlot(transaction, gymId, params.id, body, context.getNow()),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/gyms/{gymId}/slots/{id}',
    operationId: 'deleteSlot',
    tag: 'slots',
    summary: 'Delete a weekly class and keep its past sessions',
    access: staffAccess,
    input: { params: idParamsSchema },
    handle: ({ context, caller: { gymId }, params }) =>
      runGymTransaction(context.database, gymId, transaction =>
        deleteSlot(transaction, gymId, params.id, context.getNow()),
      ),
  }),
];
