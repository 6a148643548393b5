import { toTimestamp } from '@domain/time';
import type { Actor } from '@server/db/guards';
import type { Caller } from '@server/db/unscoped';

import type {
  MemberReadContext,
  MemberWriteContext,
  ReadContext,
  Services,
  WriteContext,
} from './context';

function createReadContext(services: Services, orgId: string): ReadContext {
  return { db: services.db, now: toTimestamp(services.clock.now()), orgId, services };
}

export interface WriteOptions {
  /** For a write that may change hundreds of rows. It does not share its transaction. */
  isBulk?: boolean;
  /** For a long write that later ones may overtake. Ignored with `isBulk`. */
  isLowPriority?: boolean;
}

async function commitWork<Result>(
  services: Services,
  work: (runAfterCommit: WriteContext['runAfterCommit']) => Result,
  { isBulk = false, isLowPriority = false }: WriteOptions = {},
): Promise<Result> {
  const effects: (() => void)[] = [];
  const { writeQueue } = services;
  const runWork = (): Result => work((effect) => effects.push(effect));
  const result = await (isBulk
    ? writeQueue.submitBulkJob(runWork)
    : writeQueue.submitJob(runWork, { isLowPriority }));
  for (const runEffect of effects) {
    try {
      runEffect();
    } catch (error) {
      // The write is stored, so its caller must still be told that it succeeded.
      services.logger.error({ err: error }, 'After-commit effect failed');
    }
  }
  return result;
}

function toMemberActor(caller: Caller): Actor {
  return { kind: 'member', memberId: caller.id };
}

export function readAsMember<Result>(
  services: Services,
  caller: Caller,
  work: (context: MemberReadContext) => Result,
): Result {
  const context = { ...createReadContext(services, caller.org_id), caller };
  return services.db.runAsActor(toMemberActor(caller), () => work(context));
}

/** `loadCaller` runs inside the transaction, as an earlier write in it may have changed the caller. */
export function writeAsMember<Result>(
  services: Services,
  loadCaller: () => Caller,
  work: (context: MemberWriteContext) => Result,
  options?: WriteOptions,
): Promise<Result> {
  return commitWork(
    services,
    (runAfterCommit) =>
      readAsMember(services, loadCaller(), (context) => work({ ...context, runAfterCommit })),
    options,
  );
}

export function readAsSystem<Result>(
  services: Services,
  orgId: string,
  work: (context: ReadContext) => Result,
): Result {
  const context = createReadContext(services, orgId);
  return runAsSystem(context, () => work(context));
}

export function writeAsSystem<Result>(
  services: Services,
  orgId: string,
  work: (context: WriteContext) => Result,
  options?: WriteOptions,
): Promise<Result> {
  return commitWork(
    services,
    (runAfterCommit) =>
      readAsSystem(services, orgId, (context) =>
        work({ ...context, caller: null, runAfterCommit }),
      ),
    options,
  );
}

/** Lifts the requirement that the caller be active. The guards still confine `work` to the organization. */
export function runAsSystem<Result>({ db, orgId }: ReadContext, work: () => Result): Result {
  return db.runAsActor({ kind: 'system', orgId }, work);
}
