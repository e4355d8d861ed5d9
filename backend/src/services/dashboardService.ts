import type { Dashboard } from '@stayfob/contracts';
import { and, eq } from 'drizzle-orm';
import { stays } from '../models/Stay';
import { countFailedCommands } from './commandQueryService';
import { countOfflineDevices } from './deviceQueryService';
import type { ReadScope } from './hotelScope';
import { getHotelDate, isDueOn } from './stayQueryService';

export async function getDashboard(scope: ReadScope): Promise<Dashboard> {
  const date = await getHotelDate(scope);
  const isHotelStay = eq(stays.hotel_id, scope.hotelId);
  return {
    arrival_count: await scope.executor.$count(stays, and(isHotelStay, isDueOn('arrivals', date))),
    departure_count: await scope.executor.$count(
      stays,
      and(isHotelStay, isDueOn('departures', date)),
    ),
    offline_device_count: await countOfflineDevices(scope),
    failed_command_count: await countFailedCommands(scope),
    date,
    server_time: scope.now.toISOString(),
  };
}
