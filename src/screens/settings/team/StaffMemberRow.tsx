import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Badge } from '../../../components/feedback/Badge';
import { ListRow } from '../../../components/layout/ListRow';
import { SPACING } from '../../../themes/metrics';
import type { StaffMember } from '../../../types/api';

interface StaffMemberRowProps {
  member: StaffMember;
  isOwnAccount: boolean;
  onResetPassword(): void;
  onRemove(): void;
}

export function StaffMemberRow({
  member: { displayName: name, email, role, canResetPassword },
  isOwnAccount,
  onResetPassword,
  onRemove,
}: StaffMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      {canResetPassword && (
        <IconButton
          label={t('settings.resetPassword.title', { name })}
          icon={KeyRound}
          variant="secondary"
          onPress={onResetPassword}
        />
      )}
      <IconButton
        label={t('settings.instructors.removeLabel', { name })}
        icon={UserMinus}
        variant="dangerLink"
        onPress={onRemove}
      />
    </>
  );
  return (
    <ListRow
      title={name}
      subtitle={`${t(`access.roles.${role}`)} · ${email}`}
      accessory={
        isOwnAccount ? (
          <Badge label={t('settings.instructors.you')} tone="accent" isSmall />
        ) : (
          actions
        )
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
