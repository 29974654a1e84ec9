import { MINUTE_MS, requestSummarySchema, SECOND_MS } from '@releve/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';
import { RETRY_MS, SOCKET_WAIT_MS } from '@/browse/listSync';
import { heldAnswer, server, timedOut, unreachable } from '../../../test/fakeServer';
import { covered, pageOf, pass, posted, stageLiveTests, startLive } from '../../../test/liveStage';
import { renderScreen } from '../../../test/render';
import {
  sampleCard,
  sampleCertification,
  sampleDetail,
  sampleMe,
  sampleProfile,
} from '../../../test/samples';
import { BrowseScreen } from './BrowseScreen';

const EMPTY = 'No classes to cover nearby right now';
const OFFLINE = 'Offline – may be outdated';

const requestAt = (venueName: string, startsAt: string, overrides = {}) =>
  sampleCard({ id: venueName, venueName, startsAt, ...overrides });
const TONIGHT = requestAt('Studio One', '2027-06-14T16:00:00Z');
const TOMORROW = requestAt('Studio Two', '2027-06-15T16:00:00Z');

const covering = (...requests) =>
  sampleMe({
    commitments: requests.map((request) => ({
      ...requestSummarySchema.parse(request),
      kind: 'cover',
      version: 1,
    })),
  });

const serve = (answer) => server.on('GET /requests', answer);
const lastParams = () => server.calls('GET /requests').at(-1).params;
const card = (venue: string) => screen.getByRole('button', { name: new RegExp(venue) });

async function tap(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(100);
}

async function browse(answer, options = {}) {
  serve(answer);
  const { currentRoute } = await renderScreen(BrowseScreen, options);
  const live = await startLive();
  await live.connect();
  return { ...live, currentRoute };
}

stageLiveTests();

