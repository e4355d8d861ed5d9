import { once } from 'node:events';
import { request as createRequest, type OutgoingHttpHeaders } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import {
  checkJsonMutations,
  checkProperty,
  editText,
  FUZZ_TIMEOUT_MS,
  textArbitrary,
} from '../support/arbitraries';
import { getRefusalTables, trackWrites } from '../support/writeTracker';
import {
  createRouteSamples,
  getRequestLine,
  issueToken,
  type RouteSample,
} from '../support/routeSamples';
import { test as baseTest } from './fixtures';

interface RequestChanges {
  path?: string;
  headers?: OutgoingHttpHeaders;
  body?: string;
}

type RouteCheck = (
  sample: RouteSample,
  verifyRequest: (changes: RequestChanges) => Promise<void>,
) => Promise<void> | undefined;

/** Uses node:http, because fetch normalizes paths and refuses some headers. */
async function sendRawRequest(
  url: string,
  token: string | undefined,
  sample: RouteSample,
  changes: RequestChanges,
) {
  const { method, path } = getRequestLine(sample);
  const body = Buffer.from(changes.body ?? JSON.stringify(sample.body) ?? '');
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    'Content-Length': body.length,
    ...changes.headers,
  };
  const request = createRequest(url, { method, path: changes.path ?? path, headers }).end(body);
  const [response] = await once(request, 'response');
  return { status: response.statusCode, text: await readText(response) };
}

const test = baseTest.extend<{ checkEachRoute: (checkRoute: RouteCheck) => Promise<void> }>({
  checkEachRoute: async ({ database, system, hotel }, provide) => {
    const { samples } = await createRouteSamples(system, hotel);
    // A reply to an accepted command would be stored during the next request.
    hotel.gateway.close();
    const listWrittenTables = await trackWrites(database, system);

    async function verifyRequest(
      url: string,
      token: string | undefined,
      sample: RouteSample,
      changes: RequestChanges,
    ) {
      const { status, text } = await sendRawRequest(url, token, sample, changes);
      const writtenTables = await listWrittenTables();
      expect(status, sample.route).toBeLessThan(500);
      if (status >= 400) {
        const error = JSON.parse(text);
        expect(error).toMatchObject({ reason: expect.any(String), message: expect.any(String) });
        expect(error.reason, sample.route).not.toBe('rate_limited');
        expect(writtenTables, sample.route).toEqual(getRefusalTables(error.reason));
      }
      // A lockout would hide the handler from later requests.
      if (writtenTables.includes('attempts')) {
        await database.queryRows('delete from attempts');
        await listWrittenTables();
      }
    }

    let instance = await system.startInstance();
    let requestCount = 0;
    await provide(async (checkRoute) => {
      for (const sample of samples) {
        const token = await issueToken(system, sample.owner);
        await listWrittenTables();
        await checkRoute(sample, async (changes) => {
          // The limit of 300 requests per guest is per instance.
          if (++requestCount % 300 === 0)
            instance = await instance.stop().then(() => system.startInstance());
          await verifyRequest(instance.url, token, sample, changes);
        });
      }
      expect(requestCount).toBeGreaterThan(0);
      expect({}).not.toHaveProperty('polluted');
    });
  },
});

const INVALID_URL_PARTS = ['%00', '%', '%ff', '%ed%a0%80', '-0', '1e999'];

const createUrlPartArbitrary = (validText: string) =>
  fc
    .oneof(textArbitrary, editText(validText), fc.constant(validText.toUpperCase()))
    .map(encodeURIComponent);

describe('no request gets a 5xx, and no refusal writes', { timeout: FUZZ_TIMEOUT_MS }, () => {
  test('with changed bodies', ({ checkEachRoute }) =>
    checkEachRoute(
      ({ route, body: validBody }, verifyRequest) =>
        validBody && checkJsonMutations(validBody, route, (body) => verifyRequest({ body })),
    ));

  test('with changed path parameters', ({ checkEachRoute }) =>
    checkEachRoute(async (sample, verifyRequest) => {
      const { ids = [], route } = sample;
      for (const [index, id] of ids.entries()) {
        await checkProperty(
          createUrlPartArbitrary(id),
          (text) => verifyRequest(getRequestLine({ ...sample, ids: ids.with(index, text) })),
          { examples: INVALID_URL_PARTS, runFactor: 0.5, seedText: route },
        );
      }
    }));

  test('with changed, repeated and nested query parameters', ({ checkEachRoute }) =>
    checkEachRoute(async (sample, verifyRequest) => {
      const { path } = getRequestLine({ ...sample, query: {} });
      for (const [name, value] of Object.entries(sample.query ?? {})) {
        const examples = [
          ...INVALID_URL_PARTS,
          `${value}&${name}=${value}`,
          `${value}&${name}[a]=1&__proto__[polluted]=1`,
        ];
        await checkProperty(
          createUrlPartArbitrary(value),
          (text) => verifyRequest({ path: `${path}${name}=${text}` }),
          { examples, seedText: name },
        );
      }
    }));

  test('with changed cursors', ({ checkEachRoute, hotel }) => {
    // The decoded cursors of a log page and of a stay page. Each list gets both.
    const validCursors = [`2027-06-11T14:00:00.000Z ${hotel.id}`, `2027-06-11 ${hotel.id}`];
    const cursorArbitrary = fc.oneof(
      ...validCursors.map(editText),
      textArbitrary.map((text) => `${text} ${hotel.id}`),
    );
    return checkEachRoute(async (sample, verifyRequest) => {
      if (!sample.query?.limit) return;
      await checkProperty(
        cursorArbitrary,
        (text) =>
          verifyRequest(
            getRequestLine({
              ...sample,
              query: { cursor: Buffer.from(text).toString('base64url') },
            }),
          ),
        { examples: validCursors, runFactor: 3, seedText: sample.route },
      );
    });
  });

  test('with changed headers and wrong content types', ({ checkEachRoute }) => {
    const examples: OutgoingHttpHeaders[] = [
      { 'Content-Type': 'application/x-www-form-urlencoded' },
      { 'Content-Type': 'application/json; charset=utf-16' },
      { 'Content-Type': 'application/json; charset=latin1' },
      { 'Content-Encoding': 'gzip' },
      { 'Content-Encoding': 'br' },
      // curl --http2 and Java's HttpClient send this offer with each request to an http: URL.
      { Connection: 'Upgrade', Upgrade: 'h2c' },
    ];
    const headersArbitrary = fc.dictionary(
      fc.constantFrom(
        'Authorization',
        'Content-Type',
        'Content-Encoding',
        'Origin',
        'X-Forwarded-For',
      ),
      fc.stringMatching(/^(Bearer |application\/json;)?[ -~\xa0-\xff]*$/),
      { minKeys: 1, maxKeys: 2 },
    );
    return checkEachRoute(({ route, body = {} }, verifyRequest) =>
      checkProperty<OutgoingHttpHeaders>(
        headersArbitrary,
        (headers) => verifyRequest({ headers, body: JSON.stringify(body) }),
        { examples, runFactor: 0.3, seedText: route },
      ),
    );
  });
});
