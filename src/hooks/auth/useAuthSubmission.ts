import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SessionGrant } from '@domain/auth';
import { createApiClient, type ApiClient } from '@/data/apiClient';
import { toRequestError, type FailureCode } from '@/data/requestError';
import { useRuntime } from '@/hooks/runtime/useRuntime';

export interface AuthSubmission {
  /** A failure that belongs to no field, such as "No connection". */
  formError: string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
}

/** Exchanges a form's values for a session. A failure keeps the values, and is shown at its field. */
export function useAuthSubmission<Input extends FieldValues, Output extends { server: string }>(
  { formState, handleSubmit, setError, trigger }: UseFormReturn<Input, unknown, Output>,
  requestGrant: (api: ApiClient, values: Omit<Output, 'server'>) => Promise<SessionGrant>,
  fieldByErrorCode: Partial<Record<FailureCode, FieldPath<Input>>>,
): AuthSubmission {
  const { i18n, t } = useTranslation();
  const { sessions } = useRuntime();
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

  const startSession = async ({ server, ...values }: Output): Promise<void> => {
    try {
      await sessions.signIn(server, await requestGrant(createApiClient(server), values));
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
    void handleSubmit(startSession)().finally(() => {
      isRequestPending.current = false;
    });
  };

  return { formError: errors.root?.message, isSubmitting, submitForm };
}
