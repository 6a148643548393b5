import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { Card } from '@/components/atoms/Card';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { CheckRow } from '@/components/molecules/CheckRow';
import { IncidentIcon } from '@/components/molecules/IncidentIcon';
import { ListRow } from '@/components/molecules/ListRow';

type Props = {
  onSelect: (operation: null | Operation) => void;
  operations: readonly Operation[];
  selected: Operation | undefined;
};

/** Chooses one of `operations`, or none. It renders nothing if there is no choice to make. */
export function OperationPicker({ onSelect, operations, selected }: Props): null | ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOperation(operation: null | Operation): void {
    setIsSheetVisible(false);
    onSelect(operation);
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
