import { createSelector } from '@reduxjs/toolkit';

import { getWriteDefinition } from '@/data/writes';

import type { RootState } from '../createStore';
import type { OutboxItem } from '../slices/outbox';

export function listItemPhotoIds({ kind, payload }: OutboxItem): string[] {
  return getWriteDefinition(kind).listPhotoIds?.(payload) ?? [];
}

/** The first of the item's photos that the server does not have yet. */
export function findPendingPhotoId(item: OutboxItem): string | undefined {
  return listItemPhotoIds(item)[item.uploaded_photo_count];
}

/** The photos whose files this device must keep: those of the draft and of Outbox items. */
export const selectLocalPhotoIds = createSelector(
  [(state: RootState) => state.outbox.items, (state: RootState) => state.reportDraft?.photoIds],
  (items, draftPhotoIds): ReadonlySet<string> =>
    new Set([...(draftPhotoIds ?? []), ...items.flatMap(listItemPhotoIds)]),
);

/** True if the draft has text or photos. */
export function selectHasReportDraft({ reportDraft }: RootState): boolean {
  return (
    reportDraft !== null && (reportDraft.body.trim() !== '' || reportDraft.photoIds.length > 0)
  );
}
