import { COMMAND_TIMEOUT_MS, HEARTBEAT_TIMEOUT_MS } from '@stayfob/contracts';
import { getGroup, openTab } from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { recordCommandRequests } from './guestSteps';

const SLIDER_THUMB_SIZE = 20;

test.beforeEach(async ({ page, system, guest }) => {
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  await expect(page.getByRole('switch', { name: 'Ceiling' })).toBeEnabled();
});

test('sends one command for a drag of 50 steps (case D1), and accepts arrow keys', async ({
  page,
  hotel,
}) => {
  await hotel.gateway.reportState(hotel.room305.dimmer.gateway_address, { brightness: 0 });
  const tile = getGroup(page, 'Ceiling');
  await expect(tile).toContainText('On, 0%');
  const requests = recordCommandRequests(page);
  const slider = tile.getByRole('slider');
  const { x, y, width, height } = (await slider.boundingBox())!;

  await page.mouse.move(x + SLIDER_THUMB_SIZE / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 50 });
  await expect(slider).toHaveAttribute('aria-valuetext', '50%');
  expect(requests).toEqual([]);
  await page.mouse.up();
  await expect(tile).toContainText('On, 50%');
  expect(requests.map(({ params }) => params)).toEqual([{ brightness: 50 }]);

  await slider.press('ArrowRight');
  await expect(tile).toContainText('On, 60%');
});

test('keeps the newer report when a slow refetch returns (case D2)', async ({ page, hotel }) => {
  const { id, gateway_address } = hotel.room305.dimmer;
  await hotel.gateway.reportState(gateway_address, { brightness: 20 });
  await expect(getGroup(page, 'Ceiling')).toContainText('On, 20%');
  // Only the response with the new name is delivered, so no later refetch can correct the tile.
  let deliverResponse: (() => Promise<void>) | undefined;
  await page.route('**/stay', async (route) => {
    if (deliverResponse) return;
    const response = await route.fetch();
    if ((await response.text()).includes('Chandelier')) {
      deliverResponse ??= () => route.fulfill({ response });
    }
  });
  await hotel.staff.patch(`/devices/${id}`, { name: 'Chandelier' });
  await expect.poll(() => deliverResponse).toBeDefined();

  await hotel.gateway.reportState(gateway_address, { brightness: 80 });
  await expect(getGroup(page, 'Ceiling')).toContainText('On, 80%');
  await deliverResponse!();
  await expect(getGroup(page, 'Chandelier')).toContainText('On, 80%');
});

test('sets the air-con in steps of 0.5 up to 30 °C (acceptance check 6, case D3)', async ({
  page,
  hotel,
  guest,
}) => {
  const { aircon } = hotel.room305;
  const tile = getGroup(page, 'Air conditioning');
  const increaseButton = tile.getByRole('button', { name: 'Increase temperature' });
  await expect(tile).toContainText('Room is 23.5 °C');
  await increaseButton.click();
  await expect(tile).toContainText('On, 22.5 °C');

  await hotel.gateway.reportState(aircon.gateway_address, { target_temperature: 29 });
  await expect(tile).toContainText('On, 29.0 °C');
  await increaseButton.click({ clickCount: 4 });
  await expect(tile).toContainText('On, 30.0 °C');
  await expect(increaseButton).toBeDisabled();
  for (const target_temperature of [31, 22.25]) {
    expect((await guest.sendCommand(aircon, 'set', { target_temperature })).status).toBe(400);
  }

  for (const name of ['Heat', 'Medium']) {
    await tile.getByRole('radio', { name }).click();
    await expect(tile.getByRole('radio', { name })).toBeChecked();
  }
  await expectNoAxeViolationsInBothThemes(page);
  await tile.getByRole('switch').click();
  await expect(tile.getByRole('switch')).not.toBeChecked();
  expect(hotel.gateway.findDevice(aircon.gateway_address)!.state).toMatchObject({
    on: false,
    mode: 'heat',
    fan_speed: 'med',
    target_temperature: 30,
  });
});

test('closes, stops, positions and opens the curtain', async ({ page, hotel }) => {
  const tile = getGroup(page, 'Window');
  await tile.getByRole('button', { name: 'Close' }).click();
  await expect(tile).toContainText('Closed');
  await tile.getByRole('button', { name: 'Stop' }).click();
  await tile.getByRole('slider').click();
  await expect(tile).toContainText('50% open');
  await tile.getByRole('button', { name: 'Open' }).click();
  await expect(tile).toContainText('Fully open');
  expect(hotel.gateway.executedCommands).toMatchObject([
    { action: 'set', params: { position: 0 } },
    { action: 'stop' },
    { action: 'set', params: { position: 50 } },
    { action: 'set', params: { position: 100 } },
  ]);
});

test('keeps the reported state while a command is pending and after its timeout', async ({
  page,
  system,
  hotel,
}) => {
  await hotel.gateway.setMode(hotel.room305.dimmer.gateway_address, 'silent');
  const tile = getGroup(page, 'Ceiling');
  await tile.getByRole('slider').click();
  await expect(tile.getByRole('progressbar', { name: 'Sending…' })).toBeVisible();
  await expect(tile).toContainText('On, 60%');
  await expect.poll(() => hotel.gateway.receivedCommands).toHaveLength(1);

  await system.advanceTime(COMMAND_TIMEOUT_MS);
  await expect(tile).toContainText('Device did not respond, try again');
  await expect(tile.getByRole('slider')).toHaveAttribute('aria-valuenow', '60');
  await expect(tile.getByRole('progressbar')).toBeHidden();
});

test('marks and disables a tile after 180 s without a heartbeat (acceptance check 11)', async ({
  page,
  system,
  hotel,
}) => {
  const { gateway_address } = hotel.room305.dimmer;
  const tile = getGroup(page, 'Ceiling');
  await hotel.gateway.setMode(gateway_address, 'offline');
  await system.advanceTime(HEARTBEAT_TIMEOUT_MS);
  await expect(tile.getByText('Offline')).toBeVisible();
  await expect(tile.getByRole('switch')).toBeDisabled();
  await expect(tile.getByRole('slider')).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Bedside' })).toBeEnabled();
  await expectNoAxeViolationsInBothThemes(page);

  await hotel.gateway.setMode(gateway_address, 'ack');
  await expect(tile.getByRole('slider')).toBeEnabled();
});
