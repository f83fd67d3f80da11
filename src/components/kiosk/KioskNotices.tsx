import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STALE_SNAPSHOT_AGE_MS } from '../../constants/sync';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectIsClockWrong,
  selectIsSignInRequired,
  selectSyncStatus,
} from '../../redux/selectors';
import { Notice } from '../feedback/Notice';

/** Conditions that need staff. None of them stops a check-in. */
export function KioskNotices({ nowMs }: { nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const isSignInRequired = useStoreSelector(selectIsSignInRequired);
  const isCacheStale = useStoreSelector(state => {
    const { snapshotConfirmedAt } = selectSyncStatus(state);
    return (
      snapshotConfirmedAt !== null &&
      nowMs - snapshotConfirmedAt > STALE_SNAPSHOT_AGE_MS
    );
  });
  const isClockWrong = useStoreSelector(selectIsClockWrong);
  return (
    <>
      {isSignInRequired && (
        <Notice
          isPinned
          tone="neutral"
          icon={KeyRound}
          message={t('kiosk.notices.signInRequired')}
        />
      )}
      {isCacheStale && (
        <Notice isPinned icon={CloudOff} message={t('kiosk.notices.stale')} />
      )}
      {isClockWrong && (
        <Notice isPinned icon={Clock} message={t('kiosk.notices.wrongClock')} />
      )}
    </>
  );
}
