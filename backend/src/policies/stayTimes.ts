import {
  AUTOMATIC_CHECKOUT_DELAY_MS,
  DEFAULT_CHECKIN_TIME,
  type Hotel,
  type LocalDate,
} from '@stayfob/contracts';
import { addMilliseconds } from '../utils/clock';
import { resolveLocalTime } from './hotelTime';

export type CheckoutSettings = Pick<Hotel, 'timezone' | 'checkout_time'>;

export function getCheckInOpeningTime(
  startsOn: LocalDate,
  hotel: Pick<Hotel, 'timezone' | 'checkin_time'>,
): Date {
  return resolveLocalTime(startsOn, hotel.checkin_time ?? DEFAULT_CHECKIN_TIME, hotel.timezone);
}

export function getAccessEndTime(endsOn: LocalDate, hotel: CheckoutSettings): Date {
  return resolveLocalTime(endsOn, hotel.checkout_time, hotel.timezone);
}

export function hasAccessEnded(endsOn: LocalDate, hotel: CheckoutSettings, now: Date): boolean {
  return now.getTime() >= getAccessEndTime(endsOn, hotel).getTime();
}

export function isCheckOutOverdue(endsOn: LocalDate, hotel: CheckoutSettings, now: Date): boolean {
  return hasAccessEnded(endsOn, hotel, addMilliseconds(now, -AUTOMATIC_CHECKOUT_DELAY_MS));
}
