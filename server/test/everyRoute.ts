import type { TestApp } from './app';
import { SAMPLE_PDF, SAMPLE_PROFILE, sampleEntry } from './people';
import { PASSWORD } from './signIn';
import { plainPicture } from './uploads';

const SAMPLE_JPEG = await plainPicture(8, 8).jpeg().toBuffer();

export interface Call {
  id?: string;
  query?: Record<string, unknown>;
  json?: Record<string, unknown>;
  form?: Record<string, unknown>;
}

/** Makes the call that `route`, such as `GET /requests/:id`, names. */
export function callRoute(
  client: TestApp['nobody'],
  route: string,
  { id = '', query = {}, json, form }: Call,
) {
  const [method, pattern] = route.split(' ');
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) => [value].flat().map((one) => [name, String(one)])),
  );
  const parts = new FormData();
  for (const [name, value] of Object.entries(form ?? {})) {
    parts.set(name, Buffer.isBuffer(value) ? new Blob([new Uint8Array(value)]) : String(value));
  }
  const path = pattern.replace(':id', () => encodeURIComponent(Buffer.from(id).toString()));
  return client.call(method, `${path}?${search}`, form ? parts : json);
}

/** A covered class between two instructors, a certification under review, and a valid call of each API route. */
export async function stageEveryRoute(app: TestApp) {
  const personOf = (name: string, digit: number) =>
    app.verified({
      email: `${name}@example.org`,
      lastName: `Surname of the ${name}`,
      phone: `+3363998000${digit}`,
      baseLabel: `Home of the ${name}`,
      baseLat: 48.86 + digit / 1e6,
    });
  const requester = await personOf('requester', 1);
  const substitute = await personOf('substitute', 2);
  const stranger = await personOf('stranger', 3);
  const { id, ...edit } = app.newRequest({ privateNotes: 'Door code of the requester' });
  await app.postRequest(requester, { id, ...edit });
  await substitute.post(`/requests/${id}/claim`);
  const removable = app.newRequest({ discipline: 'aqua' });
  await requester.post('/requests/batch', { id: removable.id, requests: [removable] });
  const pending = await app.certify(requester, { status: 'pending', number: 'Number of the requester' });
  const [notification] = (await requester.get('/me/notifications')).body.items;
  const reviewer = await app.reviewer();
  const withReason = { json: { reason: 'A reason' } };
  const suspended = await personOf('suspended', 6);
  await reviewer.post(`/review/members/${suspended.profileId}/suspend`, withReason.json);
  const revocable = await app.certify(suspended);
  await substitute.post(`/requests/${id}/report`, withReason.json);
  const [report] = (await reviewer.get('/review/reports')).body.items;

  const email = 'visitor@example.org';
  const page = { limit: 30 };
  const calls: Record<string, Call> = {
    'GET /health': {},
    'GET /openapi.json': {},
    'POST /auth/code/request': { json: { email, locale: 'en' } },
    'POST /auth/code/verify': { json: { email, code: '123456' } },
    'POST /auth/signin': { json: { email, password: PASSWORD } },
    'POST /auth/refresh': { json: { refreshToken: 'unknown' } },
    'GET /privacy': { query: { lang: 'en' } },
    'GET /operator': {},
    'GET /account/export': {},
    'GET /me': {},
    'PUT /me/profile': { json: { ...SAMPLE_PROFILE, phone: '06 39 98 00 00' } },
    'PUT /me/availability': { json: { available: true, slots: [{ weekday: 1, startMin: 0, endMin: 60 }] } },
    'PUT /me/preferences': { json: { locale: 'fr', alertBanners: true, alertEmails: false } },
    'PUT /me/photo': { form: { file: SAMPLE_JPEG } },
    'POST /me/certifications': {
      form: { disciplines: 'hiit', number: '1', issuer: 'Sample', expiresOn: '2030-06-30', file: SAMPLE_PDF },
    },
    'GET /me/requests': { query: { ...page, segment: 'covered' } },
    'GET /me/covers': { query: { ...page, when: 'upcoming' } },
    'GET /me/earnings': { query: { year: 2027 } },
    'GET /me/earnings.csv': { query: { year: 2027 } },
    'PUT /requests/:id/paid': { id, json: { paid: true } },
    'GET /me/notifications': { query: page },
    'POST /me/notifications/read': { json: { ids: [notification.id] } },
    'POST /me/notifications/read-all': { query: { until: notification.createdAt } },
    'GET /requests': {
      query: {
        ...page,
        radiusKm: 15,
        discipline: 'aqua',
        from: '2027-01-01',
        to: '2027-12-31',
        minPayCents: 1000,
        coverable: 'false',
      },
    },
    'POST /requests': { json: app.newRequest({ notes: 'Notes', precision: 'street' }) },
    'POST /requests/batch': { json: { id, requests: [app.newRequest()] } },
    'POST /requests/batch/:id/seen': { id: removable.id },
    'GET /me/batches': {},
    'POST /me/batches/:id/cancel': { id, json: { requestIds: [id] } },
    'GET /me/timetable': {},
    'GET /me/timetable/suggestions': {},
    'PUT /me/timetable/:id': { id, json: sampleEntry({ title: 'Title', privateNotes: 'Notes' }) },
    'DELETE /me/timetable/:id': { id },
    'GET /requests/:id': { id },
    'POST /requests/:id/seen': { id },
    'POST /requests/:id/claim': { id, query: { version: 2 } },
    'PUT /requests/:id': { id, query: { version: 2 }, json: { ...edit, title: 'Title', notes: 'Notes' } },
    'POST /requests/:id/ask-release': { id, query: { version: 2 } },
    'POST /requests/:id/reopen': { id, query: { version: 2 } },
    'POST /requests/:id/withdraw': { id, query: { version: 2 } },
    'POST /requests/:id/cancel': { id },
    'GET /me/documents/wait': {},
    'GET /review/documents': { query: page },
    'GET /review/documents/count': {},
    'GET /review/certifications': { query: page },
    'POST /review/certifications/:id/approve': { id: pending.id },
    'POST /review/certifications/:id/reject': { id: pending.id, json: { reason: 'Unreadable' } },
    'POST /requests/:id/report': { id, ...withReason },
    'GET /review/reports': { query: page },
    'POST /review/reports/:id/close': { id: report.id },
    'GET /review/members': { query: { ...page, q: 'example' } },
    'GET /review/members/:id': { id: requester.profileId },
    'POST /review/members/:id/restore': { id: suspended.profileId, ...withReason },
    'POST /review/members/:id/suspend': { id: suspended.profileId, ...withReason },
    'POST /review/certifications/:id/revoke': { id: revocable.id, ...withReason },
    'POST /review/requests/:id/remove': { id: removable.id, ...withReason },
    'GET /review/figures': {},
    'POST /review/documents/:id/verdict': {
      id: pending.fileId,
      json: { approve: [], reject: [pending.id], reason: 'Unreadable' },
    },
    'GET /files/:id': { id: pending.fileId },
    'DELETE /me/certifications/:id': { id: pending.id },
    'DELETE /me/documents/:id': { id: pending.fileId },
    'DELETE /me/photo': {},
    'GET /geo/suggest': { query: { q: 'Lyon' } },
    'GET /geo/resolve': { query: { address: 'Lyon' } },
    'GET /me/blocks': {},
    'DELETE /me/blocks/:id': { id },
    'POST /requests/:id/block': { id },
    'PUT /account/password': { json: { password: PASSWORD, currentPassword: PASSWORD } },
    'POST /auth/signout': {},
    'DELETE /account': {},
  };
  return {
    requester,
    substitute,
    stranger,
    suspended,
    reviewer,
    notificationId: notification.id,
    calls,
  };
}
