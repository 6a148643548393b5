import { foldCase } from './text';

type ParsedServerAddress = { error: 'insecure' | 'invalid' } | { origin: string };

// React Native's `URL` accepts any text, so it cannot validate an address.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([\da-z-]+(?:\.[\da-z-]+)*|\[[\d:a-f]+\])\.?(?::(\d{1,5}))?(?:[#/?]\S*)?$/;
const MAX_ADDRESS_LENGTH = 2000;
const MAX_PORT = 65_535;

/** Traffic to these never leaves the machine. 10.0.2.2 is the Android emulator's alias for its host. */
const CLEARTEXT_HOSTS = new Set(['10.0.2.2', '127.0.0.1', '[::1]', 'localhost']);

/** Reduces a typed host or a pasted URL to an origin. Without a scheme, https is assumed unless the host is local. */
export function parseServerAddress(text: string): ParsedServerAddress {
  const match =
    text.length > MAX_ADDRESS_LENGTH ? null : ADDRESS_PATTERN.exec(foldCase(text.trim()));
  const [, typedScheme, host, typedPort] = match ?? [];
  if (host === undefined) {
    return { error: 'invalid' };
  }
  const isCleartextAllowed = CLEARTEXT_HOSTS.has(host);
  const scheme = typedScheme ?? (isCleartextAllowed ? 'http' : 'https');
  if (scheme === 'http' && !isCleartextAllowed) {
    return { error: 'insecure' };
  }
  const defaultPort = scheme === 'https' ? 443 : 80;
  const port = Number(typedPort ?? defaultPort);
  if (port < 1 || port > MAX_PORT) {
    return { error: 'invalid' };
  }
  // Unsent items are stored per origin, so each server must have a single spelling.
  return { origin: port === defaultPort ? `${scheme}://${host}` : `${scheme}://${host}:${port}` };
}
