import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { signInAgain } from '../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { selectAccount } from '../../redux/selectors';
import { CredentialsForm } from './CredentialsForm';

interface SignInAgainFormProps {
  cancelLabel: string;
  onSignedIn(): void;
  onCancel(): void;
}

/** Accepts any staff account of the gym that the device is signed in to. */
export function SignInAgainForm({
  cancelLabel,
  onSignedIn,
  onCancel,
}: SignInAgainFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const account = useStoreSelector(selectAccount);
  return (
    <CredentialsForm
      defaultEmail={account?.user.email}
      notAMemberMessage={t('access.signInAgain.otherGym', {
        gymName: account?.gymName,
      })}
      onSubmit={async credentials => {
        await dispatch(signInAgain(credentials));
        onSignedIn();
      }}
    >
      <PillButton label={cancelLabel} variant="secondary" onPress={onCancel} />
    </CredentialsForm>
  );
}
