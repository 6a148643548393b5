import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_REASON_LENGTH, reasonSchema } from '@domain/members';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { FormTextField } from '@/components/molecules/FormTextField';
import type { Offer } from '@/hooks/engagements/useOffers';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { offer: Offer; onBack: () => void };

const declineFormSchema = z.object({ reason: reasonSchema });

export function DeclineSheet({ offer, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const declineOffer = useCommand('declineOffer');
  const { control, formState, handleSubmit } = useZodForm(declineFormSchema, { reason: '' });
  const submitForm = handleSubmit(({ reason }) => declineOffer(offer.engagement, reason));

  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <>
          <Button
            label={t('offers.decline')}
            loading={formState.isSubmitting}
            onPress={() => void submitForm()}
            size="large"
            variant="danger"
          />
          <Button label={t('common.back')} onPress={onBack} size="large" variant="secondary" />
        </>
      }
      title={t(offer.task ? 'offers.declineTask' : 'offers.declineOperation')}
      visible
    >
      <AppText color="mutedText">{offer.subject.title}</AppText>
      <FormTextField
        characterLimit={MAX_REASON_LENGTH}
        control={control}
        label={t('offers.reason')}
        name="reason"
      />
    </BottomSheet>
  );
}
