import { networkInterfaces } from 'node:os';
import { runMain } from '../backend/src/utils/runMain';
import { readToolEnvironment } from './toolEnvironment';
import { API_PORT, EXPO_PORT, runDevStack } from './runDevStack';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

runMain(async () => {
  const host = readToolEnvironment().LAN_ADDRESS || findLanAddress();
  if (!host) throw new Error("set LAN_ADDRESS to this computer's address on the phone's network");
  await runDevStack({
    serverEnvironment: { HOST: '0.0.0.0' },
    appDirectory: 'mobile',
    appAddress: `exp://${host}:${EXPO_PORT} (open in Expo Go)`,
    expoArguments: ['--go'],
    expoEnvironment: {
      API_URL: `http://${host}:${API_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
});
