import type { SetupBelt } from '../../src/types/api';

function buildLadder(
  belts: Omit<SetupBelt, 'order' | 'maxStripes'>[],
): SetupBelt[] {
  return belts.map((belt, order) => ({ ...belt, order, maxStripes: 4 }));
}

const WHITE = { name: 'White', colorHex: '#F5F5F0' };
const BLUE = { name: 'Blue', colorHex: '#1F5FC4' };
const PURPLE = { name: 'Purple', colorHex: '#7239B5' };
const BROWN = { name: 'Brown', colorHex: '#70452A' };
const BLACK = { name: 'Black', colorHex: '#141414' };

export const ADULT_BELTS = buildLadder([WHITE, BLUE, PURPLE, BROWN, BLACK]);

/** The children's belts come between white and blue. */
export const SAMPLE_BELTS = buildLadder([
  WHITE,
  { name: 'Grey-White', colorHex: '#8D9299', accentColorHex: WHITE.colorHex },
  { name: 'Grey', colorHex: '#8D9299' },
  { name: 'Yellow', colorHex: '#F2C926' },
  { name: 'Orange', colorHex: '#EE7D1F' },
  { name: 'Green', colorHex: '#279A4B' },
  { ...BLUE, classesPerStripe: 30 },
  { ...PURPLE, classesPerStripe: 40 },
  { ...BROWN, classesPerStripe: 50 },
  { ...BLACK, classesPerStripe: 200 },
]);
