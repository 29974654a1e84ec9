import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { dayIn, instantOfWallTime, shiftDay } from '@releve/core';
import { clientOf, clientWith, type Answer } from '../../server/test/client';
import { PARIS, REVIEWER_EMAIL, SAMPLE_PDF } from '../../server/test/people';
import { spawnServer } from '../../server/test/processes';

export { PARIS, REVIEWER_EMAIL, SAMPLE_PDF };

const ZONE = 'Europe/Paris';

/** The calendar day in Paris, this many days from today. */
export const dayAhead = (days: number) => shiftDay(dayIn(new Date(), ZONE), days);

/** The instant at which clocks in Paris show `time` (`HH:MM`), this many days from today. */
export function parisTime(days: number, time: string) {
  const [hour, minute] = time.split(':').map(Number);
  const instant = instantOfWallTime(dayAhead(days), hour * 60 + minute, ZONE);
  if (!instant) throw new Error(`A clock change skips ${time} that day`);
  return instant.toISOString();
}

/** The body of an answer that had to succeed. */
export function bodyOf({ status, body }: Answer) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Starts a real server on an empty database, and acts on it only through its API and its outbox. */
export async function launchService(settings: Record<string, string> = {}, entry?: string) {
  const server = await spawnServer({ REVIEWER_EMAILS: REVIEWER_EMAIL, ...settings }, entry);
  const outbox = join(server.dataDir, 'outbox');

  const mailsTo = (email: string) =>
    (existsSync(outbox) ? readdirSync(outbox).sort() : [])
      .map((name) => JSON.parse(readFileSync(join(outbox, name), 'utf8')))
      .filter((mail) => mail.to === email);

  /** The sign-in code that `ask` causes to be mailed. */
  async function codeAfter(email: string, ask: () => Promise<unknown>) {
    const alreadySent = mailsTo(email).length;
    await ask();
    for (let attempt = 0; attempt < 600; attempt++) {
      const code = mailsTo(email)
        .slice(alreadySent)
        .map((mail) => /(?<=\s)\d{6}(?=[\s.])/.exec(` ${mail.text} `)?.[0])
        .find(Boolean);
      if (code) return code;
      await setTimeout(50);
    }
    throw new Error(`No code was mailed to ${email}`);
  }

  async function account(email = `sample-${randomUUID().slice(0, 8)}@example.org`) {
    const anyone = clientOf(server.url);
    const code = await codeAfter(email, async () =>
      bodyOf(await anyone.post('/auth/code/request', { email })),
    );
    const tokens = bodyOf(await anyone.post('/auth/code/verify', { email, code }));
    return { ...clientWith(server.url, tokens.accessToken), email, tokens };
  }

  let reviewerAccount: ReturnType<typeof account> | undefined;
  const reviewer = () => (reviewerAccount ??= account(REVIEWER_EMAIL));

  /** An instructor based in central Paris, with no certification. */
  async function instructor({ email, ...profile }: { email?: string; [field: string]: unknown } = {}) {
    const person = await account(email);
    const me = bodyOf(
      await person.put('/me/profile', {
        firstName: 'Sample',
        lastName: 'Instructor',
        disciplines: ['yoga'],
        baseLabel: 'Paris',
        baseLat: PARIS.lat,
        baseLng: PARIS.lng,
        radiusKm: 15,
        locale: 'en',
        ...profile,
      }),
    );
    return { ...person, profile: me.profile };
  }

  /** An instructor whose certifications, one for each of their disciplines, await review. */
  async function pending(profile: Parameters<typeof instructor>[0] = {}) {
    const person = await instructor(profile);
    const form = new FormData();
    form.set('disciplines', person.profile.disciplines.join());
    form.set('number', 'SAMPLE-1');
    form.set('issuer', 'Sample issuer');
    form.set('expiresOn', dayAhead(700));
    form.set('file', new Blob([SAMPLE_PDF]), 'sample.pdf');
    return { ...person, certifications: bodyOf(await person.post('/me/certifications', form)).items };
  }

  async function approve({ certifications }: { certifications: { id: string }[] }) {
    const staff = await reviewer();
    for (const { id } of certifications) bodyOf(await staff.post(`/review/certifications/${id}/approve`));
  }

  async function verified(profile: Parameters<typeof instructor>[0] = {}) {
    const person = await pending(profile);
    await approve(person);
    return person;
  }

  /** Posts an hour of yoga in central Paris, in two days at 18:00 unless told otherwise. */
  const postRequest = async (
    author: Awaited<ReturnType<typeof account>>,
    values: Record<string, unknown> = {},
  ) =>
    bodyOf(
      await author.post('/requests', {
        id: randomUUID(),
        venueName: 'Sample studio',
        venueAddress: '1 rue de Rivoli, 75004 Paris',
        city: 'Paris',
        ...PARIS,
        discipline: 'yoga',
        startsAt: parisTime(2, '18:00'),
        durationMin: 60,
        payCents: 3500,
        ...values,
      }),
    );

  return {
    ...server,
    mailsTo,
    codeAfter,
    account,
    reviewer,
    instructor,
    pending,
    approve,
    verified,
    postRequest,
  };
}
export type Service = Awaited<ReturnType<typeof launchService>>;
