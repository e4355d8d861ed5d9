import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { PROJECT_DIRECTORY } from '../../dev/toolEnvironment';
import { spawnExpo } from '../../dev/spawnExpo';

/** Exports the browser preview and serves it. SKIP_PREVIEW_EXPORT=1 reuses the previous export. */
export default async function servePreview() {
  if (!process.env.SKIP_PREVIEW_EXPORT) {
    const [exitCode] = await once(
      spawnExpo('dev/preview', ['export', '--platform', 'web'], {}),
      'exit',
    );
    if (exitCode !== 0) throw new Error(`expo export failed with exit_code=${exitCode}`);
  }
  const server = express()
    .use(express.static(path.join(PROJECT_DIRECTORY, 'dev/preview/dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
