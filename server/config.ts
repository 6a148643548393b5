import { BlockList, isIPv6 } from 'node:net';
import path from 'node:path';
import { z } from 'zod';

import { parseServerAddress } from '@domain/serverAddress';

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

export function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || loopbackAddresses.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

const publicUrlSchema = z.string().transform((text, context) => {
  const address = parseServerAddress(text);
  if ('error' in address) {
    context.addIssue(`Expected an https:// address, received one that is ${address.error}`);
    return z.NEVER;
  }
  return address.origin;
});

/** 0 picks a free port. */
const portSchema = z.coerce.number('Expected a port number').int().min(0).max(65_535);

/** Express knows the three names as subnets. */
const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['linklocal', 'loopback', 'uniquelocal']),
]);
const proxyListSchema = z
  .string()
  .refine(
    (text) => text.split(',').every((entry) => proxyAddressSchema.safeParse(entry.trim()).success),
    {
      error: 'Expected a hop count, or a comma-separated list of IP addresses or subnets',
    },
  );

const configSchema = z
  .object({
    /** Holds the database, the photos and the road graph. */
    DATA_DIR: z
      .string()
      .default('data')
      .transform((directory) => path.resolve(directory)),
    HOST: z.string().default('127.0.0.1'),
    /** The sender of sign-in codes: an address, or `Name <address>`. */
    MAIL_FROM: z.string().includes('@').optional(),
    /** A map style to draw instead of Mapbox's own. */
    MAP_STYLE_URL: z.url().optional(),
    /** A public Mapbox token. Members' devices receive it, so a secret (sk.) token is refused. */
    MAPBOX_TOKEN: z.string().startsWith('pk.').optional(),
    /** Serves Prometheus metrics on this port of 127.0.0.1, whatever HOST is. */
    METRICS_PORT: portSchema.optional(),
    PORT: portSchema.default(3000),
    /** The origin at which members reach the server. Invite links use it. */
    PUBLIC_URL: publicUrlSchema.optional(),
    /** `smtps://user:password@host`, or `smtp://…`, which must offer STARTTLS unless it is on loopback. */
    SMTP_URL: z.url({ hostname: /./, protocol: /^smtps?$/ }).optional(),
    /** PEM files. With both set, the server speaks HTTPS and WSS itself. */
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    /** The TLS-terminating proxy: a hop count, or a comma-separated list of addresses or subnets. */
    TRUST_PROXY: z
      .union([z.coerce.number().int().min(0), z.stringbool().transform(Number), proxyListSchema])
      .optional(),
  })
  .refine((config) => !config.SMTP_URL || Boolean(config.MAIL_FROM), {
    error: 'SMTP_URL is set, so set MAIL_FROM',
  })
  .refine((config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE), {
    error: 'Set TLS_CERT_FILE and TLS_KEY_FILE together',
  })
  .refine(
    (config) =>
      isLoopbackHost(config.HOST) || Boolean(config.TLS_CERT_FILE) || Boolean(config.TRUST_PROXY),
    {
      error:
        'HOST is not a loopback address, so set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY for a proxy that provides TLS',
    },
  )
  .transform((config) => ({ ...config, isTlsRequired: !isLoopbackHost(config.HOST) }));

export type Config = z.output<typeof configSchema>;

/** Reads the settings. A variable that is set to an empty string counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings);
  if (!result.success) {
    throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
