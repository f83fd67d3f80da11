import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/dialogs/Dialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { signOut } from '../../redux/actions';
import { useStoreDispatch } from '../../redux/hooks';

/** Unlike the sign-out in Settings it takes no PIN, because the gym may not have one yet. */
export function SetupSignOutDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const signOutAction = useAsyncAction(() => dispatch(signOut()));
  const errorMessage = useFailureMessage(signOutAction.error);
  return (
    <Dialog
      icon={LogOut}
      tone="warning"
      title={t('setup.signOutTitle')}
      message={t('setup.signOutMessage')}
      errorMessage={errorMessage}
      confirmLabel={t('setup.signOut')}
      isPending={signOutAction.isPending}
      onConfirm={signOutAction.run}
      onClose={onClose}
    />
  );
}
