import { screen } from '@testing-library/react-native';
import { buildSlot } from '../../../test/builders';
import { tapElement } from '../../../test/kiosk-actions';
import { installFakeClock } from '../../../test/kiosk-fixture';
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
