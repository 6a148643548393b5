import { buildOperationInput, START } from '../apiClient';
import { HYDRANT_CSV } from '../layers';
import { buildMarkerInput } from '../mapFeatures';
import { createJpeg } from '../reports';
import { PASSWORD } from '../testServer';
import {
  ADMINS,
  ANY_ADMIN,
  ANY_DISPATCHER,
  ANY_MEMBER,
  DISPATCHERS,
  expectCreated,
  MEMBERS,
  OWNER,
  OWNER_AND_DISPATCHERS,
  PUBLIC,
  SIGNED_IN,
  type Policy,
} from './policies';

const id = '{uuid}';
const OPERATION = buildOperationInput({ id });
const MESSAGE = { body: 'Wind is turning west', client_created_at: '{now}', id };
const FIX = { ...START, accuracy_m: 8, engagement_id: '{engagement}', recorded_at: '{now}' };
const REGISTRATION = {
  email: '{uuid}@example.org',
  full_name: 'Elif Kaya',
  organization_code: '{joinCode}',
  password: PASSWORD,
};
const CODE_SIGN_IN = { code: '{signInCode}', email: '{email}', new_password: PASSWORD };

/**
 * Every route and socket event needs a row: a valid request, who may make it, and its body (JSON,
 * or a function that returns bytes). `{uuid}` is a new id, `{now}` the time, and placeholders.ts
 * defines the other names. The bad-input test mutates the same requests.
 */
