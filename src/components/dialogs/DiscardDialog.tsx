import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogProps } from './Dialog';

export function DiscardDialog(
  props: Pick<DialogProps, 'onConfirm' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...props}
      icon={Trash}
      tone="danger"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
