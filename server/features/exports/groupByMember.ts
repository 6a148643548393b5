/** Keeps the order of `rows`. Node 20 has no `Map.groupBy`. */
export function groupByMember<Row extends { member_id: string }>(
  rows: readonly Row[],
): Map<string, Row[]> {
  const rowsByMember = new Map<string, Row[]>();
  for (const row of rows) {
    const memberRows = rowsByMember.get(row.member_id) ?? [];
    memberRows.push(row);
    rowsByMember.set(row.member_id, memberRows);
  }
  return rowsByMember;
}
