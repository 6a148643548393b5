import type { ChangeHandler, Services } from '@server/core/context';
import type { Job } from '@server/core/jobs';
import type { Route } from '@server/http/route';
import type { SocketServer } from '@server/realtime/types';

/** What one directory under features/ contributes to the server. */
export interface Feature {
  changeHandlers?: ChangeHandler[];
  jobs?: Job[];
  routes: Route[];
  /** Attaches event and socket listeners. Returns the function that stops their background work. */
  startListeners?: (services: Services, io: SocketServer) => (() => Promise<void>) | undefined;
}
