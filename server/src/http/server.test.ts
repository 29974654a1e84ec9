import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app';

const app = useTestApp();

test('health answers without sign-in', async () => {
  await app.verified();
  expect((await app.nobody.get('/health')).status).toBe(200);
});
