import type { Database as Connection } from 'better-sqlite3';

/** A member, or the server itself working inside one organization. */
export type Actor = { kind: 'member'; memberId: string } | { kind: 'system'; orgId: string };

// A scalar subquery, so that SQLite evaluates it once per statement and can use it with an index.
const ACTING_ORG_ID = `(SELECT coalesce(
  (SELECT org_id FROM main.members WHERE id = acting_member_id() AND status = 'active'),
  acting_system_org_id()
))`;

const CHECKED_ROWS_BY_STATEMENT = { DELETE: ['OLD'], INSERT: ['NEW'], UPDATE: ['OLD', 'NEW'] };

/**
 * Row-level security for SQLite. A TEMP view shadows each table and shows only the actor's
 * organization; TEMP triggers abort writes to any other. A member who is not active has none.
 */
export function installGuards(connection: Connection, getActor: () => Actor | null): void {
  connection.function('acting_member_id', { deterministic: true }, () => {
    const actor = getActor();
    return actor?.kind === 'member' ? actor.memberId : null;
  });
  connection.function('acting_system_org_id', () => {
    const actor = getActor();
    return actor?.kind === 'system' ? actor.orgId : null;
  });

  const tables = connection
    .prepare<[], string>(
      "SELECT name FROM main.sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    )
    .pluck()
    .all();
  for (const table of tables) {
    connection.exec(
      `CREATE TEMP VIEW ${table} AS SELECT * FROM main.${table} WHERE org_id = ${ACTING_ORG_ID}`,
    );
    for (const [statement, rows] of Object.entries(CHECKED_ROWS_BY_STATEMENT)) {
      const condition = rows.map((row) => `${row}.org_id IS NOT ${ACTING_ORG_ID}`).join(' OR ');
      connection.exec(`
        CREATE TEMP TRIGGER guard_${table}_${statement} BEFORE ${statement} ON main.${table}
        WHEN ${condition}
        BEGIN SELECT RAISE(ABORT, 'outside_organization'); END`);
    }
  }
}
