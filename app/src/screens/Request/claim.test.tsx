import { MINUTE_MS } from '@releve/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { RETRY_MS } from '@/browse/listSync';
import { heldAnswer, refusal, server, timedOut, unreachable } from '../../../test/fakeServer';
import { covered, pass, posted, stageLiveTests } from '../../../test/liveStage';
import { COVER, coverButton, DETAIL, LOST, OPEN, open, startsAt, tap, WON } from '../../../test/requestPage';
import { sampleCard, sampleMe } from '../../../test/samples';

const CONFIRMED = "You're confirmed";
const TAKEN = 'Already covered';
const CLAIM = 'POST /requests/request-1/claim';

/** The server does the work, and then `answer` is what the app gets. */
const onClaim = (after, answer = after) =>
  server.on(CLAIM, () => {
    server.on(DETAIL, after);
    return answer;
  });

stageLiveTests();

test('shows every field, and confirms only once the server has', async () => {
  await open({ ...OPEN, notes: 'Bring <b>mats</b> {{x}}' });
  const fields = ['Sample studio', 'Yoga', 'Tuesday 15 June', '18:00–19:00', '60 min', '€35', 'Requester'];
  for (const text of [...fields, OPEN.venueAddress, '2.4 km from your base', 'Bring <b>mats</b> {{x}}']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  const slow = heldAnswer();
  server.on(CLAIM, slow.answer);
  fireEvent.press(coverButton());
  await tap(COVER);
  await tap(COVER);
  expect(screen.queryByText(CONFIRMED)).toBeNull();
  expect(server.calls(CLAIM)).toMatchObject([{ params: { version: 1 } }]);

  server.on(DETAIL, WON);
  slow.give(WON);
  await pass(100);
  expect(screen.getByText(CONFIRMED)).toBeTruthy();
  expect(screen.getByText('+33 6 12 34 56 78 requester@example.org')).toBeTruthy();
  for (const link of ['Directions', 'Call', 'E-mail']) await tap(link, 'link');
  expect(jest.mocked(openURL).mock.calls.slice(-3).flat()).toEqual([
    Platform.OS === 'ios' ? 'maps://?daddr=48.863,2.368' : 'geo:0,0?q=48.863,2.368',
    'tel:+33612345678',
    'mailto:requester@example.org',
  ]);
});

test('the loser is told even if the class cannot be read again, and is led back', async () => {
  const { currentRoute } = await open(OPEN);
  onClaim(unreachable(), refusal('already_covered'));
  await tap(COVER);
  expect(screen.getByText(TAKEN)).toBeTruthy();

  await tap('Back to the list');
  expect(currentRoute().name).toBe('Tabs');
});

test.each([
  ['won', WON, CONFIRMED],
  ['lost', LOST, TAKEN],
  ['never arrived', OPEN, /did not get through/],
])('with no answer, finds out that the claim %s', async (_, truth, told) => {
  await open(OPEN);
  onClaim(unreachable(), unreachable());
  await tap(COVER);
  expect(screen.getByText(/No answer yet/)).toBeTruthy();

  server.on(DETAIL, truth);
  await pass(RETRY_MS);
  expect(screen.getByText(told)).toBeTruthy();
  expect(screen.queryByText(/No answer yet/)).toBeNull();
});

test('a winner who tries again after a lost answer is confirmed', async () => {
  await open(OPEN);
  onClaim(timedOut(), timedOut());
  await tap(COVER);
  onClaim(WON);
  await tap(COVER);
  expect(screen.getByText(CONFIRMED)).toBeTruthy();
});

test("one's own win, heard on the socket before its answer, is never shown as a loss", async () => {
  const { say } = await open(OPEN);
  onClaim(heldAnswer().answer);
  await tap(COVER);
  await say(covered('request-1'));
  expect(screen.queryByText(TAKEN)).toBeNull();
});

test('a refusal that the app did not foresee is shown until its cause is gone', async () => {
  const { say } = await open(OPEN);
  onClaim({ ...OPEN, coverBlock: 'overlap' }, refusal('overlap'));
  await tap(COVER);
  expect(screen.getByText(/overlaps another/)).toBeTruthy();

  server.on(DETAIL, OPEN);
  await say({ type: 'me.changed' });
  expect(screen.queryByText(/overlaps another/)).toBeNull();
});

describe('a class that changes under the reader', () => {
  const paying = (payCents, version) => ({ ...OPEN, payCents, version });
  const ACCEPT = 'Cover it on these terms';
  const claimedVersions = () => server.calls(CLAIM).map(({ params }) => params.version);
  const changeTo = (say, detail) => {
    server.on(DETAIL, detail);
    return say(posted(detail));
  };

  test('a claim refused for a lower pay shows that pay, and can be made again', async () => {
    await open(paying(4000, 1));
    onClaim(paying(2000, 2), refusal('outdated'));
    await tap(COVER);
    expect(screen.getByText('instead of €40')).toBeTruthy();
    expect(screen.queryByText(CONFIRMED)).toBeNull();

    onClaim({ ...WON, payCents: 2000, version: 3 });
    await tap(ACCEPT);
    expect(screen.getByText(CONFIRMED)).toBeTruthy();
    expect(claimedVersions()).toEqual([1, 2]);
  });

  test('terms that arrive just before a tap, or during the question, are never taken as seen', async () => {
    const { say } = await open(paying(4000, 1));
    await changeTo(say, paying(2000, 2));
    await tap(COVER);
    expect(claimedVersions()).toEqual([]);

    await changeTo(say, paying(1000, 3));
    server.on(CLAIM, refusal('outdated'));
    await tap(ACCEPT);
    expect(claimedVersions()).toEqual([2]);
    expect(screen.getByText('instead of €20')).toBeTruthy();
  });

  test('new notes and a higher pay need no question', async () => {
    const { say } = await open(paying(4000, 1));
    await changeTo(say, { ...paying(4500, 2), notes: 'Room 2' });
    onClaim({ ...WON, payCents: 4500, version: 3 });
    await tap(COVER);
    expect(screen.getByText(CONFIRMED)).toBeTruthy();
  });
});

test('an older reading does not undo a win', async () => {
  await open(OPEN);
  onClaim(OPEN, WON);
  await tap(COVER);
  expect(screen.getByText(CONFIRMED)).toBeTruthy();
});

test('follows the class as it is covered, reopened, won and cancelled', async () => {
  const { say } = await open(OPEN);
  server.on(DETAIL, LOST);
  await say(covered('request-1'));
  expect(screen.getByText(TAKEN)).toBeTruthy();

  server.on(DETAIL, { ...OPEN, version: 3 });
  await say(posted(sampleCard({ startsAt, version: 3 })));
  onClaim({ ...WON, version: 4 });
  await tap(COVER);
  server.on(DETAIL, { ...WON, version: 5, status: 'cancelled', contact: null });
  await say({ type: 'request.cancelled', id: 'request-1', version: 5 });
  expect(screen.getByText('You are no longer expected there.')).toBeTruthy();
  expect(screen.queryByText(CONFIRMED)).toBeNull();
});

test('warns, without blocking, inside 12 hours and outside the weekly slots', async () => {
  const me = sampleMe({ slots: [{ weekday: 1, startMin: 540, endMin: 1080 }] });
  await open({ ...OPEN, startsAt: '2027-06-14T16:00:00Z' }, { me });
  expect(screen.getByText(/cannot withdraw later/)).toBeTruthy();
  expect(screen.getByText(/outside your weekly time slots/)).toBeTruthy();
  expect(coverButton()).toBeEnabled();
});

test('closes when the class starts', async () => {
  await open({ ...OPEN, startsAt: '2027-06-14T08:01:00Z' });
  expect(coverButton()).toBeEnabled();
  await pass(MINUTE_MS);
  expect(screen.getByText('This class has already started')).toBeTruthy();
});
