import { parseConfig } from '../config';

const TLS_FILES = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };

test('empty variables take their defaults', () => {
  expect(parseConfig({ HOST: '', PORT: '', SMTP_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test.each(['127.0.0.1', '::1', 'localhost'])('HOST %s needs no TLS', (HOST) => {
  expect(parseConfig({ HOST }).isTlsRequired).toBe(false);
});

test.each([TLS_FILES, { TRUST_PROXY: '1' }])(
  'off loopback, %j starts with TLS required',
  (settings) => {
    expect(parseConfig({ HOST: '0.0.0.0', ...settings }).isTlsRequired).toBe(true);
  },
);

test.each([undefined, '0', 'false'])(
  'off loopback without TLS, TRUST_PROXY=%s is refused',
  (TRUST_PROXY) => {
    expect(() => parseConfig({ HOST: '0.0.0.0', TRUST_PROXY })).toThrow('not a loopback address');
  },
);

test.each([
  ['2', 2],
  ['true', 1],
  ['loopback', 'loopback'],
  ['10.0.0.0/8, ::1', '10.0.0.0/8, ::1'],
])('TRUST_PROXY=%s parses as %j', (TRUST_PROXY, expected) => {
  expect(parseConfig({ TRUST_PROXY }).TRUST_PROXY).toBe(expected);
});

test.each([
  [{ PORT: '65536' }, 'PORT'],
  [{ METRICS_PORT: 'on' }, 'METRICS_PORT'],
  [{ TRUST_PROXY: '10.0.0.1, nginx' }, 'TRUST_PROXY'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE'],
  [{ MAPBOX_TOKEN: 'sk.secret' }, 'MAPBOX_TOKEN'],
  [{ PUBLIC_URL: 'not an address' }, 'PUBLIC_URL'],
  [{ SMTP_URL: 'smtp://mail.example.org' }, 'MAIL_FROM'],
  [{ MAIL_FROM: 'kerteriz@example.org', SMTP_URL: 'mail.example.org:587' }, 'SMTP_URL'],
])('%j is refused with a message that names %s', (environment, name) => {
  expect(() => parseConfig(environment)).toThrow(name);
});
