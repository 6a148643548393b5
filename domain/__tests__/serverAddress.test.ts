import fc from 'fast-check';

import { parseServerAddress } from '../serverAddress';

describe('parseServerAddress', () => {
  it.each([
    ['fire.example.org', 'https://fire.example.org'],
    ['  Fire.Example.org. ', 'https://fire.example.org'],
    ['İtfaiye.example.org', 'https://itfaiye.example.org'],
    ['fire.example.org:8443', 'https://fire.example.org:8443'],
    ['HTTPS://fire.example.org:443/', 'https://fire.example.org'],
    ['https://fire.example.org/app/sign-in?a=b#c', 'https://fire.example.org'],
    ['192.0.2.7', 'https://192.0.2.7'],
    ['localhost:3000', 'http://localhost:3000'],
    ['https://localhost:3000', 'https://localhost:3000'],
    ['http://[::1]:3000', 'http://[::1]:3000'],
    ['http://10.0.2.2:3000', 'http://10.0.2.2:3000'],
  ])('parses %j as %s', (text, origin) => {
    expect(parseServerAddress(text)).toEqual({ origin });
  });

  it.each(['http://fire.example.org', 'http://localhost.example.org', 'http://192.0.2.7'])(
    'rejects %j as insecure',
    (text) => {
      expect(parseServerAddress(text)).toEqual({ error: 'insecure' });
    },
  );

  it.each([
    '',
    'https://',
    'fire brigade',
    'ftp://example.org',
    'elif@example.org',
    'http://localhost:80@example.org',
    'example.org:70000',
  ])('rejects %j as invalid', (text) => {
    expect(parseServerAddress(text)).toEqual({ error: 'invalid' });
  });

  it('agrees with the URL standard on the origin of an https URL', () => {
    const urlArbitrary = fc.webUrl({
      validSchemes: ['https'],
      withFragments: true,
      withQueryParameters: true,
    });
    fc.assert(
      fc.property(urlArbitrary, (url) => {
        expect(parseServerAddress(url)).toEqual({ origin: new URL(url).origin });
      }),
      { seed: 1 },
    );
  });
});
