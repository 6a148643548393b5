import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '@domain/tasks';
import type { Tone } from '@/assets/theme/colors';
import { Pill } from '@/components/atoms/Pill';

type Props = {
  status: TaskStatus;
};

const TONE_BY_STATUS: Record<TaskStatus, Tone> = {
  accepted: 'accent',
  cancelled: 'neutral',
  completed: 'neutral',
  declined: 'danger',
  en_route: 'accent',
  offered: 'warning',
  on_scene: 'success',
};

export function TaskStatusPill({ status }: Props): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`labels.taskStatus.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
