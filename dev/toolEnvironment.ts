import path from 'node:path';
import { readEnvironment, type Environment } from '../backend/src/config/environment';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');

/** The settings of dev, test and benchmark commands: the environment, then .env, then .env.example. */
export function readToolEnvironment(): Environment {
  return readEnvironment(
    ['.env', '.env.example'].map((name) => path.join(PROJECT_DIRECTORY, name)),
  );
}
