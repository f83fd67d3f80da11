import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useStoreSelector } from '../../../redux/hooks';
import { selectAccount } from '../../../redux/selectors';
import { StatusCard } from '../StatusCard';
import { ChangePasswordSheet } from './ChangePasswordSheet';

export function AccountSection(): ReactElement | null {
  const { t } = useTranslation();
  const account = useStoreSelector(selectAccount);
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  if (!account) {
    return null;
  }
  const { user, role, gymName } = account;
  return (
    <>
      <StatusCard
        icon={UserRound}
        title={user.displayName}
        message={t(`settings.account.roleAtGym.${role}`, { gymName })}
      />
      <RowGroup>
        <ListRow
          icon={Mail}
          title={t('access.signIn.email')}
          subtitle={user.email}
        />
        <ListRow
          icon={KeyRound}
          title={t('settings.password.title')}
          hasChevron
          onPress={() => setIsChangingPassword(true)}
        />
      </RowGroup>
      <Typography variant="caption" color="textMuted">
        {t('settings.account.footnote')}
      </Typography>
      {isChangingPassword && (
        <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />
      )}
    </>
  );
}
