import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { TabHeader } from '../../components/layout/TabHeader';

export function AttendanceTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame isInTab>
      <TabHeader title={t('common.tabs.attendance')} />
    </ScreenFrame>
  );
}
