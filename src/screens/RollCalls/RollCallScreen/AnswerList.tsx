import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNSYNCED_SEQ } from '@domain/fields';
import type { Operation } from '@domain/operations';
import { EmptyState } from '@/components/molecules/EmptyState';
import { VirtualList } from '@/components/molecules/VirtualList';
import type { RollCallSummary } from '@/hooks/rollCalls/useRollCalls';
import { useRowTable } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

import { AnswerCard } from './AnswerCard';
import { ANSWER_STATES, getAnswerState } from './answerStates';
import { RadioAnswerSheet } from './RadioAnswerSheet';
import { RollCallHeader } from './RollCallHeader';

type Props = { operation: Operation; rollCall: RollCallSummary };

export function AnswerList({ operation, rollCall }: Props): ReactElement {
  const { t } = useTranslation();
  const { compareNames } = useFormatters();
  const members = useRowTable('members');
  const [selectedId, setSelectedId] = useState<null | string>(null);
  const answers = rollCall.answers
    .map((answer) => ({
      ...answer,
      name: members[answer.member_id]?.full_name || t('common.formerMember'),
      rank: ANSWER_STATES.indexOf(getAnswerState(answer)),
    }))
    .sort((a, b) => a.rank - b.rank || compareNames(a.name, b.name));
  const selected = answers.find(({ id }) => id === selectedId);

  return (
    <>
      <VirtualList
        data={answers}
        ListEmptyComponent={
          rollCall.seq === UNSYNCED_SEQ ? null : (
            <EmptyState
              hint={t('rollCalls.audienceHint')}
              icon={Users}
              title={t('rollCalls.nobodyAsked')}
            />
          )
        }
        ListHeaderComponent={<RollCallHeader operation={operation} rollCall={rollCall} />}
        // The list must not scroll after a member whose answer moves them to its end.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <AnswerCard answer={item} name={item.name} onRecord={() => setSelectedId(item.id)} />
        )}
      />
      {selected && (
        <RadioAnswerSheet
          answer={selected}
          name={selected.name}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
