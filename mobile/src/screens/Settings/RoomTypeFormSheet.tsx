import { roomTypeCreateSchema, type RoomType } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import { roomTypesApi } from '../../api/roomTypesApi';
import { DefaultGrantsField } from '../../components/property/DefaultGrantsField';
import { FormSheet, FormTextField, ListSkeleton, QueryView } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { usePropertyWrite } from '../../hooks/usePropertyWrite';
import { useZodForm } from '../../hooks/useZodForm';
import { areasQuery } from '../../queries/staffQueries';
import { getChangedFields } from '../../utils/changedFields';

interface RoomTypeFormSheetProps {
  /** Absent for a new room type. */
  roomType?: RoomType;
  onSaved?: (roomType: RoomType) => void;
  onClose: () => void;
}

export function RoomTypeFormSheet({ roomType, onSaved, onClose }: RoomTypeFormSheetProps) {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord } = usePropertyWrite();
  const areas = useQuery(areasQuery);
  const form = useZodForm(roomTypeCreateSchema, {
    name: roomType?.name ?? '',
    default_area_ids: roomType?.default_area_ids ?? [],
  });

  return (
    <FormSheet
      title={t(roomType ? 'staff.roomTypes.edit' : 'staff.roomTypes.add')}
      form={form}
      onSubmit={(values) =>
        saveRecord(
          roomType
            ? roomTypesApi.updateRoomType(roomType.id, getChangedFields(form.initialOutput, values))
            : roomTypesApi.createRoomType(values),
        ).then(onSaved)
      }
      deletion={
        roomType && {
          title: t('staff.deleteTitle', { name: roomType.name }),
          message: t('staff.roomTypes.deleteMessage'),
          confirmLabel: t('staff.roomTypes.delete'),
          onConfirm: () => deleteRecord(roomTypesApi.deleteRoomType(roomType.id)),
        }
      }
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label={t('staff.name')} />
      <QueryView query={areas} skeleton={<ListSkeleton rowCount={1} />}>
        {(allAreas) => (
          <DefaultGrantsField
            control={form.control}
            name="default_area_ids"
            label={t('staff.roomTypes.areas')}
            records={allAreas}
            emptyHint={t('staff.roomTypes.noAreasHint')}
          />
        )}
      </QueryView>
    </FormSheet>
  );
}
