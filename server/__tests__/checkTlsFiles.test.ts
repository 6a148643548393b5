import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';

import { checkTlsFiles } from '../checkTlsFiles';
import { parseConfig } from '../config';

const directory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
beforeAll(() => {
  const { cert, private: key } = generate([{ name: 'commonName', value: 'Kerteriz test' }]);
  const otherKey = generateKeyPairSync('ed25519').privateKey.export({
    format: 'pem',
    type: 'pkcs8',
  });
  for (const [fileName, pem] of Object.entries({ cert, key, otherKey })) {
    writeFileSync(path.join(directory, fileName), pem);
  }
});
afterAll(() => rmSync(directory, { recursive: true }));

function checkFiles(certificateName, keyName) {
  checkTlsFiles(
    parseConfig({
      TLS_CERT_FILE: path.join(directory, certificateName),
      TLS_KEY_FILE: path.join(directory, keyName),
    }),
  );
}

test('a certificate with its key is accepted', () => {
  expect(() => checkFiles('cert', 'key')).not.toThrow();
});

test.each([
  ['missing', 'key', /^TLS_CERT_FILE .* no such file/],
  ['cert', 'missing', /^TLS_KEY_FILE .* no such file/],
  ['key', 'cert', /^TLS_CERT_FILE .* not a readable PEM file/],
  ['cert', 'otherKey', /^TLS_KEY_FILE .* not the key of/],
])('certificate file %s with key file %s is refused', (certificateName, keyName, expected) => {
  expect(() => checkFiles(certificateName, keyName)).toThrow(expected);
});
