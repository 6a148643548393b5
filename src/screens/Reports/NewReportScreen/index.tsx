import Send from 'lucide-react-native/icons/send';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MAX_REPORT_LENGTH, reportBodySchema } from '@domain/reports';
import { translateIssue } from '@translations/validationMessages';
import { Button } from '@/components/atoms/Button';
import { TextField } from '@/components/molecules/TextField';
import { OperationPicker } from '@/components/organisms/OperationPicker';
import { AppScreen } from '@/components/templates/AppScreen';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useClosedOperations, useOpenOperations } from '@/hooks/operations/useOperations';
import { useCommand } from '@/hooks/outbox/useCommand';
import { usePhotoPicker } from '@/hooks/reports/usePhotoPicker';
import {
  useDiscardEmptyDraftOnUnmount,
  useHasReportDraft,
  useReportDraft,
} from '@/hooks/reports/useReportDraft';

import { DiscardDraftButton } from './DiscardDraftButton';
import { PhotosField } from './PhotosField';
import { PositionField } from './PositionField';

/** Reports are often written back at the station, after the operation has closed. */
const CLOSED_OPERATION_OPTION_COUNT = 5;

export function NewReportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { body, operation, updateDraft } = useReportDraft();
  const hasDraft = useHasReportDraft();
  const picker = usePhotoPicker();
  const operations = [
    ...useOpenOperations(),
    ...useClosedOperations().slice(0, CLOSED_OPERATION_OPTION_COUNT),
  ];
  const submitDraft = useCommand('submitReportDraft');
  const { isSubmitting, submitOnce } = useSubmitOnce(() => navigation.goBack());
  const bodyInput = useRef<TextInput>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { error } = reportBodySchema.safeParse(body, {
    error: (issue) => translateIssue(t, issue),
  });
  useDiscardEmptyDraftOnUnmount();

  function submitReport(): void {
    setIsErrorShown(error !== undefined);
    if (error) {
      bodyInput.current?.focus();
    } else {
      void submitOnce(async () => (await updateDraft()) && submitDraft());
    }
  }

  return (
    <AppScreen
      footer={
        <Button
          disabled={picker.pendingOrigin !== null}
          icon={Send}
          label={t('reports.send')}
          loading={isSubmitting}
          onPress={submitReport}
          size="large"
        />
      }
      headerActions={hasDraft && <DiscardDraftButton />}
      title={t('reports.new')}
    >
      <OperationPicker
        onSelect={(selected) => void updateDraft({ operationId: selected?.id ?? null })}
        operations={operations}
        selected={operation}
      />
      <TextField
        characterLimit={MAX_REPORT_LENGTH}
        error={isErrorShown ? error?.issues[0]?.message : undefined}
        label={t('reports.bodyLabel')}
        multiline
        onChangeText={(text) => void updateDraft({ body: text })}
        placeholder={t('reports.bodyPlaceholder')}
        ref={bodyInput}
        value={body}
      />
      <PhotosField picker={picker} />
      <PositionField />
    </AppScreen>
  );
}
