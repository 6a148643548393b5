import type { Coordinates } from '@domain/geo';
import {
  findReportCoordinates,
  MAX_PHOTOS_PER_REPORT,
  reportBodySchema,
  type Report,
  type ReportInput,
} from '@domain/reports';
import { toTimestamp } from '@domain/time';
import { PhotoError, type PhotoOrigin } from '@/platform/photos';
import { selectCurrentTask } from '@/store/selectors/sharing';
import type { ReportDraftPatch } from '@/store/slices/reportDraft';

import type { Runtime } from '../types';

export function updateReportDraft({ sessions }: Runtime, patch: ReportDraftPatch): Promise<void> {
  return sessions.getSession().outbox.reportDraft.updateDraft(patch);
}

export function discardReportDraft({ sessions }: Runtime): Promise<void> {
  return sessions.getSession().outbox.reportDraft.clearDraft();
}

/** Adds every picked photo that is readable and fits, then rejects if any other was left out. */
export async function addDraftPhotos(
  { platform, sessions }: Runtime,
  origin: PhotoOrigin,
): Promise<void> {
  const { photoFiles, reportDraft } = sessions.getSession().outbox;
  const countFreeSlots = (): number => MAX_PHOTOS_PER_REPORT - reportDraft.listPhotoIds().length;
  const errors: unknown[] = [];
  // Sequential, because each decoded camera image takes tens of megabytes.
  for (const photo of await platform.photos.pickPhotos(origin, countFreeSlots())) {
    if (countFreeSlots() === 0) {
      throw new PhotoError('too_many');
    }
    try {
      const photoId = await photoFiles.storePhoto(photo);
      await reportDraft.updateDraft({ photoIds: [...reportDraft.listPhotoIds(), photoId] });
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

export async function submitReportDraft({ clock, sessions, store }: Runtime): Promise<void> {
  const { outbox, tracker } = sessions.getSession();
  const draft = store.getState().reportDraft;
  if (draft === null) {
    return;
  }
  const input: ReportInput = {
    ...(draft.pin ?? { fix: tracker.findLatestFix() }),
    at: toTimestamp(clock.now()),
    body: reportBodySchema.parse(draft.body),
    id: draft.reportId,
    operation_id: draft.operationId,
    photo_ids: draft.photoIds,
    task_id: selectCurrentTask(store.getState())?.id,
  };
  await outbox.enqueueWrite('createReport', input, input.body);
  await outbox.reportDraft.clearDraft();
}

/** Moves a refused report out of the Outbox and into the draft, which it replaces. */
export async function editRefusedReport(
  { sessions }: Runtime,
  itemId: string,
  input: ReportInput,
): Promise<void> {
  const { outbox } = sessions.getSession();
  await outbox.reportDraft.updateDraft({
    body: input.body,
    operationId: input.operation_id ?? null,
    photoIds: input.photo_ids,
    pin: findReportCoordinates(input),
  });
  await outbox.discardItem(itemId);
}

export function moveReportPin(
  { sessions }: Runtime,
  { body, id }: Report,
  pin: Coordinates,
): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('moveReportPin', { id, pin }, body);
}
