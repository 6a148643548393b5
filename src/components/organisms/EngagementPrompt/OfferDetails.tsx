import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { getTarget } from '@domain/geo';
import { AppText } from '@/components/atoms/AppText';
import { InfoLine } from '@/components/atoms/InfoLine';
import { TargetLine } from '@/components/molecules/TargetLine';
import { MiniMap } from '@/components/organisms/MiniMap';
import type { Offer } from '@/hooks/engagements/useOffers';

type Props = { offer: Offer };

const MAP_HEIGHT = 150;

export function OfferDetails({ offer: { operation, subject, task } }: Props): ReactElement {
  return (
    <>
      <TargetLine incident={subject} />
      {task?.description ? <AppText color="mutedText">{task.description}</AppText> : null}
      {task && operation && <InfoLine icon={Siren} text={operation.title} />}
      <MiniMap height={MAP_HEIGHT} target={getTarget(subject)} />
    </>
  );
}
