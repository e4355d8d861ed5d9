import { expect } from 'vitest';
import { createTestHotel } from '../support/testHotel';
import { test } from './fixtures';

test('PostgreSQL refuses each write that breaks an invariant', async ({
  system,
  database,
  hotel,
  guest,
}) => {
  const { room305, gym } = hotel;
  await hotel.createCheckedInGuest({ guest_email: 'b.guest@example.test' });
  await guest.waitForCommandStatus((await guest.sendCommand(room305.lock, 'unlock')).body, 'acked');
  const other = await createTestHotel(system);

  const updateByConstraint = {
    users_email_unique: `users set email = 'same@example.test'`,
    users_email_lower_case: `users set email = upper(email)`,
    users_staff_hotel: `users set role = 'staff'`,
    stays_checked_in_room: `stays set room_id = '${room305.id}'`,
    stays_checked_in_user: `stays set guest_user_id = '${guest.user.id}'`,
    stays_checked_in_fields: `stays set room_id = null`,
    stays_checked_out_at: `stays set status = 'checked_out'`,
    stays_booking_code_unique: `stays set booking_code = 'K7M2PQ9X'`,
    stays_date_order: `stays set ends_on = starts_on`,
    stays_guests: `stays set guests = 0`,
    rooms_number: `rooms set number = case floor when 3 then '9a' else '9A' end`,
    rooms_floor: `rooms set floor = 201`,
    devices_gateway_address: `devices set gateway_address = 'SAME'`,
    devices_one_location: `devices set room_id = null`,
    devices_area_type: `devices set type = 'lift'`,
    devices_area_id_unique: `devices set area_id = '${gym.id}' where area_id is not null`,
    areas_lift_floors: `areas set floors = '{1}'`,
    area_grants_stay_id_area_id_unique: `area_grants set area_id = '${gym.id}'`,
    commands_finished_at: `commands set finished_at = null`,
    access_events_result: `access_events set result = 'denied'`,
    // No record refers to a record of another hotel.
    stays_room: `stays set room_id = '${other.room305.id}' where id = '${guest.stay.id}'`,
    stays_room_type: `stays set room_type_id = '${other.roomType.id}'`,
    rooms_room_type: `rooms set room_type_id = '${other.roomType.id}'`,
    devices_room: `devices set room_id = '${other.room305.id}' where room_id is not null`,
    areas_device: `areas set device_id = '${other.gym.device_id}'`,
    commands_device: `commands set device_id = '${other.room305.lock.id}'`,
    access_events_device: `access_events set hotel_id = '${other.id}'`,
  };
  for (const [constraint, update] of Object.entries(updateByConstraint)) {
    await expect(database.queryRows(`update ${update}`), update).rejects.toMatchObject({
      constraint,
    });
  }
});

test("every write to a stay or its grants increases the stay's version", async ({
  database,
  hotel,
  guest,
}) => {
  const getVersion = async () => (await database.queryRows('select version from stays'))[0].version;
  for (const statement of [
    'update stays set ends_on = ends_on + 1, version = 0',
    'update area_grants set revoked = true',
    'delete from area_grants',
    `insert into area_grants values (gen_random_uuid(), '${guest.stay.id}', '${hotel.bar.id}')`,
  ]) {
    const previousVersion = await getVersion();
    await database.queryRows(statement);
    expect(await getVersion(), statement).toBeGreaterThan(previousVersion);
  }
});

test("no time column has a default, which would bypass the server's clock", async ({
  database,
}) => {
  const rows = await database.queryRows(
    `select distinct column_default from information_schema.columns
    where table_schema = 'public' and (data_type like 'time%' or data_type = 'date')`,
  );
  expect(rows).toEqual([{ column_default: null }]);
});
