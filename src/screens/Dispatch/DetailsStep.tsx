import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { FieldError } from '@/components/atoms/FieldError';
import { AppScreen } from '@/components/templates/AppScreen';

type Props = {
  /** Why the form cannot be submitted, whatever its values. */
  blockingError?: string;
  children: ReactNode;
  isSubmitting?: boolean;
  onSubmit: () => Promise<void>;
  /** Shown above the submit button. */
  secondaryAction?: ReactNode;
  submitLabel: string;
  title: string;
};

/** Requires a `FormProvider`. */
export function DetailsStep({
  blockingError,
  children,
  isSubmitting,
  onSubmit,
  secondaryAction,
  submitLabel,
  title,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormContext().formState;
  // The invalid field may be scrolled out of view.
  const validationError = Object.keys(errors).length > 0 ? t('dispatch.incomplete') : undefined;

  return (
    <AppScreen
      footer={
        <>
          <FieldError message={blockingError ?? validationError} />
          {secondaryAction}
          <Button
            disabled={blockingError !== undefined}
            label={submitLabel}
            loading={isSubmitting}
            onPress={() => void onSubmit()}
            size="large"
          />
        </>
      }
      title={title}
    >
      {children}
    </AppScreen>
  );
}
