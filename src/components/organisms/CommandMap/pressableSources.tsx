import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { ReportRow } from '@/components/organisms/ReportRow';
import { SosRow } from '@/components/organisms/SosRow';
import { TargetRow } from '@/components/organisms/TargetRow';
import { UnitRow } from '@/components/organisms/UnitRow';
import { LAYERS_SOURCE_ID } from '@/hooks/map/sources/useLayersSource';
import { MARKERS_SOURCE_ID } from '@/hooks/map/sources/useMarkersSource';
import { OPERATIONS_SOURCE_ID } from '@/hooks/map/sources/useOperationsSource';
import { PERIMETERS_SOURCE_ID } from '@/hooks/map/sources/usePerimetersSource';
import { REPORTS_SOURCE_ID } from '@/hooks/map/sources/useReportsSource';
import { SOS_SOURCE_ID } from '@/hooks/map/sources/useSosSource';
import { TASKS_SOURCE_ID } from '@/hooks/map/sources/useTasksSource';
import { UNITS_SOURCE_ID } from '@/hooks/map/sources/useUnitsSource';
import type { HitAction, MapHit } from '@/hooks/map/useMapSelection';
import { displayToast } from '@/hooks/toasts/displayToast';

import { FeatureRow } from './FeatureRow';

interface RowProps {
  /** A formatted distance and direction. */
  bearing?: string;
  onPress: () => void;
}

interface PressableSource extends HitAction {
  /** Names a feature in the list of overlapping hits, and in the list that replaces the map. */
  renderRow: (featureId: string, props: RowProps) => ReactElement;
}

/** Has an entry for each source of the command map that sets `isPressable`, by source id. */
export const PRESSABLE_SOURCES: Record<string, PressableSource> = {
  [LAYERS_SOURCE_ID]: {
    // Also its points, so that a hydrant never competes with a unit for a press.
    isArea: true,
    openScreen: (_navigation, featureName) =>
      displayToast({ message: featureName, tone: 'neutral' }),
    renderRow: (featureName, { onPress }) => (
      <ListRow
        leading={<IconTile icon={Layers} tone="neutral" />}
        onPress={onPress}
        title={featureName}
      />
    ),
  },
  [MARKERS_SOURCE_ID]: {
    renderRow: (featureId, props) => <FeatureRow {...props} featureId={featureId} />,
  },
  [OPERATIONS_SOURCE_ID]: {
    openScreen: (navigation, operationId) => navigation.navigate('Operation', { operationId }),
    renderRow: (operationId, props) => <TargetRow {...props} targetId={operationId} />,
  },
  [PERIMETERS_SOURCE_ID]: {
    isArea: true,
    renderRow: (featureId, props) => <FeatureRow {...props} featureId={featureId} />,
  },
  [REPORTS_SOURCE_ID]: {
    openScreen: (navigation, reportId) => navigation.navigate('Report', { reportId }),
    renderRow: (reportId, { onPress }) => <ReportRow onPress={onPress} reportId={reportId} />,
  },
  [SOS_SOURCE_ID]: {
    openScreen: (navigation) => navigation.navigate('Sos'),
    renderRow: (sosId, { onPress }) => <SosRow onPress={onPress} sosId={sosId} />,
  },
  [TASKS_SOURCE_ID]: {
    openScreen: (navigation, taskId) => navigation.navigate('Task', { taskId }),
    renderRow: (taskId, props) => <TargetRow {...props} targetId={taskId} />,
  },
  [UNITS_SOURCE_ID]: {
    renderRow: (memberId, props) => <UnitRow {...props} memberId={memberId} />,
  },
};

export function renderHitRow(
  { featureId, sourceId }: MapHit,
  props: RowProps,
): null | ReactElement {
  return PRESSABLE_SOURCES[sourceId]?.renderRow(featureId, props) ?? null;
}
