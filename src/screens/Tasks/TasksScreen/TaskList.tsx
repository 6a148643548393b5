import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@domain/tasks';
import { EmptyState } from '@/components/molecules/EmptyState';
import { VirtualList } from '@/components/molecules/VirtualList';
import { HistoryFooter } from '@/components/organisms/HistoryFooter';
import { TaskCard } from '@/components/organisms/TaskCard';
import { useRowHistory } from '@/hooks/rows/useRowHistory';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import type { TaskFilter } from '@/hooks/tasks/taskFilters';
import { useTasksByFilter } from '@/hooks/tasks/useTasksByFilter';

import { FilterChips } from './FilterChips';
import { NeedsYouLink } from './NeedsYouLink';
import { OperationsLink } from './OperationsLink';

function renderTask({ item }: { item: Task }): ReactElement {
  return <TaskCard task={item} />;
}

export function TaskList(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TaskFilter>('open');
  const tasksByFilter = useTasksByFilter();
  const audience = useHasRole('dispatcher') ? 'dispatcher' : 'field';
  const history = useRowHistory('tasks', {}, filter === 'finished');
  const hasOlderTasks = filter === 'finished' && history.hasMore;

  return (
    <>
      <NeedsYouLink />
      <OperationsLink />
      <FilterChips filter={filter} onChange={setFilter} tasksByFilter={tasksByFilter} />
      <VirtualList
        data={tasksByFilter[filter]}
        key={filter}
        ListEmptyComponent={
          hasOlderTasks ? null : (
            <EmptyState
              hint={t(`taskList.emptyHint.${filter === 'open' ? audience : 'filtered'}`)}
              icon={ClipboardList}
              title={t('taskList.empty')}
            />
          )
        }
        ListFooterComponent={hasOlderTasks ? <HistoryFooter history={history} /> : null}
        renderItem={renderTask}
      />
    </>
  );
}
