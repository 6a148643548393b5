import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '../navigation/useIsScreenVisible';

const FRAME_INTERVAL_MS = 200;

interface Playback {
  isPlaying: boolean;
  /** Also pauses. */
  seekTo: (timeMs: number) => void;
  timeMs: number;
  togglePlayback: () => void;
}

/** Starts paused at `endMs`, where the whole of every track is visible. */
export function usePlayback(startMs: number, endMs: number, speed: number): Playback {
  const isVisible = useIsScreenVisible();
  const [requestedTimeMs, setRequestedTimeMs] = useState(Infinity);
  const [isStarted, setIsStarted] = useState(false);
  const timeMs = Math.max(startMs, Math.min(requestedTimeMs, endMs));
  const isPlaying = isStarted && isVisible && timeMs < endMs;

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timer = setInterval(() => {
      setRequestedTimeMs((previousMs) => previousMs + FRAME_INTERVAL_MS * speed);
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [isPlaying, speed]);

  function seekTo(targetMs: number): void {
    setIsStarted(false);
    setRequestedTimeMs(targetMs);
  }

  function togglePlayback(): void {
    setRequestedTimeMs(timeMs < endMs ? timeMs : startMs);
    setIsStarted(!isPlaying);
  }

  return { isPlaying, seekTo, timeMs, togglePlayback };
}
