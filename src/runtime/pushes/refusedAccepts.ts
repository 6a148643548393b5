import type { i18n as I18n } from 'i18next';

import { getEngagementTarget } from '@domain/pushes';
import { toTimestamp } from '@domain/time';
import type { WritePayload } from '@/data/writes';
import { selectRow } from '@/store/selectors/rows';
import type { OutboxItem } from '@/store/slices/outbox';
import { watchSelector } from '@/store/watchSelector';

import type { SessionContext } from '../sessionContext';
import type { PushInbox } from './pushInbox';

/** The server does not know that the member set off on a queued Accept, so the device raises this stand-down. */
export function reportRefusedAccepts(
  { addCleanup, clock, store }: SessionContext,
  i18n: I18n,
  inbox: PushInbox,
): void {
  const reportRefusal = ({ id, payload, summary }: OutboxItem): void => {
    const { engagement, response } = payload as WritePayload<'respondToOffer'>;
    if (!response.accept) {
      return;
    }
    const offer = selectRow(store.getState(), 'engagements', engagement.id);
    const now = toTimestamp(clock.now());
    inbox
      .receivePush({
        body: i18n.t('pushes.standDown.accept_refused.body', { title: summary }),
        category: 'stand_down',
        // An unconfirmed stand-down outlasts its expiry, and confirming discards the Outbox item.
        expires_at: now,
        id,
        is_mandatory: true,
        is_urgent: true,
        sent_at: now,
        target: offer ? getEngagementTarget(offer) : null,
        title: i18n.t('pushes.standDown.accept_refused.title'),
        topic: `refused-accept:${id}`,
      })
      // If storing fails, the Outbox item raises the stand-down again after a restart.
      .catch(() => undefined);
  };

  addCleanup(
    watchSelector(
      store,
      (state) => state.outbox.items,
      (items) => {
        for (const item of items) {
          if (item.kind === 'respondToOffer' && item.state === 'refused') {
            reportRefusal(item);
          }
        }
      },
    ),
  );
}
