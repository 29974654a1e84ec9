import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@releve/core';
import { describe, expect, it, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { notificationsOf } from '../../test/notifications';
import { northOfParis, SAMPLE_PROFILE, type Person } from '../../test/people';
import { localMailer } from '../mailers/mailer';
import { sendNextMail } from './send';

const app = useTestApp();

const linkTo = (id: string) => `https://releve.example.org/app/class/${id}`;
const appLinksIn = ({ text }: { text: string }) => text.match(/https:\S+\/app\S*/g);
const inHours = (hours: number) => new Date(app.clock.now().getTime() + hours * HOUR_MS);

async function mailsAfter(ms: number, person: Person) {
  app.clock.advance(ms);
  await app.housekeep();
  return (await app.takeMails()).filter(({ to }) => to === person.email);
}

describe('a new class', () => {
  it('is mailed once, after twenty seconds, with the venue’s time and a link', async () => {
    const reader = await app.verified();
    const { id } = await app.postRequest(await app.verified(), {
      startsAt: '2027-03-02T23:30Z',
      payCents: 3550,
    });

    expect(await mailsAfter(20 * SECOND_MS - 1, reader)).toEqual([]);
    const [mail, ...others] = await mailsAfter(1, reader);
    expect(others).toEqual([]);
    expect(mail.subject).toMatch(/^Class to cover – Yoga, Wed,? 3 Mar, 00:30$/);
    expect(mail.text).toMatch(
      /Yoga, €35\.50\nWednesday,? 3 March, 00:30–01:30\nSample studio, Paris · 0\skm\n/,
    );
    expect(mail.text).toContain(`\n${linkTo(id)}\n`);
    expect(mail.html.match(/class="button" href="[^"]+/g)).toEqual([`class="button" href="${linkTo(id)}`]);
    expect(await mailsAfter(HOUR_MS, reader)).toEqual([]);
  });

  it('is mailed at once when it starts within twelve hours', async () => {
    const reader = await app.verified();
    await app.postRequest(await app.verified(), { startsAt: inHours(12) });
    expect(await mailsAfter(0, reader)).toHaveLength(1);
  });

  it('shares a mail with those posted meanwhile, soonest first', async () => {
    const [author, reader] = [await app.verified(), await app.verified({ locale: 'fr' })];
    const later = await app.postRequest(author, { startsAt: inHours(48) });
    expect(await mailsAfter(10 * SECOND_MS, reader)).toEqual([]);
    const sooner = await app.postRequest(author, { startsAt: inHours(24) });

    const mails = await mailsAfter(10 * SECOND_MS, reader);

    expect(mails).toMatchObject([{ subject: '2 remplacements près de chez vous' }]);
    expect(appLinksIn(mails[0])).toEqual([
      linkTo(sooner.id),
      linkTo(later.id),
      'https://releve.example.org/app',
    ]);
    expect(await mailsAfter(HOUR_MS, reader)).toEqual([]);
  });

  it('of a batch shares one mail, which counts those still open and links to their list', async () => {
    const [author, reader] = [await app.verified(), await app.verified()];
    const id = randomUUID();
    const requests = [30, 40, 50].map((hours) => app.newRequest({ startsAt: inHours(hours) }));
    await author.post('/requests/batch', { id, requests });
    await app.sendAlerts();
    await author.post(`/requests/${requests[0].id}/cancel`);

    const mails = await mailsAfter(MINUTE_MS, reader);
    expect(mails).toMatchObject([{ subject: '2 classes to cover near you' }]);
    expect(appLinksIn(mails[0])).toEqual([
      linkTo(requests[1].id),
      linkTo(requests[2].id),
      `https://releve.example.org/app/batch/${id}`,
    ]);
    expect(await notificationsOf(reader, 'new_nearby')).toMatchObject([{ classCount: 3, openCount: 2 }]);
  });

  it('goes to the nearest first, and to nobody more once it is covered', async () => {
    const at = (km: number) =>
      app.verified({ baseLat: northOfParis(km * 1000).lat, email: `${km}@example.org` });
    const [taker] = [await at(9), await at(2), await at(7), await at(1), await at(4)];
    const { id } = await app.postRequest(await app.verified(), { startsAt: inHours(1) });
    await app.housekeep();
    for (let sent = 0; sent < 3; sent++) await sendNextMail(app.services);
    await taker.post(`/requests/${id}/claim`);
    expect((await app.takeMails()).map(({ to }) => parseInt(to))).toEqual([1, 2, 4]);
  });

  it('takes no place in the queue for a reader who wants no such mail', async () => {
    const reader = await app.verified({ alertEmails: false });
    await app.postRequest(await app.instructor());
    app.clock.advance(MINUTE_MS);
    await app.housekeep();

    expect(await notificationsOf(reader, 'new_nearby')).toHaveLength(1);
    expect(await sendNextMail(app.services)).toBe(false);
  });

  it('is mailed again when it reopens, but not twice if the first mail had not left', async () => {
    const [reader, first, second] = [await app.verified(), await app.verified(), await app.verified()];
    const { id } = await app.postRequest(await app.verified());
    app.clock.advance(MINUTE_MS);
    await app.housekeep();

    for (const substitute of [first, second]) {
      await substitute.post(`/requests/${id}/claim`);
      await substitute.post(`/requests/${id}/withdraw`);
      await app.sendAlerts();
      expect((await mailsAfter(MINUTE_MS, reader)).map(appLinksIn)).toEqual([[linkTo(id)]]);
    }
  });

  type Scene = { author: Person; reader: Person; id: string };
  it.each<[string, (scene: Scene) => Promise<unknown>]>([
    [
      'the alert is read',
      async ({ reader }) =>
        reader.post('/me/notifications/read', { ids: [(await notificationsOf(reader, 'new_nearby'))[0].id] }),
    ],
    ['its reader has opened it', ({ reader, id }) => reader.post(`/requests/${id}/seen`)],
    ['it is covered', async ({ id }) => (await app.verified()).post(`/requests/${id}/claim`)],
    ['it is cancelled', ({ author, id }) => author.post(`/requests/${id}/cancel`)],
    ['it has started', async () => app.clock.set(inHours(24))],
    ['such e-mails are switched off', ({ reader }) => reader.put('/me/preferences', { alertEmails: false })],
    [
      'the reader is unavailable',
      ({ reader }) => reader.put('/me/availability', { available: false, slots: [] }),
    ],
    [
      'the reader has moved away',
      ({ reader }) => reader.put('/me/profile', { ...SAMPLE_PROFILE, baseLat: 45 }),
    ],
    [
      'the reader has a class at that time',
      ({ reader }) => reader.post('/requests', app.newRequest({ discipline: 'aqua' })),
    ],
    ['the reader’s account is deleted', ({ reader }) => reader.delete('/account')],
  ])('waiting for a mail server that is down, is not mailed once %s', async (_, change) => {
    const [author, reader] = [await app.verified(), await app.verified()];
    const { id } = await app.postRequest(author);
    app.clock.advance(MINUTE_MS);
    await app.housekeep();
    const tried = vi.fn().mockRejectedValue(new Error('Down'));
    await sendNextMail({ ...app.services, mailer: localMailer(tried) });
    expect(tried).toHaveBeenCalledOnce();

    await change({ author, reader, id });
    expect(await mailsAfter(MINUTE_MS, reader)).toEqual([]);
  });

  it('keeps what a verified author typed as text, and out of the subject', async () => {
    const reader = await app.verified();
    const venueName = `<b>L'été</b> 100% {{x}} $& 🧘`;
    await app.postRequest(await app.verified(), { venueName, title: 'Vinyasa', startsAt: inHours(1) });

    const [mail] = await mailsAfter(0, reader);
    expect(mail.text).toContain(`\n${venueName}, Paris · 0\u00a0km\nVinyasa\n`);
    expect(mail.html).toContain('&lt;b&gt;L&#39;été&lt;/b&gt; 100% {{x}} $&amp; 🧘');
    expect(mail.subject).not.toContain('été');
  });

  const PORTE_DE_PANTIN = { lat: 48.888, lng: 2.396 };
  it.each([
    ['the town that it names', { ...PORTE_DE_PANTIN, city: 'PA.RIS' }, 'Paris · '],
    ['the nearest town', { lat: 47.322, lng: 5.041, city: 'typed.example' }, 'Dijon · '],
    ['no town abroad', { lat: 52.52, lng: 13.4, city: 'typed.example' }, ''],
  ])('holds nothing that an unverified author typed, and %s', async (_, venue, town) => {
    const reader = await app.verified({ baseLat: venue.lat, baseLng: venue.lng });
    const typed = {
      venueName: 'typed',
      venueAddress: 'typed',
      title: 'typed',
      notes: 'typed',
      privateNotes: 'typed',
    };
    await app.postRequest(await app.instructor({ firstName: 'typed' }), { ...typed, ...venue });

    const [mail] = await mailsAfter(MINUTE_MS, reader);
    expect(JSON.stringify(mail)).not.toContain('typed');
    expect(mail.text).toContain(`\n${town}0\u00a0km\n`);
  });
});

