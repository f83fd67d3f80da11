import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel,
  role,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Typography variant="label" color={isSelected ? 'background' : 'text'}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.text },
}));
