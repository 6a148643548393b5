import { Duration } from 'luxon';
import type { Content, TableCell } from 'pdfmake/interfaces';

import type { Engagement } from '@domain/engagements';
import type { Timestamp } from '@domain/fields';
import { getTarget } from '@domain/geo';
import type { IncidentDetails } from '@domain/incidents';
import { groupOffers } from '@domain/timeline';
import { listUnitTimes } from '@domain/unitTimes';
import { describeTimelineEntry } from '@translations/timelineEntries';

import type { Localization } from '../localization';
import type { ExportData } from '../types';
import { buildSection, EMPTY_CELL } from './layout';
import { buildText } from './text';

export type PdfContext = ExportData & Localization;

/** "14:02:31", preceded by the date unless the operation opened on that day. */
export function formatEventTime(
  { operation, toLocalTime }: PdfContext,
  timestamp: null | Timestamp,
): string {
  if (timestamp === null) {
    return EMPTY_CELL;
  }
  const time = toLocalTime(timestamp);
  const clockTime = time.toFormat('HH:mm:ss');
  return time.toISODate() === toLocalTime(operation.opened_at).toISODate()
    ? clockTime
    : `${time.toLocaleString({ day: 'numeric', month: 'short' })} ${clockTime}`;
}

/** "0:04:12" */
function formatExactDuration(durationMs: null | number | undefined): string {
  return typeof durationMs === 'number'
    ? Duration.fromMillis(durationMs).toFormat('h:mm:ss')
    : EMPTY_CELL;
}

function describeIncident({ t }: PdfContext, { priority, type }: IncidentDetails): string {
  return `${t(`labels.incidentType.${type}`)} · ${t('labels.priority', { priority })}`;
}

function describeAnswer(
  context: PdfContext,
  { accepted_at, responded_at, state }: Engagement,
): TableCell {
  const { t } = context;
  if (accepted_at === null && state !== 'declined') {
    return t('exportFiles.pdf.noAnswer');
  }
  return [
    t(`labels.engagementState.${accepted_at === null ? 'declined' : 'accepted'}`),
    { style: 'caption', text: formatEventTime(context, responded_at) },
  ];
}

export function buildSummarySection(context: PdfContext): Content {
  const {
    engagements,
    formatCoordinates,
    formatDateTime,
    formatDuration,
    getMemberName,
    operation,
    t,
  } = context;
  const { closed_at, opened_at } = operation;
  const acceptedEngagements = engagements.filter(({ accepted_at }) => accepted_at !== null);
  const responderIds = new Set(acceptedEngagements.map(({ member_id }) => member_id));
  const facts = [
    ['type', describeIncident(context, operation)],
    ['address', operation.address ?? EMPTY_CELL],
    ['target', formatCoordinates(getTarget(operation))],
    ['opened', formatDateTime(opened_at)],
    ['openedBy', getMemberName(operation.opened_by)],
    ['closed', closed_at === null ? t('exportFiles.pdf.stillOpen') : formatDateTime(closed_at)],
    [
      'duration',
      formatDuration(Date.parse(closed_at ?? context.exportedAt) - Date.parse(opened_at)),
    ],
    ['responders', String(responderIds.size)],
  ] as const;
  return buildSection(t, {
    rows: facts.map(([name, value]) => [
      { bold: true, text: t(`exportFiles.pdf.${name}`) },
      buildText(value),
    ]),
    title: t('exportFiles.pdf.summary'),
    widthPercents: [22, 78],
  });
}

/** One row for each offer, grouped by member. */
export function buildPeopleSection(context: PdfContext): Content {
  const { compareNames, engagements, getMemberName, t, tasks } = context;
  const titleByTaskId = new Map(tasks.map(({ id, title }) => [id, title]));
  const timesByTaskId = new Map(listUnitTimes(tasks).map((times) => [times.taskId, times]));
  const rows = [...engagements]
    .sort((a, b) => compareNames(getMemberName(a.member_id), getMemberName(b.member_id)))
    .map((engagement) => {
      const taskId = engagement.task_id ?? '';
      const times = timesByTaskId.get(taskId);
      return [
        buildText(getMemberName(engagement.member_id)),
        buildText(titleByTaskId.get(taskId) ?? t('exportFiles.pdf.operationOffer')),
        describeAnswer(context, engagement),
        ...[times?.turnoutMs, times?.travelMs, times?.onSceneMs].map(formatExactDuration),
        formatEventTime(context, engagement.accepted_at === null ? null : engagement.ended_at),
      ];
    });
  const table = buildSection(t, {
    columns: ['member', 'task', 'answer', 'turnout', 'travel', 'onScene', 'finished'],
    rows,
    title: t('exportFiles.pdf.people'),
    widthPercents: [22, 22, 13, 10, 10, 11, 12],
  });
  const legend = { marginTop: 4, style: 'caption', text: t('exportFiles.pdf.durationLegend') };
  return timesByTaskId.size > 0 ? [table, legend] : table;
}

export function buildTasksSection(context: PdfContext): Content {
  const { formatCoordinates, getMemberName, t, tasks } = context;
  const rows = tasks.map((task) => {
    const location = task.address ?? formatCoordinates(getTarget(task));
    return [
      [
        buildText(task.title, { bold: true }),
        buildText(`${describeIncident(context, task)} · ${location}`, { style: 'caption' }),
        task.description === null ? [] : buildText(task.description),
      ],
      buildText(getMemberName(task.assignee_id)),
      t(`labels.taskStatus.${task.status}`),
      formatEventTime(context, task.created_at),
      formatEventTime(context, task.finished_at),
    ];
  });
  return buildSection(t, {
    columns: ['task', 'member', 'status', 'offered', 'finished'],
    rows,
    title: t('exportFiles.pdf.tasks'),
    widthPercents: [44, 19, 13, 12, 12],
  });
}

export function buildTimelineSection(context: PdfContext): Content {
  const { entries, getMemberName, t } = context;
  return buildSection(t, {
    columns: ['time', 'event'],
    rows: groupOffers(entries).map((entry) => [
      formatEventTime(context, entry.occurred_at),
      buildText(describeTimelineEntry(t, entry, getMemberName)),
    ]),
    title: t('exportFiles.pdf.timeline'),
    widthPercents: [22, 78],
  });
}
