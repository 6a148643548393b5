import { randomUUID } from 'node:crypto';

import { startTestServer } from '../testServer';
import { PLACEHOLDER_FACTORIES } from './placeholders';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** A test server that keeps the e-mails it sends in `mails`. */
export async function startAccessServer(overrides = {}) {
  const mails = [];
  const mailer = {
    sendMail: (mail) => Promise.resolve(mails.push(mail)),
    verifyConnection: () => Promise.resolve(),
  };
  return Object.assign(await startTestServer({ mailer, ...overrides }), { mails });
}

/** Converts a table row's request, such as `GET /tasks/{task}?a=b`, to `GET /tasks/:id`. */
export function getRouteKey(request: string) {
  return request.split('?')[0].replaceAll(PLACEHOLDER_PATTERN, ':id');
}

/** Two new organizations with one client per actor. */
export async function createAccessFixture(server) {
  const [organization, foreignOrganization] = await Promise.all([
    server.createOrganization(),
    server.createOrganization(),
  ]);
  const actors = {
    admin: await organization.addMember({ role: 'admin' }),
    anonymous: server.anonymous,
    colleague: await organization.addMember(),
    dispatcher: await organization.addMember({ role: 'dispatcher' }),
    foreignAdmin: await foreignOrganization.addMember({ role: 'admin' }),
    owner: await organization.addMember(),
    pending: await organization.addMember({ role: 'admin', status: 'pending' }),
    rejected: await organization.addMember({ role: 'admin', status: 'rejected' }),
    suspended: await organization.addMember({ role: 'admin', status: 'suspended' }),
  };

  const values = {};
  const getValue = async (name) =>
    (values[name] ??= await PLACEHOLDER_FACTORIES[name]({
      ...actors,
      founder: organization.admin,
      getValue,
      organization,
      server,
    }));
  const formatPlaceholder = (placeholder, name) => {
    const value = { ...values, now: server.clock.getTimestamp(), uuid: randomUUID() }[name];
    return value?.id ?? value ?? placeholder;
  };

  const fillPlaceholders = async (text: string) => {
    for (const [, name] of text.matchAll(PLACEHOLDER_PATTERN)) {
      if (name in PLACEHOLDER_FACTORIES) {
        await getValue(name);
      }
    }
    return text.replaceAll(PLACEHOLDER_PATTERN, formatPlaceholder);
  };

  return {
    actors,
    /** Creates the rows that a table row names. `body` is JSON text, bytes or undefined. */
    buildRequest: async (request, bodyTemplate) => {
      const [method, path] = (await fillPlaceholders(request)).split(' ');
      const json = JSON.stringify(bodyTemplate);
      const body = await (json === undefined ? bodyTemplate?.() : fillPlaceholders(json));
      return { body, method, path };
    },
    foreignOrganization,
    getValue,
    organization,
  };
}

/** A fixture that already has the rows of every placeholder. */
export async function createPopulatedFixture(server) {
  const fixture = await createAccessFixture(server);
  for (const name of Object.keys(PLACEHOLDER_FACTORIES)) {
    await fixture.getValue(name);
  }
  return fixture;
}

export async function sendRawRequest(server, { token }, { body, headers = {}, method, path }) {
  const response = await fetch(server.url + path, {
    body,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    method,
  });
  const mediaType = response.headers.get('Content-Type')?.split(';')[0];
  return { mediaType, status: response.status, text: await response.text() };
}
