import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_REASON_LENGTH, reasonSchema, type Member } from '@domain/members';
import { FieldError } from '@/components/atoms/FieldError';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { FormTextField } from '@/components/molecules/FormTextField';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useMemberUpdate } from '@/hooks/members/useMemberUpdate';

type Props = { member: Member; onClose: () => void; status: 'rejected' | 'suspended' };

const formSchema = z.object({ reason: reasonSchema });

export function DeactivationSheet({ member, onClose, status }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(formSchema, { reason: '' });
  const { errorMessage, isPending, submitWrite } = useMemberUpdate(member.id);
  const name = member.full_name;

  const submitForm = handleSubmit(async ({ reason }) => {
    if (await submitWrite({ reason, status }, t(`members.${status}.done`, { name }))) {
      onClose();
    }
  });

  return (
    <ConfirmSheet
      confirmLabel={t(`members.${status}.action`)}
      loading={isPending}
      message={t(`members.${status}.message`)}
      onClose={onClose}
      onConfirm={() => void submitForm()}
      title={t(`members.${status}.title`, { name })}
      visible
    >
      <FormTextField
        characterLimit={MAX_REASON_LENGTH}
        control={control}
        hint={t('members.reasonHint')}
        label={t('members.reason')}
        multiline
        name="reason"
      />
      <FieldError message={errorMessage} />
    </ConfirmSheet>
  );
}
