import { LIMITS } from '@releve/core';
import { expect, onTestFinished, test } from 'vitest';
import { clientWith } from '../../test/client';
import { signUp } from '../../test/firstAccount';
import { onePagePdf } from '../../test/pdfs';
import { spawnServer } from '../../test/processes';
import { certificationForm } from '../../test/uploads';

test('the largest document is stored and read back within a small heap', async () => {
  const server = await spawnServer({ NODE_OPTIONS: '--max-old-space-size=256' });
  onTestFinished(async () => void (await server.stop()));
  const person = clientWith(server.url, await signUp(server));
  const largest = Buffer.concat([onePagePdf()], LIMITS.fileBytes);

  const { items } = (await person.post('/me/certifications', certificationForm({}, largest))).body;
  expect(largest.equals((await person.get(items[0].fileUrl)).body)).toBe(true);
});
