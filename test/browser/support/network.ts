import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

/** Chromium treats a fulfilled page as a public site, which needs this for a loopback WebSocket. */
export const LOOPBACK_PERMISSION = 'local-network-access';

interface NetworkState {
  appFileRouting?: Promise<void>;
  isOffline: boolean;
  webSocketProxies: ReturnType<typeof proxyWebSocket>[];
}

const networkStates = new WeakMap<BrowserContext, NetworkState>();

function proxyWebSocket(pageSocket: WebSocketRoute) {
  const serverSocket = pageSocket.connectToServer();
  const closed = new Promise((resolve) => {
    serverSocket.onClose((code, reason) => resolve(pageSocket.close({ code, reason })));
  });
  return {
    close: async () => {
      await serverSocket.close();
      await closed;
    },
  };
}

/** Offline mode leaves WebSockets open, so they are proxied for `setOffline` to close. */
export async function routeWebSockets(context: BrowserContext) {
  const state: NetworkState = { isOffline: false, webSocketProxies: [] };
  networkStates.set(context, state);

  await context.routeWebSocket(/./, async (webSocket) => {
    if (state.isOffline) {
      await webSocket.close();
    } else {
      state.webSocketProxies.push(proxyWebSocket(webSocket));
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
  if (isOffline) {
    // Closed first: in offline mode, a closing WebSocket can keep Chromium in a busy loop.
    await Promise.all(state.webSocketProxies.splice(0).map((proxy) => proxy.close()));
  }
  await context.setOffline(isOffline);
}
