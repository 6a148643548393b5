import { BlockList, isIPv6 } from 'node:net';
import path from 'node:path';
import { z } from 'zod';

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

function isLoopbackHost(host: string): boolean {
  return host === 'localhost' || loopbackAddresses.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

const configSchema = z
  .object({
    /** Holds the database, the photos and the road graph. */
    DATA_DIR: z
      .string()
      .default('data')
      .transform((directory) => path.resolve(directory)),
    HOST: z.string().default('127.0.0.1'),
    /** A map style to draw instead of Mapbox's own. */
    MAP_STYLE_URL: z.url().optional(),
    /** A public Mapbox token. Members' devices receive it, so a secret (sk.) token is refused. */
    MAPBOX_TOKEN: z.string().startsWith('pk.').optional(),
    /** 0 picks a free port. */
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    /** PEM files. With both set, the server speaks HTTPS and WSS itself. */
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    /** The TLS-terminating proxy: a hop count, or a comma-separated list of addresses or subnets. */
    TRUST_PROXY: z
      .union([z.coerce.number().int().min(0), z.stringbool().transform(Number), z.string()])
      .optional(),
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
  );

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
