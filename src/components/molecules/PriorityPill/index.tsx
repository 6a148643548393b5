import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Priority } from '@domain/incidents';
import type { Tone } from '@/assets/theme/colors';
import { Pill } from '@/components/atoms/Pill';

type Props = {
  priority: Priority;
};

const TONE_BY_PRIORITY: Record<Priority, Tone> = { 1: 'danger', 2: 'warning', 3: 'neutral' };

export function PriorityPill({ priority }: Props): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t('labels.priority', { priority })} tone={TONE_BY_PRIORITY[priority]} />;
}
