import type { RoomType } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { EmptyState, IconButton, ListItem, ListScreen } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { areasQuery, roomTypesQuery } from '../../queries/staffQueries';
import { joinNames } from '../../utils/joinNames';
import { RoomTypeFormSheet } from './RoomTypeFormSheet';

export function RoomTypesScreen() {
  const { t } = useTranslation();
  const roomTypes = useQuery(roomTypesQuery);
  const areas = useQuery(areasQuery).data;
  const [formProps, setFormProps] = useState<{ roomType?: RoomType }>();
  const addRoomType = () => setFormProps({});

  return (
    <>
      <ListScreen
        title={t('staff.roomTypes.title')}
        actions={
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('staff.roomTypes.add')}
            onPress={addRoomType}
          />
        }
        query={roomTypes}
        items={roomTypes.data}
        renderItem={(roomType) => (
          <ListItem
            title={roomType.name}
            subtitle={
              areas && (joinNames(areas, roomType.default_area_ids) || t('staff.roomTypes.noAreas'))
            }
            onPress={() => setFormProps({ roomType })}
          />
        )}
        empty={
          <EmptyState
            icon={Tags}
            title={t('staff.roomTypes.emptyTitle')}
            message={t('staff.roomTypes.emptyMessage')}
            action={{ label: t('staff.setup.roomType.title'), onPress: addRoomType }}
          />
        }
      />
      {formProps && <RoomTypeFormSheet {...formProps} onClose={() => setFormProps(undefined)} />}
    </>
  );
}
