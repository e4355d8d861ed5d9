import type { DeviceQuery, Instant, List, StayQueryInput } from '@stayfob/contracts';
import { queryOptions } from '@tanstack/react-query';
import { areasApi } from '../api/areasApi';
import { dashboardApi } from '../api/dashboardApi';
import { devicesApi } from '../api/devicesApi';
import { hotelApi } from '../api/hotelApi';
import { roomsApi } from '../api/roomsApi';
import { roomTypesApi } from '../api/roomTypesApi';
import { staysApi } from '../api/staysApi';
import { deviceStore } from '../realtime/deviceStore';
import { serverClock } from '../utils/serverClock';
import { createPagedQuery } from './pagination';
import { queryKeys } from './queryKeys';

const selectItems = <Item>(list: List<Item>) => list.items;

export const dashboardQuery = queryOptions({
  queryKey: [...queryKeys.dashboard, 'counts'],
  queryFn: async () => {
    const dashboard = await dashboardApi.getDashboard();
    serverClock.synchronize(dashboard.server_time);
    return dashboard;
  },
});

export const failedCommandsQuery = createPagedQuery(
  [...queryKeys.dashboard, 'failedCommands'],
  (cursor) => dashboardApi.listFailedCommands({ cursor }),
);

export const hotelQuery = queryOptions({
  queryKey: queryKeys.hotel,
  queryFn: () => hotelApi.getHotel(),
});

export const roomTypesQuery = queryOptions({
  queryKey: [...queryKeys.roomTypes, 'list'],
  queryFn: () => roomTypesApi.listRoomTypes().then(selectItems),
});

export const roomsQuery = queryOptions({
  queryKey: [...queryKeys.rooms, 'list'],
  queryFn: () => roomsApi.listRooms().then(selectItems),
});

export const createRoomQuery = (roomId: string) =>
  queryOptions({
    queryKey: [...queryKeys.rooms, roomId],
    queryFn: () => roomsApi.getRoom(roomId),
  });

export const createDevicesQuery = (filter: DeviceQuery) =>
  queryOptions({
    queryKey: [...queryKeys.devices, 'list', filter],
    queryFn: () =>
      deviceStore.trackRequest(() => devicesApi.listDevices(filter), selectItems).then(selectItems),
  });

export const areasQuery = queryOptions({
  queryKey: [...queryKeys.areas, 'list'],
  queryFn: () =>
    deviceStore.trackRequest(
      () => areasApi.listAreas().then(selectItems),
      (areas) => areas.map((area) => area.device),
    ),
});

export const createAreaQuery = (areaId: string) =>
  queryOptions({
    queryKey: [...queryKeys.areas, areaId],
    queryFn: () =>
      deviceStore.trackRequest(
        () => areasApi.getArea(areaId),
        (area) => [area.device],
      ),
  });

export const createStaysQuery = (filter: Omit<StayQueryInput, 'cursor'>) =>
  createPagedQuery([...queryKeys.stays, 'list', filter], (cursor) =>
    staysApi.listStays({ ...filter, cursor }),
  );

export const createStayQuery = (stayId: string) =>
  queryOptions({
    queryKey: [...queryKeys.stays, stayId],
    queryFn: () => staysApi.getStay(stayId),
  });

export const createAccessCheckQuery = (stayId: string, at?: Instant) =>
  queryOptions({
    queryKey: [...queryKeys.stays, stayId, 'access', at],
    queryFn: () => staysApi.checkAccess(stayId, at),
    staleTime: 0,
  });
