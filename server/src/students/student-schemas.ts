import { z } from 'zod';
import { stripesSchema } from '../belts/belt-schemas.js';
import {
  clientIdSchema,
  createTextSchema,
  idSchema,
  replyDateSchema,
  replyIdSchema,
} from '../http/field-schemas.js';
import { LIMITS } from '../limits.js';

const timestampTextSchema = z.string().meta({ format: 'date-time' });

export const studentNameSchema = createTextSchema(LIMITS.studentNameMaxLength);
export const classCountSchema = z.int().min(0).max(LIMITS.classCountMax);

export const studentSchema = z
  .object({
    id: replyIdSchema,
    gymId: replyIdSchema,
    displayName: z.string(),
    beltId: replyIdSchema,
    stripes: z.int(),
    classesSinceLastAward: z.int(),
    active: z.boolean(),
    lastAwardAt: timestampTextSchema.nullable(),
    lastClassDate: replyDateSchema.nullable(),
    createdAt: timestampTextSchema,
    updatedAt: timestampTextSchema,
  })
  .meta({ id: 'Student' });
export type Student = z.output<typeof studentSchema>;

const studentFieldsSchema = z.object({
  displayName: studentNameSchema,
  beltId: idSchema,
  stripes: stripesSchema,
  active: z.boolean(),
  classesSinceLastAward: classCountSchema.optional(),
});

export const createStudentRequestSchema = studentFieldsSchema
  .extend({ id: clientIdSchema })
  .meta({ id: 'CreateStudentRequest' });
export type NewStudent = z.output<typeof createStudentRequestSchema>;

export const updateStudentRequestSchema = studentFieldsSchema
  .partial()
  .meta({ id: 'UpdateStudentRequest' });
export type StudentChanges = z.output<typeof updateStudentRequestSchema>;
