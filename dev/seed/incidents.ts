import type { Coordinates } from '@domain/geo';
import type { IncidentDetails } from '@domain/incidents';
import type { TaskInput } from '@domain/tasks';

export type DemoOperation = IncidentDetails & { id: string };
export type DemoTask = Omit<TaskInput, 'assignee_id' | 'id'>;

export const WAREHOUSE_FIRE: DemoOperation = {
  address: 'Storgatan 31',
  id: '6f1c2a7e-3b54-4d09-9a61-0c8e5d2f7b13',
  priority: 1,
  target_lat: 57.7002,
  target_lng: 11.9706,
  title: 'Warehouse fire',
  type: 'fire',
};

export const STUCK_LIFT: DemoOperation = {
  address: 'Kungsgatan 22',
  id: 'b94d0e35-71af-4c26-8e5b-2d7a6c1f9048',
  priority: 3,
  target_lat: 57.7041,
  target_lng: 11.9622,
  title: 'Stuck lift',
  type: 'rescue',
};

/** A task that takes its type and priority from `operation`. */
export function defineTask(
  operation: DemoOperation,
  title: string,
  target: Coordinates,
  description: string,
): DemoTask {
  const { id, priority, type } = operation;
  return {
    description,
    operation_id: id,
    priority,
    target_lat: target.lat,
    target_lng: target.lng,
    title,
    type,
  };
}

export const TANKER_REFILL = defineTask(
  WAREHOUSE_FIRE,
  'Refill the tanker',
  { lat: 57.6972, lng: 11.9858 },
  'Fill up at the Korsvägen hydrant.',
);
export const WATER_DELIVERY = defineTask(
  WAREHOUSE_FIRE,
  'Deliver water, east gate',
  { lat: 57.7009, lng: 11.9738 },
  'Empty the tanker into the portable tank at the east gate.',
);
