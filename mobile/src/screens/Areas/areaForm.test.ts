import { ALL_DAY_INTERVAL, createDailyHours } from '@stayfob/contracts';
import { createTranslator } from '../../locales';
import { areaFormSchema, createAreaDefaults, replaceDefaults } from './areaForm';

const { t } = createTranslator('en');
const roomTypeIds = [1, 2].map((index) => `00000000-0000-4000-8000-00000000000${index}`);
const roomTypes = roomTypeIds.map((id) => ({ id }));
const gymDefaults = createAreaDefaults('gym', roomTypes, t);
const liftDefaults = createAreaDefaults('lift', roomTypes, t);
const device = { name: 'Controller', gateway_address: 'LIFT-1' };

it('gives a new lift all-day hours and every room type, and removes them for another kind', () => {
  const liftValues = replaceDefaults(gymDefaults, gymDefaults, liftDefaults);
  expect(liftValues).toMatchObject({
    kind: 'lift',
    hours: createDailyHours([ALL_DAY_INTERVAL]),
    default_room_type_ids: roomTypeIds,
  });
  expect(replaceDefaults(liftValues, liftDefaults, gymDefaults)).toEqual(gymDefaults);
});

it('keeps edited fields when the kind changes', () => {
  const edits = {
    name: 'East wing',
    hours: {},
    default_room_type_ids: roomTypeIds.slice(1),
    device,
  };
  expect(replaceDefaults({ ...gymDefaults, ...edits }, gymDefaults, liftDefaults)).toEqual({
    ...liftDefaults,
    ...edits,
  });
});

it('validates and sends floors for a lift only', () => {
  expect(areaFormSchema.parse({ ...liftDefaults, device, floors: '1-3' }).floors).toEqual([
    1, 2, 3,
  ]);
  expect(
    areaFormSchema.safeParse({ ...liftDefaults, device, floors: 'roof' }).error?.issues,
  ).toMatchObject([{ path: ['floors'] }]);
  expect(areaFormSchema.parse({ ...gymDefaults, device, floors: 'roof' })).not.toHaveProperty(
    'floors',
  );
});