export const ACCESS_TABLE: [request: string, policy: Policy, body?: unknown][] = [
  ['EVENT fix:pause', SIGNED_IN],
  ['EVENT fix:resume', SIGNED_IN],
  ['EVENT message:send', OWNER_AND_DISPATCHERS, { ...MESSAGE, channel_id: '{channel}' }],
  ['EVENT push:register', SIGNED_IN, id],

  ['GET /health', PUBLIC],
  ['GET /config', ANY_MEMBER],
  ['GET /sync', ANY_MEMBER],

  ['POST /auth/register', expectCreated(PUBLIC), REGISTRATION],
  ['POST /auth/login', PUBLIC, { email: '{email}', password: PASSWORD }],
  ['POST /auth/logout', SIGNED_IN],
  ['POST /auth/code', PUBLIC, { email: '{email}' }],
  ['POST /auth/code/login', PUBLIC, CODE_SIGN_IN],
  ['GET /me', SIGNED_IN],
  ['PATCH /me', SIGNED_IN, { locale: 'tr' }],
  ['DELETE /me', SIGNED_IN],
  ['POST /me/password', SIGNED_IN, { current_password: PASSWORD, new_password: PASSWORD }],
  ['POST /me/test-page', ANY_MEMBER, {}],

  ['PATCH /organization', ANY_ADMIN, { name: 'Harbour Rescue' }],
  ['GET /organization/address', ANY_ADMIN],
  ['POST /organization/join-code', ANY_ADMIN],
  ['GET /members', ANY_MEMBER],
  ['GET /members/{owner}', MEMBERS],
  ['PATCH /members/{owner}', ADMINS, { role: 'admin' }],
  ['GET /teams', ANY_MEMBER],
  ['GET /teams/{team}', MEMBERS],
  ['POST /teams', expectCreated(ANY_ADMIN), { color: '#F97316', id, name: 'Engine 2' }],
  ['PATCH /teams/{team}', ADMINS, { name: 'Ladder 1' }],
  ['DELETE /teams/{team}', ADMINS],

  ['GET /operations', ANY_MEMBER],
  ['GET /operations/{operation}', MEMBERS],
  ['POST /operations', expectCreated(DISPATCHERS), { ...OPERATION, member_ids: ['{owner}'] }],
  ['PATCH /operations/{operation}', DISPATCHERS, { priority: 2 }],
  ['POST /operations/{operation}/recipients', DISPATCHERS, { member_ids: ['{colleague}'] }],
  ['GET /operations/{operation}/export?format=csv', DISPATCHERS],
  ['POST /operations/{operation}/close', DISPATCHERS],
  ['POST /operations/{operation}/evacuate', expectCreated(DISPATCHERS), { id }],

  ['GET /tasks', ANY_MEMBER],
  ['GET /tasks/{task}', OWNER_AND_DISPATCHERS],
  ['GET /tasks/{task}/route', OWNER_AND_DISPATCHERS],
  ['POST /tasks', expectCreated(DISPATCHERS), { ...OPERATION, assignee_id: '{owner}' }],
  ['PATCH /tasks/{task}', DISPATCHERS, { priority: 2 }],
  ['POST /tasks/{task}/status', OWNER_AND_DISPATCHERS, { status: 'en_route' }],
  ['POST /tasks/{task}/status', { ...DISPATCHERS, colleague: 404 }, { status: 'cancelled' }],
  ['POST /tasks/{task}/reassign', expectCreated(DISPATCHERS), { assignee_id: '{colleague}', id }],
  ['POST /tasks/{declinedTask}/dismiss', DISPATCHERS],

  ['GET /engagements', ANY_MEMBER],
  ['GET /engagements/{offer}', OWNER_AND_DISPATCHERS],
  ['POST /engagements/{offer}/respond', OWNER, { accept: true }],
  ['POST /engagements/{offer}/receipt', OWNER, { state: 'seen' }],
  ['POST /engagements/{engagement}/end', OWNER, {}],
  ['POST /engagements/page-again', DISPATCHERS, { ids: ['{offer}'] }],
  ['POST /engagements/withdraw', DISPATCHERS, { ids: ['{offer}'] }],
  ['GET /presence', ANY_DISPATCHER],
  ['GET /suggestions?lat=57.7&lng=11.97', ANY_DISPATCHER],

  // Another member's fix is listed as dropped in a 200, because a bad fix never fails its batch.
  ['POST /fixes', ANY_MEMBER, { fixes: [FIX] }],
  ['GET /fixes?member_id={owner}', { ...ANY_MEMBER, colleague: 403 }],
  ['GET /operations/{operation}/timeline', DISPATCHERS],
  ['GET /operations/{operation}/fixes', DISPATCHERS],
  ['GET /units', ANY_MEMBER],
  ['PUT /device-report', ANY_MEMBER, { gps: 'ok', permission: 'background' }],

  ['GET /backup-requests', ANY_MEMBER],
  ['GET /backup-requests/{backupRequest}', OWNER_AND_DISPATCHERS],
  ['POST /backup-requests', expectCreated(OWNER), { count: 2, fix: FIX, id, task_id: '{task}' }],
  ['POST /backup-requests/{backupRequest}/cancel', OWNER_AND_DISPATCHERS],

  ['GET /features', ANY_MEMBER],
  ['GET /features/{feature}', MEMBERS],
  ['POST /features', expectCreated(ANY_DISPATCHER), buildMarkerInput({ id })],
  ['PATCH /features/{feature}', DISPATCHERS, { label: 'South gate' }],
  ['DELETE /features/{feature}', DISPATCHERS],
  ['GET /hazard-entries', ANY_MEMBER],
  ['POST /hazard-entries/{hazardEntry}/acknowledge', DISPATCHERS],

  ['GET /channels', ANY_MEMBER],
  ['GET /channels/{channel}', OWNER_AND_DISPATCHERS],
  ['GET /channels/{channel}/messages', OWNER_AND_DISPATCHERS],
  ['POST /channels/{channel}/messages', expectCreated(OWNER_AND_DISPATCHERS), MESSAGE],
  ['POST /read-markers', OWNER_AND_DISPATCHERS, { message_id: '{message}' }],

  ['GET /layers', ANY_MEMBER],
  ['GET /layers/{layer}', MEMBERS],
  [
    'PUT /layers/{uuid}?name=hydrants.csv',
    expectCreated(ANY_DISPATCHER),
    () => Buffer.from(HYDRANT_CSV),
  ],
  ['PATCH /layers/{layer}', DISPATCHERS, { name: 'Wells' }],
  ['DELETE /layers/{layer}', DISPATCHERS],

  ['PUT /photos/{uuid}', expectCreated(ANY_MEMBER), createJpeg],
  ['GET /photos/{photo}', MEMBERS],
  ['GET /reports', ANY_MEMBER],
  ['GET /reports/{report}', MEMBERS],
  ['POST /reports', expectCreated(MEMBERS), { body: 'Roof down', id, operation_id: '{operation}' }],
  ['PATCH /reports/{report}', { ...OWNER, colleague: 403 }, START],

  ['GET /alerts', ANY_MEMBER],
  ['GET /alerts/{alert}', MEMBERS],
  ['GET /alerts/{alert}/receipts', DISPATCHERS],
  ['GET /alert-tallies/{alert}', { ...MEMBERS, colleague: 404, owner: 404 }],
  ['POST /alerts', expectCreated(ANY_DISPATCHER), { body: 'Gas leak', id, level: 'warning' }],
  ['POST /alerts/{alert}/acknowledge', MEMBERS, {}],

  ['GET /roll-calls', ANY_MEMBER],
  ['GET /roll-calls/{rollCall}', OWNER_AND_DISPATCHERS],
  ['POST /roll-calls', expectCreated(DISPATCHERS), { id, operation_id: '{operation}' }],
  ['POST /roll-calls/{rollCall}/answer', { ...OWNER, admin: 404, dispatcher: 404 }, { ok: true }],
  [
    'POST /roll-calls/{rollCall}/answer',
    { ...MEMBERS, colleague: 403 },
    { member_id: '{owner}', ok: true },
  ],

  ['GET /sos', ANY_MEMBER],
  ['GET /sos/{sos}', OWNER_AND_DISPATCHERS],
  ['POST /sos', expectCreated(ANY_MEMBER), { id }],
  ['POST /sos/{sos}/acknowledge', DISPATCHERS],
  ['POST /sos/{sos}/clear', OWNER_AND_DISPATCHERS],
  ['POST /sos/{sos}/share', expectCreated(OWNER), { engagement_id: id, task_id: id }],
];
