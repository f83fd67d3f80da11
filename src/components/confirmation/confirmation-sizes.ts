import type { Layout } from '../../hooks/useLayout';

export interface ConfirmationSizes {
  /** 0 when there is no room for the mark. */
  mark: number;
  name: number;
  status: number;
  belt: number;
  /** The fraction of the screen's width that the belt covers. */
  beltLength: number;
  headline: number;
  caption: number;
  gap: number;
}

const LARGE_TABLET: ConfirmationSizes = {
  mark: 128,
  name: 88,
  status: 26,
  belt: 144,
  beltLength: 0.84,
  headline: 50,
  caption: 20,
  gap: 44,
};
const TABLET: ConfirmationSizes = {
  mark: 104,
  name: 72,
  status: 22,
  belt: 116,
  beltLength: 0.84,
  headline: 42,
  caption: 17,
  gap: 32,
};
const PHONE: ConfirmationSizes = {
  mark: 104,
  name: 42,
  status: 16,
  belt: 76,
  beltLength: 0.92,
  headline: 24,
  caption: 15,
  gap: 40,
};
const SMALL: ConfirmationSizes = {
  mark: 72,
  name: 38,
  status: 16,
  belt: 64,
  beltLength: 0.92,
  headline: 22,
  caption: 14,
  gap: 20,
};
const SHORT: ConfirmationSizes = {
  mark: 0,
  name: 34,
  status: 15,
  belt: 44,
  beltLength: 0.84,
  headline: 22,
  caption: 13,
  gap: 10,
};

const MIN_FULL_SIZE_HEIGHT = 760;
const MIN_LARGE_TABLET_HEIGHT = 1000;

/** Confirmation never scrolls, so its sizes follow the window's height. */
export function getConfirmationSizes({
  height,
  isTablet,
  isShort,
}: Layout): ConfirmationSizes {
  if (isShort) {
    return SHORT;
  }
  if (height < MIN_FULL_SIZE_HEIGHT) {
    return SMALL;
  }
  if (!isTablet) {
    return PHONE;
  }
  return height < MIN_LARGE_TABLET_HEIGHT ? TABLET : LARGE_TABLET;
}
