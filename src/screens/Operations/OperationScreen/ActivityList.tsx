import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Engagement } from '@domain/engagements';
import { UNSYNCED_SEQ } from '@domain/fields';
import type { Operation } from '@domain/operations';
import { AppText } from '@/components/atoms/AppText';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { VirtualList } from '@/components/molecules/VirtualList';
import { HistoryFooter } from '@/components/organisms/HistoryFooter';
import { TaskCard } from '@/components/organisms/TaskCard';
import { useOperationEngagements, useOperationTasks } from '@/hooks/operations/useOperationRows';
import { useRowHistory } from '@/hooks/rows/useRowHistory';
import { useRowTable } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { useFormatters } from '@/hooks/text/useFormatters';

import { listLatestOffers } from './answers';
import { PersonRow } from './PersonRow';

type Props = { footer: ReactElement; header: ReactElement; operation: Operation };

interface ListItem {
  element: ReactElement;
  id: string;
}

/** The operation's people and tasks. The server gives a field member only their own. */
export function ActivityList({ footer, header, operation }: Props): ReactElement {
  const { t } = useTranslation();
  const { compareNames } = useFormatters();
  const audience = useHasRole('dispatcher') ? 'dispatcher' : 'field';
  const membersById = useRowTable('members');
  const offers = listLatestOffers(useOperationEngagements(operation.id));
  const tasks = useOperationTasks(operation.id);
  const isStored = operation.seq !== UNSYNCED_SEQ;
  const historyBySection = {
    people: useRowHistory('engagements', { operation_id: operation.id }, isStored),
    tasks: useRowHistory('tasks', { operation_id: operation.id }, isStored),
  };

  function getMemberName({ member_id }: Engagement): string {
    return membersById[member_id]?.full_name ?? '';
  }

  function buildSection(section: 'people' | 'tasks', rows: ListItem[]): ListItem[] {
    const history = historyBySection[section];
    const items = [
      {
        element: <SectionTitle title={t(`operations.${section}.${audience}.title`)} />,
        id: section,
      },
      ...rows,
    ];
    if (isStored && history.hasMore) {
      items.push({ element: <HistoryFooter history={history} />, id: `${section}-history` });
    } else if (rows.length === 0) {
      const text =
        !isStored && section === 'people'
          ? t('operations.notPaged')
          : t(`operations.${section}.${audience}.empty`);
      items.push({ element: <AppText color="mutedText">{text}</AppText>, id: `${section}-empty` });
    }
    return items;
  }

  const personRows = offers
    .sort((a, b) => compareNames(getMemberName(a), getMemberName(b)))
    .map((offer) => ({ element: <PersonRow engagement={offer} />, id: offer.id }));
  const taskRows = tasks.map((task) => ({ element: <TaskCard task={task} />, id: task.id }));

  return (
    <VirtualList
      data={[...buildSection('people', personRows), ...buildSection('tasks', taskRows)]}
      ListFooterComponent={footer}
      ListHeaderComponent={header}
      renderItem={({ item }) => item.element}
    />
  );
}
