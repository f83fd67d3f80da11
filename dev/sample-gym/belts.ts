import { BELT_SWATCHES } from '../../src/constants/ladder-presets';
import type { SetupBelt } from '../../src/types/api';

function buildLadder(
  belts: Omit<SetupBelt, 'order' | 'maxStripes'>[],
): SetupBelt[] {
  return belts.map((belt, order) => ({ ...belt, order, maxStripes: 4 }));
}

const WHITE = { name: 'White', colorHex: BELT_SWATCHES.white };
const BLUE = { name: 'Blue', colorHex: BELT_SWATCHES.blue };
const PURPLE = { name: 'Purple', colorHex: BELT_SWATCHES.purple };
const BROWN = { name: 'Brown', colorHex: BELT_SWATCHES.brown };
const BLACK = { name: 'Black', colorHex: BELT_SWATCHES.black };

export const ADULT_BELTS = buildLadder([WHITE, BLUE, PURPLE, BROWN, BLACK]);

/** The children's belts come between white and blue. */
export const SAMPLE_BELTS = buildLadder([
  WHITE,
  {
    name: 'Grey-White',
    colorHex: BELT_SWATCHES.grey,
    accentColorHex: WHITE.colorHex,
  },
  { name: 'Grey', colorHex: BELT_SWATCHES.grey },
  { name: 'Yellow', colorHex: BELT_SWATCHES.yellow },
  { name: 'Orange', colorHex: BELT_SWATCHES.orange },
  { name: 'Green', colorHex: BELT_SWATCHES.green },
  { ...BLUE, classesPerStripe: 30 },
  { ...PURPLE, classesPerStripe: 40 },
  { ...BROWN, classesPerStripe: 50 },
  { ...BLACK, classesPerStripe: 200 },
]);
