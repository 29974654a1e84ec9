import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { Socket } from 'node:net';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@releve/core';
import { gt } from 'drizzle-orm';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { clientOf } from '../../test/client';
import { freePort } from '../../test/cluster';
import { scratchFolder, spawnServer } from '../../test/processes';
import { queuedMails } from '../database/tables/mail';
import { queueMail, type OutgoingMail } from '../mail/queue';
import { localMailer } from '../mailers/mailer';
import { outboxMailer } from '../mailers/outbox';
import { smtpMailer } from '../mailers/smtpMailer';
import { sendNextMail } from './send';
import { startMailDelivery } from './senders';

const app = useTestApp();

const mail = (subject: string, values: Partial<OutgoingMail> = {}): OutgoingMail => ({
  to: 'sample@example.org',
  content: { type: 'text', subject, text: '<b>Relève</b>' },
  priority: 'news',
  ...values,
});
const queue = (...mails: OutgoingMail[]) =>
  app.database.transaction((tx) => queueMail(tx, mails, app.clock.now()));
const subjectsSent = async () => (await app.takeMails()).map(({ subject }) => subject);

function stopIntervals() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}

describe('the queue', () => {
  test('sends codes first and alerts last, each once', async () => {
    await queue(mail('alert', { priority: 'alert' }), mail('news'), mail('code', { priority: 'code' }));
    expect(await subjectsSent()).toEqual(['code', 'news', 'alert']);
    app.clock.advance(10 * MINUTE_MS);
    expect(await subjectsSent()).toEqual([]);
  });

  test('sends nothing that was rolled back or has expired', async () => {
    const failing = app.database.transaction(async (tx) => {
      await queueMail(tx, [mail('rolled back')], app.clock.now());
      throw new Error('Failed');
    });
    await expect(failing).rejects.toThrow('Failed');
    await queue(mail('expired', { expiresAt: app.clock.now() }));
    expect(await subjectsSent()).toEqual([]);
  });

  test('takes over a mail whose sender never came back', async () => {
    stopIntervals();
    await queue(mail('stuck'));
    await new Promise<void>((resolve) => {
      void sendNextMail({ ...app.services, mailer: localMailer(() => new Promise(() => resolve())) });
    });
    expect(await subjectsSent()).toEqual([]);
    app.clock.advance(2 * MINUTE_MS);
    expect(await subjectsSent()).toEqual(['stuck']);
  });

  test('is emptied on commit, without waiting for a timer, and two deliverers never send the same mail', async () => {
    stopIntervals();
    const subjects = Array.from({ length: 60 }, (_, index) => `Mail ${index}`);
    const sent: string[] = [];
    const services = { ...app.services, mailer: localMailer(({ subject }) => sent.push(subject)) };
    const stops = [await startMailDelivery(services), await startMailDelivery(services)];

    await queue(...subjects.map((subject) => mail(subject)));
    await vi.waitUntil(() => sent.length >= subjects.length, { timeout: 30 * SECOND_MS, interval: 1 });
    await Promise.all(stops.map((stop) => stop()));
    expect(sent.sort()).toEqual(subjects.sort());
  });
});