describe('a cover', () => {
  async function claimed(hoursAhead = 48) {
    const author = await app.verified({ firstName: 'Requester', phone: '+33612345678' });
    const substitute = await app.verified();
    const { id } = await app.postRequest(author, {
      startsAt: inHours(hoursAhead),
      privateNotes: 'Door code',
    });
    await substitute.post(`/requests/${id}/claim`);
    return { author, substitute, id };
  }

  it('is confirmed once, with the address and the contact but no private notes', async () => {
    const { author, substitute, id } = await claimed();
    await substitute.post(`/requests/${id}/claim`);

    const mails = await mailsAfter(0, substitute);
    expect(mails).toMatchObject([{ subject: expect.stringMatching(/^Cover confirmed – Yoga/) }]);
    for (const fact of ['1 rue de Rivoli', 'Requester', '12 34 56 78', author.email, linkTo(id)])
      for (const part of [mails[0].text, mails[0].html]) expect(part).toContain(fact);
    expect(JSON.stringify(mails)).not.toMatch(/Door code|unsubscribe/i);
  });

  it.each([
    [13, 'you can withdraw'],
    [12, 'ask in the app to be released'],
  ])('%i hours ahead is confirmed with the way out that is left: %s', async (hoursAhead, advice) => {
    const { substitute } = await claimed(hoursAhead);
    expect(await mailsAfter(0, substitute)).toMatchObject([{ text: expect.stringContaining(advice) }]);
  });

  it('is not confirmed once it is cancelled', async () => {
    const { author, substitute, id } = await claimed();
    await app.housekeep();
    await author.post(`/requests/${id}/cancel`);
    expect(await mailsAfter(0, substitute)).toMatchObject([
      { subject: expect.stringMatching(/^Cover cancelled/) },
    ]);
  });

  it.each([true, false])(
    'that changes hands is confirmed to its holder alone (queued before: %s)',
    async (queued) => {
      const { substitute, id } = await claimed();
      if (queued) await app.housekeep();
      await substitute.post(`/requests/${id}/withdraw`);
      const next = await app.verified();
      await next.post(`/requests/${id}/claim`);
      await app.housekeep();
      const confirmations = (await app.takeMails()).filter(({ subject }) =>
        subject.startsWith('Cover confirmed'),
      );
      expect(confirmations).toMatchObject([{ to: next.email }]);
    },
  );

  it('brings one reminder, 24 hours before it', async () => {
    const { substitute, id } = await claimed();
    await mailsAfter(24 * HOUR_MS - 1, substitute);
    expect(await mailsAfter(1, substitute)).toMatchObject([{ subject: expect.stringMatching(/^Reminder/) }]);
    expect(await mailsAfter(HOUR_MS, substitute)).toEqual([]);
    expect(await notificationsOf(substitute, 'cover_reminder')).toMatchObject([{ requestId: id }]);
  });

  it('brings no reminder if it was claimed later than that', async () => {
    const { substitute } = await claimed(23);
    await mailsAfter(HOUR_MS, substitute);
    expect(await notificationsOf(substitute, 'cover_reminder')).toEqual([]);
  });

  it('loses its waiting reminder with a withdrawal', async () => {
    const { substitute, id } = await claimed();
    app.clock.advance(24 * HOUR_MS);
    await app.housekeep();
    await substitute.post(`/requests/${id}/withdraw`);
    expect(await mailsAfter(0, substitute)).toEqual([]);
  });
});

