import type { ReactElement } from 'react';

import type { Task } from '@domain/tasks';
import { RowLoader } from '@/components/templates/RowLoader';
import { SosScreen } from '@/screens/Sos/SosScreen';

type Props = { children: (task: Task) => ReactElement; id: string; title: string };

/** Loads a screen's task. An SOS task has no target to show, so it opens the SOS screen instead. */
export function TaskLoader({ children, id, title }: Props): ReactElement {
  return (
    <RowLoader collection="tasks" id={id} title={title}>
      {(task) => (task.sos_id ? <SosScreen /> : children(task))}
    </RowLoader>
  );
}
