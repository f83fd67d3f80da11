import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { lockStaffArea } from '../../redux/actions';
import { useStoreDispatch } from '../../redux/hooks';
import { IconButton } from '../buttons/IconButton';
import { PillButton, type ButtonAction } from '../buttons/PillButton';
import { OfflineNotice } from '../feedback/OfflineNotice';
import { SignInRequiredNotice } from '../feedback/SignInRequiredNotice';
import { ScreenHeader } from './ScreenHeader';

const MIN_WIDTH_FOR_KIOSK_LABEL = 380;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Labelled on a wide tablet, and an icon elsewhere. */
  mainAction?: ButtonAction & { icon: LucideIcon };
  /** Further icon buttons. */
  children?: ReactNode;
}

/** The header of a staff tab. On a phone it holds the way back to the kiosk, which a tablet has in its rail. */
export function TabHeader({
  title,
  subtitle,
  mainAction,
  children,
}: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isTablet, isWideTablet, width, fontScale } = useLayout();
  const kioskAction = {
    label: t('common.kioskButton'),
    icon: Lock,
    onPress: () => dispatch(lockStaffArea()),
  };
  const hasRoomForKioskLabel =
    width / fontScale >= MIN_WIDTH_FOR_KIOSK_LABEL && !(mainAction && children);

  return (
    <>
      <ScreenHeader title={title} subtitle={subtitle}>
        {children}
        {mainAction && isWideTablet && <PillButton {...mainAction} isCompact />}
        {mainAction && !isWideTablet && (
          <IconButton {...mainAction} variant="primary" />
        )}
        {!isTablet && hasRoomForKioskLabel && (
          <PillButton {...kioskAction} variant="secondary" isCompact />
        )}
        {!isTablet && !hasRoomForKioskLabel && (
          <IconButton {...kioskAction} variant="secondary" />
        )}
      </ScreenHeader>
      <OfflineNotice />
      <SignInRequiredNotice />
    </>
  );
}
