import { StringDecoder } from 'node:string_decoder';
import { mailboxDigestOf } from '../accounts/mailbox';
import type { Caller } from '../caller';
import { openFile } from '../files/operations';
import type { Services } from '../services';
import { rowsOfSection, SECTIONS } from './repository';

/** Everything that is held about the caller, but for the content of their files. */
export async function exportAccount({ database, now }: Services, { accountId, email, profile }: Caller) {
  const identity = { accountId, email, profileId: profile?.id, mailboxDigest: mailboxDigestOf(email) };
  const lists: Record<string, unknown[]> = {};
  for (const [name, section] of Object.entries(SECTIONS)) {
    lists[name] = await rowsOfSection(database.db, section, identity);
  }
  return {
    exportedAt: now(),
    ...lists,
    account: lists.account?.[0] ?? null,
    profile: lists.profile?.[0] ?? null,
    files: lists.files as { id: string }[],
  };
}

/** An object's JSON, left open for one more field. It is indented, since a person may read it. */
const leftOpen = (fields: object) => `${JSON.stringify(fields, null, 2).slice(0, -'\n}'.length)},\n  `;

/** The export as JSON, with each file's content. It comes in pieces, since files can total hundreds of megabytes. */
export async function* exportText(
  services: Services,
  caller: Caller,
  { files, ...records }: Awaited<ReturnType<typeof exportAccount>>,
) {
  yield `${leftOpen(records)}"files": [`;
  for (const [index, file] of files.entries()) {
    const { slices } = await openFile(services, caller, file.id);
    const base64 = new StringDecoder('base64');
    yield `${index > 0 ? ', ' : ''}${leftOpen(file)}"contentBase64": "`;
    for await (const slice of slices) yield base64.write(slice);
    yield `${base64.end()}"\n}`;
  }
  yield ']\n}\n';
}
