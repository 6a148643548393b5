import type { ReactElement } from 'react';

import type { Task } from '@domain/tasks';
import { useTaskEngagement } from '@/hooks/engagements/useTaskEngagement';
import { useCommand } from '@/hooks/outbox/useCommand';

import { EndTaskButton } from './EndTaskButton';

type Props = { task: Task };

export function LeaveButton({ task }: Props): null | ReactElement {
  const engagement = useTaskEngagement(task);
  const leaveEngagement = useCommand('leaveEngagement');
  return engagement?.state === 'accepted' ? (
    <EndTaskButton
      action="leave"
      onConfirm={() => leaveEngagement(engagement)}
      taskTitle={task.title}
    />
  ) : null;
}
