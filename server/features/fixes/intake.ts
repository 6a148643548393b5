import { z } from 'zod';

import {
  FIX_RETENTION_MS,
  fixInputSchema,
  isAccurateEnough,
  MAX_FUTURE_SKEW_MS,
  type FixBatchResult,
  type FixDropReason,
  type FixInput,
} from '@domain/fixes';
import type { MemberWriteContext } from '@server/core/context';
import { getTriggerMessage } from '@server/db/sqliteErrors';

import { detectCrossings } from '../hazards/crossings';
import { recordContact } from '../units/contact';
import { moveUnit } from '../units/moveUnit';
import { isPastRetention } from './retention';
import { markRecordingSession } from './withdrawnConsent';

const compiledFixSchema = z.compile(fixInputSchema);
const CONSENT_REFUSALS: FixDropReason[] = ['not_engaged', 'outside_engagement', 'sharing_off'];

/** The consent rule itself is the trigger `fixes_require_consent`. */
function insertFix({ caller, db, orgId }: MemberWriteContext, fix: FixInput): FixDropReason | null {
  try {
    const insertedCount = db.execute(
      `INSERT INTO main.fixes
         (org_id, member_id, engagement_id, lat, lng, accuracy_m, heading, speed_mps, recorded_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
      orgId,
      caller.id,
      fix.engagement_id,
      fix.lat,
      fix.lng,
      fix.accuracy_m,
      fix.heading ?? null,
      fix.speed_mps ?? null,
      fix.recorded_at,
    );
    return insertedCount === 0 ? 'duplicate' : null;
  } catch (error) {
    const refusal = CONSENT_REFUSALS.find((reason) => reason === getTriggerMessage(error));
    if (refusal === undefined) {
      throw error;
    }
    return refusal;
  }
}

/** Returns why the fix was dropped, or null if it was stored. */
function storeFix(context: MemberWriteContext, fix: FixInput, nowMs: number): FixDropReason | null {
  if (!isAccurateEnough(fix.accuracy_m)) {
    return 'inaccurate';
  }
  const ageMs = nowMs - Date.parse(fix.recorded_at);
  if (ageMs < -MAX_FUTURE_SKEW_MS) {
    return 'future';
  }
  if (ageMs >= FIX_RETENTION_MS && isPastRetention(context, fix.engagement_id)) {
    return 'expired';
  }
  return insertFix(context, fix);
}

export function storeFixBatch(
  context: MemberWriteContext,
  candidates: readonly unknown[],
): FixBatchResult {
  const dropped: FixBatchResult['dropped'] = [];
  const storedFixes: FixInput[] = [];
  const nowMs = Date.parse(context.now);
  for (const [index, candidate] of candidates.entries()) {
    const { data: fix } = compiledFixSchema.safeParse(candidate);
    const reason = fix ? storeFix(context, fix, nowMs) : 'invalid';
    if (reason !== null) {
      dropped.push({ index, reason });
    } else if (fix) {
      storedFixes.push(fix);
    }
  }
  storedFixes.sort((a, b) => (a.recorded_at < b.recorded_at ? -1 : 1));
  const newestFix = storedFixes.at(-1);
  if (newestFix) {
    markRecordingSession(context, newestFix.recorded_at);
    moveUnit(context, newestFix);
    detectCrossings(context, storedFixes);
  } else if (candidates.length > 0) {
    recordContact(context);
  }
  return { dropped, stored: candidates.length - dropped.length };
}

/** Returns `fix` if it passes the consent rule, which the database applies when a fix is stored. */
export function storeConsentedFix(context: MemberWriteContext, fix: FixInput): FixInput | null {
  const { dropped } = storeFixBatch(context, [fix]);
  return dropped.every(({ reason }) => reason === 'duplicate') ? fix : null;
}
