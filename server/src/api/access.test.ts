import { subscribe } from 'node:diagnostics_channel';
import { API } from '@releve/core';
import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { callRoute, stageEveryRoute } from '../../test/everyRoute';

const served = new Set<string>();
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    for (const one of [method].flat()) if (one !== 'HEAD') served.add(`${one} ${url}`);
  });
});

const app = useTestApp();

/** The newcomer and the reviewer have no profile. The document and the notification are the requester's. */
const CALLERS = [
  'nobody',
  'newcomer',
  'stranger',
  'substitute',
  'requester',
  'reviewer',
  'suspended',
] as const;

// prettier-ignore
const STATUSES = {
  'GET /health':                             [200, 200, 200, 200, 200, 200, 200],
  'GET /openapi.json':                       [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/code/request':                 [202, 202, 202, 202, 202, 429, 429],
  'POST /auth/code/verify':                  [401, 401, 401, 401, 401, 401, 401],
  'POST /auth/signin':                       [401, 401, 401, 401, 401, 401, 401],
  'POST /auth/refresh':                      [401, 401, 401, 401, 401, 401, 401],
  'POST /auth/signout':                      [401, 204, 204, 204, 204, 204, 204],
  'PUT /account/password':                   [401, 204, 204, 204, 204, 204, 204],
  'GET /privacy':                            [200, 200, 200, 200, 200, 200, 200],
  'GET /operator':                           [200, 200, 200, 200, 200, 200, 200],
  'GET /account/export':                     [401, 200, 200, 200, 200, 200, 200],
  'DELETE /account':                         [401, 204, 204, 204, 204, 204, 204],
  'GET /me':                                 [401, 200, 200, 200, 200, 200, 200],
  'PUT /me/profile':                         [401, 200, 200, 200, 200, 200, 403],
  'PUT /me/availability':                    [401, 403, 200, 200, 200, 403, 403],
  'PUT /me/preferences':                     [401, 403, 200, 200, 200, 403, 200],
  'PUT /me/photo':                           [401, 403, 200, 200, 200, 403, 403],
  'POST /me/certifications':                 [401, 403, 201, 201, 201, 403, 403],
  'DELETE /me/photo':                        [401, 403, 200, 200, 200, 403, 403],
  'DELETE /me/certifications/:id':           [401, 403, 403, 403, 204, 403, 403],
  'DELETE /me/documents/:id':                [401, 403, 403, 403, 204, 403, 403],
  'GET /me/documents/wait':                  [401, 403, 200, 200, 200, 403, 403],
  'GET /me/requests':                        [401, 403, 200, 200, 200, 403, 200],
  'GET /me/covers':                          [401, 403, 200, 200, 200, 403, 200],
  'GET /me/earnings':                        [401, 403, 200, 200, 200, 403, 200],
  'GET /me/earnings.csv':                    [401, 403, 200, 200, 200, 403, 200],
  'PUT /requests/:id/paid':                  [401, 403, 403, 200, 403, 403, 403],
  'GET /me/notifications':                   [401, 403, 200, 200, 200, 403, 200],
  'POST /me/notifications/read':             [401, 403, 204, 204, 204, 403, 204],
  'POST /me/notifications/read-all':         [401, 403, 204, 204, 204, 403, 204],
  'GET /requests':                           [401, 403, 200, 200, 200, 403, 403],
  'POST /requests':                          [401, 403, 201, 422, 422, 403, 403],
  'POST /requests/batch':                    [401, 403, 201, 422, 422, 403, 403],
  'POST /requests/batch/:id/seen':           [401, 403, 204, 204, 204, 403, 403],
  'GET /me/batches':                         [401, 403, 200, 200, 200, 403, 403],
  'POST /me/batches/:id/cancel':             [401, 403, 204, 204, 204, 403, 403],
  'POST /requests/:id/block':                [401, 403, 204, 204, 204, 403, 403],
  'GET /me/blocks':                          [401, 403, 200, 200, 200, 403, 403],
  'DELETE /me/blocks/:id':                   [401, 403, 204, 204, 204, 403, 403],
  'GET /me/timetable':                       [401, 403, 200, 200, 200, 403, 403],
  'GET /me/timetable/suggestions':           [401, 403, 200, 200, 200, 403, 403],
  'PUT /me/timetable/:id':                   [401, 403, 200, 200, 200, 403, 403],
  'DELETE /me/timetable/:id':                [401, 403, 204, 204, 204, 403, 403],
  'GET /requests/:id':                       [401, 403, 200, 200, 200, 403, 200],
  'POST /requests/:id/seen':                 [401, 403, 204, 204, 204, 403, 403],
  'POST /requests/:id/claim':                [401, 403, 409, 200, 403, 403, 403],
  'POST /requests/:id/withdraw':             [401, 403, 403, 200, 403, 403, 403],
  'PUT /requests/:id':                       [401, 403, 403, 403, 200, 403, 403],
  'POST /requests/:id/ask-release':          [401, 403, 403, 200, 403, 403, 403],
  'POST /requests/:id/reopen':               [401, 403, 403, 403, 403, 403, 403],
  'POST /requests/:id/cancel':               [401, 403, 403, 403, 200, 403, 403],
  'GET /review/documents':                   [401, 403, 403, 403, 403, 200, 403],
  'GET /review/documents/count':             [401, 403, 403, 403, 403, 200, 403],
  'POST /review/documents/:id/verdict':      [401, 403, 403, 403, 403, 200, 403],
  'GET /review/certifications':              [401, 403, 403, 403, 403, 200, 403],
  'POST /review/certifications/:id/approve': [401, 403, 403, 403, 403, 200, 403],
  'POST /review/certifications/:id/reject':  [401, 403, 403, 403, 403, 200, 403],
  'POST /requests/:id/report':               [401, 403, 204, 204, 204, 403, 403],
  'POST /review/certifications/:id/revoke':  [401, 403, 403, 403, 403, 200, 403],
  'GET /review/reports':                     [401, 403, 403, 403, 403, 200, 403],
  'POST /review/reports/:id/close':          [401, 403, 403, 403, 403, 204, 403],
  'GET /review/members':                     [401, 403, 403, 403, 403, 200, 403],
  'GET /review/members/:id':                 [401, 403, 403, 403, 403, 200, 403],
  'POST /review/members/:id/suspend':        [401, 403, 403, 403, 403, 200, 403],
  'POST /review/members/:id/restore':        [401, 403, 403, 403, 403, 200, 403],
  'POST /review/requests/:id/remove':        [401, 403, 403, 403, 403, 204, 403],
  'GET /review/figures':                     [401, 403, 403, 403, 403, 200, 403],
  'GET /files/:id':                          [401, 403, 403, 403, 200, 200, 403],
  'GET /geo/suggest':                        [401, 200, 200, 200, 200, 200, 403],
  'GET /geo/resolve':                        [401, 200, 200, 200, 200, 200, 403],
};

/** The web app's files are public. The socket is guarded by its first message, and unsubscribing by its token. */
const OUTSIDE_THE_API = [
  'GET /',
  'GET /*',
  'GET /app',
  'GET /app/*',
  'GET /realtime',
  'GET /unsubscribe/:token',
  'POST /unsubscribe/:token',
];

/** All that a caller may learn of somebody else, of the facts below. */
const MAY_LEARN: Record<string, string[]> = {
  requester: ['substitute.email', 'substitute.phone', 'substitute.lastName'],
  substitute: ['requester.email', 'requester.phone', 'requester.privateNotes'],
  reviewer: [
    'requester.certification',
    ...['requester', 'substitute', 'stranger'].flatMap((name) => [`${name}.email`, `${name}.lastName`]),
  ],
};

function privateFacts({ requester, substitute, stranger, notificationId }) {
  const facts = {
    'requester.certification': 'Number of the requester',
    'requester.notification': notificationId,
  };
  for (const [name, { email, profile }] of Object.entries({ requester, substitute, stranger })) {
    const { phone, lastName, baseLabel, baseLat } = profile;
    for (const [fact, value] of Object.entries({ email, phone, lastName, baseLabel, baseLat })) {
      facts[`${name}.${fact}`] = String(value);
    }
  }
  return { ...facts, 'requester.privateNotes': 'Door code of the requester' };
}

async function stage() {
  const scene = await stageEveryRoute(app);
  const callers = { ...scene, nobody: app.nobody, newcomer: await app.account() };
  const facts = Object.entries(privateFacts(scene));
  return async (caller: (typeof CALLERS)[number], route: string) => {
    const { status, body } = await callRoute(callers[caller], route, scene.calls[route]);
    const shown = facts.filter(([, value]) => JSON.stringify(body).includes(value)).map(([fact]) => fact);
    return { status, body, learnt: shown.filter((fact) => !fact.startsWith(caller)) };
  };
}

test('the table lists every route', () => {
  expect([...Object.keys(STATUSES), ...OUTSIDE_THE_API].sort()).toEqual([...served].sort());
});

test('every route that core declares is served', () => {
  const declared = Object.values(API).map(({ method, path }) => `${method} ${path}`);
  expect(declared.filter((route) => !served.has(route))).toEqual([]);
});

test.each(Object.entries(STATUSES))('%s', async (route, expected) => {
  const call = await stage();
  const statuses = [];
  for (const caller of CALLERS) {
    const { status, learnt } = await call(caller, route);
    statuses.push(status);
    expect(learnt.filter((fact) => !MAY_LEARN[caller]?.includes(fact))).toEqual([]);
  }
  expect(statuses).toEqual(expected);
});

test("the parties see each other's contact while the class is covered, and no longer", async () => {
  const call = await stage();
  const learntBy = async (party) => (await call(party, 'GET /requests/:id')).learnt;
  expect(await learntBy('requester')).toEqual(MAY_LEARN.requester);
  expect(await learntBy('substitute')).toEqual(MAY_LEARN.substitute);

  await call('requester', 'POST /requests/:id/cancel');
  expect([...(await learntBy('requester')), ...(await learntBy('substitute'))].join()).not.toMatch(
    /email|phone/,
  );
});

test("nobody marks another's notification as read", async () => {
  const call = await stage();
  await call('stranger', 'POST /me/notifications/read');
  expect((await call('requester', 'GET /me')).body.unreadCount).toBe(1);
});
