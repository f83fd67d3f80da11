import type { ReactElement } from 'react';
import { Badge } from '../../components/feedback/Badge';
import { ListRow } from '../../components/layout/ListRow';
import type { ScheduleEntry } from '../../utils/week-schedule';
import { useEntryTexts } from './useEntryTexts';

interface SlotRowProps {
  entry: ScheduleEntry;
  onPress(): void;
}

export function SlotRow({ entry, onPress }: SlotRowProps): ReactElement {
  const { timeRange, statusText, accessibilityLabel } = useEntryTexts(entry);
  return (
    <ListRow
      accessibilityLabel={accessibilityLabel}
      title={entry.slot.title}
      titleColor={entry.status === 'cancelled' ? 'textMuted' : 'text'}
      subtitle={timeRange}
      accessory={
        statusText ? (
          <Badge
            label={statusText}
            tone={entry.status === 'open' ? 'accent' : 'warning'}
            isSmall
          />
        ) : null
      }
      hasChevron
      onPress={onPress}
    />
  );
}
