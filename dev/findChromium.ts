import { existsSync } from 'node:fs';
import path from 'node:path';
import { readToolEnvironment } from './toolEnvironment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = readToolEnvironment();
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath)
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}
