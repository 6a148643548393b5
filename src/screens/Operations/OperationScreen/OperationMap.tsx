import type { ReactElement } from 'react';

import { getTarget } from '@domain/geo';
import type { Operation } from '@domain/operations';
import { NavigateButton } from '@/components/organisms/NavigateButton';
import { TargetMap } from '@/components/organisms/TargetMap';

import { SaveSurroundingsButton } from './SaveSurroundingsButton';

type Props = { operation: Operation };

export function OperationMap({ operation }: Props): ReactElement {
  const target = getTarget(operation);
  return (
    <>
      <TargetMap target={target} />
      {operation.status === 'open' && (
        <>
          <NavigateButton target={target} />
          <SaveSurroundingsButton operation={operation} />
        </>
      )}
    </>
  );
}
