import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsSignInRequired } from '../../redux/selectors';
import type { RootNavigation } from '../../types/navigation';
import { HeaderNotice } from './HeaderNotice';

/** For the staff area. Renders nothing while the session is valid. */
export function SignInRequiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  if (!useStoreSelector(selectIsSignInRequired)) {
    return null;
  }
  return (
    <HeaderNotice
      icon={LogIn}
      message={t('access.signInAgain.notice')}
      action={{
        label: t('access.signIn.submit'),
        onPress: () => navigation.navigate('SignInAgain'),
      }}
    />
  );
}
