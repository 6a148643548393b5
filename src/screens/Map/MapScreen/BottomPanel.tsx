import type { ReactElement } from 'react';

import { ScrollArea } from '@/components/atoms/ScrollArea';
import { UnitCard } from '@/components/organisms/UnitCard';
import { useShortcut } from '@/hooks/keyboard/useShortcut';
import type { MapSelection } from '@/hooks/map/useMapSelection';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { DrawingCard } from '../tools/DrawingCard';
import { FeatureCard } from '../tools/FeatureCard';
import { DispatchButtons } from './DispatchButtons';
import { OwnActions } from './OwnActions';

type Props = {
  hasToolbar: boolean;
  selection: MapSelection;
  tools: MapTools;
};

/** Shows the tool in use, else the selected unit or feature, else the member's own actions. */
export function BottomPanel({ hasToolbar, selection, tools }: Props): ReactElement {
  const { clearSelection, selectedFeature, selectedUnit } = selection;
  const isDispatcher = useHasRole('dispatcher');
  const hasOpenCard = tools.draft === null && (selectedFeature ?? selectedUnit) !== undefined;
  const canStartTool = isDispatcher && tools.draft === null;
  useAndroidBack(clearSelection, hasOpenCard);
  useShortcut('close', clearSelection, hasOpenCard);
  useShortcut('marker', () => tools.startFeature('marker'), canStartTool);
  useShortcut('perimeter', () => tools.startFeature('perimeter'), canStartTool);

  if (tools.draft?.step === 'points') {
    return (
      <ScrollArea>
        <DrawingCard draft={tools.draft} tools={tools} />
      </ScrollArea>
    );
  }
  if (selectedFeature) {
    return (
      <ScrollArea key={selectedFeature.id}>
        <FeatureCard
          feature={selectedFeature}
          onClose={clearSelection}
          onEdit={tools.editFeature}
        />
      </ScrollArea>
    );
  }
  if (selectedUnit) {
    return (
      <ScrollArea>
        <UnitCard memberId={selectedUnit.id} onClose={clearSelection} />
      </ScrollArea>
    );
  }
  return (
    <>
      {isDispatcher && <DispatchButtons hasToolbar={hasToolbar} tools={tools} />}
      <OwnActions />
    </>
  );
}
