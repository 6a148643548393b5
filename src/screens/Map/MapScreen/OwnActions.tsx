import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { ScrollArea } from '@/components/atoms/ScrollArea';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useOwnAssignment } from '@/hooks/map/useOwnAssignment';

import { OwnTaskCard } from './OwnTaskCard';

export function OwnActions(): null | ReactElement {
  const { isEngaged, ownTask } = useOwnAssignment();
  if (!ownTask && !isEngaged) {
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
