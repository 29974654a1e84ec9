import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { prepareDataDir } from '../config/dataDir';
import { digestOf } from '../secrets';
import { localMailer, type Mail, type Mailer } from './mailer';

const outboxIn = (dataDir: string) => join(dataDir, 'outbox');

/** Names the recipient in the file's name, so that erasing their mail reads no file. */
const endingFor = (address: string) => `-${digestOf(address)}.json`;

/** Synchronous, so that deleting the recipient's account cannot run in between and miss the file. */
function fileMail(dataDir: string, mail: Mail) {
  const name = `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID()}${endingFor(mail.to)}`;
  // Written elsewhere first, so that whoever watches the outbox never reads half a file.
  const draft = join(dataDir, `.${name}`);
  mkdirSync(outboxIn(dataDir), { recursive: true });
  writeFileSync(draft, JSON.stringify(mail, null, 2));
  renameSync(draft, join(outboxIn(dataDir), name));
}

/** Stands in for an SMTP server: prints each mail, and writes it to a file whose name sorts by date. */
export function outboxMailer(dataDir: string): Mailer {
  prepareDataDir(dataDir);
  return localMailer((mail) => {
    fileMail(dataDir, mail);
    process.stdout.write(`\nTo: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n\n`);
  });
}

/** Removes the mail to this address. Mail to others stays, as it would in their inboxes. */
export async function eraseFromOutbox(dataDir: string, address: string) {
  const outbox = outboxIn(dataDir);
  if (!existsSync(outbox)) return;
  const ending = endingFor(address);
  for (const name of await readdir(outbox))
    if (name.endsWith(ending)) await rm(join(outbox, name), { force: true });
}
