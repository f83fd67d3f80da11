import { BELT_COLORS } from '../../themes/palettes';
import { isNearBlack } from '../../utils/colors';

/** What is needed to draw a belt, so that an unsaved one can be previewed. */
export interface BeltAppearance {
  colorHex: string;
  accentColorHex: string | null;
  maxStripes: number;
}

export function getRankBarColor(belt: BeltAppearance): string {
  return isNearBlack(belt.colorHex)
    ? BELT_COLORS.rankBarOnBlackBelt
    : BELT_COLORS.rankBar;
}
