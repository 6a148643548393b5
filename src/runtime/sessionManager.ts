import type { i18n as I18n } from 'i18next';

import type { SessionGrant } from '@domain/auth';
import type { ClientConfig } from '@domain/clientConfig';
import type { Clock } from '@domain/time';
import { createApiClient } from '@/data/apiClient';
import { RequestError } from '@/data/requestError';
import { postLogout } from '@/data/services/auth';
import { deleteProfile, fetchProfile } from '@/data/services/profile';
import type { Platform } from '@/platform/types';
import type { AppStore } from '@/store/createStore';
import { selectCurrentMember } from '@/store/selectors/rows';
import { cacheActions } from '@/store/slices/cache';
import { sessionActions } from '@/store/slices/session';

import { deleteCachedLayers } from './layerCache';
import { startSession, type Session } from './session';

/** Saved areas carry the titles and locations of operations, so they end with the session. */
async function deleteOfflineAreas({ offlineMaps }: Platform, config: ClientConfig): Promise<void> {
  if (offlineMaps !== null && config.mapbox_token !== null) {
    for (const { id } of await offlineMaps.listAreas(config)) {
      await offlineMaps.deleteArea(id);
    }
  }
}

/** Starts, restores and ends the device's one session. */
export class SessionManager {
  private current: { serverUrl: string; session: Session; token: string } | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly store: AppStore,
    private readonly clock: Clock,
    private readonly i18n: I18n,
  ) {
    // Offline, the server cannot tell this tab that consent ended in another.
    platform.otherTabs?.watchEvent('signedOut', () => void this.closeSession('signed_out'));
    platform.otherTabs?.watchEvent(
      'withdrawalQueued',
      () => void this.findSession()?.outbox.loadOtherTabItems(),
    );
  }

  /** Deletes the account on the server, then signs out. */
  async deleteAccount(): Promise<void> {
    const { current } = this;
    if (current === null) {
      throw new RequestError('unauthenticated');
    }
    await deleteProfile(createApiClient(current.serverUrl, current.token));
    // Another request's 401 may have closed the session meanwhile, without wiping its unsent items.
    this.current = current;
    await this.signOut();
  }

  /** Null while nobody is signed in. */
  findSession(): null | Session {
    return this.current?.session ?? null;
  }

  getSession(): Session {
    if (this.current === null) {
      throw new RequestError('unauthenticated');
    }
    return this.current.session;
  }

  /** Resumes the stored session. With the member's id stored as well, this needs no network. */
  async restoreSession(): Promise<void> {
    const { secrets, server } = this.platform;
    const stored = this.store.getState().session;
    const token = await secrets.readToken();
    // An iOS keychain outlives the app's data. Its token must not go to a server that did not issue it.
    const serverUrl = stored.serverUrl ?? (server.isEditable ? null : server.defaultUrl);
    if (token === null || serverUrl === null) {
      this.store.dispatch(sessionActions.ended('signed_out'));
    } else if (stored.memberId === null) {
      const { member } = await fetchProfile(createApiClient(serverUrl, token));
      await this.signIn(serverUrl, { member, token });
    } else {
      if (stored.fallbackMember && !selectCurrentMember(this.store.getState())) {
        this.store.dispatch(cacheActions.resetToMember(stored.fallbackMember));
      }
      await this.openSession(serverUrl, stored.memberId, token);
    }
  }

  async signIn(serverUrl: string, { member, token }: SessionGrant): Promise<void> {
    await this.platform.secrets.writeToken(token);
    this.current?.session.stop();
    this.store.dispatch(cacheActions.resetToMember(member));
    // Items left by an expired session go out during the start, and their fixes need the member's consent.
    this.store.dispatch(sessionActions.memberIdentified({ memberId: member.id, serverUrl }));
    await this.openSession(serverUrl, member.id, token);
    await this.store.flushState();
  }

  /** Wipes the cache and the member's unsent items. Works offline. */
  async signOut(): Promise<void> {
    if (this.current !== null) {
      const { serverUrl, session, token } = this.current;
      session.stop();
      this.platform.otherTabs?.sendEvent('signedOut');
      // If this fails, the token is gone from the device anyway, and expires unused on the server.
      postLogout(createApiClient(serverUrl, token)).catch(() => undefined);
      await session.outbox.discardEverything();
      await session.pushInbox.deleteAllPushes();
    }
    await this.closeSession('signed_out');
  }

  private async closeSession(phase: 'expired' | 'signed_out'): Promise<void> {
    this.current?.session.stop();
    this.current = null;
    const { clientConfig } = this.store.getState().session;
    this.store.dispatch(sessionActions.ended(phase));
    await Promise.all([
      this.platform.secrets.deleteToken(),
      this.store.flushState(),
      deleteCachedLayers(this.platform.storage),
      deleteOfflineAreas(this.platform, clientConfig),
    ]);
  }

  private async openSession(serverUrl: string, memberId: string, token: string): Promise<void> {
    const { clock, i18n, platform, store } = this;
    // Unsent items stay on the device, and go out when the same member signs in again.
    const onExpired = (): void => void this.closeSession('expired');
    const session = await startSession({
      clock,
      i18n,
      memberId,
      onExpired,
      platform,
      serverUrl,
      store,
      token,
    });
    // Of two overlapping sign-ins the later one stays. The other's tracker must not outlive it.
    this.current?.session.stop();
    this.current = { serverUrl, session, token };
    store.dispatch(sessionActions.started({ memberId, serverUrl }));
  }
}
