import type { Control } from 'react-hook-form';

import { registrationSchema, type Registration } from '@domain/auth';
import { postRegistration } from '@/data/services/auth';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useLocale } from '@/hooks/settings/useLocale';

import { useAuthSubmission, type AuthSubmission } from './useAuthSubmission';
import { useServerField } from './useServerField';

interface RegistrationForm extends AuthSubmission {
  control: Control<{ server: string } & Registration>;
}

export function useRegistrationForm(initialServer: string | undefined): RegistrationForm {
  const locale = useLocale();
  const serverField = useServerField();
  const form = useZodForm(registrationSchema.extend({ server: serverField.schema }), {
    email: '',
    full_name: '',
    organization_code: '',
    password: '',
    server: initialServer ?? serverField.defaultValue,
  });
  const submission = useAuthSubmission(
    form,
    (api, values) => postRegistration(api, { ...values, locale }),
    { email_taken: 'email', unknown_organization_code: 'organization_code' },
  );
  return { ...submission, control: form.control };
}
