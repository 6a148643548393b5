import { getBackoffMs } from '@domain/backoff';
import { SECOND_MS, toTimestamp } from '@domain/time';
import { createI18n } from '@translations/index';
import { defineChangeHandler } from '@server/core/changeHandlers';
import type { ReadContext, Services, WriteContext } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import { getRow } from '@server/core/rowReads';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';
import type { Mail, Mailer } from '@server/mail/mailer';

import { getSubject } from '../pushes/kinds/engagementSubject';

const MAX_CONCURRENT_MAILS = 10;

interface QueuedMail {
  attempt_count: number;
  engagement_id: string;
  org_id: string;
}

const i18n = createI18n('en');

/** Does nothing without a mail server, or if the offer's mail is already queued or sent. */
export function queueOfferMail(
  { db, now, orgId, services }: WriteContext,
  engagementId: string,
): void {
  if (services.mailer !== null) {
    db.execute(
      `INSERT INTO main.offer_mails (org_id, engagement_id, due_at) VALUES (?, ?, ?)
       ON CONFLICT DO NOTHING`,
      orgId,
      engagementId,
      now,
    );
  }
}

export const deleteObsoleteOfferMail = defineChangeHandler(
  'engagements',
  ({ db, orgId }, { row }) => {
    if (row.escalated_at !== null && (row.state !== 'offered' || row.delivered_at !== null)) {
      db.execute(
        'DELETE FROM main.offer_mails WHERE org_id = ? AND engagement_id = ?',
        orgId,
        row.id,
      );
    }
  },
);

/** Mail leaves the organization, so it omits the title too: dispatchers type addresses into it. */
function buildOfferMail(context: ReadContext, engagementId: string): Mail {
  const offer = getRow(context, 'engagements', engagementId);
  const { email, locale } = getRow(context, 'members', offer.member_id);
  if (email === null) {
    throw new Error(`Member ${offer.member_id} has an open offer but no email`);
  }
  const { priority, type } = getSubject(context, offer);
  const organization = getRow(context, 'organizations', context.orgId).name;
  const t = i18n.getFixedT(locale);
  const heading = t(offer.task_id === null ? 'offers.newOperation' : 'offers.newTask', {
    type: t(`labels.incidentType.${type}`),
  });
  return {
    subject: t('paging.mail.subject', { heading }),
    text: t('paging.mail.text', { heading, organization, priority }),
    to: email,
  };
}

function listDueMails({ db, now }: ReadContext): QueuedMail[] {
  return db.queryRows(
    'SELECT * FROM offer_mails WHERE due_at <= ? ORDER BY due_at LIMIT ?',
    now,
    MAX_CONCURRENT_MAILS,
  );
}

/** Schedules each retry before the attempt, so that a crash counts as a failure too. */
function claimDueMails(context: WriteContext): QueuedMail[] {
  const dueMails = listDueMails(context);
  for (const { attempt_count, engagement_id, org_id } of dueMails) {
    context.db.execute(
      `UPDATE main.offer_mails SET due_at = ?, attempt_count = attempt_count + 1
       WHERE org_id = ? AND engagement_id = ?`,
      toTimestamp(Date.parse(context.now) + getBackoffMs(attempt_count + 1)),
      org_id,
      engagement_id,
    );
  }
  return dueMails;
}

async function sendQueuedMail(
  services: Services,
  mailer: Mailer,
  { engagement_id, org_id }: QueuedMail,
): Promise<void> {
  try {
    await mailer.sendMail(
      readAsSystem(services, org_id, (context) => buildOfferMail(context, engagement_id)),
    );
  } catch (error) {
    services.logger.warn({ engagement_id, err: error }, 'Sending an offer mail failed');
    return;
  }
  await writeAsSystem(services, org_id, ({ db }) =>
    db.execute(
      'UPDATE main.offer_mails SET due_at = NULL WHERE org_id = ? AND engagement_id = ?',
      org_id,
      engagement_id,
    ),
  );
}

/** Separate from the deadline job, so that a slow mail server never delays a ring. */
export const offerMailJob: Job = {
  intervalMs: SECOND_MS,
  name: 'offer mails',
  run: async (services, orgId) => {
    const { mailer } = services;
    if (mailer !== null && readAsSystem(services, orgId, listDueMails).length > 0) {
      const mails = await writeAsSystem(services, orgId, claimDueMails);
      await Promise.all(mails.map((mail) => sendQueuedMail(services, mailer, mail)));
    }
  },
};
