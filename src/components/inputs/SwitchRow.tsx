import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';
import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target and one element for a screen reader. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={[styles.thumb, value && styles.activeThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    width: 52,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
