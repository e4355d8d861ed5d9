import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';
import { guestUser } from '../../test/records';
import { startCrashReporter } from './sentryCrashReporter';

// The real SDK runs on a native module that records the envelopes it would store and send.
jest.mock('@sentry/react-native', () => {
  jest.requireActual('react-native').NativeModules.RNSentry = {
    initNativeSdk: jest.fn(() => Promise.resolve(true)),
    captureEnvelope: jest.fn(() => Promise.resolve(true)),
    setUser: jest.fn(),
    setContext: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
    addBreadcrumb: jest.fn(),
    fetchNativeDeviceContexts: () => ({
      contexts: { device: { name: 'Phone of Alex Test', model: 'Model 1' } },
      breadcrumbs: [{ type: 'http', data: { 'http.query': 'search=guest@example.com' } }],
    }),
  };
  // The SDK starts an interval on import.
  jest.useFakeTimers();
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.example.com/1';
const SENSITIVE_VALUES = [guestUser.email, 'eyJhbGciOiJIUzI1NiJ9.e30.c2ln', 'K7MQ2XPA', '004271'];
const SENSITIVE_TEXT = SENSITIVE_VALUES.join(', ');
const nativeModule = NativeModules.RNSentry;

async function readSentEvents() {
  await jest.advanceTimersByTimeAsync(100);
  return nativeModule.captureEnvelope.mock.calls.map(([envelope]: [string]) =>
    JSON.parse(Buffer.from(envelope, 'base64').toString().split('\n')[2]!),
  );
}

// Outside a release build on Hermes, the SDK contacts Metro and replaces the global Promise.
Object.assign(globalThis, {
  __DEV__: false,
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() },
});

it('does not start the SDK without a DSN', () => {
  expect(startCrashReporter(undefined)).toBeUndefined();
  expect(nativeModule.initNativeSdk).not.toHaveBeenCalled();
});

it('sends the user id and role, and no user after sign-out', async () => {
  const reporter = startCrashReporter(DSN)!;
  reporter.setUser(guestUser);
  expect(nativeModule.setUser).toHaveBeenLastCalledWith({ id: guestUser.id }, { role: 'guest' });
  reporter.reportError(new Error('first'), 'at RoomScreen');
  reporter.setUser(null);
  reporter.reportError(new Error('second'));

  const [first, second] = await readSentEvents();
  expect(first.user).toEqual({ id: guestUser.id, role: 'guest' });
  expect(first.contexts).toMatchObject({
    device: { model: 'Model 1' },
    react: { componentStack: 'at RoomScreen' },
  });
  expect(first.sdk.settings.infer_ip).toBe('never');
  expect(second.user?.id).toBeUndefined();
});

it('sends no e-mail address, name, token or code', async () => {
  const reporter = startCrashReporter(DSN)!;
  reporter.setUser(guestUser);
  Sentry.addBreadcrumb({ message: SENSITIVE_TEXT });
  reporter.reportError(
    new Error(`claim failed: ${SENSITIVE_TEXT}`, { cause: new Error(SENSITIVE_TEXT) }),
  );
  reporter.reportError({ body: SENSITIVE_TEXT });
  Sentry.captureMessage(SENSITIVE_TEXT);

  const events = await readSentEvents();
  expect(events).toHaveLength(3);
  const payload = JSON.stringify(events);
  expect(payload).toContain('claim failed: [redacted], [redacted], [redacted], [redacted]');
  for (const value of [...SENSITIVE_VALUES, guestUser.display_name]) {
    expect(payload).not.toMatch(new RegExp(`\\b${value}\\b`));
  }
});

it('disables breadcrumbs and sessions in the native SDK, and sends nothing without an error', async () => {
  startCrashReporter(DSN);
  Sentry.addBreadcrumb({ message: SENSITIVE_TEXT });
  expect(await readSentEvents()).toEqual([]);
  expect(nativeModule.addBreadcrumb).not.toHaveBeenCalled();
  expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
  });
});

it('throws nothing and keeps reporting after a transport failure', async () => {
  const reporter = startCrashReporter(DSN)!;
  nativeModule.captureEnvelope.mockRejectedValueOnce(new Error('unreachable'));
  reporter.reportError(new Error('first'));
  await readSentEvents();
  reporter.reportError(new Error('second'));
  expect(await readSentEvents()).toHaveLength(2);
});
