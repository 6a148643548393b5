import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, type ChipOption } from '@/components/molecules/ChipGroup';
import { OPEN_STATUSES, type TaskFilter, type TasksByFilter } from '@/hooks/tasks/taskFilters';

type Props = {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
  tasksByFilter: TasksByFilter;
};

export function FilterChips({ filter, onChange, tasksByFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const statuses = OPEN_STATUSES.filter(
    (status) => status === filter || tasksByFilter[status].length > 0,
  );
  const options: ChipOption<TaskFilter>[] = [
    { label: `${t('taskList.open')} ${tasksByFilter.open.length}`, value: 'open' },
    ...statuses.map((status) => ({
      label: `${t(`labels.taskStatus.${status}`)} ${tasksByFilter[status].length}`,
      value: status,
    })),
    // No count: the device holds only the most recent finished tasks.
    { label: t('taskList.finished'), value: 'finished' },
  ];
  return (
    <ChipGroup
      label={t('taskList.filter')}
      layout="scroll"
      onChange={onChange}
      options={options}
      value={filter}
    />
  );
}
