import { z } from 'zod';
import {
  newEmailSchema,
  newPasswordSchema,
  ownerPasswordSchema,
  staffNameSchema,
  staffRoleSchema,
} from '../auth/auth-schemas.js';
import { idSchema, replyIdSchema } from '../http/field-schemas.js';

export const staffMemberSchema = z
  .object({
    userId: replyIdSchema,
    gymId: replyIdSchema,
    role: staffRoleSchema,
    displayName: z.string(),
    email: z.string(),
    canResetPassword: z
      .boolean()
      .describe('False when the account also belongs to another gym.'),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.output<typeof staffMemberSchema>;

export const staffListSchema = z
  .object({ staff: z.array(staffMemberSchema) })
  .meta({ id: 'StaffList' });
export const staffParamsSchema = z.object({ userId: idSchema });

export const addStaffRequestSchema = z
  .object({
    email: newEmailSchema,
    displayName: staffNameSchema,
    role: staffRoleSchema.optional(),
    accountPassword: newPasswordSchema.describe(
      'The password of the new account. For an account that belongs to another gym: its current password.',
    ),
    password: ownerPasswordSchema,
  })
  .meta({ id: 'AddStaffRequest' });
export type NewStaffMember = z.output<typeof addStaffRequestSchema>;

export const resetStaffPasswordRequestSchema = z
  .object({ newPassword: newPasswordSchema, password: ownerPasswordSchema })
  .meta({ id: 'ResetStaffPasswordRequest' });
