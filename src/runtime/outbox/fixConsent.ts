import type { FixInput } from '@domain/fixes';
import type { RootState } from '@/store/createStore';
import { selectCurrentMember, selectRow } from '@/store/selectors/rows';

export function selectIsSharingEnabled(state: RootState): boolean {
  return selectCurrentMember(state)?.sharing_enabled === true;
}

/** False if the fix's Accept was refused, or it was recorded after an ending that we learned of later. */
export function selectIsFixConsented(
  state: RootState,
  { engagement_id, recorded_at }: FixInput,
): boolean {
  const engagement = selectRow(state, 'engagements', engagement_id);
  // The server decides about an engagement that is too old for the cache.
  if (engagement === undefined) {
    return true;
  }
  const { accepted_at, ended_at } = engagement;
  return accepted_at !== null && (ended_at === null || recorded_at <= ended_at);
}

/** Sets the `fix` of a write's payload to null unless consent holds at the time of sending. */
export function removeUnconsentedFix(state: RootState, payload: unknown): unknown {
  const fields = payload as { fix?: FixInput | null };
  const isConsented =
    selectIsSharingEnabled(state) && (!fields.fix || selectIsFixConsented(state, fields.fix));
  return 'fix' in fields && !isConsented ? { ...fields, fix: null } : payload;
}
