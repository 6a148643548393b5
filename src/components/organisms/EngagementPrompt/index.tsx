import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import type { Offer } from '@/hooks/engagements/useOffers';
import { useSeenReceipt } from '@/hooks/engagements/useSeenReceipt';
import { useCommand } from '@/hooks/outbox/useCommand';

import { ConsentLine } from './ConsentLine';
import { DeclineSheet } from './DeclineSheet';
import { OfferDetails } from './OfferDetails';
import { OfferHeader } from './OfferHeader';

type Props = { offer: Offer; offerCount: number };

export function EngagementPrompt({ offer, offerCount }: Props): ReactElement {
  const { t } = useTranslation();
  const acceptOffer = useCommand('acceptOffer');
  const [isSaving, startSaving] = useTransition();
  const [isDeclining, setIsDeclining] = useState(false);
  useSeenReceipt(offer.engagement.id);
  if (isDeclining) {
    return <DeclineSheet offer={offer} onBack={() => setIsDeclining(false)} />;
  }

  const saveAcceptance = (): void => {
    startSaving(async () => {
      await acceptOffer(offer.engagement);
    });
  };

  return (
    <BottomSheet
      alwaysOnTop
      footer={
        <>
          <ConsentLine subjectKind={offer.task ? 'task' : 'operation'} />
          <Button
            label={t('offers.accept')}
            loading={isSaving}
            onPress={saveAcceptance}
            size="large"
          />
          <Button
            disabled={isSaving}
            label={t('offers.decline')}
            onPress={() => setIsDeclining(true)}
            size="large"
            variant="secondary"
          />
        </>
      }
      header={<OfferHeader offer={offer} offerCount={offerCount} />}
      title={offer.subject.title}
      visible
    >
      <OfferDetails offer={offer} />
    </BottomSheet>
  );
}
