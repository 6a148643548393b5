import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layerPatchSchema } from '@domain/layers';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { FormTextField } from '@/components/molecules/FormTextField';
import { useCloseGuard } from '@/hooks/forms/useCloseGuard';
import { useZodForm } from '@/hooks/forms/useZodForm';

type Props = {
  children?: ReactNode;
  errorMessage: string | undefined;
  initialName: string;
  isPending: boolean;
  onClose: () => void;
  onSubmit: (name: string) => Promise<void>;
  submitLabel: string;
  title: string;
};

export function NameSheet({
  children,
  errorMessage,
  initialName,
  isPending,
  onClose,
  onSubmit,
  submitLabel,
  title,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(layerPatchSchema, { name: initialName });
  const guard = useCloseGuard(formState.isDirty);
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <BottomSheet
      footer={
        <>
          {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
          <Button
            label={submitLabel}
            loading={isPending}
            onPress={() => void submitForm()}
            size="large"
          />
        </>
      }
      onClose={() => guard.requestExit(onClose)}
      title={title}
      visible
    >
      <FormTextField
        control={control}
        label={t('layers.name')}
        name="name"
        onSubmitEditing={() => void submitForm()}
      />
      {children}
      <DiscardSheet guard={guard} />
    </BottomSheet>
  );
}
