import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../src/constants/time';
import { TEST_DATE } from '../builders';
import { describeEachBackend, STARTING_CLASS_COUNT } from './backends';
import { buildRefusal, expectFields, getTimestamp, openGym } from './client';

type Client = Awaited<ReturnType<typeof openGym>>;

async function listActiveIds(client: Client) {
  const { sessions } = (await client.getSnapshot()).data;
  return sessions.flatMap(session => session.checkIns.map(({ id }) => id));
}

async function getClassCount(client: Client) {
  return (await client.getSnapshot()).data.students[0]?.classesSinceLastAward;
}

describeEachBackend(getBackend => {
  async function openGymWithCheckIn() {
    const client = await openGym(getBackend());
    const id = randomUUID();
    return { client, id, reply: await client.checkIn({ id }) };
  }

  describe('a check-in', () => {
    it('answers 201 and echoes its id', async () => {
      const { id, reply } = await openGymWithCheckIn();

      expect(reply).toMatchObject({
        status: 201,
        data: {
          checkIn: { id, status: 'active' },
          revision: expect.any(Number),
        },
      });
      expectFields(reply.data.checkIn, 'CheckIn');
    });

    it('answers 200 for a repeat, and counts once', async () => {
      const { client, id } = await openGymWithCheckIn();

      expect(await client.checkIn({ id })).toMatchObject({
        status: 200,
        data: { checkIn: { id } },
      });
      expect(await getClassCount(client)).toBe(STARTING_CLASS_COUNT + 1);
    });

    it('answers 409 with a revision for a duplicate', async () => {
      const { client, id } = await openGymWithCheckIn();

      const reply = await client.checkIn();

      expect(reply).toMatchObject(buildRefusal(409, 'duplicate'));
      expect(reply.data.revision).toBe(
        (await client.getSnapshot()).data.revision,
      );
      expect(await listActiveIds(client)).toEqual([id]);
    });

    it('answers 200 for the repeat of a duplicate', async () => {
      const { client } = await openGymWithCheckIn();
      const id = randomUUID();
      await client.checkIn({ id });

      expect(await client.checkIn({ id })).toMatchObject({
        status: 200,
        data: { checkIn: { id, status: 'duplicate' } },
      });
    });

    it('has one active row after concurrent taps', async () => {
      const client = await openGym(getBackend());

      const replies = await Promise.all([
        client.checkIn(),
        client.checkIn(),
        client.checkIn(),
      ]);

      expect(replies.map(reply => reply.status).sort()).toEqual([
        201, 409, 409,
      ]);
    });

    it('is refused when its id belongs to another session', async () => {
      const { client, id } = await openGymWithCheckIn();
      const sessionId = client.sessionId.replace(TEST_DATE, '2027-01-04');

      expect(await client.checkIn({ id, sessionId })).toMatchObject(
        buildRefusal(409, 'id_conflict'),
      );
    });

    it('is refused for an unknown student', async () => {
      const client = await openGym(getBackend());

      expect(await client.checkIn({ studentId: randomUUID() })).toMatchObject(
        buildRefusal(404, 'not_found'),
      );
    });

    it('is refused for another gym', async () => {
      const client = await openGym(getBackend());
      const { gymId, studentId, sessionId } = await getBackend().createGym();

      expect(
        await client.checkIn({ gymId, studentId, sessionId }),
      ).toMatchObject(buildRefusal(403, 'not_a_member'));
    });

    it.each(['id', 'sessionId', 'createdAt'])(
      'is refused with a malformed %s, naming the field',
      async field => {
        const client = await openGym(getBackend());

        const reply = await client.checkIn({ [field]: 'malformed' });

        expect(reply).toMatchObject(buildRefusal(400, 'invalid_input'));
        expect(Object.keys(reply.data.fieldErrors)).toEqual([field]);
      },
    );

    it('is corrected for a device clock that is 5 hours ahead', async () => {
      const client = await openGym(getBackend());

      const { data } = await client.checkIn({
        createdAt: getTimestamp(4 * HOUR_MS),
        sentAt: getTimestamp(5 * HOUR_MS),
      });

      expect(data.checkIn.createdAt).toMatch(/^2027-01-11T21:5/);
    });

    it('is never dated after its arrival', async () => {
      const client = await openGym(getBackend());

      const { data } = await client.checkIn({
        createdAt: getTimestamp(4 * HOUR_MS),
      });

      expect(data.checkIn.createdAt).toMatch(/^2027-01-11T22:5/);
    });

    it('does not count when it was made before an award and arrives after it', async () => {
      const client = await openGym(getBackend());
      await client.awardStripe();

      await client.checkIn({ createdAt: getTimestamp(-HOUR_MS) });

      expect(await listActiveIds(client)).toHaveLength(1);
      expect(await getClassCount(client)).toBe(0);
    });
  });

  describe('an undo', () => {
    it('restores the count', async () => {
      const { client, id } = await openGymWithCheckIn();

      expect(await client.undo(id)).toMatchObject({
        status: 200,
        data: { checkIn: { id, status: 'undone' } },
      });
      expect(await getClassCount(client)).toBe(STARTING_CLASS_COUNT);
    });

    it('answers 200 for a repeat', async () => {
      const { client, id } = await openGymWithCheckIn();
      await client.undo(id);

      expect(await client.undo(id)).toMatchObject({
        status: 200,
        data: { checkIn: { id }, revision: expect.any(Number) },
      });
    });

    it('is accepted at exactly 10 s on the device clock', async () => {
      const { client, id } = await openGymWithCheckIn();

      expect((await client.undo(id, getTimestamp(-50_000))).status).toBe(200);
    });

    it('is refused 1 ms later', async () => {
      const { client, id } = await openGymWithCheckIn();

      expect(await client.undo(id, getTimestamp(-49_999))).toMatchObject(
        buildRefusal(409, 'undo_expired'),
      );
    });

    it('is refused for an unknown check-in', async () => {
      const client = await openGym(getBackend());

      expect(await client.undo(randomUUID())).toMatchObject(
        buildRefusal(404, 'not_found'),
      );
    });

    it('is not reversed by a repeat of the check-in', async () => {
      const { client, id } = await openGymWithCheckIn();
      await client.undo(id);

      await client.checkIn({ id });

      expect(await listActiveIds(client)).toEqual([]);
    });

    it('of the active check-in activates the earliest duplicate', async () => {
      const { client, id } = await openGymWithCheckIn();
      const earliestId = randomUUID();
      await client.checkIn({ createdAt: getTimestamp(-20_000) });
      await client.checkIn({
        id: earliestId,
        createdAt: getTimestamp(-40_000),
      });

      await client.undo(id);

      expect(await listActiveIds(client)).toEqual([earliestId]);
    });

    it('of a duplicate leaves the active check-in', async () => {
      const { client, id } = await openGymWithCheckIn();
      const duplicateId = randomUUID();
      await client.checkIn({ id: duplicateId });

      await client.undo(duplicateId);

      expect(await listActiveIds(client)).toEqual([id]);
    });
  });
});
