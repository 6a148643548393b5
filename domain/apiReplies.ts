import { z } from 'zod';

/** On every JSON reply of the API, so that the app can tell it from a captive portal's. */
export const API_REPLY_HEADER = 'kerteriz-api';

export const emptyReplySchema = z.object({}).meta({ id: 'EmptyReply' });
