import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Config } from './config';

function readPemFile<Content>(
  settingName: string,
  filePath: string,
  parsePem: (pem: string) => Content,
): Content {
  try {
    return parsePem(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(
      `${settingName} ${filePath} is not a readable PEM file: ${(error as Error).message}`,
      { cause: error },
    );
  }
}

/** Throws an error that names the setting at fault, which OpenSSL's own errors do not. */
export function checkTlsFiles({ TLS_CERT_FILE, TLS_KEY_FILE }: Config): void {
  if (TLS_CERT_FILE === undefined || TLS_KEY_FILE === undefined) {
    return;
  }
  const certificate = readPemFile(
    'TLS_CERT_FILE',
    TLS_CERT_FILE,
    (pem) => new X509Certificate(pem),
  );
  const privateKey = readPemFile('TLS_KEY_FILE', TLS_KEY_FILE, createPrivateKey);
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Error(
      `TLS_KEY_FILE ${TLS_KEY_FILE} is not the key of TLS_CERT_FILE ${TLS_CERT_FILE}`,
    );
  }
}
