import { describeError } from './logger';

/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runMain(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(`stayfob: ${describeError(error)}`);
    process.exit(1);
  });
}

/** Resolves at the first SIGINT or SIGTERM. Later ones, such as npm's forwarded copy, are ignored. */
export function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}
