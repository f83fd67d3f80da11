import { fireEvent, screen } from '@testing-library/react-native';
import { buildCancellation } from '../../../test/builders';
import { installFakeClock, listRequests } from '../../../test/kiosk-fixture';
import { advanceAppTime, renderApp } from '../../../test/render-app';
import {
  chooseOption,
  createServerWithPin,
  fillField,
  openStaffTab,
  pressButton,
} from '../../../test/staff-actions';
import { REQUEST_TIMEOUT_MS } from '../../constants/sync';

installFakeClock();

async function renderSchedule(
  seed?: Parameters<typeof createServerWithPin>[0],
) {
  const server = createServerWithPin(seed);
  server.registerRoute('POST', '/gyms/{gymId}/slots/batch', () => ({
    status: 201,
    body: { slots: [] },
  }));
  await renderApp({ server });
  await openStaffTab('Schedule');
  return server;
}

async function startTuesdayClass() {
  await pressButton('Add a class on Tuesday');
  await fillField('Class title', 'Basics');
}

async function pickValue(label: string, value: string) {
  const fieldName = new RegExp(`^${label}, `);
  await pressButton(fieldName);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await pressButton(fieldName);
}

async function startCancellation() {
  await pressButton('Cancellations');
  await pressButton('Cancel classes');
}

describe('the week', () => {
  it('marks the class whose check-in is open', async () => {
    await renderSchedule();

    expect(
      screen.getByLabelText('Adults BJJ, Monday, 18:00–19:00, Check-in open'),
    ).toBeOnTheScreen();
  });

  it('marks a class whose next date is cancelled', async () => {
    await renderSchedule({ cancellations: [buildCancellation()] });

    expect(
      screen.getByLabelText(/^Adults BJJ, Monday.*Cancelled/),
    ).toBeOnTheScreen();
  });

  it('leads to Students while the gym has none', async () => {
    await renderSchedule({ students: [] });

    await pressButton(/^Next, add your students/);

    expect(screen.getByText(/^No students yet/)).toBeOnTheScreen();
  });
});

describe('the class form', () => {
  it('spells out the check-in times', async () => {
    await renderSchedule();
    await startTuesdayClass();

    await fillField('Check-in opens', '30');
    await fillField('Check-in closes', '10');

    expect(
      screen.getByText('Check in from 17:30 until 18:10'),
    ).toBeOnTheScreen();
  });

  it('keeps the length when the start moves, also past midnight', async () => {
    await renderSchedule();
    await startTuesdayClass();

    await pickValue('Starts', '23:30');

    expect(
      screen.getByText('Lasts 1 h and ends the next day.'),
    ).toBeOnTheScreen();
  });

  it('refuses equal start and end times', async () => {
    const server = await renderSchedule();
    await startTuesdayClass();
    await pickValue('Ends', '18:00');

    await pressButton('Save');

    expect(
      screen.getByText("The class can't end at the time it starts"),
    ).toBeOnTheScreen();
    expect(listRequests(server, '/slots/batch')).toEqual([]);
  });

  it('saves once on a double tap', async () => {
    const server = await renderSchedule();
    await startTuesdayClass();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceAppTime();

    expect(listRequests(server, '/slots/batch')).toHaveLength(1);
  });

  it('repeats the same slot ids after a lost reply', async () => {
    const server = await renderSchedule();
    await startTuesdayClass();
    server.switches.losesReply = request => request.method === 'POST';

    await pressButton('Save');
    await advanceAppTime(REQUEST_TIMEOUT_MS);
    await pressButton('Save');

    const [firstRequest, retry] = listRequests(server, '/slots/batch');
    expect(firstRequest?.body).toMatchObject({
      slots: [{ id: expect.any(String) }],
    });
    expect(retry?.body).toEqual(firstRequest?.body);
  });
});

describe('the cancellation form', () => {
  it('counts the classes in a holiday', async () => {
    await renderSchedule();
    await startCancellation();

    await pickValue('Last day closed', '2027-01-25');

    expect(screen.getByText('This cancels 3 classes.')).toBeOnTheScreen();
  });

  it.each([
    ['First day closed', 'Choose today or a later day'],
    ['Last day closed', "The last day can't be before the first"],
  ])('refuses yesterday as "%s"', async (label, expectedMessage) => {
    await renderSchedule();
    await startCancellation();
    await pickValue(label, '2027-01-10');

    await pressButton('Cancel these days');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks for the class again when the date moves to another weekday', async () => {
    await renderSchedule();
    await startCancellation();
    await chooseOption('One class');
    await chooseOption(/^Adults BJJ/);
    await pickValue('Date', '2027-01-12');

    await pressButton('Cancel this class');

    expect(screen.getByText('Choose the class to cancel')).toBeOnTheScreen();
  });
});
