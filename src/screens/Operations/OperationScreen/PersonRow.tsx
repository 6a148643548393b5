import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Engagement } from '@domain/engagements';
import type { Tone } from '@/assets/theme/colors';
import { Avatar } from '@/components/atoms/Avatar';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { useOfferProgress } from '@/hooks/engagements/useOfferProgress';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

import { getAnswer, type Answer } from './answers';

type Props = { engagement: Engagement };

const TONE_BY_ANSWER: Record<Answer, Tone> = {
  accepted: 'success',
  declined: 'danger',
  ended: 'neutral',
  left: 'neutral',
  offered: 'warning',
  took_part: 'success',
  unanswered: 'neutral',
};

export function PersonRow({ engagement }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const member = useRow('members', engagement.member_id);
  const team = useRow('teams', member?.team_id);
  const isUnsent = useIsUnsent(engagement.id);
  const offerProgress = useOfferProgress(engagement);
  const name = member?.full_name ?? t('common.formerMember');
  const answer = getAnswer(engagement);
  const isEnding = answer === 'left' || answer === 'took_part' || answer === 'unanswered';
  const changedAt = engagement.ended_at ?? engagement.responded_at ?? engagement.offered_at;

  return (
    <ListRow
      leading={<Avatar name={name} ringColor={team?.color} />}
      subtitle={[
        team?.name,
        isUnsent ? t('common.unsent') : (offerProgress ?? formatClockTime(changedAt)),
        engagement.decline_reason,
      ]
        .filter(Boolean)
        .join(' · ')}
      title={name}
      trailing={
        <Pill
          label={
            isEnding ? t(`operations.endings.${answer}`) : t(`labels.engagementState.${answer}`)
          }
          tone={TONE_BY_ANSWER[answer]}
        />
      }
    />
  );
}
