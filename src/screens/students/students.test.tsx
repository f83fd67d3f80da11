import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { buildBelt, buildStudent, TEST_BELT_ID } from '../../../test/builders';
import { checkIn } from '../../../test/kiosk-actions';
import { ERIN, installFakeClock } from '../../../test/kiosk-fixture';
import { advanceAppTime, renderApp } from '../../../test/render-app';
import {
  buildErrorReply,
  type GymSeed,
  type InMemoryServer,
} from '../../../test/server';
import {
  chooseOption,
  createServerWithPin,
  fillField,
  openStaffTab,
  pressButton,
} from '../../../test/staff-actions';

installFakeClock();

const WHITE = buildBelt({ id: TEST_BELT_ID });
const YELLOW = buildBelt({ name: 'Yellow', order: 1, maxStripes: 0 });
const STUDENTS_PATH = '/gyms/{gymId}/students';

function createServer(seed: GymSeed = {}) {
  const server = createServerWithPin({ belts: [WHITE, YELLOW], ...seed });
  server.registerRoute('GET', `${STUDENTS_PATH}/{id}/history`, () => ({
    status: 200,
    body: { entries: [], nextCursor: null },
  }));
  server.registerRoute('GET', `${STUDENTS_PATH}/{id}/attendance`, () => ({
    status: 200,
    body: { from: '2026-07-13', to: '2027-01-11', days: [] },
  }));
  return server;
}

/** The tablet layout, with the first student's Progress beside the list. */
async function renderStudents(seed?: GymSeed) {
  const { server } = await renderApp({ server: createServer(seed) });
  await openStaffTab('Students');
  return server;
}

/** Accepts every request to the route, and returns the array that collects their bodies. */
function recordBodies(server: InMemoryServer, method: string, path: string) {
  const bodies: Record<string, unknown>[] = [];
  server.registerRoute(method, path, ({ body }) => {
    bodies.push(body);
    return { status: 200, body };
  });
  return bodies;
}

describe('the list', () => {
  it('counts a check-in that has not synced yet', async () => {
    const { server } = await renderApp({ server: createServer() });
    server.switches.isOffline = true;
    await checkIn(ERIN);

    await openStaffTab('Students');

    expect(screen.getByText('8 of 10 classes')).toBeOnTheScreen();
  });

  it('mounts few rows of 5,000 students', async () => {
    await renderStudents({
      students: Array.from({ length: 5000 }, () => buildStudent()),
    });

    expect(screen.getAllByTestId('student-row').length).toBeLessThan(100);
  });

  it('shortens Absent when the threshold is raised', async () => {
    await renderStudents({
      students: [
        buildStudent({ lastClassDate: '2026-12-21' }),
        buildStudent({ lastClassDate: '2026-11-30' }),
      ],
    });
    await chooseOption('Absent 2');

    await chooseOption('30 days');

    expect(screen.getByTestId('student-row')).toHaveTextContent(/42 days/);
  });

  it('shows the time since the last award under Ready', async () => {
    await renderStudents({
      students: [
        buildStudent({ stripes: 4, lastAwardAt: '2026-10-05T22:00:00Z' }),
      ],
    });

    await chooseOption('Ready 1');

    expect(screen.getByTestId('student-row')).toHaveTextContent(
      /Last award 3 months ago/,
    );
  });
});

describe('adding a student', () => {
  async function fillNewStudent(displayName = 'Noor Haddad') {
    const server = await renderStudents();
    const bodies = recordBodies(server, 'POST', STUDENTS_PATH);
    await pressButton('Add');
    await fillField('Name', displayName);
    return { server, bodies };
  }

  it.each([
    ['   ', 'Fill this in'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('refuses the name "%s"', async (displayName, expectedMessage) => {
    const { bodies } = await fillNewStudent(displayName);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(bodies).toEqual([]);
  });

  it('saves once on a double tap', async () => {
    const { bodies } = await fillNewStudent();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceAppTime();

    expect(bodies).toHaveLength(1);
  });

  it('offers no discarding while the save is pending', async () => {
    const { server } = await fillNewStudent();
    server.switches.latencyMs = 1000;
    await pressButton('Save');

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  it('retries with the same id and input after a lost reply', async () => {
    const { server, bodies } = await fillNewStudent();
    server.switches.losesReply = () => bodies.length === 1;
    await pressButton('Save');

    await pressButton('Save');

    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });

  it('drops the stripes that the chosen belt does not have', async () => {
    const { bodies } = await fillNewStudent();
    await chooseOption('3');

    await pressButton('Belt, White');
    await chooseOption('Yellow');
    await pressButton('Save');

    expect(bodies).toMatchObject([{ beltId: YELLOW.id, stripes: 0 }]);
  });

  it('names the limit when the gym is full', async () => {
    const { server } = await fillNewStudent();
    server.registerRoute('POST', STUDENTS_PATH, () =>
      buildErrorReply(409, 'limit_exceeded'),
    );

    await pressButton('Save');

    expect(screen.getByText(/at most 5000 students/)).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  it('sends only the edited field', async () => {
    const server = await renderStudents();
    const bodies = recordBodies(server, 'PATCH', `${STUDENTS_PATH}/{id}`);
    await pressButton('Edit');

    await fillField('Classes since the last award', '3');
    await pressButton('Save');

    expect(bodies).toEqual([{ classesSinceLastAward: 3 }]);
  });

  it('asks for a belt when the student holds the top one', async () => {
    await renderStudents({ students: [buildStudent({ beltId: YELLOW.id })] });
    await pressButton('Award belt');

    await pressButton('Award belt');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a belt');
  });

  it("keeps a pending award's dialog open on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const server = await renderStudents();
    server.switches.latencyMs = 1000;
    await pressButton('Award stripe');
    await pressButton('Award stripe');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  it('shows the current rank after an outdated award is refused', async () => {
    const server = await renderStudents();
    server.registerRoute('POST', '/gyms/{gymId}/awards', () =>
      buildErrorReply(409, 'max_stripes_reached'),
    );
    await pressButton('Award stripe');
    server.updateStudent(ERIN.id, { stripes: 4 });

    await pressButton('Award stripe');
    await advanceAppTime();

    expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();
    expect(screen.getByText('White belt · 4 stripes')).toBeOnTheScreen();
  });

  it('says when the student was deleted on another device', async () => {
    const server = await renderStudents();

    server.updateGym(record => {
      record.students = record.students.filter(({ id }) => id !== ERIN.id);
    });
    await advanceAppTime(31_000);

    expect(screen.getByText('Deleted student')).toBeOnTheScreen();
  });
});
