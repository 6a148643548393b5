import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollCallAnswer } from '@domain/rollCalls';
import type { Tone } from '@/assets/theme/colors';
import { Avatar } from '@/components/atoms/Avatar';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

import { getAnswerState, type AnswerState } from './answerStates';
import { LastSeenLines } from './LastSeenLines';

type Props = { answer: RollCallAnswer; name: string; onRecord: () => void };

const TONE_BY_STATE: Record<AnswerState, Tone> = {
  missing: 'warning',
  needsHelp: 'danger',
  ok: 'success',
};

export function AnswerCard({ answer, name, onRecord }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const member = useRow('members', answer.member_id);
  const team = useRow('teams', member?.team_id);
  const recorder = useRow('members', answer.recorded_by);
  const isUnsent = useIsUnsent(answer.id);
  const state = getAnswerState(answer);
  const details = [
    team?.name,
    answer.answered_at && formatClockTime(answer.answered_at),
    answer.recorded_by &&
      t('rollCalls.radio.recordedBy', { name: recorder?.full_name ?? t('common.formerMember') }),
  ];

  return (
    <Card tone={state === 'ok' ? undefined : TONE_BY_STATE[state]}>
      <ListRow
        leading={<Avatar name={name} ringColor={team?.color} />}
        subtitle={details.filter(Boolean).join(' · ')}
        title={name}
        trailing={<Pill label={t(`rollCalls.states.${state}`)} tone={TONE_BY_STATE[state]} />}
      />
      {isUnsent && <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />}
      {state !== 'ok' && (
        <>
          <LastSeenLines memberId={answer.member_id} />
          <Button
            aria-label={`${t('rollCalls.radio.action')}: ${name}`}
            icon={Radio}
            label={t('rollCalls.radio.action')}
            onPress={onRecord}
            variant="secondary"
          />
        </>
      )}
    </Card>
  );
}
