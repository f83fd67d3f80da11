import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MiniBelt } from '../../../components/belts/MiniBelt';
import { RankAccessory } from '../../../components/belts/RankAccessory';
import { IconButton } from '../../../components/buttons/IconButton';
import { Badge } from '../../../components/feedback/Badge';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStudentProgress } from '../../../hooks/useStudentProgress';
import { useTheme } from '../../../hooks/useTheme';
import { useStoreSelector } from '../../../redux/hooks';
import { selectBelts } from '../../../redux/selectors';
import { MIN_TOUCH_TARGET, SPACING } from '../../../themes/metrics';
import { getDueAward } from '../../../utils/awards';
import { getGymTime } from '../../../utils/gym-time';
import type { CheckInEntry, SessionCheckIns } from './useSessionCheckIns';

export interface RemovalTarget {
  checkInId: string;
  studentName: string;
}

interface CheckInRowProps {
  entry: CheckInEntry;
  checkIns: Pick<SessionCheckIns, 'timeZone' | 'isCurrent'>;
  onRemove(target: RemovalTarget): void;
}

export function CheckInRow({
  entry,
  checkIns,
  onRemove,
}: CheckInRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const ladder = useStoreSelector(selectBelts);
  const details = useStudentProgress(entry.studentId);
  const studentName =
    details?.student.displayName ??
    entry.studentName ??
    t('common.deletedStudent');

  if (entry.status === 'removed') {
    const { removedByName: name, reason } = entry;
    return (
      <ListRow
        title={studentName}
        titleColor="textMuted"
        subtitle={
          name
            ? t('attendance.removedBy', { name, reason })
            : t('attendance.removedByFormerStaff', { reason })
        }
      />
    );
  }

  function describeSource(): string {
    if (entry.isPending) {
      return t('attendance.source.pending');
    }
    return entry.source === 'manual'
      ? t('attendance.source.manual')
      : (entry.deviceName ?? t('attendance.source.kiosk'));
  }

  const time = formatTime(
    getGymTime(Date.parse(entry.createdAt), checkIns.timeZone),
  );
  const dueAward =
    checkIns.isCurrent &&
    details &&
    getDueAward(details.progress, details.belt, ladder);

  return (
    <ListRow
      title={studentName}
      titleColor={details ? 'text' : 'textMuted'}
      subtitle={`${time} · ${describeSource()}`}
      subtitleColor={entry.isPending ? 'warning' : 'textMuted'}
      style={styles.row}
      accessory={
        <RankAccessory>
          {details && (
            <MiniBelt belt={details.belt} stripes={details.student.stripes} />
          )}
          {dueAward && (
            <Badge
              isSmall
              tone="accent"
              label={t(`attendance.due.${dueAward}`)}
            />
          )}
        </RankAccessory>
      }
      trailing={
        entry.isPending ? (
          <View style={styles.pendingIcon}>
            <CloudOff size={20} color={colors.warning} />
          </View>
        ) : (
          <IconButton
            label={t('attendance.remove.open', { name: studentName })}
            icon={UserMinus}
            onPress={() => onRemove({ checkInId: entry.id, studentName })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingRight: SPACING.xs },
  pendingIcon: { width: MIN_TOUCH_TARGET, alignItems: 'center' },
});
