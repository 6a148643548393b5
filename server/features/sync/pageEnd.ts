import { COLLECTION_NAMES } from '@domain/sync';
import { getAudienceCondition } from '@server/core/audience';
import type { MemberReadContext } from '@server/core/context';

const MAX_ROWS_PER_COLLECTION = 500;
const MAX_PAGE_COUNT = 4;
/** Bounds the scan over changed rows that the caller may not read. */
const MAX_SEQ_GAP = 50_000;

/** The lowest sequence number by which a collection has `rowCount` changed rows for the caller, or `lastSeq`. */
function findSeqAtRowCount(
  { caller, db, services }: MemberReadContext,
  fromSeq: number,
  lastSeq: number,
  rowCount: number,
): number {
  const seqs = COLLECTION_NAMES.map((name) => {
    const audienceCondition = getAudienceCondition(services.collections[name], caller.role);
    const sql = `SELECT seq FROM ${name} WHERE seq > ? AND ${audienceCondition} ORDER BY seq LIMIT 1 OFFSET ?`;
    return db.queryValue<number>(sql, fromSeq, rowCount - 1) ?? lastSeq;
  });
  return Math.min(...seqs);
}

/** The last sequence number of the page after `fromSeq`, or null if a snapshot is cheaper than paging. */
export function findPageEnd(
  context: MemberReadContext,
  fromSeq: number,
  lastSeq: number,
): null | number {
  const seqGap = lastSeq - fromSeq;
  if (seqGap <= MAX_ROWS_PER_COLLECTION) {
    return lastSeq;
  }
  if (seqGap > MAX_SEQ_GAP) {
    return null;
  }
  const pageEnd = findSeqAtRowCount(context, fromSeq, lastSeq, MAX_ROWS_PER_COLLECTION);
  const hasTooManyPages =
    pageEnd < lastSeq &&
    findSeqAtRowCount(context, fromSeq, lastSeq, MAX_PAGE_COUNT * MAX_ROWS_PER_COLLECTION) <
      lastSeq;
  return hasTooManyPages ? null : pageEnd;
}
