import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollCall, RollCallAnswer } from '@domain/rollCalls';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Banner } from '@/components/molecules/Banner';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRollCallByline } from '@/hooks/rollCalls/useRollCallByline';
import { useRow } from '@/hooks/rows/useRows';

type Props = { answer: RollCallAnswer; onPostpone: () => void; rollCall: RollCall };

export function RollCallPrompt({ answer, onPostpone, rollCall }: Props): ReactElement {
  const { t } = useTranslation();
  const operation = useRow('operations', rollCall.operation_id);
  const byline = useRollCallByline(rollCall);
  const answerRollCall = useCommand('answerRollCall');
  // The stored answer unmounts the prompt.
  const { submitOnce } = useSubmitOnce(() => undefined);

  async function saveAnswer(ok: boolean): Promise<boolean> {
    const isSaved = await answerRollCall(answer, ok);
    // A device that cannot store the answer must not stay blocked by the prompt.
    if (!isSaved) {
      onPostpone();
    }
    return isSaved;
  }

  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <>
          {rollCall.alert_id !== null && (
            <Button
              label={t('rollCalls.prompt.postpone')}
              onPress={onPostpone}
              variant="secondary"
            />
          )}
          <Button
            label={t('rollCalls.prompt.ok')}
            onPress={() => void submitOnce(() => saveAnswer(true))}
            size="large"
          />
          <Button
            label={t('rollCalls.prompt.needHelp')}
            onPress={() => void submitOnce(() => saveAnswer(false))}
            size="large"
            variant="danger"
          />
        </>
      }
      header={<IconTile icon={ListChecks} size="large" tone="warning" />}
      title={t('rollCalls.prompt.title')}
      visible
    >
      {rollCall.alert_id !== null && (
        <Banner message={t('rollCalls.prompt.evacuationHint')} shape="rounded" tone="danger" />
      )}
      {operation && <AppText variant="bodyLarge">{operation.title}</AppText>}
      <InfoLine color="mutedText" icon={Clock} text={byline} />
      <AppText color="mutedText">{t('rollCalls.prompt.hint')}</AppText>
    </BottomSheet>
  );
}
