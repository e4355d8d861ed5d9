import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Environment } from '../backend/src/config/environment';
import { PROJECT_DIRECTORY } from './toolEnvironment';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI in `appDirectory`, without requests to Expo's services. */
export function spawnExpo(
  appDirectory: string,
  expoArguments: string[],
  environment: Environment,
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: path.join(PROJECT_DIRECTORY, appDirectory),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio,
  });
}
