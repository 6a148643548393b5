import { createApiClient } from '@/data/apiClient';
import { toRequestError } from '@/data/requestError';
import { postLogin } from '@/data/services/auth';
import { patchProfile } from '@/data/services/profile';
import type { Runtime } from '@/runtime/types';
import type { RootState } from '@/store/createStore';
import { selectCurrentMember } from '@/store/selectors/rows';
import { watchSelector } from '@/store/watchSelector';

import { DEMO_PASSWORD } from '../seed/accounts';
import type { FrameLink } from './frameLink';

// Remembered, so that a reload does not undo a sign-in or a sign-out made inside the app.
const HANDLED_REQUEST_KEY = 'demo-account-request';

const selectEmail = (state: RootState): null | string => selectCurrentMember(state)?.email ?? null;

/** Signs in as the account that the page asks for, and reports the one that the app is using. */
export function followAccountRequests(link: FrameLink, runtime: Runtime): void {
  let queue = Promise.resolve();
  const scheduleSync = (): void => {
    queue = queue.then(() => syncAccount(link, runtime));
  };
  link.watchField('accountRequestId', scheduleSync);
  link.watchField('isOffline', scheduleSync);
  watchSelector(runtime.store, selectEmail, scheduleSync);
  // The same frame in another tab has switched the session that both tabs store.
  addEventListener('storage', ({ key }) => {
    if (key === HANDLED_REQUEST_KEY) {
      location.replace('/app/');
    }
  });
}

async function signInAs({ sessions, store }: Runtime, email: string): Promise<void> {
  const grant = await postLogin(createApiClient(location.origin), {
    email,
    password: DEMO_PASSWORD,
  });
  if (grant.member.status === 'active') {
    // Takes over from the simulated member's device.
    await patchProfile(createApiClient(location.origin, grant.token), {
      sharing_device_id: store.getState().session.deviceId,
    });
  }
  await sessions.signIn(location.origin, grant);
}

async function syncAccount(link: FrameLink, runtime: Runtime): Promise<void> {
  const { accountRequestId, email } = link.getState();
  if (localStorage.getItem(HANDLED_REQUEST_KEY) !== accountRequestId) {
    // Otherwise the sign-in screen would flash between the two sessions.
    document.body.style.opacity = '0';
    try {
      await runtime.sessions.signOut();
      if (email !== null) {
        await signInAs(runtime, email);
      }
    } catch (error) {
      // Retried when the network returns. After a refusal, the frame stays on the sign-in screen.
      if (toRequestError(error).code === 'no_connection') {
        return;
      }
    } finally {
      document.body.style.opacity = '';
    }
    localStorage.setItem(HANDLED_REQUEST_KEY, accountRequestId);
  }

  const currentEmail = selectEmail(runtime.store.getState());
  const isLatestRequest = link.getState().accountRequestId === accountRequestId;
  if (isLatestRequest && currentEmail !== link.getState().email) {
    link.reportState({ email: currentEmail });
  }
}
