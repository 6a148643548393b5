import type { MapLibreMap, MapMouseEvent } from 'maplibre-gl';

import type { Unsubscribe } from '../../types';

export type PressEvent = Pick<MapMouseEvent, 'lngLat' | 'point' | 'target'>;

interface PressHandlers {
  onLongPress: (event: PressEvent) => void;
  onPress: (event: PressEvent) => void;
}

const LONG_PRESS_MS = 500;
const PRIMARY_BUTTON = 0;
const HOLD_CANCELING_EVENTS = ['boxzoomstart', 'dragstart', 'mouseout', 'mouseup'] as const;

/** Reports each gesture once, as either a press or a long press. */
export function watchPresses(
  map: MapLibreMap,
  { onLongPress, onPress }: PressHandlers,
): Unsubscribe {
  const canvas = map.getCanvas();
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  const startGesture = (): void => {
    isLongPress = false;
  };
  const cancelHold = (): void => {
    clearTimeout(holdTimer);
  };
  const reportLongPress = (event: MapMouseEvent): void => {
    if (!isLongPress) {
      isLongPress = true;
      onLongPress(event);
    }
  };
  const pressCenterOnEnter = ({ key }: KeyboardEvent): void => {
    if (key === 'Enter') {
      const lngLat = map.getCenter();
      onPress({ lngLat, point: map.project(lngLat), target: map });
    }
  };

  canvas.addEventListener('keydown', pressCenterOnEnter);
  canvas.addEventListener('pointerdown', startGesture);
  const subscriptions = [
    // MapLibre fires `contextmenu` for a right click and a held finger, but not a held button.
    map.on('contextmenu', reportLongPress),
    map.on('mousedown', (event) => {
      cancelHold();
      if (event.originalEvent.button === PRIMARY_BUTTON) {
        holdTimer = setTimeout(reportLongPress, LONG_PRESS_MS, event);
      }
    }),
    ...HOLD_CANCELING_EVENTS.map((eventName) => map.on(eventName, cancelHold)),
    map.on('click', (event) => {
      if (!isLongPress) {
        onPress(event);
      }
    }),
  ];

  return () => {
    cancelHold();
    canvas.removeEventListener('keydown', pressCenterOnEnter);
    canvas.removeEventListener('pointerdown', startGesture);
    for (const subscription of subscriptions) {
      subscription.unsubscribe();
    }
  };
}
