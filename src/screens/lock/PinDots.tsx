import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';

interface PinDotsProps {
  pinLength: number;
  enteredCount: number;
  isInvalid: boolean;
}

export function PinDots({
  pinLength,
  enteredCount,
  isInvalid,
}: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('access.pin.progress', { enteredCount, pinLength })}
      style={styles.dots}
    >
      {range(pinLength).map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            isInvalid && styles.invalidDot,
            index < enteredCount && styles.filledDot,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  dots: { flexDirection: 'row', gap: 18 },
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  invalidDot: { borderColor: colors.danger },
  filledDot: { borderColor: colors.text, backgroundColor: colors.text },
}));
