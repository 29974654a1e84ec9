import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { MINUTE_MS, SECOND_MS } from '@releve/core';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { freePort } from '../../test/cluster';
import { scratchFolder } from '../../test/processes';
import { outboxMailer } from '../mailers/outbox';
import { smtpMailer } from '../mailers/smtpMailer';
import { sendNextMail, startMailDelivery } from './delivery';
import { queueMail, type OutgoingMail } from './queue';

const app = useTestApp();

const mail = (subject: string, values: Partial<OutgoingMail> = {}): OutgoingMail => ({
  to: 'sample@example.org',
  subject,
  text: 'Text',
  priority: 'news',
  ...values,
});
const queue = (...mails: OutgoingMail[]) =>
  app.database.transaction((tx) => queueMail(tx, mails, app.clock.now()));
const subjectsSent = async () => (await app.takeMails()).map(({ subject }) => subject);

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
    await queue(mail('stuck'));
    await new Promise<void>((resolve) => {
      void sendNextMail({ ...app.services, mailer: { send: () => new Promise(() => resolve()) } });
    });
    expect(await subjectsSent()).toEqual([]);
    app.clock.advance(2 * MINUTE_MS);
    expect(await subjectsSent()).toEqual(['stuck']);
  });

  test('is emptied on commit, without waiting for a timer, and two deliverers never send the same mail', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const subjects = Array.from({ length: 60 }, (_, index) => `Mail ${index}`);
    const sent: string[] = [];
    const services = { ...app.services, mailer: { send: async ({ subject }) => void sent.push(subject) } };
    const stops = [await startMailDelivery(services), await startMailDelivery(services)];

    await queue(...subjects.map((subject) => mail(subject)));
    await vi.waitUntil(() => sent.length >= subjects.length, { timeout: 30 * SECOND_MS, interval: 1 });
    await Promise.all(stops.map((stop) => stop()));
    expect(sent.sort()).toEqual(subjects.sort());
  });
});

describe('through an SMTP server', () => {
  async function smtpServer(port: number, refusal?: string) {
    const received: { to: string[]; message: string }[] = [];
    const server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      allowInsecureAuth: true,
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
      async onData(stream, { envelope }, done) {
        received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await readText(stream) });
        done();
      },
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
    return received;
  }

  function sendThrough(port: number, password = 'p%40ss') {
    const url = `smtp://releve:${password}@127.0.0.1:${port}`;
    return sendNextMail({ ...app.services, mailer: smtpMailer({ url, from: 'Cover <releve@example.org>' }) });
  }

  test("signs in, and keeps users' text out of the headers", async () => {
    const port = await freePort();
    const received = await smtpServer(port);
    await queue(mail('Yoga\r\nBcc: other@example.org', { text: '<b>Relève</b>' }));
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
