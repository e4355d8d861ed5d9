import { MINUTE_MS } from '@stayfob/contracts';

/** Each zone with the number of its UTC offset changes in 2027. */
export const REFERENCE_ZONES = [
  { timezone: 'Europe/Berlin', changeCount: 2 },
  { timezone: 'America/Los_Angeles', changeCount: 2 },
  // Changes by 30 minutes.
  { timezone: 'Australia/Lord_Howe', changeCount: 2 },
  // Changes at midnight, so that the weekday changes too.
  { timezone: 'America/Santiago', changeCount: 2 },
  // UTC-03:30.
  { timezone: 'America/St_Johns', changeCount: 2 },
  // UTC+05:45.
  { timezone: 'Asia/Kathmandu', changeCount: 0 },
  // UTC+14:00.
  { timezone: 'Pacific/Kiritimati', changeCount: 0 },
  { timezone: 'UTC', changeCount: 0 },
];

const YEAR_START_MINUTE = Date.parse('2027-01-01T00:00Z') / MINUTE_MS;
const YEAR_END_MINUTE = Date.parse('2028-01-01T00:00Z') / MINUTE_MS;
const SCAN_STEP_MINUTES = 30;

/** Reads a zone's wall clock from formatted dates, and shares no code with the policies. */
export function createReferenceClock(timeZone: string) {
  // The Swedish format is "2027-06-11 16:00".
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const readingByMinute = new Map<number, { date: string; time: string; weekday: number }>();

  function readClock(epochMinute: number) {
    if (!readingByMinute.has(epochMinute)) {
      const [date = '', time = ''] = format.format(epochMinute * MINUTE_MS).split(' ');
      readingByMinute.set(epochMinute, { date, time, weekday: new Date(date).getUTCDay() });
    }
    return readingByMinute.get(epochMinute)!;
  }

  /** Adds `minutes` to the reading at `epochMinute` as if the offset never changed. */
  function shiftReading(epochMinute: number, minutes: number) {
    const { date, time } = readClock(epochMinute);
    const text = new Date(Date.parse(`${date}T${time}Z`) + minutes * MINUTE_MS).toISOString();
    return { date: text.slice(0, 10), time: text.slice(11, 16) };
  }

  const changeMinutes: number[] = [];
  for (let minute = YEAR_START_MINUTE; minute < YEAR_END_MINUTE; minute += SCAN_STEP_MINUTES) {
    const expectedTime = shiftReading(minute - SCAN_STEP_MINUTES, SCAN_STEP_MINUTES).time;
    if (readClock(minute).time !== expectedTime) changeMinutes.push(minute);
  }

  return {
    readClock,
    shiftReading,
    changeMinutes,
    /** Generated instants concentrate around these. */
    sampleMinutes: [...changeMinutes, YEAR_START_MINUTE],
  };
}

export type ReferenceClock = ReturnType<typeof createReferenceClock>;
