import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { useTwoServers } from '../../test/twoServers';

const app = useTestApp();
const { urls } = useTwoServers(app);

/** How many milliseconds staff are ahead of the member. */
const HEAD_STARTS = Array.from({ length: 30 }, (_, race) => race - 8);

/** Staff act on one process while the member calls the other. Returns the member's outcome. */
async function race(headStart: number, staffPath: string, member, path: string, body?) {
  const reviewer = await app.reviewer();
  const [action, call] = await Promise.all([
    setTimeout(Math.max(0, -headStart)).then(() =>
      reviewer.at(urls[0]).post(staffPath, { reason: 'A reason' }),
    ),
    setTimeout(Math.max(0, headStart)).then(() => member.at(urls[1]).post(path, body)),
  ]);
  expect(action.status).toBe(200);
  return outcomeOf(call);
}

const suspensionOf = ({ profileId }) => `/review/members/${profileId}/suspend`;
const revocationOf = ({ id }) => `/review/certifications/${id}/revoke`;

it.each([
  ['revocation', revocationOf, '403 not_verified'],
  ['suspension', suspensionOf, '403 suspended'],
])('a %s racing a claim never leaves that person with the cover', async (_, pathOf, refusal) => {
  const author = await app.verified();
  for (const headStart of HEAD_STARTS) {
    const member = await app.instructor({ verificationStatus: 'verified' });
    const staffPath = pathOf(await app.certify(member));
    const { id } = await app.postRequest(author);
    expect(['200', refusal]).toContain(await race(headStart, staffPath, member, `/requests/${id}/claim`));
    expect((await author.get(`/requests/${id}`)).body).toMatchObject({ status: 'open', substitute: null });
  }
});

it('a suspension racing a post never leaves the class open', async () => {
  for (const headStart of HEAD_STARTS) {
    const member = await app.instructor();
    const outcome = await race(headStart, suspensionOf(member), member, '/requests', app.newRequest());
    expect(['201', '403 suspended']).toContain(outcome);
    expect((await member.get('/me/requests?segment=open')).body.items).toEqual([]);
  }
});
