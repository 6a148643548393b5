import type { Control } from 'react-hook-form';

import { credentialsSchema, type Credentials } from '@domain/auth';
import { postLogin } from '@/data/services/auth';
import type { FormSubmission } from '@/hooks/forms/useFormSubmission';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';

import { useAuthSubmission } from './useAuthSubmission';
import { useServerField } from './useServerField';

interface SignInForm extends FormSubmission {
  control: Control<{ server: string } & Credentials>;
  /** Undefined if the address is fixed. */
  getTypedServer: () => string | undefined;
  isSessionExpired: boolean;
}

export function useSignInForm(): SignInForm {
  const serverField = useServerField();
  const form = useZodForm(credentialsSchema.extend({ server: serverField.schema }), {
    email: '',
    password: '',
    server: serverField.defaultValue,
  });
  return {
    ...useAuthSubmission(form, postLogin, { wrong_credentials: 'password' }),
    control: form.control,
    getTypedServer: () => (serverField.isEditable ? form.getValues('server') : undefined),
    isSessionExpired: useStoreSelector((state) => state.session.phase === 'expired'),
  };
}
