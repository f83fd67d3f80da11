import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { OfflineNotice } from '../../components/feedback/OfflineNotice';
import { SnapshotPlaceholder } from '../../components/feedback/SnapshotPlaceholder';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useLayout } from '../../hooks/useLayout';
import { useStoreSelector } from '../../redux/hooks';
import { selectGym } from '../../redux/selectors';
import type { RootScreenProps } from '../../types/navigation';
import { SignOutDialog } from '../settings/SignOutDialog';
import { GymSetupForm } from './GymSetupForm';

export function GymSetupScreen({
  navigation,
  route,
}: RootScreenProps<'GymSetup'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isShort } = useLayout();
  const gym = useStoreSelector(selectGym);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isEditing = route.params?.isEditing ?? false;
  const signOutAction = {
    label: t('settings.signOut.action'),
    icon: LogOut,
    onPress: () => setIsSigningOut(true),
  };

  function leaveScreen(): void {
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.replace('StaffTabs', { screen: 'ScheduleTab' });
    }
  }

  return (
    <ScreenFrame>
      {isEditing ? (
        <ScreenHeader title={t('setup.editTitle')} onBack={leaveScreen} />
      ) : (
        <ScreenHeader
          title={t('setup.title')}
          subtitle={isShort ? undefined : t('setup.subtitle')}
        >
          {isTablet ? (
            <PillButton {...signOutAction} variant="secondary" isCompact />
          ) : (
            <IconButton {...signOutAction} variant="secondary" />
          )}
        </ScreenHeader>
      )}
      <OfflineNotice />
      {gym ? (
        <GymSetupForm gym={gym} isEditing={isEditing} onSaved={leaveScreen} />
      ) : (
        <SnapshotPlaceholder />
      )}
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </ScreenFrame>
  );
}
