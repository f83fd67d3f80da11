import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. `FieldFrame` adds a visible label. */
  label: string;
  options: ChipOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
