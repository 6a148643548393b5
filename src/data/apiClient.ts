import axios, { AxiosHeaders, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { API_REPLY_HEADER } from '@domain/apiReplies';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorBody } from '@domain/errors';
import { SECOND_MS } from '@domain/time';

import { RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export interface ApiRequest extends AxiosRequestConfig {
  headers?: Record<string, string>;
  url: string;
}

export interface ApiClient {
  /** Resolves with the reply's body, or rejects with a `RequestError`. */
  sendRequest: <Reply>(request: ApiRequest) => Promise<Reply>;
}

/** A reply that is not our API's, such as a captive portal's page or JSON, counts as no reply. */
function findResponseError({
  config,
  data,
  headers,
  status,
}: AxiosResponse<unknown>): null | RequestError {
  const isApiReply =
    headers instanceof AxiosHeaders && headers.has(API_REPLY_HEADER) && typeof data === 'object';
  if (status >= 200 && status < 300) {
    const hasExpectedBody = config.responseType !== undefined || isApiReply;
    return hasExpectedBody ? null : new RequestError('no_connection');
  }
  const error = (data as null | Partial<ErrorBody>)?.error;
  return isApiReply && error && error.code in HTTP_STATUS_BY_ERROR_CODE
    ? new RequestError(error.code, status, error.field)
    : new RequestError('no_connection');
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  return {
    sendRequest: async <Reply>(request: ApiRequest): Promise<Reply> => {
      const response = await http.request<Reply>(request).catch(() => null);
      const error = response ? findResponseError(response) : new RequestError('no_connection');
      if (error) {
        throw error;
      }
      return response?.data as Reply;
    },
  };
}

/** A client whose every request also has these headers and this abort signal. */
export function withRequestOptions(
  api: ApiClient,
  { headers, signal }: Pick<ApiRequest, 'headers' | 'signal'>,
): ApiClient {
  return {
    sendRequest: (request) =>
      api.sendRequest({
        ...request,
        headers: { ...headers, ...request.headers },
        signal: request.signal ?? signal,
      }),
  };
}
