import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useStoreSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import { Notice } from './Notice';

/** Renders nothing while the server is reachable. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const isOffline = useStoreSelector(
    state => selectSyncStatus(state).isOffline,
  );
  if (!isOffline) {
    return null;
  }
  return (
    <View style={[styles.container, { paddingHorizontal: gutter }]}>
      <Notice icon={CloudOff} message={t('common.sync.offlineNotice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
});
