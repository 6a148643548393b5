import { createTextSchema, type SyncedRow, type Timestamp } from './fields';

export interface Organization extends SyncedRow {
  created_at: Timestamp;
  home_lat: null | number;
  home_lng: null | number;
  home_zoom: null | number;
  /** Null unless the reader is an active admin. */
  join_code: null | string;
  name: string;
  /** An IANA zone name. */
  time_zone: string;
}

export const organizationNameSchema = createTextSchema(1, 80);
