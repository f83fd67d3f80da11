import { IANAZone } from 'luxon';
import { z } from 'zod';
import { emailSchema, ownerPasswordSchema } from '../auth/auth-schemas.js';
import {
  beltSchema,
  classesPerStripeSchema,
  createBeltRequestSchema,
} from '../belts/belt-schemas.js';
import { cancellationSchema } from '../cancellations/cancellation-schemas.js';
import { checkInSchema } from '../check-ins/check-in-schemas.js';
import {
  createTextSchema,
  hasUniqueValues,
  idSchema,
  replyIdSchema,
  replyTimestampSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';
import { sessionSchema } from '../sessions/session-schemas.js';
import { classSlotSchema } from '../slots/slot-schemas.js';
import { studentSchema } from '../students/student-schemas.js';

const staffPinSchema = z
  .string()
  .min(LIMITS.staffPinMinLength)
  .max(LIMITS.staffPinMaxLength)
  .regex(/^\d+$/, 'must be digits');

/** Node also accepts offsets, abbreviations (to it, BST is Dhaka) and SystemV names, which devices do not. */
const NON_IANA_ZONE_PATTERN = /^[^a-z]|^(?!UTC|GMT)[a-z]{3}$|^SystemV\//i;

const timeZoneSchema = z
  .string()
  .max(LIMITS.timeZoneMaxLength)
  .refine(
    name => IANAZone.isValidZone(name) && !NON_IANA_ZONE_PATTERN.test(name),
    'must be an IANA time zone, such as Europe/London',
  );

export const gymSchema = z
  .object({
    id: replyIdSchema,
    name: z.string(),
    timeZone: z.string(),
    staffPinHash: z
      .string()
      .nullable()
      .describe(
        'pbkdf2-sha256$<iterations>$<saltHex>$<hashHex>. Null until the gym is set up.',
      ),
    staffPinLength: z.int().nullable(),
    defaultClassesPerStripe: z.int(),
    createdAt: replyTimestampSchema,
  })
  .meta({ id: 'Gym' });

export const setupRequestSchema = z
  .object({
    name: createTextSchema(LIMITS.gymNameMaxLength),
    timeZone: timeZoneSchema,
    staffPin: staffPinSchema
      .optional()
      .describe('Required until the gym has a PIN.'),
    password: ownerPasswordSchema
      .optional()
      .describe("The owner's password. Required to change an existing PIN."),
    defaultClassesPerStripe: classesPerStripeSchema,
    belts: z
      .array(
        z
          .object({ id: idSchema.optional(), ...createBeltRequestSchema.shape })
          .meta({ id: 'SetupBelt' }),
      )
      .min(1)
      .max(LIMITS.beltsPerGymMax)
      .refine(
        belts => hasUniqueValues(belts.map(belt => belt.id)),
        'must not repeat an id',
      )
      .describe('The whole ladder. Belts that are left out are deleted.'),
    knownBeltIds: z
      .array(idSchema)
      .max(LIMITS.beltsPerGymMax)
      .optional()
      .describe(
        'The belts that the edit started from. With it, a request that would delete any other belt gets 409.',
      ),
  })
  .meta({ id: 'SetupRequest' });
export type SetupRequest = z.output<typeof setupRequestSchema>;

export const setupReplySchema = z
  .object({ gym: gymSchema, belts: z.array(beltSchema) })
  .meta({ id: 'SetupReply' });
export type SetupReply = z.output<typeof setupReplySchema>;

export const changePinRequestSchema = z
  .object({
    staffPin: staffPinSchema,
    password: ownerPasswordSchema,
    ownerEmail: emailSchema
      .optional()
      .describe(
        'Whose password it is. Required unless the caller is an owner.',
      ),
  })
  .meta({ id: 'ChangePinRequest' });

const snapshotCheckInSchema = checkInSchema
  .pick({ id: true, studentId: true, createdAt: true, deviceId: true })
  .meta({ id: 'SnapshotCheckIn' });

const snapshotSessionSchema = z
  .object({ ...sessionSchema.shape, checkIns: z.array(snapshotCheckInSchema) })
  .meta({ id: 'SnapshotSession' });
export type SnapshotSession = z.output<typeof snapshotSessionSchema>;

export const snapshotSchema = z
  .object({
    revision: z.int(),
    gym: gymSchema,
    belts: z.array(beltSchema),
    students: z.array(studentSchema),
    slots: z.array(classSlotSchema),
    cancellations: z.array(cancellationSchema),
    sessions: z
      .array(snapshotSessionSchema)
      .describe(
        'The sessions from yesterday to tomorrow that anyone checked in to, with their active check-ins.',
      ),
  })
  .meta({ id: 'Snapshot' });
export type Snapshot = z.output<typeof snapshotSchema>;
