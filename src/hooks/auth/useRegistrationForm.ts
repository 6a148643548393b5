import { useEffect } from 'react';
import type { Control } from 'react-hook-form';

import { registrationSchema, type Registration } from '@domain/auth';
import { postRegistration } from '@/data/services/auth';
import type { FormSubmission } from '@/hooks/forms/useFormSubmission';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useLocale } from '@/hooks/settings/useLocale';
import type { ScreenParams } from '@/types/navigation';

import { useAuthSubmission } from './useAuthSubmission';
import { useServerField } from './useServerField';

interface RegistrationForm extends FormSubmission {
  control: Control<{ server: string } & Registration>;
}

export function useRegistrationForm({
  code,
  server,
}: ScreenParams['Register'] = {}): RegistrationForm {
  const locale = useLocale();
  const serverField = useServerField();
  const form = useZodForm(registrationSchema.extend({ server: serverField.schema }), {
    email: '',
    full_name: '',
    organization_code: code ?? '',
    password: '',
    server: server ?? serverField.defaultValue,
  });
  const { setValue } = form;
  // An invite link can also be opened while the form is already showing.
  useEffect(() => {
    if (code !== undefined) {
      setValue('organization_code', code);
    }
    if (server !== undefined) {
      setValue('server', server);
    }
  }, [code, server, setValue]);
  const submission = useAuthSubmission(
    form,
    (api, values) => postRegistration(api, { ...values, locale }),
    { email_taken: 'email', unknown_organization_code: 'organization_code' },
  );
  return { ...submission, control: form.control };
}
