import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface ChoiceRowProps extends Pick<
  ListRowProps,
  | 'title'
  | 'subtitle'
  | 'subtitleColor'
  | 'accessory'
  | 'trailing'
  | 'disabled'
  | 'style'
  | 'numberOfLines'
> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress(): void;
}

/** A list row with a radio button or a check box. */
export function ChoiceRow({
  role,
  isChecked,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role={role}
      isChecked={isChecked}
      leading={
        <View
          style={[
            styles.mark,
            role === 'radio' && styles.roundMark,
            isChecked && styles.checkedMark,
          ]}
        >
          {isChecked && (
            <Check size={16} strokeWidth={3} color={colors.onAccent} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(colors => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  roundMark: { borderRadius: RADIUS.pill },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
