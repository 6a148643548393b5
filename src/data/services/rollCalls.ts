import type { RollCallAnswerInput, RollCallInput, RollCallWithAnswers } from '@domain/rollCalls';

import type { ApiClient } from '../apiClient';

export function postRollCall(api: ApiClient, data: RollCallInput): Promise<RollCallWithAnswers> {
  return api.sendRequest({ data, method: 'post', url: '/roll-calls' });
}

export function postRollCallAnswer(
  api: ApiClient,
  id: string,
  data: RollCallAnswerInput,
): Promise<RollCallWithAnswers> {
  return api.sendRequest({ data, method: 'post', url: `/roll-calls/${id}/answer` });
}
