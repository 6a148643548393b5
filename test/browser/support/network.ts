import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

/** Chromium treats a fulfilled page as a public site, which needs this for a loopback WebSocket. */
export const LOOPBACK_PERMISSION = 'local-network-access';

interface NetworkState {
  isOffline: boolean;
  webSockets: WebSocketRoute[];
}

const networkStates = new WeakMap<BrowserContext, NetworkState>();

/** Prepares a new context for `setOffline`. */
export async function routeNetwork(context: BrowserContext) {
  const state: NetworkState = { isOffline: false, webSockets: [] };
  networkStates.set(context, state);

  // Node fetches the app's files, so Chromium's offline mode does not affect them.
  await context.route('/app/**', async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });

  // Offline mode leaves WebSockets open, so they are proxied for `setOffline` to close.
  await context.routeWebSocket(/./, async (webSocket) => {
    if (state.isOffline) {
      await webSocket.close();
    } else {
      state.webSockets.push(webSocket, webSocket.connectToServer());
    }
  });
}

/**
 * Cuts or restores HTTP and WebSocket traffic, and updates `navigator.onLine`. The app's own files
 * still load, as they do on a phone, so `page.reload()` restarts the app while it is offline.
 */
export async function setOffline(page: Page, isOffline: boolean) {
  const state = networkStates.get(page.context());
  state.isOffline = isOffline;
  await page.context().setOffline(isOffline);
  if (isOffline) {
    await Promise.all(state.webSockets.splice(0).map((webSocket) => webSocket.close()));
  }
}
