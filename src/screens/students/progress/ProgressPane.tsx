import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { OfflineNotice } from '../../../components/feedback/OfflineNotice';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useStudentProgress } from '../../../hooks/useStudentProgress';
import { getDayDifference } from '../../../utils/gym-time';
import { EditStudentSheet } from '../form/EditStudentSheet';
import { useGymDay } from '../useGymDay';
import { HeatmapCard } from './HeatmapCard';
import { HistoryList } from './HistoryList';
import { InactiveNotice } from './InactiveNotice';
import { RankCard } from './RankCard';

interface ProgressPaneProps {
  studentId: string;
  onBack?(): void;
  onDeleted(): void;
}

export function ProgressPane({
  studentId,
  onBack,
  onDeleted,
}: ProgressPaneProps): ReactElement {
  const { t } = useTranslation();
  const { formatRank, formatRelativeDate } = useFormatters();
  const { isTablet, isWideTablet, isShort } = useLayout();
  const day = useGymDay();
  const studentProgress = useStudentProgress(studentId);
  const [isEditing, setIsEditing] = useState(false);

  function describeLastClass(date: string): string {
    switch (getDayDifference(date, day.today)) {
      case 0:
        return t('students.lastClass.today');
      case 1:
        return t('students.lastClass.yesterday');
      default:
        return t('students.lastClass.onDate', {
          date: formatRelativeDate(date, day.today),
        });
    }
  }

  if (!studentProgress) {
    return (
      <>
        {onBack && (
          <ScreenHeader
            title={t('students.progress.placeholderTitle')}
            onBack={onBack}
          />
        )}
        <EmptyState
          icon={UserX}
          tone="neutral"
          title={t('common.deletedStudent')}
          message={t('students.progress.deletedMessage')}
        />
      </>
    );
  }

  const { student, belt } = studentProgress;
  const rank = formatRank(belt.name, student.stripes);
  const editAction = {
    label: t('common.edit'),
    icon: Pencil,
    onPress: () => setIsEditing(true),
  };
  return (
    <>
      <ScreenHeader
        title={student.displayName}
        subtitle={
          student.lastClassDate
            ? [rank, describeLastClass(student.lastClassDate)].join(
                isWideTablet || isShort ? ' · ' : '\n',
              )
            : rank
        }
        onBack={onBack}
      >
        {isWideTablet ? (
          <PillButton {...editAction} variant="secondary" isCompact />
        ) : (
          <IconButton {...editAction} variant="secondary" />
        )}
      </ScreenHeader>
      {!isTablet && <OfflineNotice />}
      <HistoryList student={student} day={day}>
        {!student.active && <InactiveNotice student={student} />}
        <RankCard {...studentProgress} day={day} />
        <HeatmapCard student={student} day={day} />
      </HistoryList>
      {isEditing && (
        <EditStudentSheet
          student={student}
          onDeleted={onDeleted}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
