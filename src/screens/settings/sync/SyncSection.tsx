import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { requestSync } from '../../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../../redux/hooks';
import {
  selectIsClockWrong,
  selectIsSignInRequired,
  selectSyncStatus,
  selectUnreadableEntryCount,
} from '../../../redux/selectors';
import type { RootNavigation } from '../../../types/navigation';
import { StatusCard } from '../StatusCard';
import { SetAsideList } from './SetAsideList';
import { useSyncHealth } from './useSyncHealth';

function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation<RootNavigation>();
  const isSignInRequired = useStoreSelector(selectIsSignInRequired);
  const sync = useAsyncAction(() => dispatch(requestSync()));
  return isSignInRequired ? (
    <PillButton
      label={t('access.signInAgain.title')}
      onPress={() => navigation.navigate('SignInAgain')}
    />
  ) : (
    <PillButton
      label={t('settings.sync.syncNow')}
      variant="secondary"
      isLoading={sync.isPending}
      onPress={sync.run}
    />
  );
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const health = useSyncHealth();
  const { pendingOperationCount, snapshotConfirmedAt, clockOffsetMs } =
    useStoreSelector(selectSyncStatus);
  const isClockWrong = useStoreSelector(selectIsClockWrong);
  const unreadableCount = useStoreSelector(selectUnreadableEntryCount);

  return (
    <>
      <StatusCard
        icon={health.tone === 'accent' ? CloudCheck : CloudAlert}
        tone={health.tone}
        title={health.text}
        message={t('settings.sync.message')}
      >
        <SyncButton />
      </StatusCard>
      {isClockWrong && (
        <Notice
          icon={Clock}
          message={t('settings.sync.clockNotice', {
            deviceTime: formatInstant(Date.now(), 'dayMonthYear'),
            serverTime: formatInstant(
              Date.now() + clockOffsetMs,
              'dayMonthYear',
            ),
          })}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          message={t('settings.sync.unreadable', { count: unreadableCount })}
        />
      )}
      <RowGroup>
        <ListRow
          icon={CloudUpload}
          title={t('settings.sync.waiting')}
          subtitle={
            pendingOperationCount > 0
              ? t('common.sync.pending', { count: pendingOperationCount })
              : t('settings.sync.nothingWaiting')
          }
        />
        <ListRow
          icon={CloudDownload}
          title={t('settings.sync.lastRefresh')}
          subtitle={
            snapshotConfirmedAt === null
              ? t('settings.sync.neverRefreshed')
              : formatInstant(snapshotConfirmedAt)
          }
        />
      </RowGroup>
      <SetAsideList />
    </>
  );
}
