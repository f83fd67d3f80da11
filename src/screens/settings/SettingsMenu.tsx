import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Tag from 'lucide-react-native/icons/tag';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/layout/Card';
import { ListRow, type ListRowProps } from '../../components/layout/ListRow';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabHeader } from '../../components/layout/TabHeader';
import { SectionTitle } from '../../components/text/SectionTitle';
import { Typography } from '../../components/text/Typography';
import { useAdapters } from '../../hooks/useAdapters';
import { useDeviceName } from '../../hooks/useDeviceName';
import { useSingleAppLockStatus } from '../../hooks/useSingleAppLockStatus';
import { LANGUAGES } from '../../i18n/languages';
import { useStoreSelector } from '../../redux/hooks';
import {
  selectAccount,
  selectIsOwner,
  selectPreferences,
} from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import type { RootNavigation } from '../../types/navigation';
import { NewPinSheet } from '../lock/NewPinSheet';
import { DeviceNameDialog } from './device/DeviceNameDialog';
import type { SettingsSection } from './SettingsPane';
import { SignOutDialog } from './SignOutDialog';
import { useSyncHealth } from './sync/useSyncHealth';

interface SettingsMenuProps {
  /** The section in the second pane of a tablet. */
  selectedSection?: SettingsSection;
  onSelect(section: SettingsSection): void;
}

export function SettingsMenu({
  selectedSection,
  onSelect,
}: SettingsMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { deviceInfo } = useAdapters();
  const account = useStoreSelector(selectAccount);
  const isOwner = useStoreSelector(selectIsOwner);
  const { theme, language } = useStoreSelector(selectPreferences);
  const deviceName = useDeviceName();
  const lockStatus = useSingleAppLockStatus();
  const syncHealth = useSyncHealth();
  const [modal, setModal] = useState<'deviceName' | 'pin' | 'signOut'>();
  const closeModal = (): void => setModal(undefined);

  function getSectionRowProps(section: SettingsSection): ListRowProps {
    return {
      title: t(`settings.${section}.title`),
      hasChevron: true,
      isHighlighted: section === selectedSection,
      style: styles.sectionRow,
      onPress: () => onSelect(section),
    };
  }

  return (
    <>
      <TabHeader title={t('common.tabs.settings')} />
      <ScrollBody contentStyle={styles.body}>
        <RowGroup style={styles.group}>
          <ListRow
            {...getSectionRowProps('account')}
            icon={CircleUser}
            subtitle={account?.user.email}
            numberOfLines={1}
          />
          <ListRow
            icon={LogOut}
            iconColor="danger"
            title={t('settings.signOut.action')}
            titleColor="danger"
            onPress={() => setModal('signOut')}
          />
        </RowGroup>

        <SectionTitle>{t('settings.thisDevice')}</SectionTitle>
        <RowGroup style={styles.group}>
          <ListRow
            {...getSectionRowProps('lock')}
            icon={LockKeyhole}
            subtitle={t(`settings.lock.states.${lockStatus.state}`)}
          />
          <ListRow
            {...getSectionRowProps('sync')}
            icon={RefreshCw}
            subtitle={syncHealth.text}
            subtitleColor={
              syncHealth.tone === 'accent' ? 'textMuted' : syncHealth.tone
            }
          />
          <ListRow
            icon={Tag}
            title={t('settings.deviceName.title')}
            subtitle={deviceName}
            hasChevron
            onPress={() => setModal('deviceName')}
          />
          <ListRow
            {...getSectionRowProps('theme')}
            icon={SunMoon}
            subtitle={t(`settings.theme.${theme}`)}
          />
          <ListRow
            {...getSectionRowProps('language')}
            icon={Languages}
            subtitle={
              LANGUAGES.find(({ tag }) => tag === language)?.name ??
              t('settings.language.system')
            }
          />
        </RowGroup>

        {isOwner && (
          <>
            <SectionTitle>{t('settings.gym')}</SectionTitle>
            <RowGroup style={styles.group}>
              <ListRow
                icon={Award}
                title={t('setup.editTitle')}
                subtitle={account?.gymName}
                hasChevron
                onPress={() =>
                  navigation.navigate('GymSetup', { isEditing: true })
                }
              />
              <ListRow
                icon={KeyRound}
                title={t('setup.pin.label')}
                hasChevron
                onPress={() => setModal('pin')}
              />
              <ListRow
                {...getSectionRowProps('instructors')}
                icon={UsersRound}
              />
              <ListRow
                {...getSectionRowProps('devices')}
                icon={TabletSmartphone}
              />
            </RowGroup>
          </>
        )}

        <Typography variant="caption" color="textMuted" align="center">
          {t('settings.version', { version: deviceInfo.getAppVersion() })}
        </Typography>
      </ScrollBody>

      {modal === 'deviceName' && (
        <DeviceNameDialog currentName={deviceName} onClose={closeModal} />
      )}
      {modal === 'pin' && (
        <NewPinSheet onSaved={closeModal} onClose={closeModal} />
      )}
      {modal === 'signOut' && <SignOutDialog onClose={closeModal} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm },
  group: { marginBottom: SPACING.md },
  // The group clips the corners of a highlighted row.
  sectionRow: { borderRadius: 0 },
});
