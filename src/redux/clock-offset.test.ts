import { installFakeClock, startKiosk } from '../../test/kiosk-fixture';
import { requestSync } from './actions';

installFakeClock();

describe('the clock offset', () => {
  it("is the server's clock minus the device's", async () => {
    const kiosk = await startKiosk();

    kiosk.server.clock.offsetMs = -180_000;
    await kiosk.dispatch(requestSync());

    expect(kiosk.getSyncStatus().clockOffsetMs).toBe(-180_000);
  });

  it('returns to zero when the device clock is corrected', async () => {
    const kiosk = await startKiosk();
    kiosk.server.clock.offsetMs = 180_000;
    await kiosk.dispatch(requestSync());

    kiosk.server.clock.offsetMs = -400;
    await kiosk.dispatch(requestSync());

    expect(kiosk.getSyncStatus().clockOffsetMs).toBe(0);
  });
});
