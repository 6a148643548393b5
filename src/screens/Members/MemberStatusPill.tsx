import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberStatus } from '@domain/members';
import type { Tone } from '@/assets/theme/colors';
import { Pill } from '@/components/atoms/Pill';

type Props = { status: MemberStatus };

const TONE_BY_STATUS: Record<MemberStatus, Tone> = {
  active: 'success',
  pending: 'warning',
  rejected: 'neutral',
  suspended: 'danger',
};

export function MemberStatusPill({ status }: Props): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`labels.memberStatus.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
