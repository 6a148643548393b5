import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

/** Chromium treats a fulfilled page as a public site, which needs this for a loopback WebSocket. */
export const LOOPBACK_PERMISSION = 'local-network-access';

interface NetworkState {
  appFileRouting?: Promise<void>;
  isOffline: boolean;
  webSockets: WebSocketRoute[];
}

const networkStates = new WeakMap<BrowserContext, NetworkState>();

/** Offline mode leaves WebSockets open, so they are proxied for `setOffline` to close. */
export async function routeWebSockets(context: BrowserContext) {
  const state: NetworkState = { isOffline: false, webSockets: [] };
  networkStates.set(context, state);

  await context.routeWebSocket(/./, async (webSocket) => {
    if (state.isOffline) {
      await webSocket.close();
    } else {
      state.webSockets.push(webSocket, webSocket.connectToServer());
    }
  });
}

/** Node fetches the app's files, so Chromium's offline mode does not affect them. */
async function routeAppFiles(context: BrowserContext) {
  await context.route('/app/**', async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
}

/**
 * Cuts or restores HTTP and WebSocket traffic, and updates `navigator.onLine`. The app's own files
 * still load, as they do on a phone, so `page.reload()` restarts the app while it is offline.
 */
export async function setOffline(page: Page, isOffline: boolean) {
  const context = page.context();
  const state = networkStates.get(context);
  // A routed page load is slow, so only a context that goes offline is routed.
  await (state.appFileRouting ??= routeAppFiles(context));
  state.isOffline = isOffline;
  await context.setOffline(isOffline);
  if (isOffline) {
    await Promise.all(state.webSockets.splice(0).map((webSocket) => webSocket.close()));
  }
}
