import { randomUUID } from 'node:crypto';

import type { ReportInput } from '@domain/reports';
import { putPhoto } from '@/data/services/photos';
import { postReport } from '@/data/services/reports';

import { ACCOUNTS, type DemoAccount } from './accounts';
import { STUCK_LIFT, WAREHOUSE_FIRE } from './incidents';
import { BURNING_WAREHOUSE, GAS_VALVE, HYDRANT, renderJpeg } from './reportPictures';
import type { SeedEvent } from './seedContext';

interface DemoReport extends Omit<ReportInput, 'id' | 'photo_ids'> {
  pictures: string[];
}

function createReportEvent(
  author: DemoAccount,
  minutesAgo: number,
  { pictures, ...fields }: DemoReport,
): SeedEvent {
  return {
    minutesAgo,
    run: async ({ getSession }) => {
      const { api } = getSession(author);
      const photos = await Promise.all(
        pictures.map(async (picture) => putPhoto(api, randomUUID(), await renderJpeg(picture))),
      );
      await postReport(api, { ...fields, id: randomUUID(), photo_ids: photos.map(({ id }) => id) });
    },
  };
}

export const REPORT_EVENTS: SeedEvent[] = [
  createReportEvent(ACCOUNTS.gokhan, 29, {
    body: 'Power to the lift is isolated. Both passengers are calm. Waiting for the service engineer before we wind the car down.',
    operation_id: STUCK_LIFT.id,
    pictures: [],
  }),
  createReportEvent(ACCOUNTS.mert, 10, {
    body: 'Fire is through the roof at the east end, smoke drifting west. The hydrant on the west side works and has good pressure.',
    lat: 57.7021,
    lng: 11.9681,
    operation_id: WAREHOUSE_FIRE.id,
    pictures: [BURNING_WAREHOUSE, HYDRANT],
  }),
  createReportEvent(ACCOUNTS.cagla, 3, {
    body: 'Found the main gas valve behind the loading bay. The wheel is seized, so we are fetching a wrench. No gas reading in the yard.',
    lat: 57.6989,
    lng: 11.9736,
    operation_id: WAREHOUSE_FIRE.id,
    pictures: [GAS_VALVE],
  }),
];
