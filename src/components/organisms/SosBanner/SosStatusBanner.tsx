import type { ComponentProps, ReactElement } from 'react';

import type { Sos } from '@domain/sos';
import { Banner } from '@/components/molecules/Banner';
import { useSosSummary } from '@/hooks/sos/useSosSummary';

type Props = Pick<ComponentProps<typeof Banner>, 'action' | 'shape' | 'size'> & { sos: Sos };

export function SosStatusBanner({ sos, ...bannerProps }: Props): ReactElement {
  const { statusText, tone } = useSosSummary(sos);
  return <Banner {...bannerProps} message={statusText} tone={tone} />;
}
