import {
  selectInboxAlerts,
  selectUnreadAlerts,
  type InboxAlert,
  type UnreadAlert,
} from '@/store/selectors/alerts';

import { useAppSelector } from '../runtime/useAppSelector';

export { isUnreadAlert, type InboxAlert, type UnreadAlert } from '@/store/selectors/alerts';

/** Newest first. */
export function useInboxAlerts(): readonly InboxAlert[] {
  return useAppSelector(selectInboxAlerts);
}

/** The alerts that the member has yet to acknowledge, newest first. */
export function useUnreadAlerts(): readonly UnreadAlert[] {
  return useAppSelector(selectUnreadAlerts);
}
