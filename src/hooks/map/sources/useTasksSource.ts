import { useMemo } from 'react';

import { getTarget } from '@domain/geo';
import { getTaskGroupKey, isFinalStatus } from '@domain/tasks';
import { truncateLabel } from '@domain/text';
import type { ThemeColors } from '@/assets/theme/colors';
import { useRows, useRowTable } from '@/hooks/rows/useRows';
import { useAppearance } from '@/hooks/theme/useAppearance';
import type { MapLayer, MapSource } from '@/platform/map';

import { createLabelPaint, createPointFeature, DETAIL_LABEL_MIN_ZOOM } from './pointFeatures';

export const TASKS_SOURCE_ID = 'tasks';

function createLayers(colors: ThemeColors): MapLayer[] {
  return [
    {
      id: 'tasks-ring',
      paint: {
        'circle-color': colors.page,
        'circle-radius': 4,
        'circle-stroke-color': colors.dangerMark,
        'circle-stroke-width': 2.5,
      },
      type: 'circle',
    },
    {
      id: 'tasks-label',
      layout: {
        'text-field': ['get', 'label'],
        // Clears the operation's larger ring.
        'text-radial-offset': ['case', ['get', 'isAtOperation'], 2, 0.9],
        'text-size': 12,
        'text-variable-anchor': ['bottom', 'left', 'right', 'top'],
      },
      minzoom: DETAIL_LABEL_MIN_ZOOM,
      paint: createLabelPaint(colors.mutedText, colors),
      type: 'symbol',
    },
  ];
}

/** The targets that a unit has yet to reach. On scene, the unit itself marks the spot. */
export function useTasksSource(): MapSource {
  const { colors } = useAppearance();
  const tasks = useRows('tasks');
  const operations = useRowTable('operations');

  return useMemo(() => {
    const pendingTasks = tasks.filter(
      ({ sos_id, status }) => !sos_id && status !== 'on_scene' && !isFinalStatus(status),
    );
    const labelledIdByGroupKey = new Map(
      pendingTasks.map((task) => [getTaskGroupKey(task), task.id]),
    );
    const features = pendingTasks.map((task) => {
      const isLabelled = labelledIdByGroupKey.get(getTaskGroupKey(task)) === task.id;
      const label = isLabelled ? truncateLabel(task.title) : '';
      const operation = task.operation_id ? operations[task.operation_id] : undefined;
      const isAtOperation =
        operation?.target_lat === task.target_lat && operation.target_lng === task.target_lng;
      return createPointFeature(getTarget(task), { id: task.id, isAtOperation, label });
    });
    return {
      data: { features, type: 'FeatureCollection' },
      id: TASKS_SOURCE_ID,
      isPressable: true,
      layers: createLayers(colors),
    };
  }, [colors, operations, tasks]);
}
