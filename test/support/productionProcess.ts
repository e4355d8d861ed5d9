import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import type { Environment } from '../../backend/src/config/environment';
import { PROJECT_DIRECTORY } from '../../dev/toolEnvironment';
import { TEST_JWT_SECRET } from './testSystem';
import { waitUntil } from './waitUntil';

/** An empty value counts as not set, and takes precedence over the developer's .env. */
const EMPTY_SETTINGS = {
  DATABASE_URL: '',
  JWT_SECRET: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  HOST: '',
  PORT: '',
  CORS_ORIGINS: '',
  TRUST_PROXY: '',
  LOG_LEVEL: '',
};

function spawnProcess(command: string, args: string[], settings: Environment) {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EMPTY_SETTINGS, ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });
  return { child, output, result };
}

export function runAdminCommand(databaseUrl: string, args: string[]) {
  return spawnProcess('npm', ['run', '--silent', 'admin', '--', ...args], {
    DATABASE_URL: databaseUrl,
  }).result;
}

type ServerSettings = Environment & { DATABASE_URL: string; SMTP_URL: string };

/** Runs the command of `npm start` directly, because npm cannot forward SIGKILL. */
export function spawnServerProcess(settings: ServerSettings) {
  return spawnProcess(process.execPath, ['backend/dist/index.js'], {
    JWT_SECRET: TEST_JWT_SECRET,
    MAIL_FROM: 'Stayfob <no-reply@example.test>',
    PORT: '0',
    ...settings,
  });
}

/** Resolves when the production build listens. */
export async function startServerProcess(settings: ServerSettings) {
  const { child, output, result } = spawnServerProcess(settings);
  const waitForLogEntry = (message: string) =>
    waitUntil(() => {
      if (child.exitCode) throw new Error(`exit_code=${child.exitCode}: ${output.stderr}`);
      const completeLines = output.stdout.split('\n').slice(0, -1);
      return completeLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message);
    }, 30_000);
  const port: number = (await waitForLogEntry('listening')).port;
  return { child, result, port, url: `http://127.0.0.1:${port}`, waitForLogEntry };
}

export function expectOneLineFailure(result: { stderr: string }, expectedText: string | RegExp) {
  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(/^.+\n$/) });
  expect(result.stderr).toMatch(expectedText);
}
