import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { useFailureMessage } from '../../../hooks/useFailureMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGymId } from '../../../redux/hooks';
import { useGetStudentAttendanceQuery } from '../../../services/api/staff-api.generated';
import type { Student, StudentAttendance } from '../../../types/api';
import { summarizeAttendance } from '../../../utils/attendance-heatmap';
import { getGymDate } from '../../../utils/gym-time';
import type { GymDay } from '../../../utils/student-filters';
import { CardHeading } from './CardHeading';
import { HeatmapGrid } from './HeatmapGrid';

interface HeatmapCardProps {
  student: Student;
  day: GymDay;
}

export function HeatmapCard({ student, day }: HeatmapCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const gymId = useGymId();
  const { data, error, refetch } = useGetStudentAttendanceQuery({
    gymId,
    id: student.id,
  });
  const errorMessage = useFailureMessage(error);

  function describePeriod(period: StudentAttendance): string {
    const joinDate = getGymDate(Date.parse(student.createdAt), day.timeZone);
    const { classCount, classesPerWeek } = summarizeAttendance(
      period,
      joinDate,
    );
    return classCount === 0
      ? t('common.noClasses')
      : t('students.heatmap.summary', {
          count: classCount,
          average: formatNumber(classesPerWeek),
        });
  }

  return (
    <Card>
      <CardHeading
        title={t('students.heatmap.title')}
        detail={data && describePeriod(data)}
      />
      {data && <HeatmapGrid period={data} />}
      {!data && !errorMessage && <SkeletonRows rowCount={2} />}
      {!data && errorMessage ? (
        <Notice
          tone="neutral"
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      ) : null}
    </Card>
  );
}
