import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoLine } from '@/components/atoms/InfoLine';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';

type Props = { subjectKind: 'operation' | 'task' };

export function ConsentLine({ subjectKind }: Props): ReactElement {
  const { t } = useTranslation();
  return useCurrentMember()?.sharing_enabled ? (
    <InfoLine
      color="mutedText"
      icon={ShieldCheck}
      iconColor="success"
      text={t(`offers.consent.${subjectKind}`)}
    />
  ) : (
    <InfoLine color="warning" icon={MapPinOff} text={t('offers.consent.switchedOff')} />
  );
}
