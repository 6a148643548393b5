import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toRequestError, type FailureCode } from '@/data/requestError';

export interface FormSubmission {
  /** A failure that belongs to no field, such as "No connection". */
  formError: string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
}

/** Sends a form's values to the server. A failure keeps the values, and is shown at its field. */
export function useFormSubmission<Input extends FieldValues, Output>(
  { formState, handleSubmit, setError, trigger }: UseFormReturn<Input, unknown, Output>,
  sendValues: (values: Output) => Promise<void>,
  fieldByErrorCode: Partial<Record<FailureCode, FieldPath<Input>>>,
): FormSubmission {
  const { i18n, t } = useTranslation();
  const isRequestPending = useRef(false);
  const errorLanguage = useRef(i18n.language);
  const { errors, isSubmitted, isSubmitting } = formState;

  // Errors are stored as text, so a change of language needs a new validation.
  useEffect(() => {
    if (errorLanguage.current !== i18n.language && isSubmitted) {
      void trigger();
    }
    errorLanguage.current = i18n.language;
  }, [i18n.language, isSubmitted, trigger]);

  const submitValues = async (values: Output): Promise<void> => {
    try {
      await sendValues(values);
    } catch (error) {
      const { code } = toRequestError(error);
      setError(
        fieldByErrorCode[code] ?? 'root',
        { message: t(`errors.${code}`) },
        { shouldFocus: true },
      );
    }
  };

  const submitForm = (): void => {
    if (isRequestPending.current) {
      return;
    }
    isRequestPending.current = true;
    void handleSubmit(submitValues)().finally(() => {
      isRequestPending.current = false;
    });
  };

  return { formError: errors.root?.message, isSubmitting, submitForm };
}
