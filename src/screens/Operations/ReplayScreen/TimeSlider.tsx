import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/assets/theme/metrics';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** `fraction` may be outside 0 to 1. */
  onChange: (fraction: number) => void;
  valueText: string;
};

const THUMB_SIZE = 28;
const SMALL_STEP = 0.01;
const LARGE_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_BY_KEY: Partial<Record<string, number>> = {
  ArrowDown: -SMALL_STEP,
  ArrowLeft: -SMALL_STEP,
  ArrowRight: SMALL_STEP,
  ArrowUp: SMALL_STEP,
  End: 1,
  Home: -1,
  PageDown: -LARGE_STEP,
  PageUp: LARGE_STEP,
};

export function TimeSlider({ fraction, onChange, valueText }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const [trackWidth, setTrackWidth] = useState(1);
  const trackLeftRef = useRef(0);

  function moveThumb({ nativeEvent }: GestureResponderEvent): void {
    onChange((nativeEvent.pageX - trackLeftRef.current) / trackWidth);
  }

  function startDrag(event: GestureResponderEvent): void {
    trackLeftRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
    moveThumb(event);
  }

  function handleKeyDown(event: {
    nativeEvent: { key: string };
    preventDefault: () => void;
  }): void {
    const step = STEP_BY_KEY[event.nativeEvent.key];
    if (step !== undefined) {
      event.preventDefault();
      onChange(fraction + step);
    }
  }

  // React Native does not declare `onKeyDown`; react-native-web forwards it.
  const browserHandlers = { onKeyDown: handleKeyDown };

  return (
    <View
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      accessibilityRole="adjustable"
      accessible
      aria-label={t('replay.time')}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      onAccessibilityAction={({ nativeEvent }) => {
        onChange(fraction + (nativeEvent.actionName === 'increment' ? SMALL_STEP : -SMALL_STEP));
      }}
      {...browserHandlers}
      onLayout={({ nativeEvent }) =>
        setTrackWidth(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))
      }
      onResponderGrant={startDrag}
      onResponderMove={moveThumb}
      onResponderTerminationRequest={() => false}
      onStartShouldSetResponder={() => true}
      style={styles.slider}
      tabIndex={0}
    >
      <View style={[styles.track, { backgroundColor: colors.controlBorder }]}>
        <View style={{ backgroundColor: colors.accent, width: fraction * trackWidth }} />
      </View>
      <View
        style={[styles.thumb, { backgroundColor: colors.accent, left: fraction * trackWidth }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
  thumb: { borderRadius: RADIUS.pill, height: THUMB_SIZE, position: 'absolute', width: THUMB_SIZE },
  track: {
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    height: 6,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
  },
});
