import { shiftMonth } from '@releve/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardAllCopies } from '@/uploads/localCopy';
import { heldAnswer, refusal, server } from '../../../test/fakeServer';
import { AWKWARD_TEXT, press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { lastPage, sampleDetail } from '../../../test/samples';
import { EarningsScreen } from './EarningsScreen';

// Already February at the base, in Paris.
const mockNow = new Date('2027-01-31T23:30:00Z');
jest.mock('@/stores/clock', () => ({ ...jest.requireActual('@/stores/clock'), useNow: () => mockNow }));

const NOTHING = { classCount: 0, earnedCents: 0, paidCents: 0, unpaidCents: 0, upcomingCents: 0 };
const TOTALS = {
  '2027-02': { classCount: 4, earnedCents: 5997, paidCents: 1999, unpaidCents: 3998, upcomingCents: 4000 },
  '2026-12': { classCount: 1, earnedCents: 3500, unpaidCents: 3500 },
};
const MARK = 'PUT /requests/request-1/paid';
let cover;

const tick = () => screen.getByRole('checkbox', { name: /^Paid/ });
const save = ({ body }) => (cover = { ...cover, paidAt: body.paid ? mockNow.toISOString() : null });

beforeEach(() => {
  shareAsync.mockClear();
  cover = sampleDetail({
    status: 'covered',
    myCover: true,
    venueName: AWKWARD_TEXT,
    startsAt: '2026-12-10T10:00:00Z',
  });
  server.on('GET /me/earnings', ({ params }) => ({
    months: Array.from({ length: 12 }, (_, index) => shiftMonth(`${params.year}-01`, index)).map((month) => ({
      month,
      ...NOTHING,
      ...TOTALS[month],
    })),
  }));
  server.on('GET /me/covers', ({ params }) =>
    params.month === '2026-12' || (params.unpaidBefore > '2026-12' && !cover.paidAt)
      ? lastPage(cover)
      : lastPage(),
  );
  server.on(MARK, save);
});

it("shows this month's figures, and twelve bars that lead to their covers", async () => {
  const { currentRoute } = await renderScreen(EarningsScreen);
  for (const figure of ['Earned: €59.97', 'Still to be paid: €39.98', 'Upcoming: €40']) {
    expect(await screen.findByLabelText(figure)).toBeOnTheScreen();
  }
  expect(screen.getAllByRole('img')).toHaveLength(12);
  await sees('1 earlier cover unpaid');

  const chart = screen.getByTestId('earnings-chart');
  const finger = (event, x) => fireEvent(chart, event, { nativeEvent: { locationX: x, pageX: 30 + x } });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 120 } } });
  await finger('responderGrant', 5);
  await sees('March 2026');
  await finger('responderTerminate', 5);
  expect(screen.queryByText('March 2026')).toBeNull();

  await finger('responderGrant', 85);
  await finger('responderMove', 95);
  await sees('December 2026');
  await finger('responderRelease', 95);
  await sees('1 class');
  expect(screen.queryByText('Unpaid from earlier months')).toBeNull();
  await press(/Yoga/);
  expect(currentRoute()).toMatchObject({ name: 'Request', params: { id: cover.id } });
});

it('tells a cover to come from one that is owed', async () => {
  const ended = { ...cover, id: 'ended', startsAt: '2027-01-31T23:00:00Z', durationMin: 30 };
  const underWay = { ...ended, id: 'under way', discipline: 'aqua', durationMin: 45 };
  server.on('GET /me/covers', ({ params }) => (params.month ? lastPage(ended, underWay) : lastPage()));
  await renderScreen(EarningsScreen);
  await sees('Mon 1 Feb · Aqua · Upcoming');
  await sees('Mon 1 Feb · Yoga');
});

it('keeps an earlier cover in place once ticked, so that the tick can be undone', async () => {
  await renderScreen(EarningsScreen);
  await press(/^Paid/, 'checkbox');
  await sees('Earlier covers all paid');
  expect(tick()).toBeChecked();
  await press(/^Paid/, 'checkbox');
  await sees('1 earlier cover unpaid');
  expect(tick()).not.toBeChecked();
});

it('ticks at once, and sends a second tap only after the first', async () => {
  const { answer, give } = heldAnswer();
  server.on(MARK, (call) => answer.then(() => save(call)));
  await renderScreen(EarningsScreen);
  await press(/^Paid/, 'checkbox');
  await waitFor(() => expect(tick()).toBeChecked());
  await press(/^Paid/, 'checkbox');
  expect(server.calls(MARK)).toHaveLength(1);
  await act(async () => give());
  await waitFor(() => expect(server.calls(MARK).map(({ body }) => body.paid)).toEqual([true, false]));
  await sees('1 earlier cover unpaid');
  expect(tick()).not.toBeChecked();
});

it('takes back a tick that was not saved, and says so', async () => {
  server.on(MARK, refusal('internal'));
  await renderScreen(EarningsScreen);
  await press(/^Paid/, 'checkbox');
  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(tick()).not.toBeChecked();
});

it('shows no figure that it could not load', async () => {
  server.on('GET /me/earnings', refusal('internal'));
  await renderScreen(EarningsScreen);
  await sees(/went wrong/);
  expect(screen.getByLabelText('Earned: –')).toBeOnTheScreen();
});

it("hands a year's file to the share sheet byte for byte, after a failure too, and erases it later", async () => {
  const bytes = Uint8Array.from(Buffer.from('\ufeffDate;Payé le\r\n'));
  server.on('GET /me/earnings.csv', refusal('internal'));
  await renderScreen(EarningsScreen);
  await press('Export 2026');
  await sees(/went wrong/);
  expect(shareAsync).not.toHaveBeenCalled();

  server.on('GET /me/earnings.csv', bytes.buffer);
  await press('Export 2026');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/releve-2026\.csv$/), {
      mimeType: 'text/csv',
    }),
  );
  expect(server.calls('GET /me/earnings.csv')[1].params).toEqual({ year: 2026 });
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect([...(await shared.bytes())]).toEqual([...bytes]);

  discardAllCopies();
  expect(shared.exists).toBe(false);
});
