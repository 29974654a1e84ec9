import { SECOND_MS } from '@releve/core';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { Undeliverable, type Mailer } from './mailer';

// Only a verdict on the recipient is final. A refused login or sender is the operator's to fix, and mail waits.
const unknownRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553]),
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
