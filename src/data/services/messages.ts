import type { Page } from '@domain/fields';
import type { Message, MessageInput, MessageQuery, ReadMarker } from '@domain/messages';

import type { ApiClient } from '../apiClient';

export function fetchMessagePage(
  api: ApiClient,
  channelId: string,
  params: MessageQuery,
): Promise<Page<Message>> {
  return api.sendRequest({ params, url: `/channels/${channelId}/messages` });
}

export function postMessage(
  api: ApiClient,
  { channel_id, ...data }: MessageInput,
): Promise<Message> {
  return api.sendRequest({ data, method: 'post', url: `/channels/${channel_id}/messages` });
}

export function postReadMarker(api: ApiClient, messageId: string): Promise<ReadMarker> {
  return api.sendRequest({ data: { message_id: messageId }, method: 'post', url: '/read-markers' });
}
