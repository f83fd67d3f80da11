import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/feedback/IconCircle';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useToast } from '../../hooks/useToast';
import { useStoreSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors';
import type { RootScreenProps } from '../../types/navigation';
import { AuthLayout } from './AuthLayout';
import { SignInAgainForm } from './SignInAgainForm';

export function SignInAgainScreen({
  navigation,
}: RootScreenProps<'SignInAgain'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const count = useStoreSelector(
    state => selectSyncStatus(state).pendingOperationCount,
  );

  function close(): void {
    // The request may finish after "Not now" or a relock has closed the screen.
    if (navigation.isFocused()) {
      navigation.popTo('StaffTabs');
    }
  }

  return (
    <ScreenFrame>
      <AuthLayout
        picture={<IconCircle icon={LogIn} tone="warning" />}
        title={t('access.signInAgain.title')}
        message={
          count > 0
            ? t('access.signInAgain.messageWithPending', { count })
            : t('access.signInAgain.message')
        }
      >
        <SignInAgainForm
          cancelLabel={t('access.signInAgain.postpone')}
          onSignedIn={() => {
            showToast(t('access.signInAgain.done'));
            close();
          }}
          onCancel={close}
        />
      </AuthLayout>
    </ScreenFrame>
  );
}
