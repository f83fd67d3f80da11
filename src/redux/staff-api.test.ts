import { TEST_GYM_ID as gymId } from '../../test/builders';
import {
  advanceTime,
  ERIN,
  installFakeClock,
  listRequests,
  startKiosk,
  type Kiosk,
} from '../../test/kiosk-fixture';
import { buildErrorReply } from '../../test/server';
import { staffApi } from '../services/api/staff-api.generated';
import { signOut } from './actions';
import { selectIsSignInRequired, selectStudentsById } from './selectors';

installFakeClock();

const STUDENT_PATH = '/gyms/{gymId}/students/{id}';
const { listDevices, saveStudentImport, updateStudent } = staffApi.endpoints;

async function startStaffKiosk() {
  const kiosk = await startKiosk();
  kiosk.server.registerRoute('GET', '/gyms/{gymId}/devices', () => ({
    status: 200,
    body: { devices: [] },
  }));
  kiosk.server.registerRoute('PATCH', STUDENT_PATH, ({ params, body }) => {
    kiosk.server.updateStudent(params.id!, body);
    return { status: 200, body };
  });
  return kiosk;
}

function renameErin(kiosk: Kiosk) {
  const updateStudentRequest = { displayName: 'Erin Byrne' };
  return kiosk
    .dispatch(
      updateStudent.initiate({ gymId, id: ERIN.id, updateStudentRequest }),
    )
    .unwrap();
}

describe('a staff mutation', () => {
  it('resolves after the snapshot shows the change', async () => {
    const kiosk = await startStaffKiosk();

    await renameErin(kiosk);

    expect(selectStudentsById(kiosk.getState())[ERIN.id]?.displayName).toBe(
      'Erin Byrne',
    );
  });

  it('does not rely on a snapshot request that started before it', async () => {
    const kiosk = await startStaffKiosk();
    kiosk.network.latencyMs = 5000;
    await advanceTime(30_000);
    kiosk.network.latencyMs = 0;

    const nameAfterSave = renameErin(kiosk).then(
      () => selectStudentsById(kiosk.getState())[ERIN.id]?.displayName,
    );
    await advanceTime(5000);

    expect(await nameAfterSave).toBe('Erin Byrne');
  });

  it('resolves when only the refresh fails', async () => {
    const kiosk = await startStaffKiosk();
    kiosk.network.losesReply = request => request.path.endsWith('/snapshot');

    await expect(renameErin(kiosk)).resolves.toEqual({
      displayName: 'Erin Byrne',
    });
  });

  it('refreshes an expired token', async () => {
    const kiosk = await startStaffKiosk();
    kiosk.server.expireAccessTokens();

    await expect(renameErin(kiosk)).resolves.toEqual({
      displayName: 'Erin Byrne',
    });
  });

  it("rejects with the refusal's details and field errors", async () => {
    const kiosk = await startStaffKiosk();
    const fields = {
      details: { limit: 40 },
      fieldErrors: { displayName: 'too long' },
    };
    kiosk.server.registerRoute('PATCH', STUDENT_PATH, () =>
      buildErrorReply(400, 'invalid_input', fields),
    );

    await expect(renameErin(kiosk)).rejects.toEqual({
      kind: 'refused',
      status: 400,
      code: 'invalid_input',
      ...fields,
    });
  });

  it('rejects as unreachable behind a captive portal', async () => {
    const kiosk = await startStaffKiosk();
    kiosk.network.hasCaptivePortal = true;

    await expect(renameErin(kiosk)).rejects.toEqual({ kind: 'unreachable' });
  });

  it.each(['owner_required', 'wrong_password'])(
    'keeps the session after a 403 %s',
    async code => {
      const kiosk = await startStaffKiosk();
      kiosk.server.registerRoute('PATCH', STUDENT_PATH, () =>
        buildErrorReply(403, code),
      );

      await expect(renameErin(kiosk)).rejects.toMatchObject({ code });

      expect(selectIsSignInRequired(kiosk.getState())).toBe(false);
    },
  );
});

it('waits longer than 10 s for an import to save', async () => {
  const kiosk = await startKiosk();
  kiosk.server.registerRoute('POST', '/gyms/{gymId}/student-imports', () => ({
    status: 201,
    body: {},
  }));
  kiosk.network.latencyMs = 30_000;

  const save = kiosk.dispatch(
    saveStudentImport.initiate({ gymId, saveImportRequest: { rows: [] } }),
  );
  await advanceTime(90_000);

  expect(await save).toEqual({ data: {} });
});

describe('a staff query', () => {
  async function countRefetches(change: (kiosk: Kiosk) => unknown) {
    const kiosk = await startStaffKiosk();
    await kiosk.dispatch(listDevices.initiate({ gymId }));
    await change(kiosk);
    await advanceTime(31_000);
    return listRequests(kiosk.server, '/devices').length - 1;
  }

  it('refetches when the revision changes', async () => {
    expect(
      await countRefetches(({ server }) => server.updateGym(() => {})),
    ).toBe(1);
  });

  it('refetches once after a mutation', async () => {
    expect(await countRefetches(renameErin)).toBe(1);
  });

  it('does not refetch for an unchanged snapshot', async () => {
    expect(await countRefetches(() => {})).toBe(0);
  });

  it('that failed offline loads on reconnect', async () => {
    const kiosk = await startStaffKiosk();
    kiosk.network.isOffline = true;
    await kiosk.dispatch(listDevices.initiate({ gymId }));

    kiosk.network.isOffline = false;
    kiosk.adapters.connectivity.setConnected(true);
    await advanceTime();

    expect(listDevices.select({ gymId })(kiosk.getState()).data).toEqual({
      devices: [],
    });
  });

  it('is discarded at sign-out', async () => {
    const kiosk = await startStaffKiosk();
    await kiosk.dispatch(listDevices.initiate({ gymId }));

    await kiosk.dispatch(signOut());

    expect(
      listDevices.select({ gymId })(kiosk.getState()).data,
    ).toBeUndefined();
  });
});
