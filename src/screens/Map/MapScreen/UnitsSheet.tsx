import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { UnitRow } from '@/components/organisms/UnitRow';
import { useSortedUnits } from '@/hooks/units/useSortedUnits';

import { ListSheet } from './ListSheet';

type Props = {
  onClose: () => void;
  onSelect: (memberId: string) => void;
};

export function UnitsSheet({ onClose, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useSortedUnits();

  return (
    <ListSheet
      emptyState={<EmptyState hint={t('units.emptyHint')} icon={Users} title={t('units.empty')} />}
      items={units}
      onClose={onClose}
      renderRow={({ id }) => <UnitRow memberId={id} onPress={() => onSelect(id)} />}
      title={t('units.title')}
    />
  );
}
