import {
  selectInboxAlerts,
  selectUnreadAlerts,
  type InboxAlert,
  type UnreadAlert,
} from '@/store/selectors/alerts';

import { useStoreSelector } from '../runtime/useStoreSelector';

export { isUnreadAlert, type InboxAlert, type UnreadAlert } from '@/store/selectors/alerts';

/** Newest first. */
export function useInboxAlerts(): readonly InboxAlert[] {
  return useStoreSelector(selectInboxAlerts);
}

/** The alerts that the member has yet to acknowledge, newest first. */
export function useUnreadAlerts(): readonly UnreadAlert[] {
  return useStoreSelector(selectUnreadAlerts);
}
