import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { vi } from 'vitest';
import { clientOf, clientWith } from './client';
import { sampleRequest, SAMPLE_PROFILE } from './people';
import type { ServerProcess } from './processes';
import { codesIn } from './signIn';

/** Signs up on a server process that has sent no mail yet, and sets up a profile. Returns the access token. */
export async function signUp({ url, dataDir }: ServerProcess): Promise<string> {
  const email = 'sample@example.org';
  await clientOf(url).post('/auth/code/request', { email });
  const outbox = join(dataDir, 'outbox');
  const mail = await vi.waitFor(
    () => JSON.parse(readFileSync(join(outbox, readdirSync(outbox)[0]), 'utf8')),
    20_000,
  );
  const { accessToken } = (await clientOf(url).post('/auth/code/verify', { email, code: codesIn(mail)[0] }))
    .body;
  await clientWith(url, accessToken).put('/me/profile', SAMPLE_PROFILE);
  return accessToken;
}

/** Signs up and posts a class, as a first user would. */
export async function signUpAndPost(server: ServerProcess) {
  const accessToken = await signUp(server);
  const { id } = (await clientWith(server.url, accessToken).post('/requests', sampleRequest(new Date())))
    .body;
  /** The class, as its author reads it on another server. */
  return async (other: { url: string }) =>
    (await clientWith(other.url, accessToken).get(`/requests/${id}`)).body;
}
