import type { Engagement } from '@domain/engagements';
import type { SyncedRow } from '@domain/fields';
import type { CollectionName, RowByCollection } from '@domain/sync';
import type { Task } from '@domain/tasks';
import { createApiClient, type ApiClient } from '@/data/apiClient';
import { postLogin } from '@/data/services/auth';
import { fetchRowPage } from '@/data/services/collections';
import { createSocket } from '@/sockets/createSocket';

import { DEMO_PASSWORD } from '../seed/accounts';

/** A session on the public API, with the rows that it may see kept current over the socket. */
export interface SimulatedSession {
  api: ApiClient;
  /** Refetches the rows if the socket has connected since the last call. */
  catchUp: () => Promise<void>;
  closeSocket: () => void;
  engagements: Map<string, Engagement>;
  memberId: string;
  tasks: Map<string, Task>;
}

export async function openSimulatedSession(
  serverUrl: string,
  email: string,
): Promise<SimulatedSession> {
  const credentials = { email, password: DEMO_PASSWORD };
  const { member, token } = await postLogin(createApiClient(serverUrl), credentials);
  const api = createApiClient(serverUrl, token);
  const engagements = new Map<string, Engagement>();
  const tasks = new Map<string, Task>();
  let connectionCount = 0;
  let fetchedConnectionCount = -1;

  const socket = createSocket(serverUrl, token)
    .on('connect', () => {
      connectionCount += 1;
      socket.emit('fix:pause');
    })
    .on('engagement:change', (row) => {
      mergeRow(engagements, row);
    })
    .on('task:update', (row) => {
      mergeRow(tasks, row);
    })
    .on('member:change', ({ id }) => {
      // A suspension ends engagements without the suspended member being told of each one.
      if (id === member.id) {
        fetchedConnectionCount = -1;
      }
    })
    .connect();

  return {
    api,
    catchUp: async () => {
      const currentCount = connectionCount;
      if (fetchedConnectionCount !== currentCount) {
        await fetchAllRows(api, 'engagements', engagements);
        await fetchAllRows(api, 'tasks', tasks);
        fetchedConnectionCount = currentCount;
      }
    },
    closeSocket: () => {
      socket.close();
    },
    engagements,
    memberId: member.id,
    tasks,
  };
}

export function listOwnEngagements({ engagements, memberId }: SimulatedSession): Engagement[] {
  return [...engagements.values()].filter(({ member_id }) => member_id === memberId);
}

async function fetchAllRows<Name extends CollectionName>(
  api: ApiClient,
  name: Name,
  rows: Map<string, RowByCollection[Name]>,
  after?: string,
): Promise<void> {
  const { items, next } = await fetchRowPage(api, name, { after });
  for (const row of items) {
    mergeRow(rows, row);
  }
  if (next !== null) {
    await fetchAllRows(api, name, rows, next);
  }
}

function mergeRow<Row extends SyncedRow>(rows: Map<string, Row>, row: Row): void {
  if (row.seq > (rows.get(row.id)?.seq ?? -1)) {
    rows.set(row.id, row);
  }
}
