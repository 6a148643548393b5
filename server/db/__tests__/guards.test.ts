import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createAcceptedTask, createTeam, openOperation, uploadFix } from '@test/support/scenarios';
import { startTestServer } from '@test/support/testServer';

import { Database } from '../database';
import { getTriggerMessage } from '../sqliteErrors';

const db = new Database(':memory:');
const TABLES = db.queryColumn(
  "SELECT name FROM main.sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
);

/** Gives the organization a row in every table: a real one if a dispatch creates it. */
async function populateTables({ addMember, admin, id }) {
  const member = await addMember();
  await createTeam(admin);
  const operation = await openOperation(admin);
  const { engagement } = await createAcceptedTask(admin, member, {
    operation_id: operation.id,
  });
  await uploadFix(server, member, engagement);
  await member.patch('/me', { sharing_enabled: false }, { 'Idempotency-Key': 'switch-off' });
  for (const table of TABLES.filter((name) => getStoredRow(name) === undefined)) {
    insertPlaceholderRow(table, id);
  }
}

/** The guards read only org_id, so the other columns need not satisfy their constraints. */
function insertPlaceholderRow(table, orgId) {
  const columns = db.queryRows("SELECT name, type FROM pragma_table_info(?, 'main')", table);
  const values = columns.map(({ name, type }) => (name === 'org_id' ? '?' : `CAST(0 AS ${type})`));
  db.execute('PRAGMA foreign_keys = OFF');
  db.execute('PRAGMA ignore_check_constraints = ON');
  db.runAsActor({ kind: 'system', orgId }, () =>
    db.execute(`INSERT INTO main.${table} VALUES (${values.join(', ')})`, orgId),
  );
  db.execute('PRAGMA ignore_check_constraints = OFF');
  db.execute('PRAGMA foreign_keys = ON');
}

let server, organization, foreignOrganization, actors;
beforeAll(async () => {
  server = await startTestServer({ db });
  organization = await server.createOrganization();
  foreignOrganization = await server.createOrganization();
  await populateTables(organization);
  const toActor = ({ id }) => ({ kind: 'member', memberId: id });
  actors = {
    active: toActor(organization.admin),
    foreign: toActor(foreignOrganization.admin),
    pending: toActor(await organization.addMember({ status: 'pending' })),
    suspended: toActor(await organization.addMember({ role: 'admin', status: 'suspended' })),
  };
});
afterAll(() => server.stop());

function getStoredRow(table) {
  return db.queryRow(`SELECT * FROM main.${table} WHERE org_id = ?`, organization.id);
}

/** Runs a write, rolls it back, and returns the message of the trigger that refused it, or null. */
function findRefusal(actor, sql, ...parameters) {
  db.execute('BEGIN');
  try {
    db.runAsActor(actor, () => db.execute(sql, ...parameters));
    return null;
  } catch (error) {
    return getTriggerMessage(error);
  } finally {
    db.execute('ROLLBACK');
  }
}

function findInsertRefusal(actor, verb, table, row) {
  const placeholders = Object.keys(row).map((column) => `@${column}`);
  return findRefusal(actor, `${verb} INTO main.${table} VALUES (${placeholders.join(', ')})`, row);
}

describe.each(TABLES)('table %s', (table) => {
  test('has org_id', () => {
    expect(db.queryColumn("SELECT name FROM pragma_table_info(?, 'main')", table)).toContain(
      'org_id',
    );
  });

  test('has a guard view and three guard triggers', () => {
    const types = db.queryColumn('SELECT type FROM temp.sqlite_schema WHERE tbl_name = ?', table);
    expect(types).toEqual(['view', 'trigger', 'trigger', 'trigger']);
  });

  test('includes org_id in every foreign key', () => {
    const unscopedParents = db.queryColumn(
      `SELECT "table" FROM pragma_foreign_key_list(?, 'main') GROUP BY id HAVING NOT max("from" = 'org_id')`,
      table,
    );
    expect(unscopedParents).toEqual([]);
  });

  test('shows rows to an active member', () => {
    expect(db.runAsActor(actors.active, () => db.queryRows(`SELECT * FROM ${table}`))).not.toEqual(
      [],
    );
  });

  test('shows no row without an actor', () => {
    expect(db.queryRows(`SELECT * FROM ${table}`)).toEqual([]);
  });

  test.each(['pending', 'suspended'])('shows no row to a %s member', (kind) => {
    expect(db.runAsActor(actors[kind], () => db.queryRows(`SELECT * FROM ${table}`))).toEqual([]);
  });

  test("shows none of the organization's rows to a foreign member", () => {
    const orgIds = db.runAsActor(actors.foreign, () =>
      db.queryColumn(`SELECT org_id FROM ${table}`),
    );
    expect(orgIds).not.toContain(organization.id);
  });

  test.each(['foreign', 'pending', 'suspended'])('refuses every write by a %s member', (kind) => {
    const row = getStoredRow(table);
    expect({
      delete: findRefusal(actors[kind], `DELETE FROM main.${table}`),
      insert: findInsertRefusal(actors[kind], 'INSERT', table, row),
      replace: findInsertRefusal(actors[kind], 'REPLACE', table, row),
      update: findRefusal(actors[kind], `UPDATE main.${table} SET org_id = org_id`),
    }).toEqual({
      delete: 'outside_organization',
      insert: 'outside_organization',
      replace: 'outside_organization',
      update: 'outside_organization',
    });
  });

  test('refuses to move a row to another organization', () => {
    const sql = `UPDATE main.${table} SET org_id = ? WHERE org_id = ?`;
    expect(findRefusal(actors.active, sql, foreignOrganization.id, organization.id)).toBe(
      'outside_organization',
    );
  });
});

test("REPLACE cannot overwrite another organization's row through its id", () => {
  const row = {
    ...getStoredRow('teams'),
    created_by: foreignOrganization.admin.id,
    org_id: foreignOrganization.id,
  };
  expect(findInsertRefusal(actors.foreign, 'REPLACE', 'teams', row)).toBe('outside_organization');
});

test('the actor does not outlive an await', async () => {
  const rows = await db.runAsActor(actors.active, async () => {
    await Promise.resolve();
    return db.queryRows('SELECT * FROM members');
  });
  expect(rows).toEqual([]);
});

test('only unscoped.ts and guards.ts read main.<table>', () => {
  const serverDirectory = path.join(__dirname, '../..');
  const writeTargetPattern = /\b(DELETE\s+FROM|INTO|UPDATE)\s+main\./g;
  const tableReferencePattern = new RegExp(String.raw`\bmain\.(\$|${TABLES.join('|')})`, 'i');
  const readingFiles = readdirSync(serverDirectory, { recursive: true })
    .filter((file) => file.endsWith('.ts') && !file.includes('__tests__'))
    .filter((file) => {
      const source = readFileSync(path.join(serverDirectory, file), 'utf8');
      return tableReferencePattern.test(source.replaceAll(writeTargetPattern, ''));
    });
  expect(readingFiles.sort()).toEqual([
    path.join('db', 'guards.ts'),
    path.join('db', 'unscoped.ts'),
  ]);
});
