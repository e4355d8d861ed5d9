import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import {
  BOOKING_CODE_CHARACTERS,
  BOOKING_CODE_LENGTH,
  UNLOCK_INTERVAL_MS,
} from '@stayfob/contracts';
import { PROJECT_DIRECTORY } from '../../dev/toolEnvironment';
import { takeSentEmails } from '../support/outbox';
import { createEmptyDatabase } from '../support/testDatabase';
import { fillFields, getButton, goBack, openTab, submitSheet } from './commonSteps';
import { test as baseTest, expect, signIn, startPreviewSystem } from './fixtures';
import { confirmCheckIn, findBooking, holdUnlock } from './guestSteps';
import { addGym, addLift, addLock, addRoom, addRoomType } from './propertySteps';

const STAFF_EMAIL = 'front.desk@example.test';
const GUEST_EMAIL = 'a.guest@example.test';
const BOOKING_CODE_LINE = new RegExp(`^[${BOOKING_CODE_CHARACTERS}]{${BOOKING_CODE_LENGTH}}$`, 'm');

async function runAdminCommand(
  databaseUrl: string,
  command: string,
  options: Record<string, string>,
) {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'backend/src/cli.ts', command, ...flags],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return JSON.parse(stdout);
}

/** Runs the CLI on a database without tables, then starts the server and the hotel's gateway. */
async function provisionHotel(databaseUrl: string) {
  const { id } = await runAdminCommand(databaseUrl, 'create-hotel', {
    name: 'Harbour View Hotel',
    timezone: 'Europe/Berlin',
    'checkout-time': '11:00',
  });
  await runAdminCommand(databaseUrl, 'add-staff', { 'hotel-id': id, email: STAFF_EMAIL });
  const { key } = await runAdminCommand(databaseUrl, 'create-gateway-key', {
    'hotel-id': id,
    name: 'Main',
  });
  const system = await startPreviewSystem(databaseUrl);
  return { system, gateway: system.startGateway({ key }) };
}

const test = baseTest.extend<{ deployment: Awaited<ReturnType<typeof provisionHotel>> }>({
  deployment: async ({}, provide) => {
    const database = await createEmptyDatabase();
    try {
      const deployment = await provisionHotel(database.url);
      await provide(deployment);
      await deployment.system.close();
    } finally {
      await database.drop();
    }
  },
});

test('runs a hotel from an empty database to an opened door and a forced check-out', async ({
  page,
  browser,
  deployment: { system, gateway },
}) => {
  test.slow();
  const guestPage = await browser.newPage();

  await test.step('staff set up the property', async () => {
    await signIn(page, system, STAFF_EMAIL);
    await addRoomType(page);
    await addRoom(page);
    await addLock(page);
    await addGym(page);
    await addLift(page);
    await gateway.setDevices([
      { type: 'door_lock', gateway_address: 'R305-LOCK' },
      { type: 'area_door', gateway_address: 'GYM-DOOR' },
      { type: 'lift', gateway_address: 'LIFT-1' },
    ]);
  });

  await test.step('staff create a stay', async () => {
    await openTab(page, 'Stays');
    await getButton(page, 'Create a stay').click();
    await fillFields(page, { 'Guest e-mail': GUEST_EMAIL, Surname: 'Test' });
    await submitSheet(page, 'Create stay');
  });

  await test.step('the guest checks in with the e-mailed code and uses the key', async () => {
    const message = (await takeSentEmails(system)).find(({ to }) => to === GUEST_EMAIL)!;
    await signIn(guestPage, system, GUEST_EMAIL);
    await findBooking(guestPage, BOOKING_CODE_LINE.exec(message.text)![0], 'Test');
    await confirmCheckIn(guestPage);
    await holdUnlock(guestPage);
    await expect(guestPage.getByText('Door opened')).toBeVisible();
    await system.advanceTime(UNLOCK_INTERVAL_MS);
    await openTab(guestPage, 'Access');
    await getButton(guestPage, 'Open Gym').click();
    await expect(guestPage.getByText('Opened', { exact: true })).toBeVisible();
    await getButton(guestPage, 'Floor 5').click();
    await expect(guestPage.getByText('Floor 5 is ready.')).toBeVisible();
    expect(gateway.executedCommands.map((command) => command.gateway_address)).toEqual([
      'R305-LOCK',
      'GYM-DOOR',
      'LIFT-1',
    ]);
  });

  await test.step('staff find the unlock in the log and force the check-out', async () => {
    await getButton(page, 'Access log').click();
    await expect(getButton(page, /Test · /)).toHaveText([
      /^Main lift, floor 5Test · Enabled/,
      /^GymTest · Opened/,
      /^Room 305Test · Opened/,
    ]);
    await goBack(page);
    await getButton(page, 'Force check-out').click();
    await submitSheet(page, 'Force check-out');
    await expect(guestPage.getByRole('heading', { name: 'No active stay' })).toBeVisible();
    await goBack(page);
    await openTab(page, 'Rooms');
    await expect(getButton(page, /^Room 305/)).toContainText('Needs cleaning');
  });
  await guestPage.close();
});
