import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GradientProps } from '../../../src/adapters/types';

export function BrowserGradient({
  colors,
  locations,
  style,
  children,
}: GradientProps): ReactElement {
  const colorStops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  return (
    <View style={style}>
      <div
        className="gradient"
        style={{ background: `linear-gradient(${colorStops.join(', ')})` }}
      />
      {children}
    </View>
  );
}
