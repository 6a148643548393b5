import type { Blob } from 'node:buffer';

import type { Engagement } from '@domain/engagements';
import type { ExportQuery } from '@domain/exports';
import type { Timestamp } from '@domain/fields';
import type { PositionFix } from '@domain/fixes';
import type { Member } from '@domain/members';
import type { Operation } from '@domain/operations';
import type { Report } from '@domain/reports';
import type { Task } from '@domain/tasks';
import type { TimelineEntry } from '@domain/timeline';

export type TrackPoint = Pick<PositionFix, 'lat' | 'lng' | 'member_id' | 'recorded_at'>;

export interface SharingPause {
  member_id: string;
  started_at: Timestamp;
}

export interface ReportWithPhotos extends Report {
  photoFilePaths: string[];
}

export interface ExportHeader extends Required<ExportQuery> {
  exportedAt: Timestamp;
  exportedBy: string;
  members: Pick<Member, 'full_name' | 'id'>[];
  operation: Operation;
  organizationName: string;
  timeZone: string;
}

export interface ExportRows {
  engagements: Engagement[];
  entries: TimelineEntry[];
  pauses: SharingPause[];
  points: TrackPoint[];
  reports: ReportWithPhotos[];
  tasks: Task[];
}

export interface ExportJob {
  header: ExportHeader;
  /** One JSON array per page. A Blob passes to a worker without being copied. */
  pages: Partial<Record<keyof ExportRows, Blob[]>>;
}

/** The lists that `format` does not use are empty. */
export type ExportData = ExportHeader & ExportRows;
