import { HOUR_MS, MINUTE_MS } from '@releve/core';
import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { notificationsOf } from '../../test/notifications';
import type { Person } from '../../test/people';

const app = useTestApp();

const linkTo = (id: string) => `https://releve.example.org/app/class/${id}`;
const inHours = (hours: number) => new Date(app.clock.now().getTime() + hours * HOUR_MS);

async function mailsAfter(ms: number, person: Person) {
  app.clock.advance(ms);
  await app.housekeep();
  return (await app.takeMails()).filter(({ to }) => to === person.email);
}

describe('a new class', () => {
  it('is mailed once, after two minutes, with the venue’s time and a link', async () => {
    const reader = await app.verified();
    const { id } = await app.postRequest(await app.verified(), {
      startsAt: '2027-03-02T23:30Z',
      payCents: 3550,
    });

    expect(await mailsAfter(2 * MINUTE_MS - 1, reader)).toEqual([]);
    const [mail, ...others] = await mailsAfter(1, reader);
    expect(others).toEqual([]);
    expect(mail.subject).toMatch(/^Class to cover – Yoga, Wed,? 3 Mar, 00:30$/);
    expect(mail.text).toMatch(/Yoga, €35\.50\nWednesday,? 3 March, 00:30–01:30\nSample studio, Paris\n/);
    expect(mail.text).toContain(`\n${linkTo(id)}\n`);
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
    expect(await mailsAfter(MINUTE_MS, reader)).toEqual([]);
    const sooner = await app.postRequest(author, { startsAt: inHours(24) });

    const mails = await mailsAfter(MINUTE_MS, reader);

    expect(mails).toMatchObject([{ subject: '2 remplacements près de chez vous' }]);
    expect(mails[0].text.match(/https:\S+/g)).toEqual([linkTo(sooner.id), linkTo(later.id)]);
    expect(await mailsAfter(HOUR_MS, reader)).toEqual([]);
  });

  it('is named once if it was covered and reopened meanwhile', async () => {
    const [reader, substitute] = [await app.verified(), await app.verified()];
    const { id } = await app.postRequest(await app.verified());
    await substitute.post(`/requests/${id}/claim`);
    await substitute.post(`/requests/${id}/withdraw`);
    await app.sendAlerts();

    const [mail] = await mailsAfter(2 * MINUTE_MS, reader);
    expect(mail.text.match(/https:\S+/g)).toEqual([linkTo(id)]);
  });

  type Scene = { author: Person; reader: Person; id: string };
  it.each<[string, (scene: Scene) => Promise<unknown>]>([
    [
      'the alert is read',
      async ({ reader }) =>
        reader.post('/me/notifications/read', { ids: [(await notificationsOf(reader, 'new_nearby'))[0].id] }),
    ],
    ['it is covered', async ({ id }) => (await app.verified()).post(`/requests/${id}/claim`)],
    ['it is cancelled', ({ author, id }) => author.post(`/requests/${id}/cancel`)],
    ['it has started', async () => app.clock.set(inHours(24))],
    ['such e-mails are switched off', ({ reader }) => reader.put('/me/preferences', { alertEmails: false })],
    [
      'the reader is unavailable',
      ({ reader }) => reader.put('/me/availability', { available: false, slots: [] }),
    ],
    ['the reader’s account is deleted', ({ reader }) => reader.delete('/account')],
  ])('is not mailed once %s', async (_, change) => {
    const [author, reader] = [await app.verified(), await app.verified()];
    const { id } = await app.postRequest(author);
    expect(await notificationsOf(reader, 'new_nearby')).toHaveLength(1);
    await change({ author, reader, id });
    expect(await mailsAfter(2 * MINUTE_MS, reader)).toEqual([]);
  });

  it('keeps what its author typed as it is, and out of the subject', async () => {
    const reader = await app.verified();
    const venueName = `<b>L'été</b> 100% {{x}} $& 🧘`;
    await app.postRequest(await app.verified(), { venueName, startsAt: inHours(1) });

    const [mail] = await mailsAfter(0, reader);
    expect(mail.text).toContain(`\n${venueName}, Paris\n`);
    expect(mail.subject).not.toContain('été');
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
