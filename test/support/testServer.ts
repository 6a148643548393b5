import { randomUUID, scryptSync } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { io } from 'socket.io-client';

import { startServer } from '@server/app';
import { parseConfig } from '@server/config';
import { runJob } from '@server/core/jobs';
import { updateRow } from '@server/core/rowWrites';
import { createSession } from '@server/core/sessions';
import { writeAsSystem } from '@server/core/transactions';
import { Database } from '@server/db/database';
import { FEATURES } from '@server/features';
import { insertAccount } from '@server/features/auth/accounts';
import { createOrganization } from '@server/features/organizations/createOrganization';

import { createApiClient } from './apiClient';

/** A stored hash states its cost. At the default one, scrypt would dominate the test time. */
export const LOW_SCRYPT_COST = 16;

function createLowCostHash(password) {
  const salt = randomUUID();
  const key = scryptSync(password, salt, 32, { cost: LOW_SCRYPT_COST });
  return ['scrypt', LOW_SCRYPT_COST, salt, key.toString('base64url')].join('$');
}

export const PASSWORD = randomUUID();
const PASSWORD_HASH = createLowCostHash(PASSWORD);

/** Runs with real time, plus an offset that a test can advance. */
function createAdjustableClock() {
  let offsetMs = 0;
  const now = () => Date.now() + offsetMs;
  return {
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
    },
    getTimestamp: (shiftMs = 0) => new Date(now() + shiftMs).toISOString(),
    now,
  };
}

/** The real server on an in-memory database and a free loopback port. */
export async function startTestServer({
  environment = {},
  webAppDirectory = undefined,
  ...overrides
} = {}) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'kerteriz-test-'));
  const dependencies = {
    clock: createAdjustableClock(),
    config: parseConfig({ DATA_DIR: dataDirectory, PORT: '0', ...environment }),
    db: new Database(':memory:'),
    logger: pino({ level: 'error' }, process.stderr),
    mailer: null,
    router: null,
    ...overrides,
  };
  let running = await startServer(dependencies, webAppDirectory);
  const { url } = running;
  const sockets = [];

  /** A member's row together with an API client for a new session of theirs. */
  const signInMember = async (member) => {
    const token = await writeAsSystem(running.services, member.org_id, (context) =>
      createSession(context, member.id),
    );
    return { ...member, ...createApiClient(url, token) };
  };

  const addMember = async (orgId, { team_id = null, ...fields } = {}) => {
    const account = {
      email: `${randomUUID()}@example.org`,
      full_name: 'Elif Kaya',
      locale: 'en',
      passwordHash: PASSWORD_HASH,
      role: 'field',
      status: 'active',
      ...fields,
    };
    const member = await writeAsSystem(running.services, orgId, (context) =>
      updateRow(context, 'members', insertAccount(context, account).id, { team_id }),
    );
    return signInMember(member);
  };

  return {
    addMember,
    anonymous: createApiClient(url),
    clock: dependencies.clock,
    /** Connects a socket. `listEvents(name)` returns the payloads that it has received. */
    connectSocket: async (member, { shouldAck = false } = {}) => {
      const socket = io(url, {
        auth: { token: member.token },
        forceNew: true,
        reconnection: false,
        transports: ['websocket'],
      });
      sockets.push(socket);
      const events = [];
      socket.onAny((name, payload) => events.push({ name, payload }));
      if (shouldAck) {
        socket.on('push', (_push, acknowledge) => acknowledge());
      }
      await new Promise((resolve, reject) =>
        socket.once('connect', resolve).once('connect_error', reject),
      );
      return Object.assign(socket, {
        listEvents: (name) =>
          events.filter((event) => event.name === name).map(({ payload }) => payload),
        /** Resolves once everything that the server sent before this call has arrived. */
        waitForRoundTrip: () => socket.emitWithAck('fix:resume'),
      });
    },
    /** Returns the organization's row with `admin` and `addMember(fields)`. */
    createOrganization: async (name = 'Harbour Fire Brigade') => {
      const { admin, organization } = await createOrganization(running.services, name, {
        email: `${randomUUID()}@example.org`,
        full_name: 'Deniz Aksoy',
        passwordHash: PASSWORD_HASH,
      });
      return {
        ...organization,
        addMember: (fields?) => addMember(organization.id, fields),
        admin: await signInMember(admin),
      };
    },
    db: dependencies.db,
    /** Drops everything in memory and starts again on the same port and database. */
    restart: async () => {
      await running.stop();
      const config = { ...dependencies.config, PORT: Number(new URL(url).port) };
      running = await startServer({ ...dependencies, config }, webAppDirectory);
    },
    /** Runs every periodic job once, without waiting for its timer. */
    runJobs: async () => {
      for (const job of FEATURES.flatMap(({ jobs = [] }) => jobs)) {
        await runJob(running.services, job);
      }
    },
    get services() {
      return running.services;
    },
    signInMember,
    stop: async () => {
      for (const socket of sockets) {
        socket.close();
      }
      await running.stop();
      dependencies.db.close();
      rmSync(dataDirectory, { force: true, recursive: true });
    },
    /** Stops the listeners and the scheduled jobs, and leaves the database open. */
    stopServing: () => running.stop(),
    url,
  };
}
