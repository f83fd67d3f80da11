import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScrollBody } from '../../../components/layout/ScrollBody';

interface EmptyRosterProps {
  onAdd(): void;
  onImport(): void;
}

export function EmptyRoster({
  onAdd,
  onImport,
}: EmptyRosterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon={Users}
        title={t('students.empty.roster.title')}
        message={t('students.empty.roster.message')}
      >
        <PillButton
          label={t('students.form.addTitle')}
          icon={Plus}
          onPress={onAdd}
        />
        <PillButton
          label={t('students.empty.roster.import')}
          icon={FileUp}
          variant="secondary"
          onPress={onImport}
        />
      </EmptyState>
    </ScrollBody>
  );
}
