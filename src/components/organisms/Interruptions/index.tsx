import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useCriticalAlertInterruption } from './useCriticalAlertInterruption';
import { useHazardInterruption } from './useHazardInterruption';
import { useLocationDisclosureInterruption } from './useLocationDisclosureInterruption';
import { useOfferInterruption } from './useOfferInterruption';
import { useRollCallInterruption } from './useRollCallInterruption';
import { useStandDownInterruption } from './useStandDownInterruption';

/** Shows the one most urgent thing that needs the member's answer, over any screen or sheet. */
export function Interruptions(): null | ReactElement {
  // Most urgent first. Each hook returns null, or a keyed element whose sheet is `alwaysOnTop`.
  const candidates = [
    useHazardInterruption(),
    useCriticalAlertInterruption(),
    useRollCallInterruption(),
    useStandDownInterruption(),
    useOfferInterruption(),
    useLocationDisclosureInterruption(),
  ];
  const interruption = candidates.find((candidate) => candidate !== null) ?? null;
  const isInterrupting = interruption !== null;

  // The keyboard of the screen underneath would cover the answer buttons.
  useEffect(() => {
    if (isInterrupting) {
      Keyboard.dismiss();
    }
  }, [isInterrupting]);

  return interruption;
}
