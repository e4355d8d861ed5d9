import { OFFLINE_BANNER, openTab } from './commonSteps';
import { expect, signIn, test } from './fixtures';

test('disables the controls when access ends, and follows the automatic check-out', async ({
  page,
  system,
  guest,
}) => {
  await system.setTime('2027-06-12T09:30:00Z');
  await signIn(page, system, guest.user.email);
  await expect(page.getByText('You will be checked out automatically at 13:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Check out' })).toBeEnabled();
  await openTab(page, 'Room');
  await expect(page.getByRole('switch', { name: 'Bedside' })).toBeDisabled();
  await page.getByRole('button', { name: 'Check out' }).click();
  await page.getByRole('button', { name: 'Check out now' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await system.setTime('2027-06-12T11:00:00Z');
  await expect(page.getByText('You are checked out of room 305.')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('tab', { name: 'My Stay', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No active stay' })).toBeVisible();
});

test('shows the cached stay offline, and a forced check-out after reconnecting', async ({
  page,
  context,
  system,
  hotel,
  guest,
}) => {
  await signIn(page, system, guest.user.email);
  const checkOutButton = page.getByRole('button', { name: 'Check out' });
  await expect(checkOutButton).toBeEnabled();

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Room 305' })).toBeVisible();
  await expect(page.getByText('Floor 3')).toBeVisible();
  await expect(checkOutButton).toBeDisabled();

  await hotel.staff.post(`/stays/${guest.stay.id}/checkout`);
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'No active stay' })).toBeVisible();
});
