import { act, screen } from '@testing-library/react-native';
import { buildSlot } from '../../../test/builders';
import { tapButton, tapElement, tapTile } from '../../../test/kiosk-actions';
import { ERIN, installFakeClock } from '../../../test/kiosk-fixture';
import {
  advanceAppTime,
  PHONE_WINDOW,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/render-app';
import {
  createServerWithPin,
  openStaffTab,
  pressButton,
} from '../../../test/staff-actions';
import { MINUTE_MS } from '../../constants/time';

installFakeClock();

it.each([
  ['phone', PHONE_WINDOW],
  ['tablet', TABLET_WINDOW],
])(
  'keeps the chosen students on a %s when the class ends',
  async (_device, window) => {
    const slots = [
      buildSlot({ title: 'Kids BJJ', startTime: '17:00', endTime: '17:51' }),
      buildSlot(),
    ];
    await renderApp({ server: createServerWithPin({ slots }), window });
    await openStaffTab('Attendance');
    await pressButton('Add check-in');
    await tapElement(screen.getByRole('checkbox', { name: /Erin Walsh/ }));

    await advanceAppTime(MINUTE_MS);

    expect(
      screen.getByRole('button', { name: 'Add 1 student' }),
    ).toBeOnTheScreen();
  },
);

it('leaves out a synced check-in whose undo is still queued', async () => {
  const { server, adapters } = await renderApp({
    server: createServerWithPin(),
  });
  await tapTile(ERIN);
  await act(async () => adapters.pushGateway.sendMessage());
  await advanceAppTime();
  server.switches.isOffline = true;
  await tapButton(/Undo/);

  await openStaffTab('Attendance');

  expect(screen.getByText('Open · 0')).toBeOnTheScreen();
  expect(screen.getByText('No check-ins')).toBeOnTheScreen();
});
