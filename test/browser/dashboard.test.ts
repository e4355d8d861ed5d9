import { COMMAND_TIMEOUT_MS, HEARTBEAT_TIMEOUT_MS, MINUTE_MS } from '@stayfob/contracts';
import { createHotel } from '../../backend/src/services/hotelService';
import { addStaff } from '../../backend/src/services/staffService';
import { SAMPLE_HOTEL } from '../../dev/seed/seedDatabase';
import { getButton, goBack, openTab, SOCKET_URL } from './commonSteps';
import { expect, expectNoAxeViolationsInBothThemes, signIn, test } from './fixtures';
import { addGym, addLift, addLock, addRoom, addRoomType } from './propertySteps';

test('updates each count live and opens the list behind it', async ({ page, system, hotel }) => {
  await signIn(page, system, hotel.staff.user.email);
  await expect(getButton(page, 'Arrivals, Today: 0')).toBeVisible();
  await getButton(page, 'Failed commands, Last hour: 0').click();
  await expect(page.getByText('No failed commands')).toBeVisible();
  await goBack(page);

  const guest = await hotel.createCheckedInGuest({ surname: 'Weiß' });
  await hotel.createStay({ surname: 'Yıldız', starts_on: '2027-06-09', ends_on: '2027-06-11' });
  await getButton(page, 'Arrivals, Today: 1').click();
  await expect(getButton(page, /Weiß|Yıldız/)).toHaveText([/Weiß/]);
  await goBack(page);
  await getButton(page, 'Departures, Today: 1').click();
  await expect(getButton(page, /Weiß|Yıldız/)).toHaveText([/Yıldız/]);
  await goBack(page);

  await hotel.gateway.setMode('R305-LOCK', 'fail');
  await hotel.gateway.setMode('LIFT-1', 'silent');
  await hotel.gateway.setMode('GYM-DOOR', 'offline');
  const { body: command } = await guest.sendCommand(hotel.room305.lock, 'unlock');
  await guest.waitForCommandStatus(command, 'failed');
  await guest.sendCommand(hotel.lift.device, 'enable_floor', { floor: 5 });
  await system.advanceTime(HEARTBEAT_TIMEOUT_MS + COMMAND_TIMEOUT_MS);
  await expect(getButton(page, 'Devices offline, Right now: 1')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Failed commands, Last hour: 2').click();
  await expect(getButton(page, / · /)).toHaveText([
    /Main lift.*Floor 5\s+Did not respond16:0\d/,
    /Room 305Door · Unlock\s+Jammed16:0\d/,
  ]);
  await expectNoAxeViolationsInBothThemes(page);
  await goBack(page);

  await getButton(page, 'Devices offline, Right now: 1').click();
  await expect(getButton(page, /GYM-DOOR/)).toHaveText(/Last seen 16:0\dOffline/);
  await expectNoAxeViolationsInBothThemes(page);
  await getButton(page, /GYM-DOOR/).click();
  await expect(getButton(page, 'Open Gym controller')).toBeDisabled();
  await goBack(page);
  await hotel.gateway.setMode('GYM-DOOR', 'ack');
  await expect(page.getByText('No device is offline')).toBeVisible();
});

test.describe('on a phone in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("changes the day's counts at the hotel's midnight", async ({ page, system, hotel }) => {
    await hotel.createStay();
    await system.setTime('2027-06-11T23:50+02:00');
    await page.clock.install();
    // Without a socket, only the polling interval can cause the refetch.
    await page.routeWebSocket(SOCKET_URL, (socket) => socket.close());
    await signIn(page, system, hotel.staff.user.email);
    await expect(getButton(page, 'Arrivals, Today: 1')).toBeVisible();

    await system.setTime('2027-06-12T00:00+02:00');
    await page.clock.fastForward(MINUTE_MS);
    await expect(getButton(page, 'Arrivals, Today: 0')).toBeVisible();
    await expect(getButton(page, 'Departures, Today: 1')).toBeVisible();
    await expect(page.getByText(/Sat,? 12 June/)).toBeVisible();
  });
});

test('lists the remaining set-up steps of an empty hotel', async ({ page, system }) => {
  const hotel = await createHotel(system.context, SAMPLE_HOTEL);
  const staff = await addStaff(system.context, hotel.id, 'staff@example.test');
  await signIn(page, system, staff.email);
  const steps = page.getByRole('group', { name: 'Set up your hotel' }).getByRole('button');
  await expect(steps.first()).toHaveText(/^Add a room type/);
  await expectNoAxeViolationsInBothThemes(page);

  await addRoomType(page);
  await steps.first().click();
  await expect(page.getByText('No rooms yet')).toBeVisible();
  await addRoom(page);
  await addLock(page);
  await addGym(page);
  await addLift(page);
  await openTab(page, 'Dashboard');
  await expect(page.getByText('4 of 6 done')).toBeVisible();
  await expect(steps).toHaveText([/^Connect the gateway/, /^Book in your first guest/]);
  await getButton(page, 'New stay').click();
  await expect(page.getByRole('dialog', { name: 'New stay' })).toBeVisible();
});
