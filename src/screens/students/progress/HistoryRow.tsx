import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow, type ListRowProps } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import type {
  HistoryAward,
  HistoryCheckIn,
  HistoryCorrection,
  HistoryEntry,
} from '../../../types/api';
import { getGymDate, getGymTime } from '../../../utils/gym-time';
import type { GymDay } from '../../../utils/student-filters';

interface HistoryRowProps {
  entry: HistoryEntry;
  day: GymDay;
  onRevert(award: HistoryAward): void;
}

export function HistoryRow({
  entry,
  day: { today, timeZone },
  onRevert,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBeltName, formatRank, formatRelativeDate, formatTime } =
    useFormatters();
  const instantMs = Date.parse(entry.at);
  const date = formatRelativeDate(
    entry.type === 'checkIn' ? entry.date : getGymDate(instantMs, timeZone),
    today,
  );

  function describeCheckIn(checkIn: HistoryCheckIn): ListRowProps {
    if (checkIn.status === 'removed') {
      return {
        icon: X,
        title: checkIn.title,
        titleColor: 'textMuted',
        subtitle: t('students.history.removedCheckIn', {
          date,
          staffName: checkIn.removedByName,
          reason: checkIn.reason,
        }),
      };
    }
    const time = formatTime(getGymTime(instantMs, timeZone));
    return {
      icon: Check,
      title: checkIn.title,
      subtitle:
        checkIn.source === 'manual'
          ? t('students.history.manualCheckIn', { date })
          : t('common.dateTime', { date, time }),
    };
  }

  function describeAward(award: HistoryAward): ListRowProps {
    return {
      icon: Award,
      iconColor: 'accentText',
      title: t(`students.history.awarded.${award.kind}`, {
        belt: formatBeltName(award.toBeltName),
        stripeNumber: award.stripesAfter,
      }),
      subtitle: t('students.history.byStaff', {
        date,
        staffName: award.awardedByName,
      }),
      accessory: award.revertible && (
        <PillButton
          label={t('students.revert.action')}
          variant="secondary"
          isCompact
          onPress={() => onRevert(award)}
        />
      ),
    };
  }

  function describeCorrection(correction: HistoryCorrection): ListRowProps {
    return {
      icon: Pencil,
      title: t('students.history.corrected', {
        rank: formatRank(correction.toBeltName, correction.stripesAfter),
      }),
      subtitle: t('students.history.correctedFrom', {
        date,
        staffName: correction.changedByName,
        rank: formatRank(correction.fromBeltName, correction.stripesBefore),
      }),
    };
  }

  function describeEntry(): ListRowProps {
    switch (entry.type) {
      case 'checkIn':
        return describeCheckIn(entry);
      case 'award':
        return describeAward(entry);
      case 'correction':
        return describeCorrection(entry);
    }
  }

  return <ListRow {...describeEntry()} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 20 },
});
