import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { IncidentDetails } from '@domain/incidents';
import type { Operation } from '@domain/operations';
import { OperationPicker } from '@/components/organisms/OperationPicker';
import { useOpenOperations } from '@/hooks/operations/useOperations';

import type { TaskFormValues } from '../formValues';

type Props = { selected: Operation | undefined };

export function OperationField({ selected }: Props): ReactElement {
  const { getValues, setValue } = useFormContext<Partial<TaskFormValues>>();
  const operations = useOpenOperations();

  function copyFields(operation: Operation, names: (keyof IncidentDetails)[]): void {
    for (const name of names) {
      setValue(name, operation[name], { shouldValidate: true });
    }
  }

  function selectOperation(operation: null | Operation): void {
    setValue('operation_id', operation?.id ?? null);
    if (operation === null) {
      return;
    }
    copyFields(operation, ['priority', 'type']);
    const { address, target_lat, target_lng } = getValues();
    const hasOwnTarget =
      target_lat !== undefined &&
      (target_lat !== selected?.target_lat || target_lng !== selected.target_lng);
    const hasOwnAddress = Boolean(address) && address !== selected?.address;
    if (!hasOwnTarget) {
      copyFields(
        operation,
        hasOwnAddress ? ['target_lat', 'target_lng'] : ['address', 'target_lat', 'target_lng'],
      );
    }
  }

  return <OperationPicker onSelect={selectOperation} operations={operations} selected={selected} />;
}
