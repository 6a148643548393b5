import { AccessibilityInfo } from 'react-native';

import type { Tone } from '@/assets/theme/colors';

export interface Toast {
  message: string;
  /** Makes a toast that has a `title` a button. */
  onPress?: () => void;
  title?: string;
  tone: Tone;
}

type ToastDisplay = (toast: Toast, durationMs: number) => void;

const DEFAULT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

// A Modal covers the app's own host, so each open sheet mounts another. The last one is on top.
const hosts: ToastDisplay[] = [];
let latest: { expiresAtMs: number; host: ToastDisplay; toast: Toast } | undefined;

function displayOnTopHost(toast: Toast, duration: number): void {
  const host = hosts.at(-1);
  if (host) {
    latest = { expiresAtMs: Date.now() + duration, host, toast };
    host(toast, duration);
  }
}

export function displayToast(toast: Toast): void {
  const needsAttention = toast.tone === 'danger' || toast.onPress !== undefined;
  displayOnTopHost(toast, needsAttention ? LONG_DURATION_MS : DEFAULT_DURATION_MS);
  AccessibilityInfo.announceForAccessibility(
    toast.title ? `${toast.title}. ${toast.message}` : toast.message,
  );
}

/** The returned function unregisters `host` and moves its visible toast to the next host. */
export function registerToastHost(host: ToastDisplay): () => void {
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
