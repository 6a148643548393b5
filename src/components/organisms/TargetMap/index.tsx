import type { ReactElement } from 'react';

import type { Coordinates } from '@domain/geo';
import type { Task } from '@domain/tasks';
import { MiniMap } from '@/components/organisms/MiniMap';
import { useMapFocus } from '@/hooks/map/useMapFocus';

type Props = { height?: number; target: Coordinates; task?: Task };

/** Shows a screen's target on the console's map, or on a mini map if no map is beside the screen. */
export function TargetMap({ height, target, task }: Props): null | ReactElement {
  const hasConsoleMap = useMapFocus({ target, taskId: task?.id });
  return hasConsoleMap ? null : <MiniMap height={height} target={target} task={task} />;
}
