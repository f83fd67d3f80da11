import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '../../../components/dialogs/Dialog';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { API_LIMITS } from '../../../constants/api-limits.generated';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useToast } from '../../../hooks/useToast';
import { createTextSchema } from '../../../i18n/field-schemas';
import { updatePreferences } from '../../../redux/actions';
import {
  useGymId,
  useStoreDispatch,
  useStoreSelector,
} from '../../../redux/hooks';
import { selectDeviceId } from '../../../redux/selectors';
import { useRenameDeviceMutation } from '../../../services/api/staff-api.generated';

interface DeviceNameDialogProps {
  currentName: string;
  onClose(): void;
}

export function DeviceNameDialog({
  currentName,
  onClose,
}: DeviceNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const gymId = useGymId();
  const deviceId = useStoreSelector(selectDeviceId) ?? '';
  const [renameDevice] = useRenameDeviceMutation();
  const form = useForm({
    defaultValues: { name: currentName },
    resolver: zodResolver(
      z.object({ name: createTextSchema(t, API_LIMITS.deviceNameMaxLength) }),
    ),
  });
  const { submit, isPending, errorMessage } = useFormSubmission(
    form,
    async renameDeviceRequest => {
      const device = await renameDevice({
        gymId,
        deviceId,
        renameDeviceRequest,
      }).unwrap();
      dispatch(updatePreferences({ deviceName: device.name }));
      showToast(t('settings.deviceName.done'));
      onClose();
    },
  );

  return (
    <Dialog
      icon={Tag}
      title={t('settings.deviceName.dialogTitle')}
      message={t('settings.deviceName.message')}
      errorMessage={errorMessage}
      confirmLabel={t('common.save')}
      isPending={isPending}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        icon={Tag}
        label={t('settings.deviceName.title')}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
