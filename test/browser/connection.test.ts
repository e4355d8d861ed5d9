import type { Route } from '@playwright/test';
import { OFFLINE_BANNER, openTab, setVisibility, SOCKET_URL } from './commonSteps';
import { expect, expectNoAxeViolations, signIn, test } from './fixtures';
import {
  COMMAND_URL,
  getUnlockButton,
  holdUnlock,
  recordCommandRequests,
  startHold,
} from './guestSteps';

test('sends nothing when the network drops during the hold and returns (case A3)', async ({
  page,
  context,
  system,
  hotel,
  guest,
}) => {
  await page.clock.install();
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  await expect(getUnlockButton(page)).toBeEnabled();
  const requests = recordCommandRequests(page);

  await page.clock.pauseAt(Date.now() + 5000);
  await startHold(page);
  await page.clock.runFor(500);
  await expect(page.getByText('Keep holding')).toBeVisible();
  await context.setOffline(true);
  await expect(getUnlockButton(page)).toBeDisabled();
  await page.clock.resume();
  await expect(page.getByText(OFFLINE_BANNER).filter({ visible: true })).toBeVisible();
  await page.mouse.up();
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.clock.fastForward(60_000);
  await context.setOffline(false);
  await expect(page.getByText('Hold for 1 second')).toBeVisible();
  expect(requests).toEqual([]);

  await holdUnlock(page);
  await expect(page.getByText('Door opened')).toBeVisible();
  expect(hotel.gateway.receivedCommands).toHaveLength(1);
});

test('opens no door when a stalled request reaches the server late', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  const requests = recordCommandRequests(page);
  await page.route(COMMAND_URL, () => undefined);
  await holdUnlock(page);
  await expect(page.getByText('Your connection was too slow')).toBeVisible();

  expect(requests).toHaveLength(1);
  const lateResponse = await guest.post(`/devices/${hotel.room305.lock.id}/commands`, requests[0]);
  expect(lateResponse.body.reason).toBe('deadline_exceeded');
  expect(hotel.gateway.receivedCommands).toEqual([]);
});

test('reports an unlock, and a check-out on foreground, over a dead socket (case A5)', async ({
  page,
  system,
  hotel,
  guest,
}) => {
  let isSocketDead = false;
  await page.routeWebSocket(SOCKET_URL, (socket) => {
    socket.connectToServer().onMessage((message) => isSocketDead || socket.send(message));
  });
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  await expect(getUnlockButton(page)).toBeEnabled();

  isSocketDead = true;
  await page.route(COMMAND_URL, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await holdUnlock(page);
  await expect(page.getByText('Door opened')).toBeVisible();
  expect(hotel.gateway.receivedCommands).toHaveLength(1);

  await setVisibility(page, 'hidden');
  await hotel.staff.post(`/stays/${guest.stay.id}/checkout`);
  await expect(getUnlockButton(page)).toBeVisible();
  await setVisibility(page, 'visible');
  await expect(page.getByRole('heading', { name: 'No active stay' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to My Stay' }).click();
  await expect(page.getByRole('tab', { name: 'My Stay', selected: true })).toBeVisible();
});

test('keeps controls enabled while the reachability probe fails (case A9)', async ({
  page,
  system,
  guest,
}) => {
  let probeCount = 0;
  await page.route('**/health', (route) => {
    probeCount++;
    return route.abort();
  });
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  await holdUnlock(page);
  await expect(page.getByText('Door opened')).toBeVisible();
  await expect(page.getByText(OFFLINE_BANNER)).toHaveCount(0);
  expect(probeCount).toBeGreaterThan(0);
});

test('shows the cached stay after a cold start without the server, and recovers', async ({
  page,
  system,
  guest,
}) => {
  let isServerReachable = true;
  await page.routeWebSocket(SOCKET_URL, (socket) =>
    isServerReachable ? socket.connectToServer() : socket.close(),
  );
  await page.route(`${system.url}/**`, (route) =>
    isServerReachable ? route.continue() : route.abort(),
  );
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  await expect(getUnlockButton(page)).toBeEnabled();

  isServerReachable = false;
  await page.reload();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Room 305' })).toBeVisible();
  await expect(page.getByText('Until Sat 11:00')).toBeVisible();
  await expect(getUnlockButton(page)).toBeDisabled();

  isServerReachable = true;
  await expect(getUnlockButton(page)).toBeEnabled();
});

test('enables Unlock after one round trip without a cache, and after none with it', async ({
  page,
  system,
  guest,
}) => {
  await signIn(page, system, guest.user.email);
  await openTab(page, 'Room');
  await expect(getUnlockButton(page)).toBeEnabled();
  const appUrl = page.url();
  const heldRoutes: Route[] = [];
  await page.goto('about:blank');
  await page.route(`${system.url}/**`, (route) => void heldRoutes.push(route));
  await page.goto(appUrl);
  await expect(getUnlockButton(page)).toBeEnabled();

  await page.goto('about:blank');
  heldRoutes.length = 0;
  await page.addInitScript(`localStorage.removeItem('stayfob.cache')`);
  const socketHandshake = page.waitForEvent('websocket');
  await page.goto(appUrl);
  await socketHandshake;
  await expect
    .poll(() => heldRoutes.map((route) => new URL(route.request().url()).pathname))
    .toEqual(expect.arrayContaining(['/me', '/stay']));
  // Requests that depend on these responses stay unanswered.
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await expect(getUnlockButton(page)).toBeEnabled();
});
