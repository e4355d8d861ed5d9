import fc from 'fast-check';

/** For a longer search: `FUZZ_SEED=7 FUZZ_RUN_COUNT=200 npm run test:api -- Input`. */
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 10);
export const FUZZ_TIMEOUT_MS = 120_000 + 5000 * RUN_COUNT;

/** Checks `examples`, and then `runFactor` times RUN_COUNT generated values. */
export function checkProperty<Value>(
  arbitrary: fc.Arbitrary<Value>,
  verifyValue: (value: Value) => Promise<unknown>,
  { examples = [] as Value[], runFactor = 1, seedText = '' } = {},
) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (value) => void (await verifyValue(value))),
    {
      seed: SEED + fc.hash(seedText),
      numRuns: examples.length + Math.ceil(runFactor * RUN_COUNT),
      examples: examples.map((example): [Value] => [example]),
    },
  );
}

/** JSON texts, because JSON.stringify cannot produce most of them. Each is tried in every field. */
const CRITICAL_JSON_TEXTS = [
  '"a\\u0000"',
  '"a\\ud800"',
  '-0',
  '1e999',
  '2147483648',
  'null',
  '{"__proto__":{"polluted":true}}',
  '['.repeat(10_000) + ']'.repeat(10_000),
];

const BOUNDARY_TEXTS = [
  ...['', ' ', '\0', '%', '_', '\\', "'); --", '$1', '{a,b}', '__proto__', 'constructor'],
  ...['-0', '-1', '0.5', '1e999', '99999999999999999999', 'NaN', 'true'],
  ...['00:00', '24:00', '2027-02-29', '0000-01-01', '2000-01-01', '2100-12-31', 'infinity'],
  ...['2000-01-01T00:00:00+23:59', '2100-12-31T23:59:59.999999999-23:59', '2027-06-30T23:59:60Z'],
  ...['Etc/GMT+12', 'europe/berlin', '+01:00', '00000000-0000-0000-0000-000000000000'],
  // Unicode normalization expands U+FDFA to 18 characters.
  ...['\ufdfa'.repeat(100), '\u0301', '\u200b', 'a'.repeat(3000)],
];

export const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...BOUNDARY_TEXTS), weight: 2 },
  fc.string({ unit: 'binary' }),
);

const jsonTextArbitrary = fc
  .oneof(
    textArbitrary,
    fc.integer({ min: -30, max: 210 }),
    fc.double(),
    fc.jsonValue({ stringUnit: 'binary' }),
  )
  .map((value) => JSON.stringify(value));

/** Replaces one character of `text`, or inserts into it. */
export function editText(text: string) {
  return fc
    .tuple(fc.nat(text.length), fc.nat(1), fc.oneof(fc.nat(9).map(String), textArbitrary))
    .map(
      ([index, length, insertion]) => text.slice(0, index) + insertion + text.slice(index + length),
    );
}

const PLACEHOLDER = '<placeholder>';

/** Lists `value` once per node, with PLACEHOLDER in that node or in an added `__proto__` field. */
function listTemplates(value: any): { template: unknown; replacedValue?: unknown }[] {
  const rootTemplate = { template: PLACEHOLDER, replacedValue: value };
  if (typeof value !== 'object' || value === null) return [rootTemplate];
  const replaceChild = (key: string, child: unknown) =>
    Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
  const entries = Array.isArray(value) ? value : { ...value, ['__proto__']: null };
  return [
    rootTemplate,
    ...Object.entries(entries).flatMap(([key, child]) =>
      listTemplates(child).map((item) => ({ ...item, template: replaceChild(key, item.template) })),
    ),
  ];
}

/** Checks JSON texts that differ from `validValue` in one node. */
export function checkJsonMutations(
  validValue: unknown,
  seedText: string,
  verifyText: (text: string) => Promise<unknown>,
) {
  const fillTemplate = (template: unknown, text: string) =>
    JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => text);
  const templates = listTemplates(validValue);
  const arbitraries = templates.map(({ template, replacedValue }) =>
    fc
      .oneof(
        jsonTextArbitrary,
        editText(String(replacedValue)).map((text) => JSON.stringify(text)),
      )
      .map((text) => fillTemplate(template, text)),
  );
  return checkProperty(fc.oneof(...arbitraries, editText(JSON.stringify(validValue))), verifyText, {
    examples: templates.flatMap(({ template }) =>
      CRITICAL_JSON_TEXTS.map((text) => fillTemplate(template, text)),
    ),
    runFactor: 3,
    seedText,
  });
}
