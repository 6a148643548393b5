import fc from 'fast-check';

const TIMESTAMPS = [
  '0000-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00Z',
  '2026-02-30T00:00:00Z',
  '9999-12-31T23:59:59.999-23:59',
];
const TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  "'; --",
  '{{title}} $t(a)',
  'İ'.repeat(5000),
];
const NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308];
const STRUCTURES = [
  null,
  [],
  [[]],
  [null],
  {},
  { length: 1e9 },
  { toString: null },
  JSON.parse('{"__proto__":{"role":"admin"}}'),
];

const badValue = fc.oneof(
  fc.constantFrom(undefined, true, ...STRUCTURES),
  fc.constantFrom(...TEXTS, ...TIMESTAMPS, ...NUMBERS),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Half of the values are of the field's own type, because those get past validation. */
function createFieldArbitrary(name: string, validValue) {
  const candidates = [
    [/(^|_)at$/.test(name), fc.constantFrom(...TIMESTAMPS)],
    [/(^|_)id$/.test(name), fc.uuid()],
    [/(^|_)ids$/.test(name), fc.uuid().map((id) => [id, id])],
    [typeof validValue === 'number' || /(lat|lng)$/.test(name), fc.constantFrom(...NUMBERS)],
    [true, fc.constantFrom(null, ...TEXTS)],
  ] as const;
  const [, sameTypeValue] = candidates.find(([isMatch]) => isMatch);
  return typeof validValue === 'object'
    ? fc.oneof(badValue, ...listFieldMutations(validValue))
    : fc.oneof(badValue, sameTypeValue);
}

/** One arbitrary per field of `validValue` and per `optionalNames`, which replaces that field. */
function listFieldMutations(validValue, optionalNames = []) {
  return [...new Set([...Object.keys(validValue), ...optionalNames])].map((name) =>
    createFieldArbitrary(name, validValue[name]).map((value) =>
      Object.assign(structuredClone(validValue), { [name]: value }),
    ),
  );
}

export function listBodyMutations(validBody, fieldNames = []) {
  return typeof validBody === 'object'
    ? [badValue, ...listFieldMutations(validBody, fieldNames)]
    : [badValue];
}

/** Percent-encoded, or wrongly so. The JSON and base64url values imitate cursors. */
export const badUrlComponent = fc.oneof(
  fc.constantFrom('%', '%00', '%E0%A4%A', '..%2F..', '-1', '1e999', '9'.repeat(30), 'a&a=b'),
  fc.uuid(),
  fc.json().map(encodeURIComponent),
  fc.json().map((json) => Buffer.from(json).toString('base64url')),
);

export const badHeaders = fc.dictionary(
  fc.constantFrom(
    'Accept',
    'Authorization',
    'Content-Encoding',
    'Content-Type',
    'Idempotency-Key',
    'Range',
    'X-Forwarded-For',
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom(
      'gzip',
      'br',
      'Bearer',
      'text/plain; charset=utf-16',
      'a/b; charset=',
      'ÿ'.repeat(300),
    ),
  ),
  { maxKeys: 2, minKeys: 1 },
);

export const badEventArguments = fc.array(
  fc.oneof(
    badValue,
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  ),
  { maxLength: 3 },
);
