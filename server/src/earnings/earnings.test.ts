import { DAY_MS, HOUR_MS } from '@releve/core';
import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { idsOf, insertRequests, requestRow } from '../../test/requests';

const app = useTestApp();
let requester, substitute;

beforeEach(async () => {
  requester = await app.verified({ firstName: 'Échantillon' });
  substitute = await app.verified();
});

async function cover(startsAt, values = {}) {
  const parties = { requesterId: requester.profileId, substituteId: substitute.profileId };
  const row = requestRow(app.newRequest({ startsAt }), { ...parties, status: 'covered', ...values });
  await insertRequests(app.database.db, [row]);
  return row.id;
}
const mark = (id, paid, person = substitute) => person.put(`/requests/${id}/paid`, { paid });
const listed = async (query) => idsOf((await substitute.get(`/me/covers?${query}`)).body.items);
async function totalsOf(month) {
  const { body } = await substitute.get(`/me/earnings?year=${month.slice(0, 4)}`);
  return body.months.find((totals) => totals.month === month);
}

describe('the totals', () => {
  it('cover the twelve months of this year at the base, unless another is named', async () => {
    app.clock.set('2027-12-31T23:30:00Z');
    const { months } = (await substitute.get('/me/earnings')).body;
    expect(months).toHaveLength(12);
    expect(months[11]).toEqual({
      month: '2028-12',
      classCount: 0,
      earnedCents: 0,
      paidCents: 0,
      unpaidCents: 0,
      upcomingCents: 0,
    });
  });

  it.each([
    ['2027-02-01T00:30+01:00', 'Europe/Paris', '2027-02', '2027-01'],
    ['2027-01-01T00:30+04:00', 'Indian/Reunion', '2027-01', '2026-12'],
    ['2026-12-31T23:30-10:00', 'Pacific/Tahiti', '2026-12', '2027-01'],
  ])('count %s in its month at the venue', async (startsAt, timeZone, month, monthInUtc) => {
    const id = await cover(startsAt, { timeZone });
    expect(await totalsOf(month)).toMatchObject({ classCount: 1, earnedCents: 3500 });
    expect(await totalsOf(monthInUtc)).toMatchObject({ classCount: 0 });
    expect(await listed(`month=${month}`)).toEqual([id]);
    expect(await listed(`month=${monthInUtc}`)).toEqual([]);
  });

  it('add up to the cent', async () => {
    for (const day of [10, 11, 12]) await cover(`2027-02-${day}T10:00Z`, { payCents: 1999 });
    expect(await totalsOf('2027-02')).toMatchObject({ classCount: 3, earnedCents: 5997, unpaidCents: 5997 });
  });

  it('hold a cover as upcoming until it ends', async () => {
    await cover(START);
    app.clock.advance(HOUR_MS - 1);
    expect(await totalsOf('2027-03')).toMatchObject({ upcomingCents: 3500, earnedCents: 0, unpaidCents: 0 });
    app.clock.advance(1);
    expect(await totalsOf('2027-03')).toMatchObject({
      upcomingCents: 0,
      earnedCents: 3500,
      unpaidCents: 3500,
    });
  });

  it("leave out what was cancelled, withdrawn from or another's", async () => {
    await requester.post(`/requests/${await cover('2027-03-10T10:00Z')}/cancel`);
    await substitute.post(`/requests/${await cover('2027-03-11T10:00Z')}/withdraw`);
    await cover('2027-03-12T10:00Z', {
      requesterId: substitute.profileId,
      substituteId: requester.profileId,
    });
    expect(await totalsOf('2027-03')).toMatchObject({ classCount: 0, upcomingCents: 0 });
    expect(await listed('month=2027-03')).toEqual([]);
  });

  it('do not let a cover paid in advance hide one that is owed', async () => {
    await cover('2027-03-01T06:00Z');
    await mark(await cover('2027-03-10T10:00Z'), true);
    expect(await totalsOf('2027-03')).toMatchObject({
      earnedCents: 3500,
      paidCents: 3500,
      unpaidCents: 3500,
    });
  });

  it.each([
    ...['2027-13', '2027-2', '2027-02-01', '0000-01', ''].map((month) => [
      `/me/covers?month=${month}`,
      'month',
    ]),
    ...['27', 'next', '2027.5', '99999', ''].map((year) => [`/me/earnings?year=${year}`, 'year']),
    ['/me/earnings.csv?year=27', 'year'],
    ['/me/covers?unpaidBefore=soon', 'unpaidBefore'],
    ['/me/covers?month=2027-02&unpaidBefore=2027-03', 'unpaidBefore'],
  ])('refuse %s by name', async (path, field) => {
    const { status, body } = await substitute.get(path);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });
});

