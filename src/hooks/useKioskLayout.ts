import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../themes/metrics';
import {
  computeGridLayout,
  LETTER_STRIP_WIDTH,
  type GridLayout,
} from '../utils/grid-layout';
import { useLayout } from './useLayout';

const SIDE_HEADER_WIDTH_RATIO = 0.38;

export interface KioskLayout {
  grid: GridLayout;
  leftPadding: number;
  rightPadding: number;
  /** On a phone in landscape the header is beside the grid. Null when it is above. */
  sideHeaderWidth: number | null;
  footerHeight: number;
}

export function useKioskLayout(): KioskLayout {
  const { width, height, fontScale, isTablet, isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;

  return useMemo(() => {
    const leftPadding = isTablet ? SPACING.xxl : SPACING.lg;
    const hasSideHeader = isShort && safeWidth > height;
    const sideHeaderWidth = hasSideHeader
      ? Math.round(safeWidth * SIDE_HEADER_WIDTH_RATIO)
      : null;
    const stripColumnWidth = LETTER_STRIP_WIDTH + (isTablet ? SPACING.lg : 0);
    return {
      leftPadding,
      rightPadding: isTablet ? stripColumnWidth : SPACING.lg,
      sideHeaderWidth,
      footerHeight: isShort ? 56 : 76,
      grid: computeGridLayout({
        gridWidth:
          safeWidth - (sideHeaderWidth ?? 0) - leftPadding - stripColumnWidth,
        windowShortSide: Math.min(safeWidth, height),
        fontScale,
      }),
    };
  }, [safeWidth, height, fontScale, isTablet, isShort]);
}
