import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IncidentDetails } from '@domain/incidents';
import type { Operation } from '@domain/operations';
import { Card } from '@/components/atoms/Card';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { CheckRow } from '@/components/molecules/CheckRow';
import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { useOpenOperations } from '@/hooks/operations/useOperations';

import type { TaskFormValues } from '../formValues';

type Props = { selected: Operation | undefined };

export function OperationField({ selected }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<Partial<TaskFormValues>>();
  const operations = useOpenOperations();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function copyFields(operation: Operation, names: (keyof IncidentDetails)[]): void {
    for (const name of names) {
      setValue(name, operation[name], { shouldValidate: true });
    }
  }

  function selectOperation(operation: null | Operation): void {
    setIsSheetVisible(false);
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

  if (operations.length === 0 && selected === undefined) {
    return null;
  }
  return (
    <>
      <Card
        onPress={() => {
          setIsSheetVisible(true);
        }}
      >
        <ListRow
          chevron
          leading={selected && <IncidentIcon type={selected.type} />}
          subtitle={t('dispatch.fields.operation')}
          title={selected?.title ?? t('dispatch.noOperation')}
        />
      </Card>
      <BottomSheet
        onClose={() => {
          setIsSheetVisible(false);
        }}
        title={t('dispatch.fields.operation')}
        visible={isSheetVisible}
      >
        <CheckRow
          checked={selected === undefined}
          onPress={() => {
            selectOperation(null);
          }}
          role="radio"
          title={t('dispatch.noOperation')}
        />
        {operations.map((operation) => (
          <CheckRow
            checked={operation.id === selected?.id}
            key={operation.id}
            leading={<IncidentIcon type={operation.type} />}
            onPress={() => {
              selectOperation(operation);
            }}
            role="radio"
            subtitle={operation.address ?? undefined}
            title={operation.title}
          />
        ))}
      </BottomSheet>
    </>
  );
}
