import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { BELT_COLORS } from '../../themes/palettes';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 92 92" aria-hidden>
      <Rect width={92} height={92} rx={24} fill={colors.accent} />
      <Rect y={34} width={92} height={24} fill={colors.onAccent} />
      <Rect x={50} y={34} width={6} height={24} fill={BELT_COLORS.tape} />
      <Rect x={63} y={34} width={6} height={24} fill={BELT_COLORS.tape} />
    </Svg>
  );
}
