import clamp from 'lodash/clamp';

export const TILE_GAP = 12;
export const LETTER_STRIP_WIDTH = 44;

const MIN_TABLET_SHORT_SIDE = 520;
const PHONE_COLUMN_COUNT = 2;
const MIN_TABLET_COLUMN_COUNT = 4;
const MAX_TABLET_COLUMN_COUNT = 6;
const PREFERRED_COLUMN_WIDTH = 205;
/** A tile's padding and belt, which do not grow with the font scale. */
const TILE_FIXED_HEIGHT = 50;
const TILE_TEXT_HEIGHT = 54;
const MAX_TILE_FONT_SCALE = 1.6;

export interface GridLayout {
  columnCount: number;
  tileWidth: number;
  tileHeight: number;
  fontScale: number;
}

interface GridSpace {
  /** The width that the tiles share. */
  gridWidth: number;
  /** The smaller of the window's width and height. */
  windowShortSide: number;
  fontScale: number;
}

export function computeGridLayout({
  gridWidth,
  windowShortSide,
  fontScale,
}: GridSpace): GridLayout {
  const columnCount =
    windowShortSide < MIN_TABLET_SHORT_SIDE
      ? PHONE_COLUMN_COUNT
      : clamp(
          Math.floor(gridWidth / PREFERRED_COLUMN_WIDTH),
          MIN_TABLET_COLUMN_COUNT,
          MAX_TABLET_COLUMN_COUNT,
        );
  const tileFontScale = clamp(fontScale, 1, MAX_TILE_FONT_SCALE);
  return {
    columnCount,
    tileWidth: (gridWidth - TILE_GAP * (columnCount - 1)) / columnCount,
    tileHeight: Math.round(
      TILE_FIXED_HEIGHT + TILE_TEXT_HEIGHT * tileFontScale,
    ),
    fontScale: tileFontScale,
  };
}
