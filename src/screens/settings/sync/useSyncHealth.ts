import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../../redux/hooks';
import {
  selectIsClockWrong,
  selectIsSignInRequired,
  selectSetAsideOperations,
  selectSyncStatus,
  selectUnreadableEntryCount,
} from '../../../redux/selectors';

export interface SyncHealth {
  text: string;
  tone: 'accent' | 'warning' | 'danger';
}

/** The state of syncing in one line, which names the most serious problem. */
export function useSyncHealth(): SyncHealth {
  const { t } = useTranslation();
  const { isOffline, pendingOperationCount } =
    useStoreSelector(selectSyncStatus);
  const isClockWrong = useStoreSelector(selectIsClockWrong);
  const isSignInRequired = useStoreSelector(selectIsSignInRequired);
  const failedCount = useStoreSelector(
    state =>
      selectSetAsideOperations(state).length +
      selectUnreadableEntryCount(state),
  );

  if (isSignInRequired) {
    return { text: t('settings.sync.signInRequired'), tone: 'warning' };
  }
  if (failedCount > 0) {
    return {
      text: t('settings.sync.failed', { count: failedCount }),
      tone: 'danger',
    };
  }
  if (isOffline) {
    return { text: t('common.sync.offline'), tone: 'warning' };
  }
  if (pendingOperationCount > 0) {
    return {
      text: t('common.sync.pending', { count: pendingOperationCount }),
      tone: 'warning',
    };
  }
  if (isClockWrong) {
    return { text: t('settings.sync.wrongClock'), tone: 'warning' };
  }
  return { text: t('common.sync.synced'), tone: 'accent' };
}
