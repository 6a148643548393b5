import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { codeRequestSchema, codeSignInSchema, type CodeSignIn } from '@domain/auth';
import { createApiClient } from '@/data/apiClient';
import { postCodeLogin, postCodeRequest } from '@/data/services/auth';
import { useFormSubmission, type FormSubmission } from '@/hooks/forms/useFormSubmission';
import { useZodForm } from '@/hooks/forms/useZodForm';

import { useAuthSubmission } from './useAuthSubmission';
import { useServerField } from './useServerField';

export type CodeRecipient = { email: string; server: string };

export function useCodeRequestForm(
  initialValues: Partial<CodeRecipient>,
  onRequested: (recipient: CodeRecipient) => void,
): { control: Control<CodeRecipient> } & FormSubmission {
  const serverField = useServerField();
  const form = useZodForm(codeRequestSchema.extend({ server: serverField.schema }), {
    email: initialValues.email ?? '',
    server: initialValues.server ?? serverField.defaultValue,
  });
  const requestCode = async ({ email, server }: CodeRecipient): Promise<void> => {
    await postCodeRequest(createApiClient(server), email);
    onRequested({ email, server });
  };
  return { ...useFormSubmission(form, requestCode, {}), control: form.control };
}

export function useCodeSignInForm(
  recipient: CodeRecipient,
): { control: Control<CodeRecipient & CodeSignIn> } & FormSubmission {
  const form = useZodForm(codeSignInSchema.extend({ server: z.string() }), {
    ...recipient,
    code: '',
    new_password: '',
  });
  return {
    ...useAuthSubmission(form, postCodeLogin, { wrong_sign_in_code: 'code' }),
    control: form.control,
  };
}
