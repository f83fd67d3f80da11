import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';

export function GymSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenHeader title={t('setup.title')} />
    </ScreenFrame>
  );
}