describe('the lists', () => {
  it("page through a month's covers, past and to come", async () => {
    const [past, coming] = [await cover('2027-03-01T06:00Z'), await cover('2027-03-20T10:00Z')];
    const { items, nextCursor } = (await substitute.get('/me/covers?month=2027-03&limit=1')).body;
    expect([...idsOf(items), ...(await listed(`month=2027-03&cursor=${nextCursor}`))]).toEqual([
      past,
      coming,
    ]);
  });

  it('keep the unpaid covers of earlier months and years, latest first', async () => {
    const [old, recent] = [await cover('2024-06-10T10:00Z'), await cover('2027-02-28T22:00Z')];
    await mark(await cover('2027-01-10T10:00Z'), true);
    await cover('2027-02-28T23:30Z');
    expect(await listed('unpaidBefore=2027-03')).toEqual([recent, old]);
  });
});

describe('the paid mark', () => {
  it('keeps its first date when sent twice, and can be undone', async () => {
    const id = await cover('2027-02-10T10:00Z');
    await mark(id, true);
    app.clock.advance(DAY_MS);
    expect((await mark(id, true)).body.paidAt).toBe(START);
    expect(await totalsOf('2027-02')).toMatchObject({ earnedCents: 3500, paidCents: 3500, unpaidCents: 0 });
    expect((await mark(id, false)).body.paidAt).toBeNull();
    expect(await totalsOf('2027-02')).toMatchObject({ earnedCents: 3500, paidCents: 0, unpaidCents: 3500 });
  });

  it('changes nothing that the requester sees', async () => {
    const id = await cover('2027-02-10T10:00Z');
    const before = (await requester.get(`/requests/${id}`)).body;
    await mark(id, true);
    expect((await requester.get(`/requests/${id}`)).body).toEqual(before);
  });

  it('does not pass to the next substitute', async () => {
    const id = await cover('2027-03-10T10:00Z');
    await mark(id, true);
    await substitute.post(`/requests/${id}/withdraw`);
    const next = await app.verified();
    expect((await next.post(`/requests/${id}/claim`)).body).toMatchObject({ myCover: true, paidAt: null });
    expect(outcomeOf(await mark(id, true))).toBe('403 forbidden');
  });

  it('cannot be put on a cancelled class', async () => {
    const id = await cover('2027-03-10T10:00Z', { status: 'cancelled' });
    expect(outcomeOf(await mark(id, true))).toBe('410 request_closed');
  });
});

describe('the spreadsheet', () => {
  async function exported(locale) {
    await substitute.put('/me/preferences', { locale });
    const { headers, body } = await substitute.get('/me/earnings.csv?year=2027');
    const [header, ...rows] = parse(body, { bom: true, delimiter: locale === 'fr' ? ';' : ',' });
    return { headers, text: body.toString(), header, rows };
  }

  it.each([
    ['fr', 'Payé le', 'Aquagym', '35,50', ';35,50;'],
    ['en', 'Paid on', 'Aqua', '35.50', ',35.50,'],
  ])('is read back in %s', async (locale, lastHeading, discipline, pay, unquotedPay) => {
    await cover('2026-12-31T10:00Z');
    await cover('2027-01-10T10:00Z', { status: 'cancelled' });
    const id = await cover('2027-02-01T00:30+01:00', { discipline: 'aqua', title: 'Été', payCents: 3550 });
    app.clock.set('2027-03-01T23:30Z');
    await mark(id, true);

    const { headers, text, header, rows } = await exported(locale);
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(headers.get('content-disposition')).toBe('attachment; filename="releve-2027.csv"');
    expect(text[0]).toBe('\ufeff');
    expect(text).toContain(unquotedPay);
    expect(header.at(-1)).toBe(lastHeading);
    expect(rows).toEqual([
      [
        '2027-02-01',
        '00:30',
        '01:30',
        discipline,
        'Été',
        'Sample studio',
        'Paris',
        'Échantillon',
        pay,
        '2027-03-02',
      ],
    ]);
  });

  it.each(['fr', 'en'])('keeps what people typed as text in one cell, in %s', async (locale) => {
    const typed = ['=1+1', '@Gym', '+Forme', '-10', 'Forme; "Plus"', 'Gym,=1+1'];
    for (const [index, text] of typed.entries()) {
      await cover(`2027-02-1${index}T10:00Z`, { title: text, venueName: text, city: text });
    }
    const { text, rows } = await exported(locale);
    const cells = ["'=1+1", "'@Gym", "'+Forme", "'-10", 'Forme; "Plus"', 'Gym,=1+1'];
    expect(rows.map((row) => row.slice(4, 7))).toEqual(cells.map((cell) => [cell, cell, cell]));
    expect(text).toContain('"Gym,=1+1"');
  });

  it('keeps a cover and its pay once the requester has deleted their account', async () => {
    const id = await cover('2027-02-10T10:00Z');
    expect((await requester.delete('/account')).status).toBe(204);
    await mark(id, true);
    expect(await totalsOf('2027-02')).toMatchObject({ earnedCents: 3500, paidCents: 3500 });
    expect((await exported('en')).rows[0].slice(5)).toEqual([
      'Sample studio',
      'Paris',
      '',
      '35.00',
      '2027-03-01',
    ]);
  });
});
