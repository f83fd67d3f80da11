import { MINUTE_MS } from '../../src/constants/time';
import { TEST_DATE, TEST_NOW_MS } from '../builders';
import { describeEachBackend, STARTING_CLASS_COUNT } from './backends';
import { buildRefusal, expectFields, openGym } from './client';

/** 23:59 in the gym. */
const BEFORE_MIDNIGHT_MS = TEST_NOW_MS + 369 * MINUTE_MS;

describeEachBackend(getBackend => {
  it('has the fields of the OpenAPI file', async () => {
    const client = await openGym(getBackend());
    await client.checkIn();

    const { data } = await client.getSnapshot();

    expectFields(data, 'Snapshot');
    expectFields(data.gym, 'Gym');
    expectFields(data.belts[0], 'Belt');
    expectFields(data.students[0], 'Student');
    expectFields(data.slots[0], 'ClassSlot');
    expectFields(data.sessions[0], 'SnapshotSession');
    expectFields(data.sessions[0]?.checkIns[0], 'SnapshotCheckIn');
  });

  it("includes a check-in at that check-in's revision", async () => {
    const client = await openGym(getBackend());
    const { checkIn, revision } = (await client.checkIn()).data;

    expect((await client.getSnapshot()).data).toMatchObject({
      revision,
      students: [
        {
          classesSinceLastAward: STARTING_CLASS_COUNT + 1,
          lastClassDate: TEST_DATE,
        },
      ],
      sessions: [{ id: client.sessionId, checkIns: [{ id: checkIn.id }] }],
    });
  });

  it('leaves out a session from two days ago', async () => {
    const client = await openGym(getBackend());
    await client.checkIn({
      sessionId: client.sessionId.replace(TEST_DATE, '2027-01-09'),
    });

    expect((await client.getSnapshot()).data.sessions).toEqual([]);
  });

  it('answers 304 while nothing changes', async () => {
    const client = await openGym(getBackend());
    const { etag } = (await client.getSnapshot()).headers;

    expect((await client.getSnapshot({ 'If-None-Match': etag })).status).toBe(
      304,
    );
  });

  it('answers 200 after a check-in', async () => {
    const client = await openGym(getBackend());
    const { etag } = (await client.getSnapshot()).headers;
    await client.checkIn();

    expect((await client.getSnapshot({ 'If-None-Match': etag })).status).toBe(
      200,
    );
  });

  it('answers 200 after midnight in the gym', async () => {
    await getBackend().setTime(BEFORE_MIDNIGHT_MS);
    const client = await openGym(getBackend());
    const { etag } = (await client.getSnapshot()).headers;

    await getBackend().setTime(BEFORE_MIDNIGHT_MS + 2 * MINUTE_MS);

    expect((await client.getSnapshot({ 'If-None-Match': etag })).status).toBe(
      200,
    );
  });

  it("gives the server's clock in the Date header", async () => {
    const client = await openGym(getBackend());

    expect((await client.getSnapshot()).headers.date).toMatch(
      /^Mon, 11 Jan 2027 22:5/,
    );
  });

  it('is refused for another gym', async () => {
    const client = await openGym(getBackend());
    const { gymId } = await getBackend().createGym();

    expect(await client.http.get(`/gyms/${gymId}/snapshot`)).toMatchObject(
      buildRefusal(403, 'not_a_member'),
    );
  });
});