test('shows placeholders, then each class in its day, and opens the one tapped', async () => {
  const page = heldAnswer();
  const { currentRoute } = await browse(page.answer);
  expect(screen.getByTestId('placeholders', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText(EMPTY)).toBeNull();

  page.give(
    pageOf([TONIGHT, TOMORROW, requestAt('Studio Three', '2027-06-17T06:30:00Z', { precision: 'town' })]),
  );
  await pass();
  for (const title of ['Today', 'Tomorrow', 'Thursday 17 June', 'Live'])
    expect(screen.getByText(title)).toBeTruthy();
  for (const text of ['Yoga', 'Mon 14 Jun', '18:00–19:00', 'Paris · 2.4 km', '€35']) {
    expect(within(card('Studio One')).getByText(text)).toBeTruthy();
  }
  expect(within(card('Studio Three')).getByText('Paris · ≈ 2.4 km')).toBeTruthy();

  await tap('button', /Studio Two/);
  expect(currentRoute()).toMatchObject({ name: 'Request', params: { id: 'Studio Two' } });
});

test('speaks French, with zero and one in the singular', async () => {
  await browse(pageOf([{ ...TONIGHT, payCents: 3550 }]), { locale: 'fr' });
  for (const text of ['Aujourd’hui', 'lun. 14 juin', 'Paris · 2,4 km', '35,50 €', 'remplacement à venir']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});

test('inserts a posted class, marks and announces it, and drops a covered one', async () => {
  const { say } = await browse(pageOf([TOMORROW]));
  await say(posted(TONIGHT));
  expect(card('Studio One')).toBeTruthy();
  expect(screen.getAllByText('New')).toHaveLength(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^New class: Yoga, Mon 14 Jun/),
  );

  await say(covered(TOMORROW.id));
  expect(screen.queryByText('Studio Two')).toBeNull();
});

test("survives a row's size being reported after the list has shrunk", async () => {
  const { say } = await browse(pageOf([TONIGHT, TOMORROW]));
  let cell = card('Studio Two');
  while (!cell.props.onLayout) cell = cell.parent;
  const reportSize = cell.props.onLayout;

  await say(covered(TOMORROW.id));

  expect(() => reportSize({ nativeEvent: { layout: { width: 390, height: 120 } } })).not.toThrow();
});

test('drops a class when it starts', async () => {
  const soon = requestAt('Studio Soon', '2027-06-14T08:01:00Z');
  await browse(pageOf([soon]));
  expect(card('Studio Soon')).toBeTruthy();
  await pass(MINUTE_MS);
  expect(screen.getByText(EMPTY)).toBeTruthy();
});

test("files and filters a class under its venue's day", async () => {
  const { say } = await browse(pageOf([]));
  await tap('button', 'Filters');
  await tap('radio', 'Tomorrow');
  await tap('button', 'Show classes');
  await say(posted(requestAt('Studio Late', '2027-06-14T22:30:00Z')), posted(TONIGHT));

  expect(lastParams()).toMatchObject({ from: '2027-06-15', to: '2027-06-15' });
  expect(within(card('Studio Late')).getByText('Tue 15 Jun')).toBeTruthy();
  expect(screen.queryByText('Studio One')).toBeNull();
});

test('filters govern the fetch, the socket and live cards alike, and reset in one tap', async () => {
  const { socket, ready, say } = await browse(pageOf([]));
  await tap('button', 'Filters');
  await tap('checkbox', 'Pilates');
  await tap('checkbox', 'Aqua');
  await tap('radio', '5 km');
  await tap('button', 'Show classes');
  await ready();
  expect(socket.sent.at(-1)).toEqual({ type: 'watch', radiusKm: 5 });
  expect(lastParams()).toMatchObject({ radiusKm: 5, discipline: 'pilates,aqua' });

  await say(
    posted(TONIGHT),
    posted(requestAt('Pool Far', TONIGHT.startsAt, { discipline: 'aqua', distanceM: 5001 })),
    posted(requestAt('Pool Near', TONIGHT.startsAt, { discipline: 'aqua', distanceM: 5000 })),
  );
  expect(screen.getAllByTestId('class-card')).toEqual([card('Pool Near')]);

  await tap('button', 'Remove Pilates');
  expect(lastParams().discipline).toBe('aqua');
  await tap('button', 'Reset');
  await ready();
  expect(lastParams()).toMatchObject({ radiusKm: 15, discipline: undefined });
});

test('what I can cover follows my commitments, certifications and availability', async () => {
  const aqua = requestAt('Pool', '2027-06-16T16:00:00Z', { discipline: 'aqua' });
  const { say } = await browse(({ params }) =>
    pageOf([TONIGHT, TOMORROW, ...(params.coverable ? [] : [aqua])]),
  );
  async function become(me, coverable) {
    server.on('GET /me', me);
    serve(pageOf(coverable));
    await say({ type: 'me.changed' });
    await pass(100);
  }
  expect(within(card('Pool')).getByText('Certification needed')).toBeTruthy();

  await tap('checkbox', 'I can cover');
  await say(posted({ ...aqua, id: 'another' }));
  expect(screen.getAllByTestId('class-card')).toEqual([card('Studio One'), card('Studio Two')]);

  await become(covering({ ...TOMORROW, id: 'elsewhere' }), [TONIGHT]);
  await say(posted({ ...TOMORROW, id: 'clashing' }));
  expect(screen.getAllByTestId('class-card')).toEqual([card('Studio One')]);

  await become(sampleMe({ certifications: [sampleCertification({ discipline: 'aqua' })] }), [aqua]);
  expect(screen.getAllByTestId('class-card')).toEqual([card('Pool')]);

  await become(sampleMe({ profile: sampleProfile({ available: false }) }), []);
  expect(screen.getByText(/you are marked as unavailable/)).toBeTruthy();
});

test('minimum pay and what I can cover work offline, and outlast a restart', async () => {
  const aqua = requestAt('Pool', TOMORROW.startsAt, { discipline: 'aqua', payCents: 5000 });
  await browse(pageOf([TONIGHT, aqua, { ...TOMORROW, payCents: 4000 }]));
  serve(unreachable());
  await tap('button', 'Filters');
  await tap('switch', /Only what I can cover/);
  await tap('radio', '€40');
  await tap('button', 'Show classes');
  await pass(SECOND_MS);
  await startLive();
  await pass(SOCKET_WAIT_MS);
  expect(lastParams()).toMatchObject({ coverable: true, minPayCents: 4000 });
  expect(screen.getAllByTestId('class-card')).toEqual([card('Studio Two')]);
  expect(screen.getByText(OFFLINE)).toBeTruthy();

  await tap('button', 'Remove €40 or more');
  expect(screen.getAllByTestId('class-card')).toHaveLength(2);
});

test('shows a title, and leaves my own classes out of the counts', async () => {
  await browse(
    pageOf([{ ...TONIGHT, title: 'Vinyasa' }, requestAt('Studio Own', TONIGHT.startsAt, { mine: true })]),
  );
  for (const text of ['Studio One · Vinyasa', '1', 'class nearby', '1 class'])
    expect(screen.getByText(text)).toBeTruthy();
});

test('the next cover leads on its day, one tap from directions, until it ends', async () => {
  const cover = sampleDetail({ startsAt: '2027-06-14T07:01:00Z', venueName: 'Studio Mine' });
  server.on('GET /me/covers', pageOf([cover]));
  await browse(pageOf([]), { me: covering(cover, TOMORROW) });
  expect(card('Studio Mine')).toBeTruthy();
  expect(screen.queryByText('classes nearby')).toBeNull();
  await tap('link', 'Directions');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('48.863,2.368'));

  await pass(MINUTE_MS);
  expect(screen.queryByText('Your cover today')).toBeNull();
  expect(screen.getByText('classes nearby')).toBeTruthy();
});

