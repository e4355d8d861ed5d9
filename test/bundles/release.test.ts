import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { BOOKED_GUEST, CHECKED_IN_GUEST } from '../../dev/seed/guests';
import { STAFF_EMAIL } from '../../dev/seed/seedDatabase';
import { spawnExpo } from '../../dev/spawnExpo';
import { PROJECT_DIRECTORY } from '../../dev/toolEnvironment';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const TOOLING_PATH_PATTERN = /^(dev|test|bench|mobile\/test)\/|\.test\.tsx?$/;
const TEST_LOGINS = [STAFF_EMAIL, CHECKED_IN_GUEST.guest_email, BOOKED_GUEST.guest_email];

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'stayfob-bundles-'));
afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

async function exportApp(apiUrl: string | undefined) {
  const expo = spawnExpo(
    'mobile',
    ['export', '--source-maps', '--output-dir', outputDirectory],
    { API_URL: apiUrl, NODE_ENV: 'production', EXPO_NO_DOTENV: '1' },
    ['ignore', 'inherit', 'pipe'],
  );
  const [errorOutput] = await Promise.all([text(expo.stderr!), once(expo, 'exit')]);
  return { exitCode: expo.exitCode, errorOutput };
}

/** `modulePaths` are relative to the repository's root. */
function expectProductionOnly(modulePaths: string[], content: Buffer, expectedEntry: string) {
  const projectPaths = modulePaths.filter((modulePath) => !modulePath.includes('node_modules/'));
  expect(projectPaths).toEqual(expect.arrayContaining([expectedEntry, 'contracts/src/limits.ts']));
  expect(projectPaths.filter((modulePath) => TOOLING_PATH_PATTERN.test(modulePath))).toEqual([]);
  expect([...TEST_LOGINS, '@example.test'].filter((login) => content.includes(login))).toEqual([]);
}

it.each([undefined, 'http://api.example.com'])(
  'refuses to export with API_URL=%s',
  async (apiUrl) => {
    const { exitCode, errorOutput } = await exportApp(apiUrl);
    expect(errorOutput).toContain("API_URL must be the backend's https URL");
    expect(exitCode).toBe(1);
  },
);

describe('the backend build', () => {
  beforeAll(async () => {
    await promisify(execFile)('npm', ['run', 'build'], { cwd: PROJECT_DIRECTORY });
  });

  it.each(['index', 'cli'])('has no tooling module or test login in %s.js', async (name) => {
    const bundlePath = path.join(PROJECT_DIRECTORY, `backend/dist/${name}.js`);
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    expectProductionOnly(
      sources.map((source: string) => path.posix.join('backend/dist', source)),
      await readFile(bundlePath),
      `backend/src/${name}.ts`,
    );
  });
});

describe('the app export', () => {
  beforeAll(async () => {
    const { exitCode, errorOutput } = await exportApp('https://api.example.com');
    expect(exitCode, errorOutput).toBe(0);
  }, EXPORT_TIMEOUT_MS);

  it.each(['ios', 'android'])('has no tooling module or test login for %s', async (platform) => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
    const bundlePath = path.join(directory, bundleName!);
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    expectProductionOnly(
      sources.map((source: string) => source.replace(/^\//, '')),
      await readFile(bundlePath),
      'mobile/index.ts',
    );
  });
});
