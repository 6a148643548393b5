import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { runCommand } from '@/runtime/commands';
import { createRuntime } from '@/runtime/createRuntime';
import { selectRow, selectRows } from '@/store/selectors/rows';

import { getSuccessBody } from '../apiClient';
import { waitUntil } from '../waitUntil';
import { startFaultProxy } from './faultProxy';
import { createTestHardware } from './testHardware';

/**
 * The app's real runtime on in-memory hardware, behind its own fault proxy. It starts signed out.
 * `adapters` replaces or adds members of the `Platform`, and `connectionTimeoutMs` limits
 * `waitForConnection`. The other options are the hardware's.
 */
export async function startTestDevice(
  server,
  { adapters = {}, connectionTimeoutMs = undefined, ...hardwareOptions } = {},
) {
  const network = await startFaultProxy(server.url);
  const hardware = createTestHardware(server.clock, network.url, hardwareOptions);

  const device = {
    ...hardware.controls,
    /** Advances the server's and every device's clock, then delivers a reading and lets it be queued. */
    emitReadingAfter: async (elapsedMs, overrides?) => {
      server.clock.advanceTime(elapsedMs);
      device.emitReading(overrides);
      await yieldToEventLoop();
    },
    /** A row as screens see it, with unsent writes laid over it. */
    getRow: (name, id) => selectRow(device.getState(), name, id),
    getSession: () => device.runtime.sessions.getSession(),
    getState: () => device.runtime.store.getState(),
    goOffline: async (mode = 'offline') => {
      network.setMode(mode);
      hardware.reportReachability(false);
      await device.waitForConnection('offline');
    },
    goOnline: async () => {
      device.restoreNetwork();
      await device.waitForConnection('online');
    },
    /** Ends the process without warning: whatever is not in storage yet is lost. */
    killApp: () => {
      hardware.killProcess();
      device.runtime.sessions.findSession()?.stop();
      // Stores nothing now, but lets redux-persist's timer end.
      void device.runtime.store.flushState();
    },
    launchApp: async () => {
      device.runtime = createRuntime({ ...hardware.createPlatform(), ...adapters });
      await device.runtime.ready;
    },
    listOutboxItems: () => device.getState().outbox.items,
    listRows: (name) => selectRows(device.getState(), name),
    network,
    restartApp: async () => {
      device.killApp();
      await device.launchApp();
    },
    /** `goOnline` without waiting for the app to catch up. */
    restoreNetwork: () => {
      network.setMode('online');
      hardware.reportReachability(true);
    },
    runCommand: (name, ...input) => runCommand(device.runtime, name, ...input),
    runtime: null,
    /** Opens a session of its own for `member`, and waits for the first sync. */
    signIn: async (member) => {
      const client = await server.signInMember(member);
      const profile = getSuccessBody(await client.get('/me'));
      await device.runtime.sessions.signIn(network.url, { ...profile, token: client.token });
      await device.waitForConnection('online');
      await device.syncAndPersist();
    },
    stop: async () => {
      device.killApp();
      await network.stop();
    },
    /** Catches up with the server, and stores the cache without waiting for its timer. */
    syncAndPersist: async () => {
      await device.getSession().synchronizer.requestSync();
      await device.runtime.store.flushState();
    },
    waitForConnection: (status) =>
      waitUntil(() => device.getState().deviceStatus.connection === status, connectionTimeoutMs),
    waitForEmptyOutbox: () =>
      waitUntil(() => device.listOutboxItems().length + device.getState().outbox.fixCount === 0),
    waitForRow: (name, id, isExpected = (_row) => true) =>
      waitUntil(() => {
        const row = device.getRow(name, id);
        return row && isExpected(row) && row;
      }),
  };
  await device.launchApp();
  return device;
}
