import { SECOND_MS } from '@releve/core';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { Undeliverable, type Mailer } from './mailer';

// Only a bad destination (5.1.1 to 5.1.3, 5.1.10) is final. Servers also answer 550 here to a sender or a relay that
// they refuse, which is the operator's to fix while the mail waits.
const unknownRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.(?:[1-3]|10)\b/),
});

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 10 * SECOND_MS,
    socketTimeout: 20 * SECOND_MS,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
      } catch (cause) {
        if (!unknownRecipientSchema.safeParse(cause).success) throw cause;
        throw new Undeliverable('The recipient was refused.', { cause });
      }
    },
  };
}
