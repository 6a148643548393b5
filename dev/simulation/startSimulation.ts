import { setMaxListeners } from 'node:events';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@domain/time';
import { RequestError } from '@/data/requestError';

import { ACCOUNTS } from '../seed/accounts';
import { CrewMember } from './crewMember';
import type { Fleet } from './fleet';
import { sendReceipts } from './receipts';
import { openSimulatedSession, type SimulatedSession } from './simulatedSession';
import { TankerDispatcher } from './tankerDispatcher';

const STEP_INTERVAL_MS = SECOND_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;
const SAVE_INTERVAL_MS = 5 * SECOND_MS;

interface Actor {
  email: string;
  runStep: (session: SimulatedSession) => Promise<void>;
}

interface SimulationOptions {
  fleet: Fleet;
  isAccountInFrame: (email: string) => boolean;
  serverUrl: string;
}

/** Starts the simulated members. They act on the server's rows alone, so they resume after a restart. */
export function startSimulation(options: SimulationOptions): () => Promise<void> {
  const { fleet } = options;
  const crew = Object.values(ACCOUNTS).flatMap(({ email, simulation }) =>
    simulation ? [new CrewMember(email, simulation.onSceneMinutes, fleet)] : [],
  );
  const unresponsiveMembers = Object.values(ACCOUNTS)
    .filter(({ isUnresponsive }) => isUnresponsive)
    .map(({ email }): Actor => ({
      email,
      runStep: (session) => sendReceipts(session, 'delivered'),
    }));
  const actors = [...crew, ...unresponsiveMembers, new TankerDispatcher()];
  const controller = new AbortController();
  setMaxListeners(actors.length, controller.signal);
  const loops = actors.map((actor) => runActor(actor, options, controller.signal));
  const saveTimer = setInterval(() => {
    fleet.savePositions();
  }, SAVE_INTERVAL_MS);

  return async () => {
    clearInterval(saveTimer);
    controller.abort();
    await Promise.all(loops);
    fleet.savePositions();
  };
}

async function runActor(
  actor: Actor,
  { isAccountInFrame, serverUrl }: SimulationOptions,
  signal: AbortSignal,
): Promise<void> {
  let session: SimulatedSession | undefined;
  while (!signal.aborted) {
    let delayMs = STEP_INTERVAL_MS;
    try {
      session ??= await openSimulatedSession(serverUrl, actor.email);
      await session.catchUp();
      if (!isAccountInFrame(actor.email)) {
        await actor.runStep(session);
      }
    } catch (error) {
      // Refusals are expected: whoever tries the demo can cancel a task or suspend the member.
      if (!(error instanceof RequestError)) {
        throw error;
      }
      if (error.code === 'unauthenticated') {
        session?.closeSocket();
        session = undefined;
      }
      delayMs = RETRY_DELAY_MS;
    }
    await waitForTimeout(delayMs, undefined, { signal }).catch(() => undefined);
  }
  session?.closeSocket();
}
