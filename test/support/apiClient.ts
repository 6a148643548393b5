import { randomUUID } from 'node:crypto';

export const TARGET = { target_lat: 57.7005, target_lng: 11.9705 };
export const START = { lat: 57.6935, lng: 11.956 };

/** Calls the public API with one session. Every call resolves with `{ status, body }`. */
export function createApiClient(baseUrl, token?) {
  const sendRequest = async (method, path, body?, headers = {}) => {
    const response = await fetch(baseUrl + path, {
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      method,
    });
    return { body: JSON.parse(await response.text()), status: response.status };
  };
  return {
    delete: (path, body?, headers?) => sendRequest('DELETE', path, body, headers),
    get: (path) => sendRequest('GET', path),
    /** Follows `next` and returns the items of every page. */
    listItems: async (path) => {
      const items = [];
      const separator = path.includes('?') ? '&' : '?';
      let page = getSuccessBody(await sendRequest('GET', path));
      items.push(...page.items);
      while (page.next !== null) {
        page = getSuccessBody(
          await sendRequest('GET', `${path}${separator}after=${encodeURIComponent(page.next)}`),
        );
        items.push(...page.items);
      }
      return items;
    },
    patch: (path, body?, headers?) => sendRequest('PATCH', path, body, headers),
    post: (path, body?, headers?) => sendRequest('POST', path, body, headers),
    put: (path, body?, headers?) => sendRequest('PUT', path, body, headers),
    sendRequest,
    token,
  };
}

/** For setup steps: returns the body, or throws if the call failed. */
export function getSuccessBody({ body, status }) {
  if (status >= 300) {
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export function buildOperationInput(overrides = {}) {
  return {
    id: randomUUID(),
    priority: 1,
    title: 'Warehouse fire',
    type: 'fire',
    ...TARGET,
    ...overrides,
  };
}

export function buildTaskInput(assignee, overrides = {}) {
  return buildOperationInput({ assignee_id: assignee.id, title: 'Water supply', ...overrides });
}
