import { z } from 'zod';
import type { Snapshot } from '../../types/api';
import type { AuthorizedClient } from '../api/authorized-client';

const listSchema = z.custom(Array.isArray);

const snapshotOutlineSchema = z.object({
  revision: z.number(),
  gym: z.object({ id: z.string(), timeZone: z.string() }),
  belts: listSchema,
  students: listSchema,
  slots: listSchema,
  cancellations: listSchema,
  sessions: listSchema,
});

/** Checks the outline only: that identifies the API's reply, and its cost does not grow with the roster. */
export function isSnapshot(value: unknown): value is Snapshot {
  return snapshotOutlineSchema.safeParse(value).success;
}

export interface TaggedSnapshot {
  snapshot: Snapshot;
  etag: string | null;
}

/** Resolves to null when the snapshot with `cachedEtag` is still current. */
export async function fetchSnapshot(
  authorizedClient: AuthorizedClient,
  gymId: string,
  cachedEtag: string | null,
): Promise<TaggedSnapshot | null> {
  const { status, body, etag } = await authorizedClient.send(() => ({
    url: `/gyms/${gymId}/snapshot`,
    headers: cachedEtag === null ? {} : { 'If-None-Match': cachedEtag },
    replySchema: z.custom<Snapshot>(
      value => isSnapshot(value) && value.gym.id === gymId,
    ),
  }));
  // The platform's HTTP cache may turn a 304 into a 200 with the stored body.
  const isUnchanged = status === 304 || (etag !== null && etag === cachedEtag);
  return isUnchanged ? null : { snapshot: body, etag };
}
