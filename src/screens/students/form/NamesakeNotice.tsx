import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useStoreSelector } from '../../../redux/hooks';
import { selectRoster } from '../../../redux/selectors';
import { findNamesake } from '../../../utils/namesakes';
import type { StudentForm } from './useStudentForm';

interface NamesakeNoticeProps {
  control: StudentForm['control'];
  studentId: string;
  isNewStudent: boolean;
}

/** A suggestion only: two students may share a name. */
export function NamesakeNotice({
  control,
  studentId,
  isNewStudent,
}: NamesakeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const roster = useStoreSelector(selectRoster);
  const displayName = useWatch({ control, name: 'displayName' });
  const namesake = findNamesake(roster, { id: studentId, displayName });
  if (!namesake || !(namesake.active || isNewStudent)) {
    return null;
  }
  return (
    <Notice
      icon={Users}
      message={t(
        namesake.active
          ? 'students.form.activeNamesake'
          : 'students.form.inactiveNamesake',
        { name: namesake.displayName },
      )}
    />
  );
}
