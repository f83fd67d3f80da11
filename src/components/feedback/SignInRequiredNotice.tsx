import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsSignInRequired } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import type { RootNavigation } from '../../types/navigation';
import { Notice } from './Notice';

/** For the staff area. Renders nothing while the session is valid. */
export function SignInRequiredNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const navigation = useNavigation<RootNavigation>();
  if (!useStoreSelector(selectIsSignInRequired)) {
    return null;
  }
  return (
    <View style={[styles.container, { paddingHorizontal: gutter }]}>
      <Notice
        icon={LogIn}
        message={t('access.signInAgain.notice')}
        action={{
          label: t('access.signIn.submit'),
          onPress: () => navigation.navigate('SignInAgain'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
});
