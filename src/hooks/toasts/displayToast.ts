import { AccessibilityInfo } from 'react-native';

import type { Tone } from '@/assets/theme/colors';

export interface Toast {
  message: string;
  /** Makes a toast that has a `title` a button. */
  onPress?: () => void;
  title?: string;
  tone: Tone;
}

export type ToastLayer = 'screen' | 'sheet';

type ToastDisplay = (toast: Toast, durationMs: number) => void;

const DEFAULT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

// The last host is on top.
const hosts: ToastDisplay[] = [];
let latest: { expiresAtMs: number; host?: ToastDisplay; toast: Toast } | undefined;

/** Displays the latest toast on the top host, unless it has expired or a mounted host has it. */
function displayLatestToast(): void {
  if (latest === undefined || (latest.host && hosts.includes(latest.host))) {
    return;
  }
  const remainingMs = latest.expiresAtMs - Date.now();
  if (remainingMs > 0) {
    latest.host = hosts.at(-1);
    latest.host?.(latest.toast, remainingMs);
  }
}

export function displayToast(toast: Toast): void {
  const needsAttention = toast.tone === 'danger' || toast.onPress !== undefined;
  const durationMs = needsAttention ? LONG_DURATION_MS : DEFAULT_DURATION_MS;
  latest = { expiresAtMs: Date.now() + durationMs, toast };
  displayLatestToast();
  AccessibilityInfo.announceForAccessibility(
    toast.title ? `${toast.title}. ${toast.message}` : toast.message,
  );
}

/** Keeps a pressed toast from moving to the next host. */
export function clearLatestToast(): void {
  latest = undefined;
}

/** The returned function unregisters `host`. Its visible toast then moves to the next host. */
export function registerToastHost(host: ToastDisplay, layer: ToastLayer): () => void {
  // A screen can open under a sheet, as when a notification is pressed during a prompt.
  if (layer === 'sheet') {
    hosts.push(host);
  } else {
    hosts.unshift(host);
  }
  displayLatestToast();
  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    displayLatestToast();
  };
}
