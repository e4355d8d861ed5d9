import { roomCreateSchema, type Room, type RoomCreate } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { roomsApi } from '../../api/roomsApi';
import {
  Button,
  FormIntegerField,
  FormSelectField,
  FormSheet,
  FormTextField,
  ListSkeleton,
  QueryView,
} from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePropertyWrite } from '../../hooks/usePropertyWrite';
import { useZodForm } from '../../hooks/useZodForm';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { roomTypesQuery } from '../../queries/staffQueries';
import { getChangedFields } from '../../utils/changedFields';
import { RoomTypeFormSheet } from '../Settings/RoomTypeFormSheet';

interface RoomFormSheetProps {
  /** Absent for a new room. */
  room?: Room;
  onDeleted?: () => void;
  onClose: () => void;
}

export function RoomFormSheet({ room, onDeleted, onClose }: RoomFormSheetProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { saveRecord, deleteRecord } = usePropertyWrite();
  const roomTypes = useQuery(roomTypesQuery);
  const roomTypeSheet = useDisclosure();
  const onlyRoomType = roomTypes.data?.length === 1 ? roomTypes.data[0] : undefined;
  const form = useZodForm(roomCreateSchema, {
    number: room?.number ?? '',
    floor: room?.floor,
    room_type_id: room?.room_type_id ?? onlyRoomType?.id,
  });
  const { control } = form;

  async function saveRoom(values: RoomCreate) {
    if (room) {
      return saveRecord(roomsApi.updateRoom(room.id, getChangedFields(form.initialOutput, values)));
    }
    const { id } = await saveRecord(roomsApi.createRoom(values));
    navigation.navigate('RoomDetail', { roomId: id });
  }

  return (
    <>
      <FormSheet
        title={t(room ? 'staff.rooms.edit' : 'staff.rooms.add')}
        form={form}
        onSubmit={saveRoom}
        deletion={
          room && {
            title: t('staff.rooms.deleteTitle', { room: room.number }),
            message: t('staff.rooms.deleteMessage'),
            confirmLabel: t('staff.rooms.delete'),
            onConfirm: () => deleteRecord(roomsApi.deleteRoom(room.id)).then(onDeleted),
          }
        }
        onClose={onClose}
      >
        <FormTextField
          control={control}
          name="number"
          label={t('staff.rooms.number')}
          autoCorrect={false}
        />
        <FormIntegerField
          control={control}
          name="floor"
          signed
          label={t('staff.rooms.floor')}
          hint={t('staff.rooms.floorHint')}
        />
        <QueryView query={roomTypes} skeleton={<ListSkeleton rowCount={1} />}>
          {(allRoomTypes) => (
            <FormSelectField
              control={control}
              name="room_type_id"
              label={t('staff.rooms.roomType')}
              options={allRoomTypes.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
        </QueryView>
        {roomTypes.data?.length === 0 && (
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label={t('staff.roomTypes.add')}
            onPress={roomTypeSheet.open}
          />
        )}
      </FormSheet>
      {roomTypeSheet.isOpen && (
        <RoomTypeFormSheet
          onSaved={({ id }) =>
            form.setValue('room_type_id', id, { shouldDirty: true, shouldValidate: true })
          }
          onClose={roomTypeSheet.close}
        />
      )}
    </>
  );
}
