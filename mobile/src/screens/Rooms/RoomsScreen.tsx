import { ROOM_STATUSES, type RoomStatus } from '@stayfob/contracts';
import { useQuery } from '@tanstack/react-query';
import BedDouble from 'lucide-react-native/icons/bed-double';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { ChipGroup, EmptyState, ListItem, ListScreen, SearchField } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTabAction } from '../../navigation/TabActionContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { roomsQuery, roomTypesQuery } from '../../queries/staffQueries';
import { formatFloor } from '../../utils/formatFloor';
import { joinNames } from '../../utils/joinNames';
import { matchesSearchTerm } from '../../utils/matchesSearchTerm';
import { RoomFormSheet } from './RoomFormSheet';
import { RoomStatusBadge } from './RoomStatusBadge';

export function RoomsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formSheet = useDisclosure();
  const rooms = useQuery(roomsQuery);
  const roomTypes = useQuery(roomTypesQuery).data;
  const [status, setStatus] = useState<RoomStatus | null>(null);
  const [searchTerm, setSearchTerm] = useState('');
  const deferredSearchTerm = useDeferredValue(searchTerm);
  useTabAction(t('staff.rooms.add'), formSheet.open);

  const rows = useMemo(
    () =>
      rooms.data?.map((room) => ({
        ...room,
        title: t('access.roomNumber', { room: room.number }),
        subtitle: [joinNames(roomTypes ?? [], [room.room_type_id]), room.stay?.surname]
          .filter(Boolean)
          .join(' · '),
      })),
    [rooms.data, roomTypes, t],
  );
  const matchingRows = useMemo(
    () =>
      rows?.filter(
        (row) =>
          (status === null || row.status === status) &&
          matchesSearchTerm([row.title, row.subtitle], deferredSearchTerm),
      ),
    [rows, status, deferredSearchTerm],
  );
  const hasRooms = Boolean(rows?.length);

  function clearFilters() {
    setStatus(null);
    setSearchTerm('');
  }

  return (
    <>
      <ListScreen
        title={t('common.tabs.Rooms')}
        query={rooms}
        items={matchingRows}
        header={
          hasRooms && (
            <>
              <SearchField
                label={t('staff.rooms.search')}
                value={searchTerm}
                onChangeText={setSearchTerm}
              />
              <ChipGroup
                scrollable
                label={t('staff.rooms.occupancy')}
                options={[
                  { value: null, label: t('common.all') },
                  ...ROOM_STATUSES.map((value) => ({
                    value,
                    label: t(`staff.rooms.statuses.${value}`),
                  })),
                ]}
                value={status}
                onChange={setStatus}
              />
            </>
          )
        }
        getSectionTitle={(row) => t('access.floor', { floor: formatFloor(row.floor) })}
        renderItem={(row) => (
          <ListItem
            title={row.title}
            subtitle={row.subtitle}
            accessory={<RoomStatusBadge status={row.status} />}
            onPress={() => navigation.navigate('RoomDetail', { roomId: row.id })}
          />
        )}
        empty={
          hasRooms ? (
            <EmptyState
              icon={SearchX}
              title={t('common.noMatches')}
              message={t('staff.rooms.noMatchesMessage')}
              action={{ label: t('staff.rooms.showAll'), onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon={BedDouble}
              title={t('staff.rooms.emptyTitle')}
              message={t('staff.rooms.emptyMessage')}
              action={{ label: t('staff.setup.room.title'), onPress: formSheet.open }}
            />
          )
        }
      />
      {formSheet.isOpen && <RoomFormSheet onClose={formSheet.close} />}
    </>
  );
}
