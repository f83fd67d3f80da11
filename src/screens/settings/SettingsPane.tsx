import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AccountSection } from './account/AccountSection';
import { LanguageSection } from './device/LanguageSection';
import { SingleAppLockSection } from './device/SingleAppLockSection';
import { ThemeSection } from './device/ThemeSection';
import { SyncSection } from './sync/SyncSection';
import { DevicesSection } from './team/DevicesSection';
import { InstructorsSection } from './team/InstructorsSection';

const SECTIONS = {
  account: AccountSection,
  lock: SingleAppLockSection,
  sync: SyncSection,
  theme: ThemeSection,
  language: LanguageSection,
  instructors: InstructorsSection,
  devices: DevicesSection,
};

export type SettingsSection = keyof typeof SECTIONS;

interface SettingsPaneProps {
  section: SettingsSection;
  onBack?(): void;
}

export function SettingsPane({
  section,
  onBack,
}: SettingsPaneProps): ReactElement {
  const { t } = useTranslation();
  const Section = SECTIONS[section];
  return (
    <>
      <ScreenHeader title={t(`settings.${section}.title`)} onBack={onBack} />
      <ScrollBody>
        <Section />
      </ScrollBody>
    </>
  );
}
