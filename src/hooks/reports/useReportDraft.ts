import { useEffect } from 'react';

import { getTarget } from '@domain/geo';
import type { Operation } from '@domain/operations';
import { resolveReportPosition, type ReportPosition } from '@domain/reports';
import { SECOND_MS } from '@domain/time';
import { useActiveOperation } from '@/hooks/map/useActiveOperation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRow } from '@/hooks/rows/useRows';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { useNow } from '@/hooks/time/useNow';
import { selectHasReportDraft } from '@/store/selectors/reports';
import { selectCurrentTask } from '@/store/selectors/sharing';
import type { ReportDraftPatch } from '@/store/slices/reportDraft';

interface ReportDraftEditor {
  body: string;
  operation: Operation | undefined;
  photoIds: string[];
  /** Also stores `operation`, so that the draft always holds the one that the form shows. */
  updateDraft: (patch?: ReportDraftPatch) => Promise<boolean>;
}

export function useHasReportDraft(): boolean {
  return useStoreSelector(selectHasReportDraft);
}

/** A new draft starts on the active operation. */
export function useReportDraft(): ReportDraftEditor {
  const draft = useStoreSelector((state) => state.reportDraft);
  const activeOperation = useActiveOperation().operation;
  const operation = useRow('operations', draft ? draft.operationId : activeOperation?.id);
  const updateReportDraft = useCommand('updateReportDraft');
  return {
    body: draft?.body ?? '',
    operation,
    photoIds: draft?.photoIds ?? [],
    updateDraft: (patch) => updateReportDraft({ operationId: operation?.id ?? null, ...patch }),
  };
}

/** Without this, the operation and pin of an abandoned empty form would apply to a later report. */
export function useDiscardEmptyDraftOnUnmount(): void {
  const { sessions, store } = useRuntime();
  useEffect(
    () => () => {
      if (!selectHasReportDraft(store.getState())) {
        void sessions.findSession()?.outbox.reportDraft.clearDraft();
      }
    },
    [sessions, store],
  );
}

/** The position that the draft would have if it were submitted now. */
export function useDraftPosition(operation: Operation | undefined): ReportPosition {
  const { sessions } = useRuntime();
  const pin = useStoreSelector((state) => state.reportDraft?.pin);
  const ownTask = useStoreSelector(selectCurrentTask);
  // The tracker's latest fix is not in the store, so it is polled.
  useNow(SECOND_MS);
  const incident = operation ?? ownTask;
  return resolveReportPosition({
    fix: sessions.findSession()?.tracker.findLatestFix(),
    pin,
    target: incident && getTarget(incident),
  });
}
