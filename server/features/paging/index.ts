import { engagementSchema } from '@domain/engagements';
import { createPageSchema } from '@domain/fields';
import { offerIdsSchema, presenceSchema, receiptSchema } from '@domain/paging';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { offerDeadlineJob, trackOfferDeadlines } from './deadlines';
import { recordReceipt, repeatOffers, withdrawOffers } from './offerActions';
import { deleteObsoleteOfferMail, offerMailJob } from './offerMails';
import { getPresence, trackOccupiedRooms } from './presence';

export const pagingFeature: Feature = {
  changeHandlers: [deleteObsoleteOfferMail, trackOfferDeadlines],
  jobs: [offerDeadlineJob, offerMailJob],
  routes: [
    defineRoute({
      method: 'post',
      path: '/engagements/:id/receipt',
      summary: 'Report that an offer has reached your device, or is on its screen',
      access: 'field',
      body: receiptSchema,
      replies: { 200: engagementSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => recordReceipt(context, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/engagements/page-again',
      summary: 'Ring unanswered offers again, and restart their deadlines',
      access: 'dispatcher',
      body: offerIdsSchema,
      replies: { 200: createPageSchema(engagementSchema) },
      handle: ({ body, runWrite }) =>
        runWrite((context) => repeatOffers(context, body), { isBulk: true }),
    }),
    defineRoute({
      method: 'post',
      path: '/engagements/withdraw',
      summary: 'End offers that are still unanswered',
      access: 'dispatcher',
      body: offerIdsSchema,
      replies: { 200: createPageSchema(engagementSchema) },
      handle: ({ body, runWrite }) =>
        runWrite((context) => withdrawOffers(context, body), { isBulk: true }),
    }),
    defineRoute({
      method: 'get',
      path: '/presence',
      summary: 'List the members who have a connected device',
      access: 'dispatcher',
      replies: { 200: presenceSchema },
      handle: ({ runRead }) => runRead(getPresence),
    }),
  ],
  startListeners: trackOccupiedRooms,
};
