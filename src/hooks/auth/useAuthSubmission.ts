import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { SessionGrant } from '@domain/auth';
import { createApiClient, type ApiClient } from '@/data/apiClient';
import type { FailureCode } from '@/data/requestError';
import { useFormSubmission, type FormSubmission } from '@/hooks/forms/useFormSubmission';
import { useRuntime } from '@/hooks/runtime/useRuntime';

/** Exchanges a form's values for a session. */
export function useAuthSubmission<Input extends FieldValues, Output extends { server: string }>(
  form: UseFormReturn<Input, unknown, Output>,
  requestGrant: (api: ApiClient, values: Omit<Output, 'server'>) => Promise<SessionGrant>,
  fieldByErrorCode: Partial<Record<FailureCode, FieldPath<Input>>>,
): FormSubmission {
  const { sessions } = useRuntime();
  const startSession = async ({ server, ...values }: Output): Promise<void> => {
    await sessions.signIn(server, await requestGrant(createApiClient(server), values));
  };
  return useFormSubmission(form, startSession, fieldByErrorCode);
}
