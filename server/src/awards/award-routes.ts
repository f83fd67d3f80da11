import { staffAccess } from '../auth/access.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import { getStudent } from '../students/student-queries.js';
import { studentSchema } from '../students/student-schemas.js';
import { createAward, revertAward } from './award-queries.js';
import {
  awardListSchema,
  awardParamsSchema,
  createAwardRequestSchema,
  createAwardsRequestSchema,
  progressAwardSchema,
} from './award-schemas.js';

export const awardRoutes = [
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/students/{id}/awards',
    operationId: 'createAward',
    tag: 'awards',
    summary: 'Award a stripe or a belt, which resets the class count',
    access: staffAccess,
    input: { params: idParamsSchema, body: createAwardRequestSchema },
    status: 201,
    isIdempotentById: true,
    reply: progressAwardSchema,
    async handle({ context, caller, params, body, response }) {
      const { award, isRepeat } = await runGymTransaction(
        context.database,
        caller.gymId,
        transaction =>
          createAward(
            transaction,
            caller,
            { ...body, studentId: params.id },
            context.getNow(),
          ),
      );
      if (isRepeat) {
        response.status(200);
      }
      return award;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/awards',
    operationId: 'createAwards',
    tag: 'awards',
    summary: 'Award several students at once: all of them or none',
    access: staffAccess,
    input: { body: createAwardsRequestSchema },
    status: 201,
    reply: awardListSchema,
    handle: ({ context, caller, body }) =>
      runGymTransaction(context.database, caller.gymId, async transaction => {
        const now = context.getNow();
        const awards = [];
        for (const newAward of body.awards) {
          const { award } = await createAward(
            transaction,
            caller,
            newAward,
            now,
          );
          awards.push(award);
        }
        return { awards };
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/students/{id}/awards/{awardId}/revert',
    operationId: 'revertAward',
    tag: 'awards',
    summary:
      "Revert a student's latest award, which restores the rank and the class count",
    access: staffAccess,
    input: { params: awardParamsSchema },
    reply: studentSchema,
    handle: ({ context, caller: { gymId }, params }) =>
      runGymTransaction(context.database, gymId, async transaction => {
        await revertAward(
          transaction,
          gymId,
          params.id,
          params.awardId,
          context.getNow(),
        );
        return getStudent(transaction, gymId, params.id);
      }),
  }),
];