describe('news of one’s own', () => {
  it.each([
    ['en', ['Your class is covered', 'Your substitute has withdrawn', 'Cover cancelled']],
    ['fr', ['Remplacement trouvé', 'Désistement', 'Remplacement annulé']],
  ] as const)('classes is mailed at once in %s, whatever the switches say', async (locale, openings) => {
    const quiet = { locale, alertEmails: false, alertBanners: false };
    const [author, substitute] = [await app.verified(quiet), await app.verified(quiet)];
    const { id } = await app.postRequest(author);
    const mails = [];

    await substitute.post(`/requests/${id}/claim`);
    mails.push(...(await mailsAfter(0, author)));
    await substitute.post(`/requests/${id}/withdraw`);
    mails.push(...(await mailsAfter(0, author)));
    await substitute.post(`/requests/${id}/claim`);
    await author.post(`/requests/${id}/cancel`);
    mails.push(...(await mailsAfter(0, substitute)));

    expect(mails.map(({ subject }) => subject.split(' – ')[0])).toEqual(openings);
    for (const { text } of mails) expect(text).toContain(linkTo(id));
  });

  it('certifications gives the verdict, with the reviewer’s reason', async () => {
    const [reviewer, person] = [await app.reviewer(), await app.instructor({ locale: 'fr' })];
    const aqua = await app.certify(person, { status: 'pending', discipline: 'aqua' });
    const yoga = await app.certify(person, { status: 'pending' });

    await reviewer.post(`/review/certifications/${aqua.id}/approve`);
    expect(await mailsAfter(0, person)).toMatchObject([{ subject: 'Certification Aquagym validée' }]);

    await reviewer.post(`/review/certifications/${yoga.id}/reject`, { reason: 'Photo <floue>\nà refaire' });
    expect(await mailsAfter(0, person)).toMatchObject([
      { subject: 'Certification Yoga refusée', text: expect.stringContaining('Photo <floue>\nà refaire') },
    ]);
  });

  it('includes both reminders', async () => {
    const person = await app.verified({ expiresOn: '2027-03-10' });
    await app.postRequest(person, { startsAt: inHours(1) });

    expect(await mailsAfter(0, person)).toMatchObject([
      { subject: 'Yoga certification expires on 10 March 2027' },
    ]);
    expect(await mailsAfter(HOUR_MS / 2, person)).toMatchObject([
      { subject: expect.stringMatching(/^Still not covered/) },
    ]);
  });
});
