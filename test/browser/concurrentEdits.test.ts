import type { Page } from '@playwright/test';
import { requireSuccess } from '../support/apiClient';
import { fillFields, getButton, saveSheet } from './commonSteps';
import { expect, signIn, test } from './fixtures';
import { openArea, openRoom } from './propertySteps';

/** Applies `concurrentUpdate` while the open form is being edited, and returns the saved record. */
async function saveAfterConcurrentUpdate(
  page: Page,
  staff: any,
  path: string,
  textByLabel: Record<string, string>,
  concurrentUpdate: Record<string, unknown>,
) {
  await fillFields(page, textByLabel);
  await requireSuccess(staff.patch(path, concurrentUpdate));
  await saveSheet(page);
  const { body } = await staff.get(path);
  expect(body).toMatchObject(concurrentUpdate);
  return body;
}

test.beforeEach(({ page, system, hotel }) => signIn(page, system, hotel.staff.user.email));

test('keeps concurrent changes of the hotel and of a room type', async ({ page, hotel }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Hotel settings/).click();
  const settings = await saveAfterConcurrentUpdate(
    page,
    hotel.staff,
    '/hotel',
    { 'Phone (optional)': '' },
    { checkout_time: '13:00' },
  );
  expect(settings.phone).toBeNull();

  await getButton(page, /^Room types/).click();
  await getButton(page, /^Double/).click();
  const roomType = await saveAfterConcurrentUpdate(
    page,
    hotel.staff,
    `/room-types/${hotel.roomType.id}`,
    { Name: 'Twin' },
    { default_area_ids: [] },
  );
  expect(roomType.name).toBe('Twin');
});

test('keeps concurrent changes of a room and of a device', async ({ page, hotel }) => {
  const roomPath = `/rooms/${hotel.room305.id}`;
  await openRoom(page, '305');
  await getButton(page, 'Edit room').click();
  await hotel.staff.patch(roomPath, { floor: 7 });
  // The form's record has been refetched, but its fields hold the initial values.
  await expect(page.getByText('Floor 7').last()).toBeAttached();
  const room = await saveAfterConcurrentUpdate(
    page,
    hotel.staff,
    roomPath,
    { 'Room number': '305A' },
    { status: 'out_of_service' },
  );
  expect(room).toMatchObject({ number: '305A', floor: 7 });

  await getButton(page, /R305-LOCK/).click();
  const device = await saveAfterConcurrentUpdate(
    page,
    hotel.staff,
    `/devices/${hotel.room305.lock.id}`,
    { Name: 'Front door' },
    { gateway_address: 'R305-LOCK-2' },
  );
  expect(device.name).toBe('Front door');
});

test('keeps concurrent changes of an area, also when its form is unchanged', async ({
  page,
  hotel,
}) => {
  const areaPath = `/areas/${hotel.lift.id}`;
  await openArea(page, 'Main lift');
  await getButton(page, 'Edit area').click();
  const area = await saveAfterConcurrentUpdate(
    page,
    hotel.staff,
    areaPath,
    { 'Gateway address': 'LIFT-9' },
    { default_room_type_ids: [], floors: [2], device: { name: 'East controller' } },
  );
  expect(area.device.gateway_address).toBe('LIFT-9');

  await getButton(page, 'Edit area').click();
  await saveAfterConcurrentUpdate(page, hotel.staff, areaPath, {}, { name: 'East lift' });
});
