import type { Push, PushCategory } from '@domain/pushes';
import { MINUTE_MS, toTimestamp } from '@domain/time';
import type { Runtime } from '@/runtime/types';

import type { FrameLink } from './frameLink';
import type { LocalPushGateway } from './localPushGateway';

function buildSamplePush({ clock, i18n }: Runtime, category: PushCategory): Push {
  return {
    body: i18n.language === 'tr' ? 'Bu bir deneme bildirimidir.' : 'This is a sample notification.',
    category,
    expires_at: toTimestamp(clock.now() + MINUTE_MS),
    id: crypto.randomUUID(),
    is_mandatory: category === 'stand_down',
    // A sample assignment has no offer to prompt for, so it shows as a toast.
    is_urgent: category === 'stand_down' || category === 'dispatch',
    sent_at: toTimestamp(clock.now()),
    target: null,
    title: i18n.t(`notifications.categories.${category}`),
    topic: `sample:${category}`,
  };
}

/** Emits the sample push that the page asks for. */
export function followPushRequests(
  link: FrameLink,
  runtime: Runtime,
  gateway: LocalPushGateway,
): void {
  link.watchField('pushCategory', () => {
    const { pushCategory } = link.getState();
    if (pushCategory !== null) {
      link.reportState({ pushCategory: null });
      void gateway.emitPush(buildSamplePush(runtime, pushCategory));
    }
  });
}
