import { useEffect, useEffectEvent, useState } from 'react';

import type { Unit } from '@domain/units';

import { useLiveUnits } from './useLiveUnits';

const MAX_UNTHROTTLED_UNIT_COUNT = 200;
/** A redraw's cost grows with the unit count: 2,000 units are redrawn once a second. */
const INTERVAL_PER_UNIT_MS = 0.5;

/** The live units, at a rate at which the map can redraw them without delaying input. */
export function useThrottledUnits(): readonly Unit[] {
  const units = useLiveUnits();
  const [sampledUnits, setSampledUnits] = useState(units);
  const sampleUnits = useEffectEvent(() => setSampledUnits(units));
  const isThrottled = Math.min(units.length, sampledUnits.length) > MAX_UNTHROTTLED_UNIT_COUNT;
  const isSampleDue = units.length > MAX_UNTHROTTLED_UNIT_COUNT && units !== sampledUnits;

  useEffect(() => {
    if (!isSampleDue) {
      return;
    }
    const timer = setTimeout(() => sampleUnits(), sampledUnits.length * INTERVAL_PER_UNIT_MS);
    return () => clearTimeout(timer);
  }, [isSampleDue, sampledUnits]);

  // Otherwise an outdated sample would show when the count next exceeds the limit.
  if (
    units.length <= MAX_UNTHROTTLED_UNIT_COUNT &&
    sampledUnits.length > MAX_UNTHROTTLED_UNIT_COUNT
  ) {
    setSampledUnits(units);
  }
  return isThrottled ? sampledUnits : units;
}
