import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { FlatList } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { buildStudent } from '../../../test/builders';
import {
  checkIn,
  getTile,
  listTileNames,
  queryConfirmation,
  searchFor,
  tapTile,
} from '../../../test/kiosk-actions';
import {
  createGymServer,
  ERIN,
  installFakeClock,
  JOAO,
} from '../../../test/kiosk-fixture';
import {
  advanceAppTime,
  PHONE_WINDOW,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
} from '../../../test/render-app';

const ROW_HEIGHT = 116;

installFakeClock();

function renderNames(names: string[], window = TABLET_WINDOW) {
  const students = names.map(displayName => buildStudent({ displayName }));
  return renderApp({ server: createGymServer({ students }), window });
}

describe('the grid', () => {
  it('sorts by first name, ignoring case and accents', async () => {
    await renderNames(['Zoe Adams', 'Émile Roy', 'ana Silva', 'Erin Walsh']);

    expect(listTileNames()).toEqual([
      'ana Silva',
      'Émile Roy',
      'Erin Walsh',
      'Zoe Adams',
    ]);
  });

  it('drops a deactivated student at the next sync', async () => {
    const { server } = await renderApp();

    server.updateStudent(JOAO.id, { active: false });
    await advanceAppTime(30_000);

    expect(listTileNames()).toEqual(['Erin Walsh', 'Maya Chen']);
  });

  it.each([
    [2, PHONE_WINDOW],
    [2, { width: 844, height: 390 }],
    [4, { width: 820, height: 1180 }],
    [5, TABLET_WINDOW],
    [6, { width: 1366, height: 1024 }],
  ])(
    'has %i columns in a window of %o',
    async (expectedColumnCount, window) => {
      await renderNames(
        range(8).map(index => `Student ${index}`),
        window,
      );

      expect(screen.getByTestId('student-grid').props.data[0]).toHaveLength(
        expectedColumnCount,
      );
    },
  );

  it('says that there are no students yet', async () => {
    await renderNames([]);

    expect(screen.getByText('No students yet')).toBeOnTheScreen();
  });

  it('keeps Confirmation when the device rotates', async () => {
    await renderApp();
    await tapTile(ERIN);

    resizeWindow({ width: 820, height: 1180 });

    expect(queryConfirmation()).toHaveTextContent(/Erin Walsh/);
  });
});

describe('search', () => {
  it.each([
    ['o’neil', "Sean O'Neil"],
    ['joao', 'João Lima'],
    ['LIMA', 'João Lima'],
  ])('finds with %s the student %s', async (query, expectedName) => {
    await renderNames(["Sean O'Neil", 'João Lima', 'Émile Roy']);

    await searchFor(query);

    expect(listTileNames()).toEqual([expectedName]);
  });

  it('says when no name matches', async () => {
    await renderApp();

    await searchFor('zzz');

    expect(screen.getByText('No one called “zzz”')).toBeOnTheScreen();
  });

  it('clears 20 s after the last keystroke', async () => {
    await renderApp();
    await advanceAppTime(15_000);
    await searchFor('erin');

    await advanceAppTime(19_999);
    expect(listTileNames()).toHaveLength(1);
    await advanceAppTime(1);
    expect(listTileNames()).toHaveLength(3);
  });

  it('clears after a check-in', async () => {
    await renderApp();
    await searchFor('erin');

    await checkIn(ERIN);

    expect(screen.getByLabelText('Find your name')).toHaveDisplayValue('');
  });
});

describe('the A–Z strip', () => {
  const CELL_HEIGHT = 20;

  async function renderStrip() {
    await renderNames(
      ['Ana', 'Ben', 'Bo', 'Cy', 'Émile', 'Eve', 'Zoe'],
      PHONE_WINDOW,
    );
    fireEvent(screen.getByTestId('letter-strip'), 'layout', {
      nativeEvent: { layout: { height: 26 * CELL_HEIGHT } },
    });
    return jest.spyOn(FlatList.prototype, 'scrollToOffset');
  }

  function touchLetter(letter: string) {
    const y = (letter.charCodeAt(0) - 'A'.charCodeAt(0) + 0.5) * CELL_HEIGHT;
    act(() =>
      fireGestureHandler(getByGestureTestId('letter-strip-gesture'), [
        { y },
        { y },
        { y },
      ]),
    );
  }

  it('jumps to the row of Émile for E', async () => {
    const scrollToOffset = await renderStrip();

    touchLetter('E');

    expect(scrollToOffset).toHaveBeenLastCalledWith({
      offset: 2 * ROW_HEIGHT,
      animated: false,
    });
  });

  it('jumps to the next letter with students for a letter with none', async () => {
    await renderStrip();

    touchLetter('M');

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Z' });
  });

  it('steps through the letters for a screen reader', async () => {
    await renderStrip();

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'B' });
  });

  it('returns to the top after 20 s idle', async () => {
    const scrollToOffset = await renderStrip();
    touchLetter('Z');

    await advanceAppTime(20_000);

    expect(scrollToOffset).toHaveBeenLastCalledWith({
      offset: 0,
      animated: false,
    });
  });
});

describe('with 2,000 students', () => {
  const students = range(2000).map(index =>
    buildStudent({ displayName: `Student ${1000 + index}` }),
  );

  /** A tile that renders again gives its host view a new props object. */
  async function countRenderedTiles(action: () => Promise<void>) {
    const listTileProps = () =>
      screen
        .getAllByTestId('student-tile', { includeHiddenElements: true })
        .map(tile => tile.props);
    const propsBefore = listTileProps();
    await action();
    return listTileProps().filter(props => !propsBefore.includes(props)).length;
  }

  it('mounts only the tiles near the screen', async () => {
    await renderApp({ server: createGymServer({ students }) });

    expect(listTileNames().length).toBeLessThan(120);
  });

  it('re-renders one tile for a check-in and the snapshot that includes it', async () => {
    await renderApp({ server: createGymServer({ students }) });

    const renderedTileCount = await countRenderedTiles(async () => {
      await checkIn(students[3]);
      await advanceAppTime(30_000);
    });

    expect(getTile(students[3])).toHaveAccessibleName(/checked in$/);
    expect(renderedTileCount).toBe(1);
  });

  it('re-renders no tile for a clock tick and an unchanged snapshot', async () => {
    await renderApp({ server: createGymServer({ students }) });

    const renderedTileCount = await countRenderedTiles(() =>
      advanceAppTime(60_000),
    );

    expect(screen.getByText('17:51')).toBeOnTheScreen();
    expect(renderedTileCount).toBe(0);
  });
});
