import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsOffline } from '../../redux/selectors';

/** Warns before an import or an export, which have no cached copy to work from. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  return isOffline ? (
    <Notice icon={CloudOff} message={t('imports.offline')} />
  ) : null;
}
