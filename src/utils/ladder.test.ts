import { buildBelt } from '../../test/builders';
import {
  LADDER_PRESET_NAMES,
  type LadderPresetName,
} from '../constants/ladder-presets';
import en from '../i18n/locales/en.json';
import {
  convertToDraft,
  convertToSetupBelts,
  createPresetLadder,
  moveBelt,
  parseColorCode,
} from './ladder';
import { computeProgress } from './progress';

function buildLadder(presetName: LadderPresetName) {
  return createPresetLadder(presetName, name => en.setup.beltNames[name]);
}

describe('createPresetLadder', () => {
  it.each(LADDER_PRESET_NAMES)('repeats no belt name in %s', presetName => {
    const names = buildLadder(presetName).map(belt => belt.name);

    expect([...new Set(names)]).toEqual(names);
  });

  it.each(LADDER_PRESET_NAMES)(
    'makes nobody due an award after one class in %s',
    presetName => {
      const dueBelts = buildLadder(presetName).filter(
        belt =>
          computeProgress({
            student: { stripes: 0 },
            belt,
            gym: { defaultClassesPerStripe: 10 },
            classCount: 1,
          }).isAwardDue,
      );

      expect(dueBelts).toEqual([]);
    },
  );

  it.each([
    ['White', 'Blue'],
    ['Kids White', 'Grey-White'],
  ])('follows %s with %s in the combined BJJ ladder', (name, expectedName) => {
    const names = buildLadder('bjjBoth').map(belt => belt.name);

    expect(names[names.indexOf(name) + 1]).toBe(expectedName);
  });
});

describe('convertToSetupBelts', () => {
  it('numbers the belts by position and keeps their ids', () => {
    const white = buildBelt({ order: 0 });
    const blue = buildBelt({ order: 1 });

    const ladder = moveBelt([white, blue].map(convertToDraft), 1, 0);

    expect(convertToSetupBelts(ladder)).toMatchObject([
      { id: blue.id, order: 0 },
      { id: white.id, order: 1 },
    ]);
  });
});

describe('parseColorCode', () => {
  it.each([
    ['#1f8a8a', '#1F8A8A'],
    [' 1F8A8A ', '#1F8A8A'],
    ['#f0a', '#FF00AA'],
    ['#1F8A', null],
    ['teal', null],
    ['', null],
  ])('reads "%s" as %s', (text, expectedColor) => {
    expect(parseColorCode(text)).toBe(expectedColor);
  });
});