test('an empty list offers a wider radius', async () => {
  const { ready } = await browse(({ params }) => pageOf(params.radiusKm > 15 ? [TONIGHT] : []));
  expect(screen.getByText(EMPTY)).toBeTruthy();
  await tap('button', 'Widen to 30 km');
  await ready();
  expect(card('Studio One')).toBeTruthy();
});

test('says in brief why a class cannot be covered, and follows the account live', async () => {
  const me = sampleMe({
    profile: sampleProfile({ verificationStatus: 'pending' }),
    certifications: [sampleCertification({ status: 'pending' })],
  });
  const { say } = await browse(pageOf([TONIGHT, { ...TOMORROW, mine: true }]), { me });
  expect(screen.getByText('Pending review')).toBeTruthy();
  expect(within(card('Studio One')).getByText('Verification pending')).toBeTruthy();
  expect(within(card('Studio Two')).getByText('Your request')).toBeTruthy();

  server.on('GET /me', sampleMe());
  await say({ type: 'me.changed' });
  expect(screen.queryByText(/pending/i)).toBeNull();
});

test('offline, shows the stored list with a warning, and recovers unaided', async () => {
  await browse(pageOf([TONIGHT]));
  await pass(SECOND_MS);
  serve(unreachable());
  await startLive();
  await pass(SOCKET_WAIT_MS);
  expect(screen.getByText(OFFLINE)).toBeTruthy();
  expect(card('Studio One')).toBeTruthy();

  serve(pageOf([TOMORROW]));
  await pass(RETRY_MS);
  expect(screen.queryByText(OFFLINE)).toBeNull();
  expect(screen.getAllByTestId('class-card')).toEqual([card('Studio Two')]);
});

test('offline, filters what was loaded, and says when that is only part', async () => {
  const PARTIAL = /Only part of the list was loaded/;
  await browse(pageOf([TONIGHT, TOMORROW]));
  serve(unreachable());
  async function filterBy(role, name) {
    await tap('button', 'Filters');
    await tap(role, name);
    await tap('button', 'Show classes');
    await pass(SOCKET_WAIT_MS);
  }

  await filterBy('checkbox', 'Aqua');
  expect(screen.getByText(OFFLINE)).toBeTruthy();
  expect(screen.getByText(EMPTY)).toBeTruthy();

  await filterBy('radio', '30 km');
  expect(screen.getByText('These classes have not been loaded yet')).toBeTruthy();

  await tap('button', 'Remove Aqua');
  expect(screen.getByText('2+')).toBeTruthy();
  expect(screen.getAllByText('1+ class')).toHaveLength(2);
  expect(screen.getByText(PARTIAL)).toBeTruthy();

  await tap('button', 'Remove 30 km');
  expect(card('Studio One')).toBeTruthy();
  expect(screen.queryByText(PARTIAL)).toBeNull();
});

test('the filters say that alerts follow the profile, and lead there', async () => {
  const { currentRoute } = await browse(pageOf([]));
  await tap('button', 'Filters');
  await tap('radio', '30 km');
  expect(screen.getByText(/Alerts follow your profile: your disciplines, within 15 km/)).toBeTruthy();
  await tap('button', 'Edit my profile');
  expect(currentRoute().name).toBe('ProfileEdit');
});

test('a server that takes too long gets a retry, not an empty list', async () => {
  await browse(timedOut());
  expect(screen.getByText(/taking too long/)).toBeTruthy();
  expect(screen.queryByText(EMPTY)).toBeNull();

  serve(pageOf([TONIGHT]));
  await tap('button', 'Try again');
  expect(card('Studio One')).toBeTruthy();
});

test('a pull fetches the list again', async () => {
  await browse(pageOf([TONIGHT]));
  serve(pageOf([TOMORROW]));
  fireEvent(screen.getByTestId('class-list'), 'refresh');
  await pass(100);
  expect(screen.getAllByTestId('class-card')).toEqual([card('Studio Two')]);
});

test('says so when it is not live', async () => {
  serve(pageOf([TONIGHT]));
  await renderScreen(BrowseScreen);
  await startLive();
  await pass(SOCKET_WAIT_MS);
  expect(screen.getByText('Not live')).toBeTruthy();
  expect(card('Studio One')).toBeTruthy();
});
