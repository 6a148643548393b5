import { AccessibilityInfo } from 'react-native';
import type FlashMessage from 'react-native-flash-message';

import type { Tone } from '@/assets/theme/colors';

export interface Toast {
  message: string;
  tone: Tone;
}

const DEFAULT_DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;

// A Modal covers the app's own host, so each open sheet mounts another. The last one is on top.
const hosts: FlashMessage[] = [];
let latest: { expiresAtMs: number; host: FlashMessage; toast: Toast } | undefined;

function displayOnTopHost(toast: Toast, duration: number): void {
  const host = hosts.at(-1);
  if (host) {
    latest = { expiresAtMs: Date.now() + duration, host, toast };
    host.showMessage({ ...toast, duration });
  }
}

export function showToast(toast: Toast): void {
  displayOnTopHost(toast, toast.tone === 'danger' ? ERROR_DURATION_MS : DEFAULT_DURATION_MS);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** The returned function unregisters `host` and moves its visible toast to the next host. */
export function registerToastHost(host: FlashMessage): () => void {
  hosts.push(host);
  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    if (latest?.host !== host) {
      return;
    }
    const remainingMs = latest.expiresAtMs - Date.now();
    if (remainingMs > 0) {
      displayOnTopHost(latest.toast, remainingMs);
    }
  };
}
