import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/buttons/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';

interface AddSlotButtonProps {
  weekday: number;
  onPress(): void;
}

export function AddSlotButton({
  weekday,
  onPress,
}: AddSlotButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('schedule.addOnDay', {
        weekday: formatWeekday(weekday, 'long'),
      })}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Plus size={20} color={colors.textMuted} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
  },
}));
