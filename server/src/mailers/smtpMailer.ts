import { MINUTE_MS, SECOND_MS } from '@releve/core';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { MailRefused, type Mailer } from './mailer';

const connectionsSchema = z.coerce.number().int().positive().catch(16);

const permanentRefusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  response: z.string().startsWith('5'),
});
const UNKNOWN_RECIPIENT = /^5\d\d[ -]5\.1\.(?:[1-3]|10)\b/;
/** Servers often wait for the recipient before they refuse the sender, or refuse to relay. */
const SENDER_NOT_ALLOWED = /^530|^5\d\d[ -]5\.(?:7\.\d+|1\.[78])\b|\srelay(?:ing)?(?:\s|$)/i;
/** A refusal with no clear reason may come from a passing fault of the server. */
const UNEXPLAINED_ATTEMPTS = 5;

/** Null for an outage or a wrong setting, which the operator can fix while the mail waits. */
function refusalIn(cause: unknown) {
  const { data } = permanentRefusalSchema.safeParse(cause);
  if (!data) return null;
  if (data.command === 'RCPT TO') {
    if (UNKNOWN_RECIPIENT.test(data.response)) return new MailRefused(1, { cause });
    if (SENDER_NOT_ALLOWED.test(data.response)) return null;
  }
  return new MailRefused(UNEXPLAINED_ATTEMPTS, { cause });
}

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const connections = connectionsSchema.parse(new URL(url).searchParams.get('maxConnections'));
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: connections,
    // Routers forget idle connections in silence, and a mail sent on one would hang.
    idleTimeout: 30 * SECOND_MS,
    socketCloseTimeout: SECOND_MS,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    // RFC 5321 gives a server this long to accept a message. Hanging up sooner would send it twice.
    socketTimeout: 10 * MINUTE_MS,
  });
  return {
    connections,
    close: () => transport.close({ force: true }),
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (cause) {
        throw refusalIn(cause) ?? cause;
      }
    },
  };
}
