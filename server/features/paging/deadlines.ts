import { getSubjectId } from '@domain/engagements';
import type { Timestamp } from '@domain/fields';
import { ESCALATION_DELAY_MS, SECOND_RING_DELAY_MS } from '@domain/paging';
import { SECOND_MS, toTimestamp } from '@domain/time';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext, WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { getRow } from '@server/core/rowReads';
import { updateRow } from '@server/core/rowWrites';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';

import { sendOfferPush } from '../pushes/kinds/offers';
import { sendOverduePush } from '../pushes/kinds/overdueOffers';
import { queueOfferMail } from './offerMails';

type Step = 'escalate' | 'ring';

interface Deadline {
  due_at: Timestamp;
  engagement_id: string;
}

function storeDeadline(
  { db, orgId }: WriteContext,
  engagementId: string,
  step: Step,
  dueAtMs: number,
): void {
  db.execute(
    `INSERT INTO main.offer_deadlines (org_id, engagement_id, step, due_at)
     VALUES (@orgId, @engagementId, @step, @dueAt)
     ON CONFLICT DO UPDATE SET step = @step, due_at = @dueAt`,
    { dueAt: toTimestamp(dueAtMs), engagementId, orgId, step },
  );
}

function deleteDeadline({ db, orgId }: WriteContext, engagementId: string): void {
  db.execute(
    'DELETE FROM main.offer_deadlines WHERE org_id = ? AND engagement_id = ?',
    orgId,
    engagementId,
  );
}

export function startDeadlines(context: WriteContext, engagementId: string): void {
  storeDeadline(context, engagementId, 'ring', Date.parse(context.now) + SECOND_RING_DELAY_MS);
}

export const trackOfferDeadlines = defineChangeHandler(
  'engagements',
  (context, { previous, row }) => {
    if (row.state !== 'offered') {
      deleteDeadline(context, row.id);
    } else if (previous === null) {
      startDeadlines(context, row.id);
    }
  },
);

function hasDueDeadline({ db, now }: ReadContext): boolean {
  return db.queryValue<1>('SELECT 1 FROM offer_deadlines WHERE due_at <= ?', now) !== undefined;
}

function listDueDeadlines({ db, now }: ReadContext, step: Step): Deadline[] {
  return db.queryRows('SELECT * FROM offer_deadlines WHERE due_at <= ? AND step = ?', now, step);
}

function ringDueOffers(context: WriteContext): void {
  for (const { due_at, engagement_id } of listDueDeadlines(context, 'ring')) {
    sendOfferPush(context, getRow(context, 'engagements', engagement_id));
    const pagedAtMs = Date.parse(due_at) - SECOND_RING_DELAY_MS;
    storeDeadline(context, engagement_id, 'escalate', pagedAtMs + ESCALATION_DELAY_MS);
  }
}

function escalateDueOffers(context: WriteContext): void {
  const offers = listDueDeadlines(context, 'escalate').map(({ engagement_id }) =>
    getRow(context, 'engagements', engagement_id),
  );
  for (const { delivered_at, escalated_at, id } of offers) {
    deleteDeadline(context, id);
    updateRow(context, 'engagements', id, { escalated_at: escalated_at ?? context.now });
    if (delivered_at === null) {
      queueOfferMail(context, id);
    }
  }
  const offerBySubjectId = new Map(offers.map((offer) => [getSubjectId(offer), offer]));
  for (const offer of offerBySubjectId.values()) {
    sendOverduePush(context, offer);
  }
}

/** Rings first, because after downtime an offer can be due for both steps. */
function runDueSteps(context: WriteContext): void {
  ringDueOffers(context);
  escalateDueOffers(context);
}

export const offerDeadlineJob: Job = {
  intervalMs: SECOND_MS,
  name: 'offer deadlines',
  run: async (services, orgId) => {
    if (readAsSystem(services, orgId, hasDueDeadline)) {
      await writeAsSystem(services, orgId, runDueSteps, { isBulk: true });
    }
  },
};
