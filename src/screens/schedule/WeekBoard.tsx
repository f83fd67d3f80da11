import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/metrics';
import type { ClassSlot } from '../../types/api';
import type { ScheduleDay } from '../../utils/week-schedule';
import { AddSlotButton } from './AddSlotButton';
import { DayHeading } from './DayHeading';
import { SlotCard } from './SlotCard';

export interface WeekProps {
  days: ScheduleDay[];
  onAdd(weekday: number): void;
  onEdit(slot: ClassSlot): void;
}

/** The week as seven columns, for a wide tablet. */
export function WeekBoard({ days, onAdd, onEdit }: WeekProps): ReactElement {
  return (
    <View style={styles.board}>
      {days.map(day => (
        <View key={day.weekday} style={styles.column}>
          <DayHeading day={day} length="short" />
          {day.entries.map(entry => (
            <SlotCard
              key={entry.slot.id}
              entry={entry}
              onPress={() => onEdit(entry.slot)}
            />
          ))}
          <AddSlotButton
            weekday={day.weekday}
            onPress={() => onAdd(day.weekday)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
  column: { flex: 1, gap: SPACING.sm },
});
