import { useWindowDimensions } from 'react-native';
import { SPACING } from '../themes/metrics';

const MIN_TABLET_WIDTH = 700;
const MIN_TABLET_HEIGHT = 520;
const MIN_WIDE_TABLET_WIDTH = 1000;
const MAX_SHORT_HEIGHT = 500;
const MIN_LARGE_FONT_SCALE = 1.5;

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** Text leaves no room beside it, so rows stack and decorations are omitted. */
  hasLargeText: boolean;
  /** Follows the window, not the device, so a tablet in split view gets the phone layout. */
  isTablet: boolean;
  isWideTablet: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
  return {
    width,
    height,
    fontScale,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    isTablet,
    isWideTablet: isTablet && width >= MIN_WIDE_TABLET_WIDTH,
    isShort: height <= MAX_SHORT_HEIGHT,
    gutter: isTablet ? SPACING.xl : SPACING.lg,
  };
}
