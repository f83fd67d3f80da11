import Plus from 'lucide-react-native/icons/plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Typography } from '../../../components/text/Typography';
import { useGymId, useStoreSelector } from '../../../redux/hooks';
import { selectAccount } from '../../../redux/selectors';
import {
  useListStaffQuery,
  useRemoveStaffMemberMutation,
} from '../../../services/api/staff-api.generated';
import type { StaffMember } from '../../../types/api';
import { AddInstructorSheet } from './AddInstructorSheet';
import { QueryRows } from './QueryRows';
import { RemoveAccessDialog } from './RemoveAccessDialog';
import { ResetPasswordSheet } from './ResetPasswordSheet';
import { StaffMemberRow } from './StaffMemberRow';

type OpenModal =
  { kind: 'add' } | { kind: 'resetPassword' | 'remove'; member: StaffMember };

export function InstructorsSection(): ReactElement {
  const { t } = useTranslation();
  const gymId = useGymId();
  const ownUserId = useStoreSelector(state => selectAccount(state)?.user.id);
  const query = useListStaffQuery(
    { gymId },
    { refetchOnMountOrArgChange: true },
  );
  const [removeStaffMember] = useRemoveStaffMemberMutation();
  const [modal, setModal] = useState<OpenModal | null>(null);
  const closeModal = (): void => setModal(null);

  return (
    <>
      <Typography color="textMuted">
        {t('settings.instructors.message')}
      </Typography>
      <QueryRows query={query}>
        {query.data?.staff.map(member => (
          <StaffMemberRow
            key={member.userId}
            member={member}
            isOwnAccount={member.userId === ownUserId}
            onResetPassword={() => setModal({ kind: 'resetPassword', member })}
            onRemove={() => setModal({ kind: 'remove', member })}
          />
        ))}
      </QueryRows>
      {query.data && (
        <PillButton
          label={t('settings.addInstructor.title')}
          icon={Plus}
          onPress={() => setModal({ kind: 'add' })}
        />
      )}
      {modal?.kind === 'add' && <AddInstructorSheet onClose={closeModal} />}
      {modal?.kind === 'resetPassword' && (
        <ResetPasswordSheet member={modal.member} onClose={closeModal} />
      )}
      {modal?.kind === 'remove' && (
        <RemoveAccessDialog
          icon={UserMinus}
          title={t('settings.instructors.removeTitle', {
            name: modal.member.displayName,
          })}
          message={t('settings.instructors.removeMessage')}
          confirmLabel={t('settings.instructors.remove')}
          successMessage={t('settings.instructors.removed', {
            name: modal.member.displayName,
          })}
          onConfirm={passwordConfirmation =>
            removeStaffMember({
              gymId,
              userId: modal.member.userId,
              passwordConfirmation,
            }).unwrap()
          }
          onClose={closeModal}
        />
      )}
    </>
  );
}
