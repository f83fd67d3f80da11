import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsOffline } from '../../redux/selectors';
import { HeaderNotice } from './HeaderNotice';

/** Renders nothing while the server is reachable. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <HeaderNotice icon={CloudOff} message={t('common.sync.offlineNotice')} />
  );
}
