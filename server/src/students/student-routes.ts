import { staffAccess } from '../auth/access.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { idParamsSchema } from '../http/field-schemas.js';
import { defineRoute } from '../http/route.js';
import {
  createStudentRequestSchema,
  studentSchema,
  updateStudentRequestSchema,
} from './student-schemas.js';
import {
  createStudent,
  deleteStudent,
  updateStudent,
} from './student-writes.js';

export const studentRoutes = [
  defineRoute({
    method: 'post',
    path: '/gyms/{gymId}/students',
    operationId: 'createStudent',
    tag: 'students',
    summary: 'Add a student',
    access: staffAccess,
    input: { body: createStudentRequestSchema },
    status: 201,
    reply: studentSchema,
    handle: ({ context, caller, body }) =>
      runGymTransaction(context.database, caller.gymId, transaction =>
        createStudent(transaction, caller, body, context.getNow()),
      ),
  }),
  defineRoute({
    method: 'patch',
    path: '/gyms/{gymId}/students/{id}',
    operationId: 'updateStudent',
    tag: 'students',
    summary: 'Edit, deactivate or reactivate a student',
    access: staffAccess,
    input: { params: idParamsSchema, body: updateStudentRequestSchema },
    reply: studentSchema,
    handle: ({ context, caller, params, body }) =>
      runGymTransaction(context.database, caller.gymId, transaction =>
        updateStudent(transaction, caller, params.id, body, context.getNow()),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/gyms/{gymId}/students/{id}',
    operationId: 'deleteStudent',
    tag: 'students',
    summary: "Erase a student's name and keep their check-ins",
    access: staffAccess,
    input: { params: idParamsSchema },
    handle: ({ context, caller: { gymId }, params }) =>
      runGymTransaction(context.database, gymId, transaction =>
        deleteStudent(transaction, gymId, params.id, context.getNow()),
      ),
  }),
];
