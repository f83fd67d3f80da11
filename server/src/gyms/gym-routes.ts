import { assertOwner, ownerAccess, staffAccess } from '../auth/access.js';
import {
  confirmOwnerCredentials,
  confirmPassword,
} from '../auth/password-checks.js';
import { runGymTransaction } from '../db/gym-transaction.js';
import { defineRoute, NOT_MODIFIED } from '../http/route.js';
import { updateStaffPin } from './gym-queries.js';
import {
  changePinRequestSchema,
  gymSchema,
  setupReplySchema,
  setupRequestSchema,
  snapshotSchema,
} from './gym-schemas.js';
import { saveSetup } from './save-setup.js';
import { createSnapshotEtag, readSnapshot } from './snapshot.js';

export const gymRoutes = [
  defineRoute({
    method: 'get',
    path: '/gyms/{gymId}/snapshot',
    operationId: 'getSnapshot',
    tag: 'gyms',
    summary: 'Read everything that a device caches',
    access: staffAccess,
    input: {},
    isConditional: true,
    reply: snapshotSchema,
    async handle({ context, caller, request, response }) {
      const now = context.getNow();
      const currentEtag = createSnapshotEtag(
        caller.revision,
        caller.timeZone,
        now,
      );
      // `request.fresh` is false for the `Cache-Control: no-cache` that fetch adds, and a proxy may prefix W/.
      if (request.headers['if-none-match']?.includes(currentEtag)) {
        response.setHeader('ETag', currentEtag);
        return NOT_MODIFIED;
      }
      const snapshot = await readSnapshot(context.database, caller.gymId, now);
      response.setHeader(
        'ETag',
        createSnapshotEtag(snapshot.revision, snapshot.gym.timeZone, now),
      );
      return snapshot;
    },
  }),
  defineRoute({
    method: 'put',
    path: '/gyms/{gymId}/setup',
    operationId: 'saveSetup',
    tag: 'gyms',
    summary: "Save the gym's settings and its whole belt ladder",
    access: ownerAccess,
    input: { body: setupRequestSchema },
    reply: setupReplySchema,
    handle: ({ context, caller, body }) => saveSetup(context, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/gyms/{gymId}/pin',
    operationId: 'changePin',
    tag: 'gyms',
    summary: "Set the staff PIN with an owner's password",
    access: staffAccess,
    input: { body: changePinRequestSchema },
    reply: gymSchema,
    async handle({ context, caller, body }) {
      if (body.ownerEmail) {
        await confirmOwnerCredentials(
          context,
          caller,
          body.ownerEmail,
          body.password,
        );
      } else {
        assertOwner(caller);
        await confirmPassword(context, caller, body.password);
      }
      return runGymTransaction(context.database, caller.gymId, transaction =>
        updateStaffPin(transaction, caller.gymId, body.staffPin),
      );
    },
  }),
];
