import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUR_MS, MINUTE_MS } from '@domain/time';
import { Banner } from '@/components/molecules/Banner';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useUnsentItems } from '@/hooks/outbox/useUnsentItems';
import { useConnection } from '@/hooks/session/useConnection';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = {
  /** False on the screen that the actions open. */
  hasActions?: boolean;
};

/** Beyond this age, a clock time alone could be mistaken for today's. */
const MAX_CLOCK_TIME_AGE_MS = 12 * HOUR_MS;

/** Says when the screen may be out of date, and when something has not been sent. */
export function ConnectionBanner({ hasActions = true }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDateTime } = useFormatters();
  const navigation = useAppNavigation();
  const { lastSyncAt, status } = useConnection();
  const nowMs = useNow(MINUTE_MS);
  const items = useUnsentItems();
  const waitingItems = items.filter(({ state }) => state === 'waiting');
  const undecidedCount = items.length - waitingItems.length;

  const openUnsentItems = (): void => {
    navigation.navigate('UnsentItems');
  };
  const waitingAction =
    hasActions && waitingItems.length > 0
      ? {
          label: t('connection.waiting', { itemCount: waitingItems.length }),
          onPress: openUnsentItems,
        }
      : undefined;
  const isSyncRecent =
    lastSyncAt !== null && nowMs - Date.parse(lastSyncAt) < MAX_CLOCK_TIME_AGE_MS;
  const time =
    lastSyncAt && (isSyncRecent ? formatClockTime(lastSyncAt) : formatDateTime(lastSyncAt));

  return (
    <>
      {status === 'offline' && (
        <Banner
          action={waitingAction}
          icon={CloudOff}
          message={time ? t('connection.offline', { time }) : t('connection.offlineWithoutSync')}
          shape="strip"
          size="small"
          tone="warning"
        />
      )}
      {status === 'connecting' && time !== null && (
        <Banner
          action={waitingAction}
          icon={RefreshCw}
          message={t('connection.connecting', { time })}
          shape="strip"
          size="small"
          tone="neutral"
        />
      )}
      {status === 'online' && waitingItems.some(({ attempts }) => attempts > 0) && (
        <Banner
          action={waitingAction}
          icon={Clock}
          message={t('connection.sendingDelayed')}
          shape="strip"
          size="small"
          tone="warning"
        />
      )}
      {undecidedCount > 0 && (
        <Banner
          action={
            hasActions ? { label: t('connection.review'), onPress: openUnsentItems } : undefined
          }
          message={t('connection.needsDecision', { count: undecidedCount })}
          shape="strip"
          size="small"
          tone="danger"
        />
      )}
    </>
  );
}
