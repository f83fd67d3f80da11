import { API_LIMITS } from './api-limits.generated';

export const SWATCH_NAMES = [
  'white',
  'grey',
  'yellow',
  'orange',
  'green',
  'blue',
  'purple',
  'brown',
  'red',
  'black',
] as const;

export type SwatchName = (typeof SWATCH_NAMES)[number];

export const BELT_SWATCHES: Record<SwatchName, string> = {
  white: '#F2F0E9',
  grey: '#8B9097',
  yellow: '#F5CE2E',
  orange: '#EE7F22',
  green: '#23914A',
  blue: '#1F5FD0',
  purple: '#6D39BD',
  brown: '#73462A',
  red: '#C62828',
  black: '#151516',
};

/** Filled in for a belt with no stripes, whose holders would otherwise always be ready for promotion. */
export const DEFAULT_CLASSES_BEFORE_PROMOTION = 30;

/** The cloth colour and the optional centre band, by the key of the belt's translated name. */
export const PRESET_BELT_COLORS = {
  white: ['white'],
  kidsWhite: ['white'],
  whiteYellow: ['white', 'yellow'],
  greyWhite: ['grey', 'white'],
  grey: ['grey'],
  greyBlack: ['grey', 'black'],
  yellowWhite: ['yellow', 'white'],
  yellow: ['yellow'],
  yellowBlack: ['yellow', 'black'],
  yellowGreen: ['yellow', 'green'],
  orangeWhite: ['orange', 'white'],
  orange: ['orange'],
  orangeBlack: ['orange', 'black'],
  greenWhite: ['green', 'white'],
  green: ['green'],
  greenBlack: ['green', 'black'],
  greenBlue: ['green', 'blue'],
  blue: ['blue'],
  blueRed: ['blue', 'red'],
  purple: ['purple'],
  brown: ['brown'],
  red: ['red'],
  redBlack: ['red', 'black'],
  black: ['black'],
} satisfies Record<string, [SwatchName, SwatchName?]>;

export type PresetBeltName = keyof typeof PRESET_BELT_COLORS;

export interface PresetBelt {
  name: PresetBeltName;
  maxStripes: number;
  classesPerStripe?: number;
  classesBeforePromotion?: number;
}

function createStripedBelts(names: PresetBeltName[]): PresetBelt[] {
  return names.map(name => ({ name, maxStripes: API_LIMITS.stripesMax }));
}

/** Each entry is a belt and its `classesBeforePromotion`. */
function createPlainBelts(entries: [PresetBeltName, number][]): PresetBelt[] {
  return entries.map(([name, classesBeforePromotion]) => ({
    name,
    maxStripes: 0,
    classesBeforePromotion,
  }));
}

const BJJ_ADULT_BELTS: PresetBelt[] = [
  ...createStripedBelts(['white', 'blue', 'purple', 'brown']),
  // Black belt degrees are years apart.
  {
    name: 'black',
    maxStripes: API_LIMITS.stripesMax,
    classesPerStripe: API_LIMITS.classesPerStripeMax,
  },
];

const BJJ_CHILD_COLORED_BELTS = createStripedBelts([
  'greyWhite',
  'grey',
  'greyBlack',
  'yellowWhite',
  'yellow',
  'yellowBlack',
  'orangeWhite',
  'orange',
  'orangeBlack',
  'greenWhite',
  'green',
  'greenBlack',
]);

export const LADDER_PRESET_NAMES = [
  'bjjAdults',
  'bjjChildren',
  'bjjBoth',
  'karate',
  'judo',
  'taekwondo',
  'blank',
] as const;

export type LadderPresetName = (typeof LADDER_PRESET_NAMES)[number];

/** Lowest belt first. Schools differ, so the class counts are only starting values. */
export const LADDER_PRESETS: Record<LadderPresetName, PresetBelt[]> = {
  bjjAdults: BJJ_ADULT_BELTS,
  bjjChildren: [...createStripedBelts(['white']), ...BJJ_CHILD_COLORED_BELTS],
  // Two white belts, so that the belt after White is Blue for an adult and Grey-White for a child.
  bjjBoth: [
    ...BJJ_ADULT_BELTS,
    ...createStripedBelts(['kidsWhite']),
    ...BJJ_CHILD_COLORED_BELTS,
  ],
  karate: createPlainBelts([
    ['white', 24],
    ['yellow', 30],
    ['orange', 36],
    ['green', 48],
    ['blue', 48],
    ['purple', 60],
    ['brown', 120],
    ['black', 200],
  ]),
  judo: createPlainBelts([
    ['white', 24],
    ['yellow', 36],
    ['orange', 48],
    ['green', 60],
    ['blue', 80],
    ['brown', 120],
    ['black', 200],
  ]),
  taekwondo: createPlainBelts([
    ['white', 24],
    ['whiteYellow', 24],
    ['yellow', 24],
    ['yellowGreen', 24],
    ['green', 32],
    ['greenBlue', 32],
    ['blue', 32],
    ['blueRed', 40],
    ['red', 48],
    ['redBlack', 60],
    ['black', 200],
  ]),
  blank: [],
};
