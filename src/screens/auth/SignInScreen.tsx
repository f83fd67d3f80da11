import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/layout/BrandMark';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { signIn } from '../../redux/actions';
import { useStoreDispatch } from '../../redux/hooks';
import { NOT_A_MEMBER_FAILURE } from '../../services/api/api-failure';
import type { GymMembership, LoginRequest } from '../../types/api';
import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';
import { GymPicker } from './GymPicker';

interface SignInScreenProps {
  onOpenGym(gymId: string): Promise<void>;
}

export function SignInScreen({ onOpenGym }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [gymChoices, setGymChoices] = useState<GymMembership[] | null>(null);

  async function submitCredentials(credentials: LoginRequest): Promise<void> {
    const gyms = await dispatch(signIn(credentials));
    const [firstGym] = gyms;
    if (!firstGym) {
      throw NOT_A_MEMBER_FAILURE;
    }
    if (gyms.length === 1) {
      await onOpenGym(firstGym.id);
    } else {
      setGymChoices(gyms);
    }
  }

  return (
    <ScreenFrame>
      {gymChoices ? (
        <AuthLayout
          picture={<BrandMark size={64} />}
          title={t('access.gymPicker.title')}
          message={t('access.gymPicker.message')}
        >
          <GymPicker
            gyms={gymChoices}
            onPick={onOpenGym}
            onBack={() => setGymChoices(null)}
          />
        </AuthLayout>
      ) : (
        <AuthLayout
          picture={<BrandMark size={92} />}
          title={t('access.signIn.title')}
          message={t('access.signIn.tagline')}
          footnote={t('access.signIn.footnote')}
        >
          <CredentialsForm
            notAMemberMessage={t('access.signIn.noGym')}
            allowsAutofill
            onSubmit={submitCredentials}
          />
        </AuthLayout>
      )}
    </ScreenFrame>
  );
}
