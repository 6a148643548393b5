import type { Engagement } from '@domain/engagements';
import type { FixInput } from '@domain/fixes';
import type { RootState } from '@/store/createStore';
import { selectCurrentMember, selectRow } from '@/store/selectors/rows';
import { selectOwnEngagements } from '@/store/selectors/sharing';

export function selectIsSharingEnabled(state: RootState): boolean {
  return selectCurrentMember(state)?.sharing_enabled === true;
}

/**
 * Null if the fix's Accept was refused, or it was recorded after an ending that we learned of later.
 * If another engagement was accepted at that time, the returned fix names that one instead.
 */
export function selectConsentedFix(state: RootState, fix: FixInput): FixInput | null {
  const { engagement_id, recorded_at } = fix;
  const lastsUntilFix = ({ accepted_at, ended_at }: Engagement): boolean =>
    accepted_at !== null && (ended_at === null || recorded_at <= ended_at);
  const engagement = selectRow(state, 'engagements', engagement_id);
  // The server decides about an engagement that is too old for the cache.
  if (engagement === undefined || lastsUntilFix(engagement)) {
    return fix;
  }
  const otherEngagement = selectOwnEngagements(state).find(
    (other) => lastsUntilFix(other) && (other.accepted_at ?? '') <= recorded_at,
  );
  return otherEngagement ? { ...fix, engagement_id: otherEngagement.id } : null;
}

/** Sets the `fix` of a write's payload to null unless consent holds at the time of sending. */
export function removeUnconsentedFix(state: RootState, payload: unknown): unknown {
  const fields = payload as { fix?: FixInput | null };
  if (!('fix' in fields)) {
    return payload;
  }
  const fix = fields.fix && selectConsentedFix(state, fields.fix);
  return { ...fields, fix: selectIsSharingEnabled(state) ? fix : null };
}
