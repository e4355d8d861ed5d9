import type { Page } from '@playwright/test';
import { fillFields, getButton, goBack, openTab, saveSheet, selectOption } from './commonSteps';

export async function openRoom(page: Page, number: string) {
  await openTab(page, 'Rooms');
  await page.getByRole('button', { name: `Room ${number}` }).click();
}

export async function openArea(page: Page, name: string) {
  await openTab(page, 'Areas');
  await getButton(page, new RegExp(`^${name}`)).click();
}

export async function openRoomTypes(page: Page) {
  await openTab(page, 'Dashboard');
  await getButton(page, 'Settings').click();
  await getButton(page, /^Room types/).click();
}

// Each of the following steps starts and ends on a staff tab.

export async function addRoomType(page: Page, name = 'Double') {
  await openRoomTypes(page);
  await getButton(page, 'New room type').click();
  await fillFields(page, { Name: name });
  await saveSheet(page);
  await goBack(page);
  await goBack(page);
}

export async function addRoom(
  page: Page,
  { number = '305', floor = '3', roomType = 'Double' } = {},
) {
  await openTab(page, 'Rooms');
  await getButton(page, 'New room').click();
  await fillFields(page, { 'Room number': number, Floor: floor });
  await getButton(page, /^Room type,/).click();
  await selectOption(page, roomType);
  await saveSheet(page);
  await goBack(page);
}

export async function addLock(page: Page, { roomNumber = '305', address = 'R305-LOCK' } = {}) {
  await openRoom(page, roomNumber);
  await getButton(page, 'New device').click();
  await fillFields(page, { 'Gateway address': address });
  await saveSheet(page);
  await goBack(page);
}

/** Adds "Gym" with the form's default hours, 06:00 to 22:00, as a default grant of `roomType`. */
export async function addGym(page: Page, { address = 'GYM-DOOR', roomType = 'Double' } = {}) {
  await openTab(page, 'Areas');
  await getButton(page, 'New area').click();
  await fillFields(page, { 'Gateway address': address });
  await page.getByRole('checkbox', { name: roomType }).click();
  await saveSheet(page);
}

/** Adds "Main lift" with the form's defaults: open all day, for every room type. */
export async function addLift(page: Page, { address = 'LIFT-1', floors = '1, 3, 5' } = {}) {
  await openTab(page, 'Areas');
  await getButton(page, 'New area').click();
  await selectOption(page, 'Lift');
  await fillFields(page, { Name: 'Main lift', Floors: floors, 'Gateway address': address });
  await saveSheet(page);
}
