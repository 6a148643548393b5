import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { passwordChangeSchema, type PasswordChange } from '@domain/auth';
import { postPassword } from '@/data/services/profile';
import { useFormSubmission, type FormSubmission } from '@/hooks/forms/useFormSubmission';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { displayToast } from '@/hooks/toasts/displayToast';

export function usePasswordForm(
  onChanged: () => void,
): { control: Control<PasswordChange> } & FormSubmission {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const form = useZodForm(passwordChangeSchema, { current_password: '', new_password: '' });
  const changePassword = async (values: PasswordChange): Promise<void> => {
    await postPassword(sessions.getSession().api, values);
    displayToast({ message: t('account.password.changed'), tone: 'success' });
    onChanged();
  };
  return {
    ...useFormSubmission(form, changePassword, { wrong_password: 'current_password' }),
    control: form.control,
  };
}
