import { screen } from '@testing-library/react-native';
import { refusal, server, unreachable } from '../../../test/fakeServer';
import { stageLiveTests } from '../../../test/liveStage';
import { DETAIL, open, OPEN, tap, WON } from '../../../test/requestPage';

const BLOCK = 'POST /requests/request-1/block';

stageLiveTests();

test('blocking says when it failed, and leaves a cover on show', async () => {
  await open(WON);
  server.on(BLOCK, unreachable());
  await tap('More actions');
  await tap(/Block Requester/);
  await tap('Block');
  expect(screen.getByText(/cannot be reached/)).toBeTruthy();

  server.on(BLOCK, undefined);
  await tap('Block');
  expect(screen.getByText('You have blocked Requester')).toBeTruthy();
  await tap('Close');
  expect(screen.getByText("You're confirmed")).toBeTruthy();
});

test('a block names the cover that was on show, even if the class changes hands meanwhile', async () => {
  const covered = { ...WON, mine: true, myCover: false, coveredAt: '2027-06-01T10:00:00.000Z' };
  const { say } = await open(covered);
  await tap('More actions');
  await tap(/Block Sample/);
  const substitute = { ...covered.substitute, firstName: 'Next' };
  server.on(DETAIL, { ...covered, version: 4, substitute, coveredAt: '2027-06-02T10:00:00.000Z' });
  await say({ type: 'request.covered', id: covered.id, version: 4 });
  expect(screen.getByText('Next B', { includeHiddenElements: true })).toBeTruthy();

  server.on(BLOCK, refusal('outdated'));
  await tap('Block');
  expect(server.calls(BLOCK)).toMatchObject([{ params: { coveredAt: covered.coveredAt } }]);
  expect(screen.getByText(/has changed in the meantime/)).toBeTruthy();
});

test('a class that a block hides leaves the screen of whoever was reading it', async () => {
  const { say } = await open(OPEN);
  server.on(DETAIL, refusal('not_found'));
  await say({ type: 'request.removed', id: OPEN.id, version: OPEN.version });
  expect(screen.getByText('This class cannot be found')).toBeTruthy();
});
