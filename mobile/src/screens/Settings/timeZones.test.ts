import { timezoneSchema } from '@stayfob/contracts';
import { listTimeZones } from './timeZones';

it('lists only names that the server accepts', () => {
  const timeZones = listTimeZones();
  expect(timeZones).toEqual(
    expect.arrayContaining(['Europe/Berlin', 'America/Argentina/Buenos_Aires']),
  );
  expect(timeZones.filter((name) => !timezoneSchema.safeParse(name).success)).toEqual([]);
});
