import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/dialogs/Dialog';
import { useFormatters } from '../../hooks/useFormatters';

interface DeleteBeltDialogProps {
  beltName: string;
  holderCount: number;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before deleting, or explains why a belt with holders stays. */
export function DeleteBeltDialog({
  beltName,
  holderCount,
  onConfirm,
  onClose,
}: DeleteBeltDialogProps): ReactElement {
  const { t } = useTranslation();
  const name = useFormatters().formatBeltName(beltName);

  if (holderCount > 0) {
    return (
      <Dialog
        icon={Users}
        tone="warning"
        title={t('setup.belt.inUseTitle', { name })}
        message={t('setup.belt.inUseMessage', { count: holderCount })}
        confirmLabel={t('setup.belt.keep')}
        cancelLabel={null}
        onConfirm={onClose}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title={t('setup.belt.deleteTitle', { name })}
      message={t('setup.belt.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
