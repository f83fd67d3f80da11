import { z } from 'zod';
import { staffRole } from '../db/schema.js';
import {
  deviceIdSchema,
  deviceNameSchema,
  deviceSchema,
} from '../devices/device-schemas.js';
import {
  createStringSchema,
  createTextSchema,
  idSchema,
  replyIdSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';

export const staffRoleSchema = z
  .enum(staffRole.enumValues)
  .meta({ id: 'StaffRole' });
export type StaffRole = z.output<typeof staffRoleSchema>;

/** An email to look up. Its form is not checked: a malformed one simply matches no account. */
export const emailSchema = createStringSchema(
  LIMITS.emailMaxLength,
  z.string().trim().toLowerCase(),
);
export const newEmailSchema = emailSchema
  .regex(z.regexes.html5Email, 'must be an email address')
  .meta({ format: 'email' });
export const passwordSchema = z.string().min(1).max(LIMITS.passwordMaxLength);
export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength)
  .max(LIMITS.passwordMaxLength);
export const ownerPasswordSchema = passwordSchema.describe(
  "The owner's password, typed again.",
);
export const staffNameSchema = createTextSchema(LIMITS.staffNameMaxLength);

export const passwordConfirmationSchema = z
  .object({ password: ownerPasswordSchema })
  .meta({ id: 'PasswordConfirmation' });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
export type TokenPair = z.output<typeof tokenPairSchema>;

const gymMembershipSchema = z
  .object({ id: replyIdSchema, name: z.string(), role: staffRoleSchema })
  .meta({ id: 'GymMembership' });
export type GymMembership = z.output<typeof gymMembershipSchema>;

export const loginRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'LoginRequest' });

export const loginReplySchema = z
  .object({
    ...tokenPairSchema.shape,
    user: z
      .object({ id: replyIdSchema, email: z.string(), displayName: z.string() })
      .meta({ id: 'User' }),
    gyms: z.array(gymMembershipSchema),
  })
  .meta({ id: 'LoginReply' });

export const selectGymRequestSchema = z
  .object({
    gymId: idSchema,
    deviceId: deviceIdSchema,
    deviceName: deviceNameSchema.describe(
      'Ignored when the gym already knows the device by a name.',
    ),
  })
  .meta({ id: 'SelectGymRequest' });

export const selectGymReplySchema = z
  .object({ gym: gymMembershipSchema, device: deviceSchema })
  .meta({ id: 'SelectGymReply' });

export const refreshRequestSchema = z
  .object({ refreshToken: z.string().min(1).max(LIMITS.tokenMaxLength) })
  .meta({ id: 'RefreshRequest' });

export const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
