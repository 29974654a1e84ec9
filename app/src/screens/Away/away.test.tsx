import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { en as away } from '@/i18n/strings/away';
import { refusal, server, timedOut } from '../../../test/fakeServer';
import { fill, press, sees } from '../../../test/gestures';
import { pickDay } from '../../../test/pickers';
import { renderScreen } from '../../../test/render';
import { sampleDetail, sampleMe, sampleProfile } from '../../../test/samples';
import { postedCommitment, sampleEntry, serveTimetable, setNow } from '../../../test/timetable';
import { AwayScreen } from './AwayScreen';

const BATCH = 'POST /requests/batch';
const MONDAYS = ['2027-03-22T17:00:00.000Z', '2027-03-29T16:00:00.000Z', '2027-04-05T16:00:00.000Z'];

const batches = () => server.calls(BATCH).map(({ body }) => body);
const lastStarts = () =>
  batches()
    .at(-1)
    .requests.map(({ startsAt }) => startsAt);
const accepted = ({ body }) => ({ items: body.requests.map((post) => sampleDetail(post)) });
const havingPosted = (...starts) =>
  sampleMe({ commitments: starts.map((startsAt) => postedCommitment({ startsAt })) });

let currentRoute;
async function beAway(from, to, options?) {
  ({ currentRoute } = await renderScreen(AwayScreen, options));
  await press(away.dates, 'radio');
  await pickDay(away.from, from);
  await pickDay(away.to, to);
}

async function post(label) {
  await press(label);
  await waitFor(() => expect(currentRoute().name).toBe('Tabs'));
}

beforeEach(() => {
  // Monday, 17:50 in Paris.
  setNow('2027-03-15T16:50:00Z');
  serveTimetable(sampleEntry());
  server.on(BATCH, accepted);
});

it('posts each class at its wall time across a clock change, with its own pay', async () => {
  await beAway('2027-03-22', '2027-04-05');
  await press(/change the pay.*29 Mar/);
  await fill('Pay (€)', '42,50');
  await fireEventAsync(screen.getByLabelText('Pay (€)'), 'submitEditing');
  await sees('€42.50');
  await post('Post 3 classes');

  expect(lastStarts()).toEqual(MONDAYS);
  expect(batches()[0].requests.map(({ payCents }) => payCents)).toEqual([3500, 4250, 3500]);
  expect(currentRoute().params).toMatchObject({ screen: 'MyRequests', params: { postedCount: 3 } });
});

it('lists a time that does not exist with the reason, and posts the ticked others', async () => {
  serveTimetable(sampleEntry({ weekday: 0, startMin: 150 }));
  await beAway('2027-03-21', '2027-04-11');
  expect(screen.getByRole('checkbox', { name: /does not exist/, checked: false })).toBeDisabled();
  await fireEventAsync.press(screen.getAllByRole('checkbox').at(-1));
  await post('Post 2 classes');
  expect(lastStarts()).toEqual(['2027-03-21T01:30:00.000Z', '2027-04-04T00:30:00.000Z']);
});

it('leaves unticked a class in ten minutes, and those past day 90', async () => {
  await beAway('2027-06-07', '2099-01-01');
  await sees(away.hindrances.starts_too_late);
  await sees('Post 1 class');
  await press('Today', 'radio');
  await sees(away.hindrances.starts_too_soon);
  expect(screen.getByRole('button', { name: away.nothingTicked })).toBeDisabled();
});

it("goes by Réunion's day and time, whatever the phone's", async () => {
  setNow('2027-03-21T21:00:00Z');
  serveTimetable(sampleEntry({ timeZone: 'Indian/Reunion', city: 'Saint-Denis' }));
  ({ currentRoute } = await renderScreen(AwayScreen));
  await sees('18:00–19:00');
  await post('Post 1 class');
  expect(lastStarts()).toEqual(['2027-03-22T14:00:00.000Z']);
});

it('sends the very same batch after a lost answer', async () => {
  server.on(BATCH, timedOut());
  await beAway('2027-03-22', '2027-04-05');
  await press('Post 3 classes');
  await sees(away.unconfirmed);
  server.on(BATCH, accepted);
  await post('Post 3 classes');
  expect(batches()[1]).toEqual(batches()[0]);
});

it('leaves out what is already posted, and unticks what seems to have moved within its day', async () => {
  await beAway('2027-03-22', '2027-04-05', { me: havingPosted(MONDAYS[0], '2027-03-29T18:00:00Z') });
  await sees(away.hindrances.posted);
  expect(screen.getByRole('checkbox', { name: /that day, for 20:00–21:00/, checked: false })).toBeEnabled();
  await post('Post 1 class');
  expect(lastStarts()).toEqual([MONDAYS[2]]);
});

it('keeps each class’s id when the ticks change after a lost answer', async () => {
  server.on(BATCH, timedOut());
  await beAway('2027-03-22', '2027-04-05');
  await press('Post 3 classes');
  await sees(away.unconfirmed);
  await fireEventAsync.press(screen.getAllByRole('checkbox').at(-1));
  server.on(BATCH, accepted);
  await post('Post 2 classes');

  const [lost, again] = batches();
  expect(again.requests).toEqual(lost.requests.slice(0, 2));
  expect(again.id).not.toBe(lost.id);
});

it('leads to My requests when the ticked classes went through despite a lost answer', async () => {
  server.on(BATCH, timedOut());
  await beAway('2027-03-22', '2027-03-29');
  await fireEventAsync.press(screen.getAllByRole('checkbox').at(-1));
  server.on('GET /me', havingPosted(MONDAYS[0]));
  await press('Post 1 class');
  await sees(away.seeRequests);
  expect(screen.queryByText(away.unconfirmed)).toBeNull();
});

it('posts anew a class that an earlier attempt posted and that was cancelled since', async () => {
  await beAway('2027-03-22', '2027-03-29');
  server.on(BATCH, ({ body: { requests } }) => {
    server.on(BATCH, accepted);
    return { items: [sampleDetail(requests[0]), sampleDetail({ ...requests[1], status: 'cancelled' })] };
  });
  await post('Post 2 classes');
  expect(lastStarts()).toEqual([MONDAYS[1]]);
  expect(batches()[1].requests[0].id).not.toBe(batches()[0].requests[1].id);
});

it('does not pass off as posted a pay that the posted class lacks', async () => {
  await beAway('2027-03-22', '2027-03-22');
  const earlier = { startsAt: MONDAYS[0], payCents: 2000 };
  server.on('GET /me', sampleMe({ commitments: [postedCommitment(earlier)] }));
  server.on(BATCH, { items: [sampleDetail(earlier)] });
  await press('Post 1 class');
  await sees(away.postedEarlier);
  await sees('€20');
});

it('names the class that the server refuses', async () => {
  server.on(BATCH, refusal('invalid', { 'requests.1.startsAt': 'starts_too_late' }));
  await beAway('2027-03-22', '2027-04-05');
  await press('Post 3 classes');
  await sees(/Sample studio · Mon,? 29 Mar[^]*within 90 days/);
});

it('ticks no more than an unverified author may post', async () => {
  await beAway('2027-03-22', '2027-06-07', {
    me: sampleMe({ profile: sampleProfile({ verificationStatus: 'pending' }) }),
  });
  await sees(/Until your profile is verified/);
  await sees('Post 10 classes');
});

it('leads to the timetable when there is none', async () => {
  serveTimetable();
  ({ currentRoute } = await renderScreen(AwayScreen));
  await press(away.fillTimetable);
  expect(currentRoute().name).toBe('Timetable');
});
