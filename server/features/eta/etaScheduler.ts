import { setTimeout as sleep } from 'node:timers/promises';

import { isEtaRefreshDue } from '@domain/eta';
import { getTarget, type Coordinates } from '@domain/geo';
import { isTravelStatus, type Task } from '@domain/tasks';
import type { Services } from '@server/core/context';
import { readAsSystem, writeAsSystem } from '@server/core/transactions';
import { ConcurrencyLimiter } from '@server/limits/concurrencyLimiter';
import { estimateTravel } from '@server/routing/estimateTravel';

import { findUnitPosition, storeEstimate } from './storedEstimates';

export const ETA_BATCH_INTERVAL_MS = 200;
// Further refreshes wait before their timeout starts, or a burst would time out in the router's queue.
const MAX_CONCURRENT_ESTIMATES = 32;

/** A task in a travel status. Replacing the object discards the estimate in flight for it. */
interface Trip {
  isRefreshing: boolean;
  lastRefresh: { computedAtMs: number; origin: Coordinates } | null;
  position: Coordinates | null;
  task: Task;
}

/** Decides when each ETA is recomputed. It keeps the trips in memory, so that a fix costs no query. */
export class EtaScheduler {
  private batchTimer: null | Promise<void> = null;
  private readonly limiter = new ConcurrencyLimiter(MAX_CONCURRENT_ESTIMATES);
  private readonly tripsByMemberId = new Map<string, Trip[]>();

  constructor(private readonly services: Services) {}

  clearTrips(): void {
    this.tripsByMemberId.clear();
  }

  /** Starts at most `maxRefreshCount` refreshes. The other due trips wait for the next call. */
  refreshDueTrips(maxRefreshCount: number): void {
    let refreshCount = 0;
    for (const trips of this.tripsByMemberId.values()) {
      for (const trip of trips) {
        if (refreshCount < maxRefreshCount && this.startRefreshIfDue(trip)) {
          refreshCount += 1;
        }
      }
    }
  }

  resetMemberTrips(memberId: string): void {
    for (const { task } of this.listTrips(memberId)) {
      this.resetTrip(task);
    }
  }

  /** Drops the task's trip and, if the task has a travel status, starts a new one at once. */
  resetTrip(task: Task): void {
    const otherTrips = this.listTrips(task.assignee_id).filter((trip) => trip.task.id !== task.id);
    if (otherTrips.length === 0) {
      this.tripsByMemberId.delete(task.assignee_id);
    } else {
      this.tripsByMemberId.set(task.assignee_id, otherTrips);
    }
    if (isTravelStatus(task.status) && !task.sos_id) {
      this.startRefreshIfDue(this.addTrip(task));
    }
  }

  addTrip(task: Task): Trip {
    const position = readAsSystem(this.services, task.org_id, (context) =>
      findUnitPosition(context, task.assignee_id),
    );
    const trip = { isRefreshing: false, lastRefresh: null, position, task };
    this.tripsByMemberId.set(task.assignee_id, [...this.listTrips(task.assignee_id), trip]);
    return trip;
  }

  updatePosition(memberId: string, { lat, lng }: Coordinates): void {
    for (const trip of this.listTrips(memberId)) {
      trip.position = { lat, lng };
      this.startRefreshIfDue(trip);
    }
  }

  private isCurrentTrip(trip: Trip): boolean {
    return this.listTrips(trip.task.assignee_id).includes(trip);
  }

  private listTrips(memberId: string): Trip[] {
    return this.tripsByMemberId.get(memberId) ?? [];
  }

  private async refreshTrip(trip: Trip, origin: Coordinates): Promise<void> {
    const { task } = trip;
    trip.isRefreshing = true;
    trip.lastRefresh = { computedAtMs: this.services.clock.now(), origin };
    const estimate = await this.limiter.runJob(() =>
      estimateTravel(this.services, origin, getTarget(task)),
    );
    await this.waitForBatch();
    if (!this.isCurrentTrip(trip)) {
      return;
    }
    writeAsSystem(this.services, task.org_id, (context) => {
      storeEstimate(context, task, estimate);
    }).catch((error: unknown) => {
      this.services.logger.error({ err: error, taskId: task.id }, 'Storing an ETA failed');
    });
    trip.isRefreshing = false;
    // The unit may have moved while the router was working.
    this.startRefreshIfDue(trip);
  }

  /** Returns whether a refresh was started. */
  private startRefreshIfDue(trip: Trip): boolean {
    const { isRefreshing, lastRefresh, position } = trip;
    if (isRefreshing || position === null) {
      return false;
    }
    if (lastRefresh && !isEtaRefreshDue(lastRefresh, position, this.services.clock.now())) {
      return false;
    }
    void this.refreshTrip(trip, position);
    return true;
  }

  /**
   * Resolves at once, unless estimates were stored within the last interval. Those that wait
   * together share one commit and one network write to each viewer.
   */
  private async waitForBatch(): Promise<void> {
    await this.batchTimer;
    this.batchTimer ??= sleep(ETA_BATCH_INTERVAL_MS, undefined, { ref: false }).then(() => {
      this.batchTimer = null;
    });
  }
}
