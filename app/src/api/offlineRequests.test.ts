import { waitFor } from '@testing-library/react-native';
import { server } from '../../test/fakeServer';
import { signInAs } from '../../test/render';
import { lastPage, sampleDetail, sampleMe } from '../../test/samples';
import { postedCommitment } from '../../test/timetable';
import { keepRequestsForOffline } from './offlineRequests';
import { queryClient } from './queryClient';
import { listedDetailsOf, refreshMeAndRequests } from './requests';
import { refreshEverySubject } from './subject';

const cover = sampleDetail({ version: 2, status: 'covered', myCover: true, privateNotes: 'Door 1' });
const covering = (request) =>
  sampleMe({ commitments: [{ ...postedCommitment(request), version: request.version, kind: 'cover' }] });
const listCalls = () => server.calls('GET /me/covers').length + server.calls('GET /me/requests').length;

async function listCallsFor(action) {
  const before = listCalls();
  action();
  await jest.advanceTimersByTimeAsync(0);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return listCalls() - before;
}

let stop;
const launch = () => (stop = keepRequestsForOffline());
afterEach(() => stop());

beforeEach(async () => {
  signInAs(covering(cover));
  server.on('GET /me/requests', lastPage());
  server.on('GET /me/covers', ({ params }) => (params.when === 'past' ? lastPage() : lastPage(cover)));
  expect(await listCallsFor(launch)).toBe(6);
});

it('fetches no list at the next launch, or when the account changes in another way', async () => {
  stop();
  expect(await listCallsFor(launch)).toBe(0);
  expect(await listCallsFor(refreshEverySubject)).toBe(0);
  server.on('GET /me', { ...covering(cover), unreadCount: 3 });
  expect(await listCallsFor(refreshMeAndRequests)).toBe(0);
});

it.each([
  [{ version: 3, privateNotes: 'Door 2' }, covering({ ...cover, version: 3 })],
  [{ version: 3, status: 'cancelled' }, sampleMe()],
])('fetches only the list of a cover that becomes %j', async (change, me) => {
  server.on('GET /me', me);
  server.on('GET /me/covers', lastPage({ ...cover, ...change }));
  expect(await listCallsFor(refreshMeAndRequests)).toBe(1);
  expect(listedDetailsOf(cover.id)).toMatchObject([change]);
  expect(await listCallsFor(refreshMeAndRequests)).toBe(0);
});
