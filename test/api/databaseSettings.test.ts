import { expect } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { test } from './fixtures';

test.for(["TimeZone = 'Asia/Kathmandu'", "DateStyle = 'SQL, DMY'"])(
  'dates and instants are unchanged on a PostgreSQL server with %s',
  async (setting, { system, database, guest, onTestFinished }) => {
    const { body: expectedBody } = await guest.get('/stay');
    await database.queryRows(`alter database ${database.name} set ${setting}`);
    onTestFinished(
      async () => void (await database.queryRows(`alter database ${database.name} reset all`)),
    );
    const { url } = await system.startInstance();
    expect((await createApiClient(url, guest.token).get('/stay')).body).toEqual(expectedBody);
  },
);
