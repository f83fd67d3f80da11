import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../themes/metrics';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';
import { FieldFrame, type FieldTexts } from './FieldFrame';

interface SelectFieldProps extends FieldTexts {
  valueText: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  valueText,
  icon: Icon,
  trailing,
  onPress,
  ...fieldTexts
}: SelectFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <FieldFrame {...fieldTexts}>
      <Touchable
        aria-label={`${fieldTexts.label}, ${valueText}`}
        onPress={() => onPress()}
        style={[styles.box, !!fieldTexts.error && styles.invalidBox]}
      >
        {Icon && <Icon size={20} color={colors.textMuted} />}
        <Typography style={styles.value}>{valueText}</Typography>
        {trailing}
        <ChevronDown size={18} color={colors.textMuted} />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  value: { flex: 1 },
}));
