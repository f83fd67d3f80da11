import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { ListRow } from '../../components/layout/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useStoreSelector } from '../../redux/hooks';
import { selectSlots } from '../../redux/selectors';
import type { Cancellation } from '../../types/api';

interface CancellationRowProps {
  cancellation: Cancellation;
  today: string;
  isRestoring: boolean;
  onRestore(): void;
}

export function CancellationRow({
  cancellation: { slotId, startDate, endDate },
  today,
  isRestoring,
  onRestore,
}: CancellationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const slot = useStoreSelector(selectSlots).find(({ id }) => id === slotId);
  const dates = uniq([startDate, endDate])
    .map(date => formatRelativeDate(date, today))
    .join(' – ');
  const classes = slot
    ? `${slot.title} · ${formatTime(slot.startTime)}`
    : t('schedule.cancel.allClasses.label');

  return (
    <ListRow
      title={dates}
      subtitle={classes}
      accessory={
        <PillButton
          label={t('schedule.cancellations.restore')}
          accessibilityLabel={t('schedule.cancellations.restoreLabel', {
            classes,
            dates,
          })}
          variant="secondary"
          isCompact
          isLoading={isRestoring}
          onPress={onRestore}
        />
      }
    />
  );
}
