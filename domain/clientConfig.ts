import { z } from 'zod';

export const clientConfigSchema = z
  .object({ map_style_url: z.string().nullable(), mapbox_token: z.string().nullable() })
  .meta({ id: 'ClientConfig', description: "The server's settings that the app needs." });
export type ClientConfig = z.output<typeof clientConfigSchema>;
