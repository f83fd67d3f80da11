import { ownerAccess } from '../auth/access.js';
import { passwordConfirmationSchema } from '../auth/auth-schemas.js';
import { confirmPassword } from '../auth/password-checks.js';
import { hashPassword } from '../auth/secrets.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { defineRoute } from '../http/route.js';
import { addStaffMember } from './add-staff-member.js';
import {
  listStaff,
  removeStaffMember,
  resetStaffPassword,
} from './staff-queries.js';
import {
  addStaffRequestSchema,
  resetStaffPasswordRequestSchema,
  staffListSchema,
  staffMemberSchema,
  staffParamsSchema,
} from './staff-schemas.js';

export const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/staff',
    operationId: 'listStaff',
    tag: 'staff',
    summary: "List the gym's owners and instructors",
    access: ownerAccess,
    input: {},
    reply: staffListSchema,
    handle: async ({ context, caller }) => ({
      staff: await listStaff(context.database, caller.gymId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/staff',
    operationId: 'addStaffMember',
    tag: 'staff',
    summary: 'Add an instructor, or with `role` another owner',
    access: ownerAccess,
    input: { body: addStaffRequestSchema },
    status: 201,
    reply: staffMemberSchema,
    async handle({ context, caller, body }) {
      await confirmPassword(context, caller, body.password);
      return addStaffMember(context, caller, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/staff/{userId}/reset-password',
    operationId: 'resetStaffPassword',
    tag: 'staff',
    summary:
      'Set the password of an account that belongs to this gym only, and sign it out',
    access: ownerAccess,
    input: { params: staffParamsSchema, body: resetStaffPasswordRequestSchema },
    async handle({ context, caller, params, body }) {
      await confirmPassword(context, caller, body.password);
      const passwordHash = await hashPassword(body.newPassword);
      await runGymTransaction(context.database, caller.gymId, transaction =>
        resetStaffPassword(transaction, caller, params.userId, passwordHash),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/staff/{userId}/remove',
    operationId: 'removeStaffMember',
    tag: 'staff',
    summary: 'Remove a member from the gym, which keeps at least one owner',
    access: ownerAccess,
    input: { params: staffParamsSchema, body: passwordConfirmationSchema },
    async handle({ context, caller, params, body }) {
      await confirmPassword(context, caller, body.password);
      await runGymTransaction(context.database, caller.gymId, transaction =>
        removeStaffMember(transaction, caller.gymId, params.userId),
      );
    },
  }),
];
