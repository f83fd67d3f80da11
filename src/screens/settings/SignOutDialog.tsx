import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/dialogs/Dialog';
import { Notice } from '../../components/feedback/Notice';
import { TextField } from '../../components/inputs/TextField';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { usePinCheck } from '../../hooks/usePinCheck';
import { signOut } from '../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import {
  selectAccount,
  selectStaffPinHash,
  selectSyncStatus,
} from '../../redux/selectors';
import { stopLockTask } from '../../services/lock/lock-task';
import { reportError } from '../../services/report-error';
import { PASSWORD_FIELD_PROPS } from '../auth/account-fields';

/** Asks for the staff PIN, unless the gym has none yet. */
export function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { singleAppLock } = useAdapters();
  const gymName = useStoreSelector(state => selectAccount(state)?.gymName);
  const pinHash = useStoreSelector(selectStaffPinHash);
  const { pendingOperationCount: count } = useStoreSelector(selectSyncStatus);
  const pinCheck = usePinCheck();
  const [pin, setPin] = useState('');
  const [isPinMissing, setIsPinMissing] = useState(false);

  const confirm = useAsyncAction(async () => {
    if (pinHash && pin === '') {
      setIsPinMissing(true);
      return;
    }
    if (pinHash && !(await pinCheck.checkPin(pin, pinHash))) {
      setPin('');
      return;
    }
    await dispatch(signOut());
    // The sign-in screen has no control that stops lock task mode.
    await stopLockTask(singleAppLock).catch(error =>
      reportError('Stopping lock task mode failed', error),
    );
  });

  return (
    <Dialog
      icon={LogOut}
      tone="danger"
      // A gym with no PIN has not been set up, so it has no name either.
      title={
        pinHash
          ? t('settings.signOut.title', { gymName })
          : t('settings.signOut.action')
      }
      message={t('settings.signOut.message')}
      errorMessage={useFailureMessage(confirm.error)}
      confirmLabel={t('settings.signOut.action')}
      isPending={confirm.isPending}
      onConfirm={confirm.run}
      onClose={onClose}
    >
      {count > 0 && (
        <Notice message={t('settings.signOut.pending', { count, gymName })} />
      )}
      {pinHash !== null && (
        <TextField
          {...PASSWORD_FIELD_PROPS}
          label={t('setup.pin.label')}
          inputMode="numeric"
          value={pin}
          error={isPinMissing ? t('access.pin.title') : pinCheck.errorMessage}
          onChangeText={text => {
            setPin(text);
            setIsPinMissing(false);
            pinCheck.clearError();
          }}
          onSubmitEditing={() => confirm.run()}
        />
      )}
    </Dialog>
  );
}
