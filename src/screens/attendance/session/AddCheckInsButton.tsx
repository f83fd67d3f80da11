import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from '../../../components/buttons/button-colors';
import { PillButton } from '../../../components/buttons/PillButton';
import type { Session } from '../../../types/api';
import { AddCheckInsSheet } from './AddCheckInsSheet';
import type { CheckInEntry } from './useSessionCheckIns';

interface AddCheckInsButtonProps {
  session: Session;
  /** Undefined while the list is loading, which disables the button. */
  activeEntries: CheckInEntry[] | undefined;
  variant: ButtonVariant;
}

export function AddCheckInsButton({
  session,
  activeEntries,
  variant,
}: AddCheckInsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PillButton
        label={t('attendance.add.open')}
        icon={Plus}
        variant={variant}
        disabled={!activeEntries}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AddCheckInsSheet
          session={session}
          activeEntries={activeEntries ?? []}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
