import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { SharingNotice } from '@/components/organisms/SharingNotice';
import { useOwnAssignment } from '@/hooks/map/useOwnAssignment';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { DispatchButtons } from './DispatchButtons';
import { OwnTaskCard } from './OwnTaskCard';

export function OwnActions(): ReactElement {
  const isDispatcher = useHasRole('dispatcher');
  const { isEngaged, ownTask } = useOwnAssignment();

  return (
    <>
      {isDispatcher && <DispatchButtons />}
      {ownTask && <OwnTaskCard task={ownTask} />}
      {!ownTask && isEngaged && (
        <Card>
          <SharingNotice />
        </Card>
      )}
    </>
  );
}
