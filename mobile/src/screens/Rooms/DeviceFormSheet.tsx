import {
  deviceCreateSchema,
  ROOM_DEVICE_TYPES,
  type Device,
  type RoomDeviceType,
} from '@stayfob/contracts';
import { useWatch } from 'react-hook-form';
import { devicesApi } from '../../api/devicesApi';
import { GatewayAddressField } from '../../components/devices/GatewayAddressField';
import { FormChipField, FormSheet, FormTextField } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { usePropertyWrite } from '../../hooks/usePropertyWrite';
import { useZodForm } from '../../hooks/useZodForm';
import { getChangedFields } from '../../utils/changedFields';

interface DeviceFormSheetProps {
  roomId: string;
  /** Absent for a new device. */
  device?: Device;
  onClose: () => void;
}

export function DeviceFormSheet({ roomId, device, onClose }: DeviceFormSheetProps) {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord } = usePropertyWrite();
  const getTypeLabel = (deviceType: RoomDeviceType) => t(`staff.devices.types.${deviceType}`);
  const initialType = ROOM_DEVICE_TYPES.find((value) => value === device?.type) ?? 'door_lock';
  const form = useZodForm(deviceCreateSchema, {
    room_id: roomId,
    type: initialType,
    name: device?.name ?? getTypeLabel(initialType),
    gateway_address: device?.gateway_address ?? '',
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  function changeType(nextType: RoomDeviceType) {
    if (form.getValues('name') === getTypeLabel(type))
      form.setValue('name', getTypeLabel(nextType));
    form.setValue('type', nextType, { shouldDirty: true });
  }

  return (
    <FormSheet
      title={t(device ? 'staff.devices.edit' : 'staff.devices.add')}
      form={form}
      onSubmit={(values) =>
        saveRecord(
          device
            ? devicesApi.updateDevice(device.id, getChangedFields(form.initialOutput, values))
            : devicesApi.createDevice(values),
        )
      }
      deletion={
        device && {
          title: t('staff.deleteTitle', { name: device.name }),
          message: t(
            device.type === 'door_lock'
              ? 'staff.devices.deleteLockMessage'
              : 'staff.devices.deleteMessage',
          ),
          confirmLabel: t('staff.devices.delete'),
          onConfirm: () => deleteRecord(devicesApi.deleteDevice(device.id)),
        }
      }
      onClose={onClose}
    >
      <FormChipField
        control={control}
        name="type"
        label={t('staff.devices.type')}
        options={ROOM_DEVICE_TYPES.map((value) => ({ value, label: getTypeLabel(value) }))}
        onSelect={changeType}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('staff.name')}
        hint={t('staff.devices.nameHint')}
      />
      <GatewayAddressField control={control} name="gateway_address" />
    </FormSheet>
  );
}
