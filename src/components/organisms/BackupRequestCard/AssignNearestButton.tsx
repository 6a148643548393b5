import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildBackupTaskDetails, type BackupRequest } from '@domain/backupRequests';
import type { Suggestion } from '@domain/suggestions';
import type { Task } from '@domain/tasks';
import { Button } from '@/components/atoms/Button';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useNearestBackup } from '@/hooks/backup/useNearestBackup';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useSuggestionSummary } from '@/hooks/dispatch/useSuggestionSummary';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { request: BackupRequest; task: Task };

function OfferButton({
  request,
  suggestion,
  task,
}: Props & { suggestion: Suggestion }): ReactElement {
  const { t } = useTranslation();
  const { formatEta } = useFormatters();
  const offerTasks = useCommand('offerTasks');
  const member = useRow('members', suggestion.member_id);
  const summary = useSuggestionSummary(suggestion);
  const isDoubleTapWindow = useIsDoubleTapWindow(suggestion.member_id);
  // Nothing closes on saving: the offer replaces this button with the next member's.
  const { isSubmitting, submitOnce } = useSubmitOnce(() => undefined);

  function offerBackupTask(): void {
    const title = t('backup.taskTitle', { title: task.title });
    const details = buildBackupTaskDetails(request, task, title);
    void submitOnce(() => offerTasks(details, [suggestion.member_id]));
  }

  return (
    <>
      <InfoLine
        icon={Navigation}
        size="small"
        text={[member?.full_name, suggestion.busy && t('recipients.busy'), summary]
          .filter(Boolean)
          .join(' · ')}
      />
      <Button
        disabled={isDoubleTapWindow}
        label={t('backup.assignNearest', { eta: formatEta(suggestion) })}
        loading={isSubmitting}
        onPress={offerBackupTask}
      />
    </>
  );
}

/** For dispatchers only. Renders nothing without a suggestion, as when offline. */
export function AssignNearestButton({ request, task }: Props): null | ReactElement {
  const suggestion = useNearestBackup(request, task);
  return suggestion ? (
    <OfferButton
      key={`${request.id}:${suggestion.member_id}`}
      request={request}
      suggestion={suggestion}
      task={task}
    />
  ) : null;
}
