import { render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { ErrorResponse, failWithNetworkError } from '../test/FakeApi';
import { advanceTime, createFakeBackend } from '../test/fakeBackend';
import { createGuestStay, guestUser, staffUser } from '../test/records';
import { createServices, enterText, pressControl } from '../test/render';
import { App } from './App';
import type { Services } from './context/ServicesContext';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: jest.fn() }));
jest.useFakeTimers();

const VALID_CODE = '004271';

function setDeviceLanguages(...languageTags: string[]) {
  jest
    .mocked(useLocales)
    .mockReturnValue(languageTags.map((languageTag) => ({ languageTag })) as any);
}

async function createSignInApi(user = guestUser) {
  const { api } = await createFakeBackend({ user });
  api.setRoute('POST /auth/code', () => undefined);
  api.setRoute('POST /auth/session', ({ body }) =>
    body.code === VALID_CODE ? { token: 'token-1', user } : new ErrorResponse('invalid_code'),
  );
  return api;
}

async function launchApp(overrides?: Partial<Services>) {
  render(<App services={createServices(overrides)} />);
  await advanceTime(100);
}

async function requestCode(email = guestUser.email) {
  await enterText('E-mail', email);
  await pressControl('Send code');
}

const enterCode = (code: string) => enterText('6-digit code', code);
const querySelectedTab = (name: string) =>
  screen.queryByRole(/^(tab|button)$/, { name, selected: true });
const createRateLimit = (seconds: number) => () =>
  new ErrorResponse('rate_limited', { code: 'retry_after', seconds });

beforeEach(() => {
  setDeviceLanguages('en-US');
  jest.mocked(useFonts).mockReturnValue([true, null]);
});

describe('sign-in', () => {
  it.each([
    { user: guestUser, expectedTab: 'My Stay' },
    { user: staffUser, expectedTab: 'Dashboard' },
  ])('leads the role $user.role to $expectedTab', async ({ user, expectedTab }) => {
    const api = await createSignInApi(user);
    await launchApp();
    await requestCode(` ${user.email.toUpperCase()} `);
    await enterCode(VALID_CODE);
    expect(api.getRequests('POST /auth/code')[0]?.body).toEqual({
      email: user.email,
      locale: 'en',
    });
    expect(querySelectedTab(expectedTab)).toBeOnTheScreen();
  });

  it('works when the token store throws (case B5)', async () => {
    await createSignInApi();
    const throwError = () => Promise.reject(new Error('keychain unavailable'));
    await launchApp({
      tokenStore: { getToken: throwError, setToken: throwError, deleteToken: throwError },
    });
    await requestCode();
    await enterCode(VALID_CODE);
    expect(querySelectedTab('My Stay')).toBeOnTheScreen();
  });

  describe('with a launched app', () => {
    let api: Awaited<ReturnType<typeof createSignInApi>>;
    beforeEach(async () => {
      api = await createSignInApi();
      await launchApp();
    });

    it('clears a wrong code and accepts a code pasted after typed digits', async () => {
      await requestCode();
      await enterCode('111111');
      expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
      expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
      await enterCode('48');
      await enterCode('48Your code is 004 271.');
      expect(querySelectedTab('My Stay')).toBeOnTheScreen();
    });

    it('keeps the typed e-mail address when the server is unreachable', async () => {
      api.setRoute('POST /auth/code', failWithNetworkError);
      await requestCode();
      expect(screen.getByText(/No connection/)).toBeOnTheScreen();
      expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(guestUser.email);
    });

    it('offers a new code after 30 seconds', async () => {
      await requestCode();
      await advanceTime(10_000);
      expect(screen.getByText('Send a new code in 0:20')).toBeOnTheScreen();
      await advanceTime(10_000);
      await advanceTime(10_000);
      await pressControl('Send a new code');
      expect(api.getRequests('POST /auth/code')).toHaveLength(2);
      expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
    });

    it('names the duration of a lockout, but continues if a code has just been sent', async () => {
      api.setRoute('POST /auth/code', createRateLimit(841));
      await requestCode();
      expect(screen.getByText('Too many tries. Try again in 15 minutes.')).toBeOnTheScreen();
      api.setRoute('POST /auth/code', createRateLimit(12));
      await requestCode();
      expect(screen.getByText('Send a new code in 0:12')).toBeOnTheScreen();
    });
  });
});

describe('launch', () => {
  it.each([
    { records: {}, expectedTab: 'Room' },
    { records: { stay: null }, expectedTab: 'My Stay' },
  ])('opens a restored session with $records on $expectedTab', async ({ records, expectedTab }) => {
    await launchApp(await createFakeBackend(records));
    expect(querySelectedTab(expectedTab)).toBeOnTheScreen();
  });

  it.each([
    { fontError: null, expectedLabel: 'Loading' },
    { fontError: new Error('font unavailable'), expectedLabel: 'E-mail' },
  ])(
    'shows $expectedLabel without the font if fontError=$fontError',
    async ({ fontError, expectedLabel }) => {
      jest.mocked(useFonts).mockReturnValue([false, fontError]);
      await createSignInApi();
      await launchApp();
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('reports a render error with its user and offers a restart', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const crashReporter = { setUser: jest.fn(), reportError: jest.fn() };
    const { tokenStore } = await createFakeBackend({
      stay: { ...createGuestStay(), room: null as any },
    });
    await launchApp({ tokenStore, crashReporter });
    consoleError.mockRestore();
    expect(crashReporter.setUser).toHaveBeenLastCalledWith(guestUser);
    expect(crashReporter.reportError).toHaveBeenCalledWith(
      expect.any(TypeError),
      expect.stringContaining('RoomScreen'),
    );
    await pressControl('Restart');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('uses the first supported device language while signed out', async () => {
    setDeviceLanguages('ja-JP', 'de-AT');
    await createSignInApi();
    await launchApp();
    expect(screen.getByRole('button', { name: 'Code senden' })).toBeOnTheScreen();
  });

  it("prefers the user's locale to the device language", async () => {
    await launchApp(await createFakeBackend({ user: { ...guestUser, locale: 'fr' } }));
    expect(querySelectedTab('Chambre')).toBeOnTheScreen();
  });
});