describe('through an SMTP server', () => {
  async function smtpServer(port: number, refusal?: string, accept = async () => {}) {
    const received: { to: string[]; message: string; connection: string }[] = [];
    const server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
      closeTimeout: 1,
      onAuth: ({ username, password }, _, done) =>
        password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
      onRcptTo: ({ address }, _, done) =>
        done(
          refusal
            ? Object.assign(new Error(`${refusal.slice(4)} <${address}>`), {
                responseCode: parseInt(refusal),
              })
            : null,
        ),
      async onData(stream, { envelope, id }, done) {
        received.push({
          to: envelope.rcptTo.map(({ address }) => address),
          message: await readText(stream),
          connection: id,
        });
        accept().then(() => done(), done);
      },
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
    return received;
  }

  function servicesUsing(port: number, { password = 'p%40ss', query = '' } = {}) {
    const url = `smtp://releve:${password}@127.0.0.1:${port}${query}`;
    const mailer = smtpMailer({ url, from: 'Cover <releve@example.org>' });
    onTestFinished(mailer.close);
    return { ...app.services, mailer };
  }
  const sendThrough = (port: number, password?: string) => sendNextMail(servicesUsing(port, { password }));
  const until = (condition: () => boolean) => vi.waitUntil(condition, 30 * SECOND_MS);
  const alerts = (count: number) => Array.from({ length: count }, () => mail('alert', { priority: 'alert' }));
  const never = () => new Promise<void>(() => {});

  test('an alert arrives as text and HTML, with the headers of one-click unsubscribing', async () => {
    const port = await freePort();
    const received = await smtpServer(port);
    const reader = await app.verified({ locale: 'fr' });
    const { id } = await app.postRequest(await app.verified());
    app.clock.advance(MINUTE_MS);
    await app.housekeep();
    await sendThrough(port);

    const { subject, text, html, headers } = await PostalMime.parse(received[0].message);
    expect(subject).toMatch(/^Remplacement à pourvoir/);
    for (const part of [text, html]) expect(part).toContain(`https://releve.example.org/app/class/${id}`);
    expect(Object.fromEntries(headers.map(({ key, value }) => [key, value]))).toMatchObject({
      'list-unsubscribe': `<https://releve.example.org/unsubscribe/${reader.profile.unsubscribeToken}>`,
      'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
      'auto-submitted': 'auto-generated',
    });
  });

  test('reuses its connections, and opens no more than the operator allows', async () => {
    const port = await freePort();
    const received = await smtpServer(port, undefined, () => pause(5));
    await queue(...alerts(30));
    const stop = await startMailDelivery(servicesUsing(port, { query: '?maxConnections=3' }));
    await until(() => received.length === 30);
    await stop();
    expect(new Set(received.map(({ connection }) => connection)).size).toBeLessThanOrEqual(3);
    expect(await app.database.db.$count(queuedMails)).toBe(0);
  });

  test('while every alert hangs, a code still leaves, and a stop keeps the alerts without waiting for them', async () => {
    const port = await freePort();
    const isCode = () => received.at(-1)?.message.includes('Subject: code');
    const received = await smtpServer(port, undefined, async () => (isCode() ? undefined : never()));
    await queue(...alerts(200));
    const stop = await startMailDelivery(servicesUsing(port));
    await until(() => received.length === 14);

    await queue(mail('code', { priority: 'code' }));
    await until(isCode);
    await stop();

    app.clock.advance(5 * SECOND_MS);
    expect(await subjectsSent()).toEqual(Array(200).fill('alert'));
  });

  test('a process stops cleanly while its mail server hangs', async () => {
    const port = await freePort();
    const received = await smtpServer(port, undefined, never);
    const server = await spawnServer({
      SMTP_URL: `smtp://releve:p%40ss@127.0.0.1:${port}`,
      MAIL_FROM: 'releve@example.org',
      ...(app.databaseUrl && { DATABASE_URL: app.databaseUrl }),
    });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    await clientOf(server.url).post('/auth/code/request', { email: 'sample@example.org' });
    await until(() => received.length === 1);
    expect(await server.stop()).toBe(0);
  });

  test("signs in, and keeps users' text out of the headers", async () => {
    const port = await freePort();
    const received = await smtpServer(port);
    await queue(mail('Yoga\r\nBcc: other@example.org'));
    await sendThrough(port);
    expect(received).toMatchObject([{ to: ['sample@example.org'] }]);
    expect(received[0].message).toMatch(/^From: Cover <releve@example.org>/m);
    expect(received[0].message).toMatch(/^Content-Type: text\/plain; charset=utf-8/m);
    expect(received[0].message).not.toMatch(/^Bcc/m);
  });

  test('keeps mail through an outage, trying less and less often', async () => {
    const port = await freePort();
    await queue(mail('kept'));
    for (const seconds of [5, 10, 20, 40, 80, 160, 300, 300]) {
      expect(await sendThrough(port)).toBe(true);
      app.clock.advance(seconds * SECOND_MS - 1);
      expect(await sendThrough(port)).toBe(false);
      app.clock.advance(1);
    }
    const received = await smtpServer(port);
    await sendThrough(port);
    expect(received).toHaveLength(1);
  });

  test('waits ten minutes for a message to be accepted, and no other sender takes it meanwhile', async () => {
    stopIntervals();
    const setTimeout = vi.spyOn(Socket.prototype, 'setTimeout');
    onTestFinished(() => setTimeout.mockRestore());
    const port = await freePort();
    let accept = () => {};
    const received = await smtpServer(port, undefined, () => new Promise((resolve) => (accept = resolve)));
    await queue(mail('slow'));
    const sending = sendThrough(port);
    await vi.waitUntil(() => received.length > 0, 30 * SECOND_MS);
    const sockets = setTimeout.mock.contexts as Socket[];
    expect(sockets.find(({ remotePort }) => remotePort === port)?.timeout).toBe(10 * MINUTE_MS);

    for (let minute = 0; minute < 10; minute++) {
      app.clock.advance(MINUTE_MS);
      vi.advanceTimersToNextTimer();
      const renewed = gt(queuedMails.dueAt, new Date(app.clock.now().getTime() + MINUTE_MS));
      while ((await app.database.db.$count(queuedMails, renewed)) === 0) await pause(5);
      expect(await subjectsSent()).toEqual([]);
    }
    accept();
    await sending;
    expect([received.length, await app.database.db.$count(queuedMails)]).toEqual([1, 0]);
  });

  const refuseMessage = () => Promise.reject(Object.assign(new Error('Rejected'), { responseCode: 554 }));

  test.each([
    ['gives up on a recipient refused with a bare 550', '550 No', undefined, 5],
    ['gives up on a message refused with a bare 554', undefined, refuseMessage, 5],
    ['keeps mail while the server refuses to relay', '550 Relay not permitted', undefined, 7],
    ['keeps mail while the server refuses the sender', '553 5.7.1 Not yours', undefined, 7],
  ])('%s', async (_, refusal, accept, expectedTries) => {
    const port = await freePort();
    await smtpServer(port, refusal, accept);
    await queue(mail('refused'));
    let tries = 0;
    for (; tries < 7 && (await sendThrough(port)); tries++) app.clock.advance(10 * MINUTE_MS);
    expect(tries).toBe(expectedTries);
  });

  test.each([
    ['an unknown recipient', '550 5.1.1 No such user', undefined, []],
    ['a domain that takes no mail', '556 5.1.10 Null MX', undefined, []],
    ['a full mailbox', '452 4.2.2 Over quota', undefined, ['refused']],
    ['a refusal to relay', '550 Relay not permitted', undefined, ['refused']],
    ['a refused sender', '553 5.7.1 Sender not owned by user', undefined, ['refused']],
    ['a wrong SMTP password', undefined, 'wrong', ['refused']],
  ])('after %s, logs no address and retries only if that can help', async (_, refusal, password, retried) => {
    const port = await freePort();
    await smtpServer(port, refusal);
    await queue(mail('refused'));
    await sendThrough(port, password);
    expect(app.logLines).toEqual([expect.stringContaining('"level":"warn"')]);
    expect(app.logLines[0]).not.toContain('sample@example.org');
    app.clock.advance(10 * MINUTE_MS);
    expect(await subjectsSent()).toEqual(retried);
  });
});

test('without SMTP, a mail is printed and written to a private outbox', async () => {
  const dataDir = scratchFolder();
  const print = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => {
    print.mockRestore();
    rmSync(dataDir, { recursive: true });
  });
  const written = { to: 'sample@example.org', subject: 'Relève', text: 'Code 123456' };
  await outboxMailer(join(dataDir, 'new')).send(written);

  const outbox = join(dataDir, 'new', 'outbox');
  expect(readdirSync(outbox).map((name) => JSON.parse(readFileSync(join(outbox, name), 'utf8')))).toEqual([
    written,
  ]);
  expect(print).toHaveBeenCalledWith(expect.stringContaining('Code 123456'));
  expect(statSync(join(dataDir, 'new')).mode & 0o777).toBe(0o700);
});
