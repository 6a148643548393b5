import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SheetTopBarContext } from '@/components/molecules/BottomSheet/SheetTopBarContext';

import { SosBar } from './SosBar';
import { useCriticalAlertInterruption } from './useCriticalAlertInterruption';
import { useHazardInterruption } from './useHazardInterruption';
import { useLocationDisclosureInterruption } from './useLocationDisclosureInterruption';
import { useOfferInterruption } from './useOfferInterruption';
import { useRollCallInterruption } from './useRollCallInterruption';
import { useOwnSosInterruption, useSosInterruption } from './useSosInterruption';
import { useStandDownInterruption } from './useStandDownInterruption';

/** Shows the one most urgent thing that needs the member's answer, over any screen or sheet. */
export function Interruptions(): ReactElement {
  const ownSosPrompt = useOwnSosInterruption();
  // Most urgent first. Each hook returns null, or a keyed element whose sheet is `alwaysOnTop`.
  const candidates = [
    useSosInterruption(),
    useHazardInterruption(),
    useCriticalAlertInterruption(),
    ownSosPrompt,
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

  return (
    <SheetTopBarContext value={<SosBar hasStatus={interruption !== ownSosPrompt} />}>
      {interruption}
    </SheetTopBarContext>
  );
}
