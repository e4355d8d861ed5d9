import { MINUTE_MS, WEEKDAYS, type AreaSummary, type OpeningHours } from '@stayfob/contracts';
import { clampToOffsetChange, getEpochMinute, getWallMinute, parseMinuteOfDay } from './hotelTime';

export type OpeningStatus = Pick<AreaSummary, 'is_open' | 'opens_at' | 'closes_at'>;

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
/** Wall minute 0 is on a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Repeats every week from the wall minute `start`. */
interface WeeklyInterval {
  start: number;
  length: number;
}

function getWeeklyIntervals(hours: OpeningHours): WeeklyInterval[] {
  const intervals: WeeklyInterval[] = [];
  for (const weekday of WEEKDAYS) {
    for (const interval of hours[weekday] ?? []) {
      const open = parseMinuteOfDay(interval.open);
      const close = parseMinuteOfDay(interval.close);
      intervals.push({
        start: (Number(weekday) - EPOCH_WEEKDAY) * MINUTES_PER_DAY + open,
        length: close > open ? close - open : close + MINUTES_PER_DAY - open,
      });
    }
  }
  return intervals;
}

/** Returns `minutes` modulo one week, from 0 to MINUTES_PER_WEEK - 1. */
function wrapToWeek(minutes: number): number {
  return ((minutes % MINUTES_PER_WEEK) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

function containsMinute(intervals: WeeklyInterval[], wallMinute: number): boolean {
  return intervals.some(({ start, length }) => wrapToWeek(wallMinute - start) < length);
}

export function isOpenAt(hours: OpeningHours, timezone: string, instant: Date): boolean {
  return containsMinute(
    getWeeklyIntervals(hours),
    getWallMinute(getEpochMinute(instant), timezone),
  );
}

export function getOpeningStatus(hours: OpeningHours, timezone: string, now: Date): OpeningStatus {
  const intervals = getWeeklyIntervals(hours);
  const isOpen = isOpenAt(hours, timezone, now);
  // A boundary inside another interval changes nothing, which merges touching and overlapping ones.
  const boundaries = intervals
    .flatMap(({ start, length }) => [start, start + length])
    .filter((boundary) => containsMinute(intervals, boundary) !== isOpen);
  if (boundaries.length === 0) return { is_open: isOpen, opens_at: null, closes_at: null };

  // The wall clock can jump over a boundary, so the search also stops at each offset change.
  let epochMinute = getEpochMinute(now);
  let wallMinute = getWallMinute(epochMinute, timezone);
  while (containsMinute(intervals, wallMinute) === isOpen) {
    const distance = Math.min(...boundaries.map((boundary) => wrapToWeek(boundary - wallMinute)));
    epochMinute = clampToOffsetChange(epochMinute, epochMinute + distance, timezone);
    wallMinute = getWallMinute(epochMinute, timezone);
  }
  const changesAt = new Date(epochMinute * MINUTE_MS).toISOString();
  return isOpen
    ? { is_open: true, opens_at: null, closes_at: changesAt }
    : { is_open: false, opens_at: changesAt, closes_at: null };
}
