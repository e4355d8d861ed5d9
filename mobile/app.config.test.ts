import { LOCALES } from '@stayfob/contracts';
import createConfig from './app.config';
import { darkColors, lightColors } from './src/theme';

const API_URL = 'https://api.example.com';

function loadConfig(environment: object) {
  const property = jest.replaceProperty(process, 'env', environment as any);
  try {
    return createConfig();
  } finally {
    property.restore();
  }
}

describe.each(['production', undefined])('with NODE_ENV=%s', (NODE_ENV) => {
  it.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
    'rejects API_URL=%s',
    (url) => {
      expect(() => loadConfig({ NODE_ENV, API_URL: url })).toThrow(/^API_URL must be .* https URL/);
    },
  );
});

it('accepts an http API_URL in development', () => {
  const { extra } = loadConfig({ NODE_ENV: 'development', API_URL: 'http://192.0.2.1:3000' });
  expect(extra).toEqual({ apiUrl: 'http://192.0.2.1:3000' });
});

it('trims values and treats an empty one as unset', () => {
  expect(loadConfig({ API_URL: ` ${API_URL}\n`, SENTRY_DSN: '' }).extra).toEqual({
    apiUrl: API_URL,
  });
});

it.each(['APP_ID', 'BUILD_NUMBER', 'SENTRY_DSN'])('names an invalid %s', (name) => {
  expect(() => loadConfig({ API_URL, [name]: 'a-b' })).toThrow(`${name} must be`);
});

it('enables the upload plugin without embedding SENTRY_AUTH_TOKEN', () => {
  const config = loadConfig({ API_URL, SENTRY_AUTH_TOKEN: 'upload-token' });
  expect(config.plugins).toContain('@sentry/react-native/expo');
  expect(JSON.stringify(config)).not.toContain('upload-token');
});

it("has the app's languages and colours", () => {
  const { locales, android, plugins } = loadConfig({ API_URL });
  expect(Object.keys(locales!)).toEqual(LOCALES);
  expect(android!.adaptiveIcon!.backgroundColor).toBe(lightColors.keyCard);
  expect(plugins!.find(([name]) => name === 'expo-splash-screen')![1]).toMatchObject({
    backgroundColor: lightColors.background,
    dark: { backgroundColor: darkColors.background },
  });
});
