import type { Engagement } from './engagements';
import type { Timestamp } from './fields';
import { TEST_PAGE_TOPIC } from './testPage';

/** `dispatch` is what dispatchers must act on, such as backup requests and unanswered offers. */
export const PUSH_CATEGORIES = [
  'assignment',
  'stand_down',
  'dispatch',
  'message',
  'alert',
  'account',
] as const;

export type PushCategory = (typeof PUSH_CATEGORIES)[number];

/** The screen that a tap opens. */
export type PushTarget =
  | { params?: undefined; screen: 'Alerts' | 'NeedsYou' }
  | { params: { channelId: string }; screen: 'Channel' }
  | { params: { operationId: string }; screen: 'Operation' }
  | { params: { taskId: string }; screen: 'Task' };

export interface PushText {
  body: string;
  title: string;
}

export interface Push extends PushText {
  category: PushCategory;
  expires_at: Timestamp;
  id: string;
  /** No notification switch mutes it. */
  is_mandatory: boolean;
  /** Rings even while the app is in the foreground. */
  is_urgent: boolean;
  sent_at: Timestamp;
  target: null | PushTarget;
  /** A push replaces the previous one with the same topic, and a withdrawal names the topic. */
  topic: string;
}

const OFFER_TOPIC_PREFIX = 'offer:';

export function getOfferTopic(engagementId: string): string {
  return OFFER_TOPIC_PREFIX + engagementId;
}

export function isOfferTopic(topic: string): boolean {
  return topic.startsWith(OFFER_TOPIC_PREFIX);
}

export function getEngagementTarget({
  operation_id,
  task_id,
}: Pick<Engagement, 'operation_id' | 'task_id'>): null | PushTarget {
  if (task_id !== null) {
    return { params: { taskId: task_id }, screen: 'Task' };
  }
  return operation_id === null
    ? null
    : { params: { operationId: operation_id }, screen: 'Operation' };
}

export function isPushMuted(push: Push, mutedCategories: readonly PushCategory[]): boolean {
  return !push.is_mandatory && mutedCategories.includes(push.category);
}

/** True if the event covers the screen by itself, as offers, stand-downs and critical alerts do. */
export function hasOwnPrompt({ category, is_urgent, topic }: Push): boolean {
  return is_urgent && category !== 'dispatch' && topic !== TEST_PAGE_TOPIC;
}
