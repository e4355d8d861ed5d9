import { emailSchema, idSchema, nameSchema, timeSchema, timezoneSchema } from '@stayfob/contracts';
import { InvalidArgumentError, Option, program } from 'commander';
import type { z } from 'zod';
import { parseDatabaseConfig, readEnvironment } from './config/environment';
import { openDatabase } from './database/openDatabase';
import { publishOnCommit } from './realtime/notifications';
import type { DatabaseContext } from './services/context';
import { createGatewayKey, listGatewayKeys, revokeGatewayKey } from './services/gatewayKeyService';
import { createHotel, listHotels } from './services/hotelService';
import { resetSignInLimits } from './services/signInService';
import { addStaff, removeStaff } from './services/staffService';
import { systemClock } from './utils/clock';
import { createLogger } from './utils/logger';
import { runMain } from './utils/runMain';

interface OptionValues {
  id: string;
  hotelId: string;
  email: string;
  name: string;
  timezone: string;
  checkoutTime: string;
  checkinTime?: string;
}

function createOption(flags: string, description: string, schema: z.ZodType<string>): Option {
  return new Option(flags, description).makeOptionMandatory().argParser((text) => {
    const result = schema.safeParse(text);
    if (!result.success)
      throw new InvalidArgumentError(result.error.issues.map((issue) => issue.message).join('; '));
    return result.data;
  });
}

const OPTIONS: Record<keyof OptionValues, Option> = {
  id: createOption('--id <uuid>', "the gateway key's id", idSchema),
  hotelId: createOption('--hotel-id <uuid>', "the hotel's id", idSchema),
  email: createOption('--email <address>', "the account's e-mail address", emailSchema),
  name: createOption('--name <text>', 'the display name', nameSchema),
  timezone: createOption(
    '--timezone <zone>',
    'an IANA name, such as Europe/Berlin',
    timezoneSchema,
  ),
  checkoutTime: createOption('--checkout-time <HH:MM>', 'when access ends', timeSchema),
  checkinTime: createOption(
    '--checkin-time <HH:MM>',
    'when check-in opens (default: 12:00)',
    timeSchema,
  ).makeOptionMandatory(false),
};

function registerCommand<Name extends keyof OptionValues>(
  name: string,
  description: string,
  optionNames: Name[],
  execute: (context: DatabaseContext, options: Pick<OptionValues, Name>) => Promise<unknown>,
): void {
  const command = program.command(name).description(description);
  for (const optionName of optionNames) command.addOption(OPTIONS[optionName]);
  command.action(async (options: OptionValues) => {
    const { DATABASE_URL } = parseDatabaseConfig(readEnvironment());
    const database = await openDatabase(DATABASE_URL, createLogger('silent'));
    const result = await execute(
      { database, clock: systemClock, events: { publishOnCommit } },
      options,
    );
    console.log(JSON.stringify(result));
    await database.close();
  });
}

program.name('admin').description('Manages hotels, staff accounts and gateway keys. Prints JSON.');

registerCommand(
  'create-hotel',
  'Create a hotel',
  ['name', 'timezone', 'checkoutTime', 'checkinTime'],
  (context, { name, timezone, checkoutTime, checkinTime }) =>
    createHotel(context, {
      name,
      timezone,
      checkout_time: checkoutTime,
      checkin_time: checkinTime,
    }),
);
registerCommand('list-hotels', 'List all hotels', [], listHotels);
registerCommand(
  'add-staff',
  'Make an account staff of a hotel, and end its sessions',
  ['hotelId', 'email'],
  (context, { hotelId, email }) => addStaff(context, hotelId, email),
);
registerCommand(
  'remove-staff',
  'Make a staff account a guest, and end its sessions',
  ['email'],
  (context, { email }) => removeStaff(context, email),
);
registerCommand(
  'create-gateway-key',
  'Create a gateway key, which is shown only once',
  ['hotelId', 'name'],
  (context, { hotelId, name }) => createGatewayKey(context, hotelId, name),
);
registerCommand(
  'list-gateway-keys',
  "List a hotel's gateway keys",
  ['hotelId'],
  (context, { hotelId }) => listGatewayKeys(context, hotelId),
);
registerCommand(
  'revoke-gateway-key',
  'Revoke a gateway key, and close its sockets',
  ['id'],
  (context, { id }) => revokeGatewayKey(context, id),
);
registerCommand(
  'reset-sign-in-limits',
  "Clear an address's sign-in attempts",
  ['email'],
  (context, { email }) => resetSignInLimits(context, email),
);

runMain(() => program.parseAsync());
