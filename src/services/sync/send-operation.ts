import { z } from 'zod';
import type { CreateCheckInRequest, UndoCheckInRequest } from '../../types/api';
import type { AuthorizedClient } from '../api/authorized-client';
import {
  rethrowUnlessApiFailure,
  isPermanentRefusal,
} from '../api/api-failure';
import type { ApiRequest } from '../api/http-client';
import type { Operation } from './operation';

export type SendOutcome =
  | { kind: 'acknowledged'; revision: number }
  | { kind: 'refused'; code: string }
  | { kind: 'retry' };

const acknowledgementSchema = z.object({
  checkIn: z.object({ id: z.string() }),
  revision: z.number(),
});

function createOperationRequest({
  type,
  checkInId,
  payload,
}: Operation): ApiRequest {
  const { occurredAt, ...references } = payload;
  // The server compares sentAt with its own clock to correct the device's timestamps.
  const sentAt = new Date().toISOString();
  return type === 'create'
    ? {
        method: 'POST',
        url: '/checkins',
        body: {
          id: checkInId,
          ...references,
          createdAt: occurredAt,
          sentAt,
        } satisfies CreateCheckInRequest,
      }
    : {
        method: 'POST',
        url: `/checkins/${checkInId}/undo`,
        body: { undoneAt: occurredAt, sentAt } satisfies UndoCheckInRequest,
      };
}

export async function sendOperation(
  authorizedClient: AuthorizedClient,
  operation: Operation,
): Promise<SendOutcome> {
  try {
    const replySchema = acknowledgementSchema.refine(
      ({ checkIn }) => checkIn.id === operation.checkInId,
    );
    const { body } = await authorizedClient.send(() => ({
      ...createOperationRequest(operation),
      replySchema,
    }));
    return { kind: 'acknowledged', revision: body.revision };
  } catch (error) {
    rethrowUnlessApiFailure(error);
    if (!isPermanentRefusal(error)) {
      return { kind: 'retry' };
    }
    const { code, revision } = error;
    return code === 'duplicate' && revision !== undefined
      ? { kind: 'acknowledged', revision }
      : { kind: 'refused', code };
  }
}
