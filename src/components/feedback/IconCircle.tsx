import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';
import { STATUS_COLORS, type StatusTone } from '../../themes/palettes';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: StatusTone;
  size?: number;
}

export function IconCircle({
  icon: Icon,
  tone = 'accent',
  size = 72,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_COLORS[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon size={Math.round(size * 0.45)} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
