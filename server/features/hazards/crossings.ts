import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@domain/fields';
import type { FixInput } from '@domain/fixes';
import { isClearOfZone, isInsideZone, type HazardEntry } from '@domain/hazards';
import type { MapFeature } from '@domain/mapFeatures';
import type { MemberWriteContext } from '@server/core/context';
import { findRow, selectRows } from '@server/core/rowReads';
import { insertRow, updateRow } from '@server/core/rowWrites';

import { listAffectedZones } from './zones';

// A device that was offline uploads its newest fix before its backlog. So a fix can start or end a
// stay in the past, and the stored fixes after it tell what happened next.

const FIX_PAGE_SIZE = 100;

/** A fix dated in the future counts as recorded on arrival. */
function getFixTime({ now }: MemberWriteContext, { recorded_at }: FixInput): Timestamp {
  return recorded_at < now ? recorded_at : now;
}

/** The caller's first stored fix after `fix`, and before `before` if given, that satisfies `isMatch`. */
function findLaterFix(
  { caller, db }: MemberWriteContext,
  fix: FixInput,
  before: null | Timestamp,
  isMatch: (laterFix: FixInput) => boolean,
): FixInput | undefined {
  const isInRange = ({ recorded_at }: FixInput): boolean => before === null || recorded_at < before;
  let lastFix: FixInput | undefined = fix;
  while (lastFix && isInRange(lastFix)) {
    const page: FixInput[] = db.queryRows(
      `SELECT * FROM fixes WHERE member_id = ? AND recorded_at > ? ORDER BY recorded_at LIMIT ${FIX_PAGE_SIZE}`,
      caller.id,
      lastFix.recorded_at,
    );
    const match = page.find((laterFix) => isInRange(laterFix) && isMatch(laterFix));
    if (match) {
      return match;
    }
    lastFix = page.at(-1);
  }
  return undefined;
}

/** The caller's stay that covers `time` or, if none does, the first after it. */
function findCurrentOrNextEntry(
  context: MemberWriteContext,
  zone: MapFeature,
  time: Timestamp,
): HazardEntry | undefined {
  return selectRows(
    context,
    'hazard_entries',
    `WHERE member_id = ? AND feature_id = ? AND coalesce(ended_at > ?, TRUE)
     ORDER BY ended_at NULLS LAST LIMIT 1`,
    context.caller.id,
    zone.id,
    time,
  )[0];
}

function applyInsideFix(context: MemberWriteContext, zone: MapFeature, fix: FixInput): void {
  const { caller } = context;
  const enteredAt = getFixTime(context, fix);
  const entry = findCurrentOrNextEntry(context, zone, enteredAt);
  if (entry && entry.entered_at <= enteredAt) {
    return;
  }
  const exitFix = findLaterFix(context, fix, entry?.entered_at ?? null, (laterFix) =>
    isClearOfZone(zone, laterFix),
  );
  if (entry && !exitFix) {
    updateRow(context, 'hazard_entries', entry.id, { entered_at: enteredAt });
    return;
  }
  const unit = findRow(context, 'units', caller.id);
  insertRow(context, 'hazard_entries', {
    ended_at: exitFix ? getFixTime(context, exitFix) : unit?.deleted_at,
    entered_at: enteredAt,
    feature_id: zone.id,
    id: randomUUID(),
    member_id: caller.id,
  });
}

function applyOutsideFix(context: MemberWriteContext, zone: MapFeature, fix: FixInput): void {
  const endedAt = getFixTime(context, fix);
  const entry = findCurrentOrNextEntry(context, zone, endedAt);
  if (!entry || entry.entered_at > endedAt || !isClearOfZone(zone, fix)) {
    return;
  }
  updateRow(context, 'hazard_entries', entry.id, { ended_at: endedAt });
  const reentryFix = findLaterFix(context, fix, entry.ended_at, (laterFix) =>
    isInsideZone(zone, laterFix),
  );
  if (reentryFix) {
    applyInsideFix(context, zone, reentryFix);
  }
}

/** Starts and ends the caller's stays in hazard zones. `fixes` are newly stored, oldest first. */
export function detectCrossings(context: MemberWriteContext, fixes: readonly FixInput[]): void {
  for (const { markedAt, zone } of listAffectedZones(context, fixes)) {
    for (const fix of fixes.filter(({ recorded_at }) => recorded_at >= markedAt)) {
      if (isInsideZone(zone, fix)) {
        applyInsideFix(context, zone, fix);
      } else {
        applyOutsideFix(context, zone, fix);
      }
    }
  }
}
