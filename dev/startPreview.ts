import { runMain } from '../backend/src/utils/runMain';
import { API_PORT, EXPO_PORT, runDevStack } from './runDevStack';

const appAddress = `http://localhost:${EXPO_PORT}`;

runMain(() =>
  runDevStack({
    serverEnvironment: { CORS_ORIGINS: `${appAddress} http://127.0.0.1:${EXPO_PORT}` },
    appDirectory: 'dev/preview',
    appAddress,
    expoArguments: ['--web', '--localhost'],
    expoEnvironment: {
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`,
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  }),
);
