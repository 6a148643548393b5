import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { recipientsSchema } from '@domain/operations';
import { translateIssue } from '@translations/validationMessages';
import { Button } from '@/components/atoms/Button';
import { FieldError } from '@/components/atoms/FieldError';
import { RecipientPicker } from '@/components/organisms/RecipientPicker';
import { AppScreen } from '@/components/templates/AppScreen';

type Props = ComponentProps<typeof RecipientPicker> & {
  /** Why nobody can be paged, whatever the selection. */
  blockingError?: string;
  isSubmitting: boolean;
  /** Lets the dispatcher go on with nobody selected. */
  onSkip?: () => void;
  onSubmit: () => void;
  subtitle: string;
  title: string;
};

export function RecipientStep({
  blockingError,
  isSubmitting,
  mode,
  onSkip,
  onSubmit,
  selection,
  subtitle,
  target,
  title,
}: Props): ReactElement {
  const { t } = useTranslation();
  const count = selection.selectedMemberIds.size;
  const validation = recipientsSchema.safeParse(selection.recipients, {
    error: (issue) => translateIssue(t, issue),
  });
  // The submitted write itself can cause `blockingError` just before the screen closes.
  const error = isSubmitting ? undefined : (blockingError ?? validation.error?.issues[0]?.message);

  const button =
    count === 0 && onSkip ? (
      <Button
        label={t('dispatch.skip.action')}
        loading={isSubmitting}
        onPress={onSkip}
        size="large"
        variant="secondary"
      />
    ) : (
      <Button
        disabled={count === 0 || error !== undefined}
        icon={BellRing}
        label={count === 0 ? t('dispatch.selectionRequired') : t('dispatch.page', { count })}
        loading={isSubmitting}
        onPress={onSubmit}
        size="large"
      />
    );

  return (
    <AppScreen
      footer={
        <>
          <FieldError message={error} />
          {button}
        </>
      }
      scrollable={false}
      subtitle={subtitle}
      title={title}
    >
      <RecipientPicker mode={mode} selection={selection} target={target} />
    </AppScreen>
  );
}
