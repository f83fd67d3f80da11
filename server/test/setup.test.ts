import { pbkdf2Sync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildBelt,
  buildSetup,
  createTestGym,
  createUnconfiguredGym,
  PASSWORD,
  STAFF_PIN,
  type TestGym,
} from './support/test-gym.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();

async function hasPin(gym: TestGym, pin: string) {
  const [, iterationCount, saltHex = '', hashHex] =
    (await gym.getSnapshot()).gym.staffPinHash?.split('$') ?? [];
  return (
    pbkdf2Sync(
      pin,
      Buffer.from(saltHex, 'hex'),
      Number(iterationCount),
      32,
      'sha256',
    ).toString('hex') === hashHex
  );
}

function saveSetup(gym: Pick<TestGym, 'api' | 'path'>, overrides: object) {
  return gym.api.put(`${gym.path}/setup`, buildSetup(overrides));
}

describe('gym setup', () => {
  it('starts with no PIN and no data', async () => {
    const { api, path } = await createUnconfiguredGym(server);
    const { body } = await api.get(`${path}/snapshot`);
    expect(body).toMatchObject({
      gym: { staffPinHash: null },
      belts: [],
      students: [],
      slots: [],
      sessions: [],
    });
  });

  it('stores a PIN hash that a device can check offline', async () => {
    expect(await hasPin(await createTestGym(server), STAFF_PIN)).toBe(true);
  });

  it.each([
    ['staffPin', { staffPin: undefined }],
    ['staffPin', { staffPin: '12a4' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['timeZone', { timeZone: 'BST' }],
    ['timeZone', { timeZone: 'SystemV/AST4' }],
    ['defaultClassesPerStripe', { defaultClassesPerStripe: 201 }],
    ['belts.0.maxStripes', { belts: [buildBelt({ maxStripes: 5 })] }],
  ])('names an invalid %s', async (expectedField, overrides) => {
    const { body } = await saveSetup(
      await createUnconfiguredGym(server),
      overrides,
    ).expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual([expectedField]);
  });

  it('keeps the same belts when the first request is retried', async () => {
    const gym = await createTestGym(server);
    expect((await saveSetup(gym, {})).body.belts).toEqual(gym.belts);
  });

  it('updates listed belts, adds new ones and deletes the rest', async () => {
    const gym = await createTestGym(server);
    const belts = [
      { ...gym.belts[0], name: 'Grey', accentColorHex: '#FFFFFF' },
      buildBelt({ name: 'Yellow', order: 1 }),
    ];
    await saveSetup(gym, { belts }).expect(200);
    expect((await gym.getSnapshot()).belts).toMatchObject(belts);
  });

  it('refuses to delete a belt that was added after the form opened', async () => {
    const gym = await createTestGym(server);
    await gym.api.post(`${gym.path}/belts`, buildBelt({ name: 'Purple' }));
    const { body } = await saveSetup(gym, {
      belts: gym.belts,
      knownBeltIds: gym.belts.map(belt => belt.id),
    }).expect(409);
    expect(body.code).toBe('ladder_changed');
  });

  it('accepts the retry of a request that replaced a known belt', async () => {
    const gym = await createTestGym(server);
    const changes = {
      belts: [gym.belts[0], buildBelt({ name: 'Yellow', order: 1 })],
      knownBeltIds: gym.belts.map(belt => belt.id),
    };
    const { body } = await saveSetup(gym, changes).expect(200);
    expect((await saveSetup(gym, changes)).body).toEqual(body);
  });

  it('saves nothing when a deleted belt has holders', async () => {
    const gym = await createTestGym(server);
    await gym.addStudent({ beltId: gym.belts[1].id });
    const snapshot = await gym.getSnapshot();
    await saveSetup(gym, { name: 'Renamed', belts: [gym.belts[0]] }).expect(
      409,
    );
    expect(await gym.getSnapshot()).toEqual(snapshot);
  });

  it.each([undefined, 'wrong password'])(
    'refuses a new PIN with the password %s',
    async password => {
      const { body } = await saveSetup(await createTestGym(server), {
        staffPin: '1357',
        password,
      }).expect(403);
      expect(body.code).toBe('wrong_password');
    },
  );

  it("changes the PIN with the owner's password", async () => {
    const gym = await createTestGym(server);
    await saveSetup(gym, { staffPin: '1357', password: PASSWORD });
    expect(await hasPin(gym, '1357')).toBe(true);
  });

  it('keeps the PIN when none is sent', async () => {
    const gym = await createTestGym(server);
    await saveSetup(gym, { staffPin: undefined }).expect(200);
    expect(await hasPin(gym, STAFF_PIN)).toBe(true);
  });
});

describe("changing the PIN on an instructor's device", () => {
  async function changePin(
    gym: TestGym,
    getOwnerEmail: (instructorEmail: string) => string,
  ) {
    const { api, email } = await gym.addInstructor();
    return api.put(`${gym.path}/pin`, {
      staffPin: '1357',
      password: PASSWORD,
      ownerEmail: getOwnerEmail(email),
    });
  }

  it("accepts an owner's email and password", async () => {
    const gym = await createTestGym(server);
    await changePin(gym, () => gym.email);
    expect(await hasPin(gym, '1357')).toBe(true);
  });

  it("refuses the instructor's own email and password", async () => {
    const { body } = await changePin(
      await createTestGym(server),
      instructorEmail => instructorEmail,
    );
    expect(body.code).toBe('wrong_password');
  });

  it("refuses another gym's owner", async () => {
    const otherGym = await createUnconfiguredGym(server);
    const { body } = await changePin(
      await createTestGym(server),
      () => otherGym.email,
    );
    expect(body.code).toBe('wrong_password');
  });
});

describe('belts', () => {
  it('refuses to delete a belt and says how many students hold it', async () => {
    const gym = await createTestGym(server);
    await gym.addStudent();
    await gym.addStudent({ active: false });
    const { body } = await gym.api
      .delete(`${gym.path}/belts/${gym.belts[0].id}`)
      .expect(409);
    expect(body).toMatchObject({
      code: 'belt_in_use',
      details: { studentCount: 2, beltName: 'White' },
    });
  });

  it('deletes a belt that only deleted students held', async () => {
    const gym = await createTestGym(server);
    await gym.api.delete(`${gym.path}/students/${(await gym.addStudent()).id}`);
    await gym.api.delete(`${gym.path}/belts/${gym.belts[0].id}`).expect(204);
    expect((await gym.getSnapshot()).belts).toEqual([gym.belts[1]]);
  });

  it("refuses maxStripes below a holder's stripes", async () => {
    const gym = await createTestGym(server);
    await gym.addStudent({ stripes: 2 });
    await gym.addStudent({ stripes: 3 });
    const { body } = await gym.api
      .patch(`${gym.path}/belts/${gym.belts[0].id}`, { maxStripes: 2 })
      .expect(409);
    expect(body).toMatchObject({
      code: 'belt_stripes_in_use',
      details: { studentCount: 1 },
    });
  });

  it('names the limit for a 51st belt', async () => {
    const gym = await createTestGym(server, {
      belts: Array.from({ length: 50 }, (_, order) => buildBelt({ order })),
    });
    const { body } = await gym.api
      .post(`${gym.path}/belts`, buildBelt())
      .expect(409);
    expect(body).toMatchObject({
      code: 'limit_exceeded',
      details: { limit: 50 },
    });
  });
});
