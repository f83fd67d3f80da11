import ShieldOff from 'lucide-react-native/icons/shield-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Badge } from '../../../components/feedback/Badge';
import { ListRow } from '../../../components/layout/ListRow';
import { Typography } from '../../../components/text/Typography';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { useGymId, useStoreSelector } from '../../../redux/hooks';
import { selectDeviceId } from '../../../redux/selectors';
import {
  useListDevicesQuery,
  useRevokeDeviceMutation,
} from '../../../services/api/staff-api.generated';
import type { Device } from '../../../types/api';
import { QueryRows } from './QueryRows';
import { RemoveAccessDialog } from './RemoveAccessDialog';

export function DevicesSection(): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const gymId = useGymId();
  const ownDeviceId = useStoreSelector(selectDeviceId);
  // Devices are not in the snapshot, so no sync invalidates this query.
  const query = useListDevicesQuery(
    { gymId },
    { refetchOnMountOrArgChange: true },
  );
  const [revokeDevice] = useRevokeDeviceMutation();
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device | null>(null);

  function renderAccessory(device: Device): ReactElement {
    return device.deviceId === ownDeviceId ? (
      <Badge label={t('settings.thisDevice')} tone="accent" isSmall />
    ) : (
      <PillButton
        label={t('settings.devices.revoke')}
        accessibilityLabel={t('settings.devices.revokeLabel', {
          name: device.name,
        })}
        variant="dangerLink"
        isCompact
        onPress={() => setDeviceToRevoke(device)}
      />
    );
  }

  return (
    <>
      <Typography color="textMuted">{t('settings.devices.message')}</Typography>
      <QueryRows query={query}>
        {query.data?.devices.map(device => (
          <ListRow
            key={device.deviceId}
            icon={TabletSmartphone}
            title={device.name}
            subtitle={t('settings.devices.lastSeen', {
              dateTime: formatInstant(Date.parse(device.lastSeen)),
            })}
            accessory={renderAccessory(device)}
          />
        ))}
      </QueryRows>
      {deviceToRevoke && (
        <RemoveAccessDialog
          icon={ShieldOff}
          title={t('settings.devices.revokeTitle', {
            name: deviceToRevoke.name,
          })}
          message={t('settings.devices.revokeMessage')}
          confirmLabel={t('settings.devices.revoke')}
          successMessage={t('settings.devices.revoked', {
            name: deviceToRevoke.name,
          })}
          onConfirm={passwordConfirmation =>
            revokeDevice({
              gymId,
              deviceId: deviceToRevoke.deviceId,
              passwordConfirmation,
            }).unwrap()
          }
          onClose={() => setDeviceToRevoke(null)}
        />
      )}
    </>
  );
}
