import { AREA_KINDS, type Area, type AreaKind, type RoomType } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { Controller, useWatch } from 'react-hook-form';
import { areasApi } from '../../api/areasApi';
import { GatewayAddressField } from '../../components/devices/GatewayAddressField';
import { FormChipField, FormSheet, FormTextField, QueryView } from '../../components/ui';
import { DefaultGrantsField } from '../../components/property/DefaultGrantsField';
import { useTranslation } from '../../context/LanguageContext';
import { usePropertyWrite } from '../../hooks/usePropertyWrite';
import { useZodForm } from '../../hooks/useZodForm';
import { roomTypesQuery } from '../../queries/staffQueries';
import {
  areaFormSchema,
  convertToFormValues,
  createAreaDefaults,
  getAreaChanges,
  replaceDefaults,
} from './areaForm';
import { FloorListField } from './FloorListField';
import { HoursEditor } from './HoursEditor';

interface AreaFormSheetProps {
  /** Absent for a new area. */
  area?: Area;
  onDeleted?: () => void;
  onClose: () => void;
}

export function AreaFormSheet({ area, onDeleted, onClose }: AreaFormSheetProps) {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord } = usePropertyWrite();
  const roomTypes = useQuery(roomTypesQuery);
  const form = useZodForm(
    areaFormSchema,
    area ? convertToFormValues(area) : createAreaDefaults('gym', [], t),
  );
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  function changeKind(nextKind: AreaKind, allRoomTypes: RoomType[]) {
    const values = area
      ? { ...form.getValues(), kind: nextKind }
      : replaceDefaults(
          form.getValues(),
          createAreaDefaults(kind, allRoomTypes, t),
          createAreaDefaults(nextKind, allRoomTypes, t),
        );
    form.reset(values, { keepDefaultValues: true });
  }

  return (
    <FormSheet
      title={t(area ? 'staff.areas.edit' : 'staff.areas.add')}
      form={form}
      onSubmit={(values) =>
        saveRecord(
          area
            ? areasApi.updateArea(area.id, getAreaChanges(form.initialOutput, values))
            : areasApi.createArea(values),
        )
      }
      deletion={
        area && {
          title: t('staff.deleteTitle', { name: area.name }),
          message: t('staff.areas.deleteMessage'),
          confirmLabel: t('staff.areas.delete'),
          onConfirm: () => deleteRecord(areasApi.deleteArea(area.id)).then(onDeleted),
        }
      }
      onClose={onClose}
    >
      <QueryView query={roomTypes}>
        {(allRoomTypes) => (
          <>
            <FormChipField
              control={control}
              name="kind"
              label={t('staff.areas.kind')}
              options={AREA_KINDS.map((value) => ({
                value,
                label: t(`staff.areas.kinds.${value}`),
              }))}
              onSelect={(nextKind) => changeKind(nextKind, allRoomTypes)}
            />
            <FormTextField control={control} name="name" label={t('staff.name')} />
            {kind === 'lift' && (
              <Controller
                control={control}
                name="floors"
                render={({ field: { ref, value, onChange }, fieldState }) => (
                  <FloorListField
                    ref={ref}
                    value={value}
                    onChangeText={onChange}
                    showsError={fieldState.invalid}
                  />
                )}
              />
            )}
            <DefaultGrantsField
              control={control}
              name="default_room_type_ids"
              label={t('staff.areas.roomTypes')}
              records={allRoomTypes}
              emptyHint={t('staff.areas.noRoomTypesHint')}
            />
            <Controller
              control={control}
              name="hours"
              render={({ field }) => <HoursEditor value={field.value} onChange={field.onChange} />}
            />
            <FormTextField control={control} name="device.name" label={t('staff.devices.name')} />
            <GatewayAddressField control={control} name="device.gateway_address" />
          </>
        )}
      </QueryView>
    </FormSheet>
  );
}
