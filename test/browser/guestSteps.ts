import { expect, type Page } from '@playwright/test';

export const COMMAND_URL = '**/devices/*/commands';

export function getUnlockButton(page: Page) {
  return page.getByRole('button', { name: 'Unlock door' });
}

export async function startHold(page: Page) {
  await expect(getUnlockButton(page)).toBeEnabled();
  await getUnlockButton(page).hover();
  await page.mouse.down();
}

/** Holds Unlock until the command is sent. */
export async function holdUnlock(page: Page) {
  await Promise.all([page.waitForRequest(COMMAND_URL), startHold(page)]);
  await page.mouse.up();
}

/** Returns an array that collects the body of each command request. */
export function recordCommandRequests(page: Page) {
  const bodies: any[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/commands')) bodies.push(request.postDataJSON());
  });
  return bodies;
}

export async function findBooking(page: Page, bookingCode: string, surname: string) {
  await page.getByRole('textbox', { name: 'Booking code' }).fill(bookingCode);
  await page.getByRole('textbox', { name: 'Surname' }).fill(surname);
  const response = page.waitForResponse('**/stays/claim');
  await page.getByRole('button', { name: 'Find my booking' }).click();
  return response;
}

export function getCheckInButton(page: Page) {
  return page.getByRole('button', { name: 'Check in', exact: true });
}

export async function confirmCheckIn(page: Page) {
  await page.getByRole('checkbox', { name: 'I agree to the terms' }).check();
  await getCheckInButton(page).click();
}
