import { Blob } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';

import type { ExportFormat, ExportQuery } from '@domain/exports';
import type { Page } from '@domain/fields';
import type { MemberReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';

import { PAGE_READERS } from './pageReaders';
import type { ExportHeader, ExportJob, ExportRows } from './types';

const PAGE_SIZE = 500;

const LIST_NAMES_BY_FORMAT: Record<ExportFormat, (keyof ExportRows)[]> = {
  csv: ['entries'],
  geojson: ['points', 'pauses', 'engagements'],
  gpx: ['points', 'pauses', 'engagements'],
  pdf: ['entries', 'engagements', 'tasks', 'reports'],
};

type RunRead = <Result>(work: (context: MemberReadContext) => Result) => Result;

function readHeader(
  context: MemberReadContext,
  operationId: string,
  { format, locale }: ExportQuery,
): ExportHeader {
  const { caller, db, now, orgId } = context;
  const organization = getRow(context, 'organizations', orgId);
  return {
    exportedAt: now,
    exportedBy: caller.id,
    format,
    locale: locale ?? getRow(context, 'members', caller.id).locale,
    members: db.queryRows('SELECT id, full_name FROM members WHERE deleted_at IS NULL'),
    operation: getRow(context, 'operations', operationId),
    organizationName: organization.name,
    timeZone: organization.time_zone,
  };
}

/** Yields to the event loop after each page. */
async function serializePages(
  readPage: (after: string | undefined) => Page<unknown>,
): Promise<Blob[]> {
  const blobs: Blob[] = [];
  let after: string | undefined;
  do {
    const { items, next } = readPage(after);
    blobs.push(new Blob([JSON.stringify(items)]));
    after = next ?? undefined;
    await setImmediate();
  } while (after !== undefined);
  return blobs;
}

export async function readExportJob(
  runRead: RunRead,
  operationId: string,
  query: ExportQuery,
): Promise<ExportJob> {
  const pages: ExportJob['pages'] = {};
  for (const name of LIST_NAMES_BY_FORMAT[query.format]) {
    pages[name] = await serializePages((after) =>
      runRead((context) => PAGE_READERS[name](context, operationId, { after, limit: PAGE_SIZE })),
    );
  }
  // Read last, so that it names every member whom the pages refer to.
  const header = runRead((context) => readHeader(context, operationId, query));
  return { header, pages };
}
