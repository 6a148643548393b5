import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { ScrollArea } from '@/components/atoms/ScrollArea';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useOwnAssignment } from '@/hooks/map/useOwnAssignment';

import { OwnTaskCard } from './OwnTaskCard';

export function OwnActions(): null | ReactElement {
  const { isEngaged, ownTask } = useOwnAssignment();
  const { focus } = useMapWorkspace();
  // The task's screen, open beside the map, has the same buttons.
  const isTaskScreenOpen = ownTask !== undefined && focus?.taskId === ownTask.id;
  if (isTaskScreenOpen || (!ownTask && !isEngaged)) {
    return null;
  }

  return (
    <ScrollArea>
      {ownTask ? (
        <OwnTaskCard task={ownTask} />
      ) : (
        <Card>
          <SharingNotice />
        </Card>
      )}
    </ScrollArea>
  );
}
