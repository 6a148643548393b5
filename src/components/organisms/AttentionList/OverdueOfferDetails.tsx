import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '@domain/time';
import { InfoLine } from '@/components/atoms/InfoLine';
import { useReceiptHistory } from '@/hooks/engagements/useReceiptHistory';
import type { OverdueGroup } from '@/hooks/engagements/useUnansweredOffers';
import { useNameListFormatter } from '@/hooks/members/useNameListFormatter';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { isUnsent: boolean; offers: OverdueGroup['offers'] };

const MAX_NAME_COUNT = 3;

export function OverdueOfferDetails({ isUnsent, offers }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const formatNames = useNameListFormatter();
  const nowMs = useNow(SECOND_MS);
  const [oldestOffer] = offers;
  const latestReceipt = useReceiptHistory(oldestOffer).at(-1);
  const memberIds = offers.map(({ member_id }) => member_id);
  const deliveredCount = offers.filter(({ delivered_at }) => delivered_at !== null).length;
  const receiptSummary =
    offers.length === 1
      ? latestReceipt
      : t('paging.deliveredCount', { deliveredCount, offerCount: offers.length });

  return (
    <>
      {offers.length > 1 && (
        <InfoLine
          color="mutedText"
          icon={Users}
          size="small"
          text={formatNames(memberIds, MAX_NAME_COUNT)}
        />
      )}
      {deliveredCount > 0 && receiptSummary !== undefined && (
        <InfoLine color="mutedText" icon={CheckCheck} size="small" text={receiptSummary} />
      )}
      {oldestOffer.paged_again_at !== null && (
        <InfoLine
          color="mutedText"
          icon={BellRing}
          size="small"
          text={t('paging.pagedAgain', {
            age: formatAge(nowMs - Date.parse(oldestOffer.paged_again_at)),
          })}
        />
      )}
      {isUnsent && <InfoLine color="warning" icon={Clock} size="small" text={t('common.unsent')} />}
    </>
  );
}
