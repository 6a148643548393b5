import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';

import { Icon } from '@/components/atoms/Icon';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRowDetail } from '@/hooks/rows/useRowDetail';
import { useRow } from '@/hooks/rows/useRows';

type Props = { label: string; taskId: string };

export function LinkedTaskRow({ label, taskId }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { row: task } = useRowDetail('tasks', taskId);
  const assignee = useRow('members', task?.assignee_id);
  return (
    <ListRow
      leading={<Icon color="accent" icon={ArrowRightLeft} />}
      onPress={() => navigation.push('Task', { taskId })}
      subtitle={assignee?.full_name}
      title={label}
    />
  );
}
