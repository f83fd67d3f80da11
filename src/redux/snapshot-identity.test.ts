import { buildStudent } from '../../test/builders';
import {
  createGymServer,
  installFakeClock,
  MAYA,
  startKiosk,
  type Kiosk,
} from '../../test/kiosk-fixture';
import { requestSync } from './actions';
import {
  selectAccount,
  selectActiveRoster,
  selectBelts,
  selectGym,
  selectSlots,
} from './selectors';

installFakeClock();

describe('object identity with 2,000 students', () => {
  const students = Array.from({ length: 2000 }, (_, index) =>
    buildStudent({ displayName: `Student ${index}` }),
  );

  async function listChangedEntries(change: (kiosk: Kiosk) => void) {
    const kiosk = await startKiosk(createGymServer({ students }));
    const previousEntries = new Set(selectActiveRoster(kiosk.getState()));
    change(kiosk);
    await kiosk.dispatch(requestSync());
    return selectActiveRoster(kiosk.getState()).filter(
      entry => !previousEntries.has(entry),
    );
  }

  it('changes one roster entry for a check-in', async () => {
    expect(
      await listChangedEntries(kiosk => kiosk.checkIn(students[700]!)),
    ).toHaveLength(1);
  });

  it('changes one roster entry for a student inserted at the front', async () => {
    expect(
      await listChangedEntries(({ server }) =>
        server.updateGym(record => record.students.unshift(MAYA)),
      ),
    ).toHaveLength(1);
  });

  it('keeps every list when only the revision changes', async () => {
    const kiosk = await startKiosk(createGymServer({ students }));
    const selectors = [
      selectActiveRoster,
      selectBelts,
      selectSlots,
      selectGym,
      selectAccount,
    ];
    const previousState = kiosk.getState();

    kiosk.server.updateGym(() => {});
    await kiosk.dispatch(requestSync());

    selectors.forEach(select =>
      expect(select(kiosk.getState())).toBe(select(previousState)),
    );
  });
});
