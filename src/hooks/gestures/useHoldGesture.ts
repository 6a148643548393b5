import { useEffect, useRef, useState } from 'react';

const PROGRESS_INTERVAL_MS = 30;

interface HoldOptions {
  durationMs: number;
  onHold: () => void;
  /** Called for a press that ends before `durationMs`. */
  onTap: () => void;
}

interface HoldGesture {
  pressHandlers: Record<'onPress' | 'onPressIn' | 'onPressOut', () => void>;
  /** From 0 to 1. */
  progress: number;
}

/** Pressable's `onLongPress` is cancelled by 10 points of movement, too little for a gloved hand. */
export function useHoldGesture({ durationMs, onHold, onTap }: HoldOptions): HoldGesture {
  const [progress, setProgress] = useState(0);
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);
  const isCompletedRef = useRef(false);
  useEffect(
    () => () => {
      clearInterval(timerRef.current);
    },
    [],
  );

  function stopHold(): void {
    clearInterval(timerRef.current);
    setProgress(0);
  }

  function startHold(): void {
    const startedAtMs = performance.now();
    stopHold();
    isCompletedRef.current = false;
    timerRef.current = setInterval(() => {
      const fraction = (performance.now() - startedAtMs) / durationMs;
      if (fraction < 1) {
        setProgress(fraction);
      } else {
        stopHold();
        isCompletedRef.current = true;
        onHold();
      }
    }, PROGRESS_INTERVAL_MS);
  }

  function handlePress(): void {
    if (!isCompletedRef.current) {
      onTap();
    }
    isCompletedRef.current = false;
  }

  return {
    pressHandlers: { onPress: handlePress, onPressIn: startHold, onPressOut: stopHold },
    progress,
  };
}
