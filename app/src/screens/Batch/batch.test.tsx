import { act, screen, waitFor } from '@testing-library/react-native';
import { en as batch } from '@/i18n/strings/batch';
import { routeMessage } from '@/live/routeMessage';
import { refusal, server, timedOut } from '../../../test/fakeServer';
import { press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { lastPage, sampleCard, sampleDetail } from '../../../test/samples';
import { sampleEntry, serveTimetable, setNow } from '../../../test/timetable';
import { BatchScreen } from './BatchScreen';

const batchId = '00000000-0000-4000-8000-000000000000';
const [A, B, C] = ['A', 'B', 'C'].map((id, index) =>
  sampleCard({ id, batchId, venueName: `Studio ${id}`, startsAt: `2027-03-2${index + 2}T17:00:00Z` }),
);
const claimOf = (card) => `POST /requests/${card.id}/claim`;
const grant = (card) =>
  server.on(claimOf(card), sampleDetail({ ...card, version: 3, status: 'covered', myCover: true }));
const open = () => renderScreen(BatchScreen, { params: { id: batchId } });

beforeEach(() => {
  setNow('2027-03-16T09:00:00Z');
  server.on('GET /requests', lastPage(A, B, C));
  [A, B, C].forEach(grant);
});

it('says why a class cannot be ticked, and warns of a usual one', async () => {
  server.on('GET /requests', lastPage(A, B, { ...C, discipline: 'pilates' }));
  serveTimetable(sampleEntry());
  await open();
  await press(batch.tickAll);
  await sees('Cover 2 classes · €70');
  expect(screen.getByRole('checkbox', { name: /Pilates certification/ })).toBeDisabled();
  expect(await screen.findByRole('checkbox', { name: /You usually teach then/ })).toBeChecked();
});

it('unticks a class that changes, and claims the version that was ticked', async () => {
  await open();
  await press(/Studio A/, 'checkbox');
  const cheaper = { ...A, version: 2, payCents: 2000 };
  server.on('GET /requests', lastPage(cheaper, B, C));
  await act(async () => routeMessage({ type: 'request.new', request: cheaper }));
  await sees(batch.changed);

  server.on(claimOf(A), refusal('outdated'));
  await press(/Studio A/, 'checkbox');
  await press('Cover 1 class · €20');
  await sees(batch.advice.none);
  expect(server.calls(claimOf(A))).toMatchObject([{ params: { version: 2 } }]);
});

it('stops at a lost answer, and takes up from there', async () => {
  server.on(claimOf(B), timedOut());
  await open();
  await press(batch.tickAll);
  await press('Cover 3 classes · €105');
  await sees(batch.outcomes.unanswered);
  await sees(batch.outcomes.unsent);

  grant(B);
  await press('Try again');
  await sees("You're confirmed for 3 classes");
  expect([A, B, C].map((card) => server.calls(claimOf(card)).length)).toEqual([1, 2, 1]);
});

it('tells the server that the list was opened', async () => {
  await open();
  await waitFor(() => expect(server.calls(`POST /requests/batch/${batchId}/seen`)).toHaveLength(1));
});
