import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/feedback/IconCircle';
import { useStoreSelector } from '../../redux/hooks';
import { selectGym } from '../../redux/selectors';
import { AuthLayout } from '../auth/AuthLayout';
import { SignInAgainForm } from '../auth/SignInAgainForm';

interface PasswordUnlockProps {
  onAccept(): void;
  onCancel(): void;
}

/** Replaces the PIN pad while the device knows no PIN. */
export function PasswordUnlock({
  onAccept,
  onCancel,
}: PasswordUnlockProps): ReactElement {
  const { t } = useTranslation();
  const hasGym = useStoreSelector(state => selectGym(state) !== null);
  return (
    <AuthLayout
      picture={<IconCircle icon={Lock} />}
      title={t('access.passwordUnlock.title')}
      message={t(
        hasGym ? 'access.passwordUnlock.noPin' : 'access.passwordUnlock.noGym',
      )}
    >
      <SignInAgainForm
        cancelLabel={t('common.cancel')}
        onSignedIn={onAccept}
        onCancel={onCancel}
      />
    </AuthLayout>
  );
}
