import type { Coordinates } from '@domain/geo';
import { isTravelStatus, type Task } from '@domain/tasks';
import { SECOND_MS } from '@domain/time';
import type { Services } from '@server/core/context';
import { isChangeOf, type RowChange } from '@server/core/events';
import { selectRows } from '@server/core/rowReads';
import { readAsSystem } from '@server/core/transactions';
import { listOrgIds } from '@server/db/unscoped';

import { EtaScheduler } from './etaScheduler';
import { hasLostPosition, isSameTrip } from './storedEstimates';

const POLL_INTERVAL_MS = SECOND_MS;
/** After a restart every trip is due. Started together, most would time out in the router's queue. */
const MAX_REFRESHES_PER_POLL = 200;

function listTravelTasks(services: Services): Task[] {
  return listOrgIds(services.db)
    .flatMap((orgId) =>
      readAsSystem(services, orgId, (context) =>
        selectRows(context, 'tasks', 'WHERE finished_at IS NULL'),
      ),
    )
    .filter(({ sos_id, status }) => isTravelStatus(status) && !sos_id);
}

export function startEtaListeners(services: Services): () => Promise<void> {
  const scheduler = new EtaScheduler(services);
  for (const task of listTravelTasks(services)) {
    scheduler.addTrip(task);
  }

  const handleRowChange = (change: RowChange): void => {
    if (
      isChangeOf(change, 'tasks') &&
      !(change.previous && isSameTrip(change.previous, change.row))
    ) {
      scheduler.resetTrip(change.row);
    }
    if (isChangeOf(change, 'units') && hasLostPosition(change)) {
      scheduler.resetMemberTrips(change.row.member_id);
    }
  };
  const handleUnitMove = (_orgId: string, memberId: string, position: Coordinates): void => {
    scheduler.updatePosition(memberId, position);
  };
  services.events.on('rowChanged', handleRowChange).on('unitMoved', handleUnitMove);
  const timer = setInterval(() => {
    scheduler.refreshDueTrips(MAX_REFRESHES_PER_POLL);
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    services.events.off('rowChanged', handleRowChange).off('unitMoved', handleUnitMove);
    scheduler.clearTrips();
    return Promise.resolve();
  };
}
