import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollCallAnswer } from '@domain/rollCalls';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { answer: RollCallAnswer; name: string; onClose: () => void };

export function RadioAnswerSheet({ answer, name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const answerRollCall = useCommand('answerRollCall');
  const { submitOnce } = useSubmitOnce(onClose);

  return (
    <BottomSheet
      footer={
        <>
          <Button
            label={t('rollCalls.radio.ok')}
            onPress={() => void submitOnce(() => answerRollCall(answer, true))}
            size="large"
          />
          <Button
            label={t('rollCalls.states.needsHelp')}
            onPress={() => void submitOnce(() => answerRollCall(answer, false))}
            size="large"
            variant="danger"
          />
        </>
      }
      onClose={onClose}
      title={t('rollCalls.radio.title', { name })}
      visible
    >
      <AppText color="mutedText">{t('rollCalls.radio.hint')}</AppText>
    </BottomSheet>
  );
}
