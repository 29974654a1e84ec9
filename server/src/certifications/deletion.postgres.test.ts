import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { useTwoServers } from '../../test/twoServers';

const app = useTestApp();
const { urls } = useTwoServers(app);

it('lets through a claim or the deletion of its certification, never both', async () => {
  for (let race = 0; race < 30; race++) {
    const { id } = await app.postRequest(await app.instructor());
    const claimant = await app.instructor({ verificationStatus: 'verified' });
    const certification = await app.certify(claimant);
    const answers = await Promise.all([
      claimant.at(urls[race % 2]).post(`/requests/${id}/claim`),
      claimant.at(urls[(race + 1) % 2]).delete(`/me/certifications/${certification.id}`),
    ]);
    expect(['200, 403 in_use', '403 not_verified, 204']).toContain(answers.map(outcomeOf).join(', '));
  }
});
