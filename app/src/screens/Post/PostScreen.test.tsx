import { dayIn, instantOfWallTime, shiftDay } from '@releve/core';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { myRequestsQuery } from '@/api/requests';
import { en as post } from '@/i18n/strings/post';
import { writeForAccount } from '@/stores/accountStorage';
import { setOnline } from '@/stores/connection';
import { navigationRef } from '@/utils/navigationRef';
import { refusal, server, timedOut, unreachable } from '../../../test/fakeServer';
import { fill, press, sees } from '../../../test/gestures';
import { pickDay, pickTime } from '../../../test/pickers';
import { renderScreen, signInAs } from '../../../test/render';
import { lastPage, sampleDetail, sampleMe, samplePlace } from '../../../test/samples';
import { postedCommitment } from '../../../test/timetable';
import { PostScreen } from './PostScreen';

const DAY = shiftDay(dayIn(new Date(), 'Europe/Paris'), 2);

const box = (label) => screen.getByLabelText(label);
const posts = () => server.calls('POST /requests').map(({ body }) => body);
const accept = () => server.on('POST /requests', ({ body }) => sampleDetail(body));

async function fillIn() {
  await fill(post.venueName, 'Sample studio');
  await fill(post.address, '10 rue oberkampf paris');
  await press('Yoga', 'radio');
  await pickDay(post.day, DAY);
  await pickTime(post.time, '18:00');
  await fill(post.pay, '35,50');
}

const havingPosted = (request) => sampleMe({ commitments: [postedCommitment(request)] });

async function restart(options?) {
  await screen.unmountAsync();
  return renderScreen(PostScreen, options);
}

async function postUntil(count) {
  await press(post.submit);
  await waitFor(() => expect(posts()).toHaveLength(count));
}

beforeEach(() => {
  server.on('GET /geo/suggest', { items: [] });
  server.on('GET /geo/resolve', samplePlace());
  accept();
});

it('posts the class and leads to My requests', async () => {
  const { currentRoute } = await renderScreen(PostScreen);
  await fillIn();
  await postUntil(1);

  const [{ id, ...sent }] = posts();
  expect(sent).toEqual({
    venueName: 'Sample studio',
    venueAddress: '10 rue oberkampf paris',
    city: 'Paris',
    lat: 48.863,
    lng: 2.368,
    precision: 'number',
    discipline: 'yoga',
    startsAt: instantOfWallTime(DAY, 18 * 60, 'Europe/Paris').toISOString(),
    durationMin: 60,
    payCents: 3550,
    title: null,
    notes: null,
    privateNotes: null,
  });
  await waitFor(() =>
    expect(currentRoute()).toMatchObject({
      name: 'MyRequests',
      params: { segment: 'open', postedId: id },
    }),
  );
});

it('names every missing field in French and sends nothing', async () => {
  await renderScreen(PostScreen, { locale: 'fr' });
  await press('Publier la demande');

  expect(await screen.findAllByText('Ce champ est obligatoire')).toHaveLength(6);
  expect(posts()).toEqual([]);
});

it('clears a fault of the start when the date is put right', async () => {
  await renderScreen(PostScreen);
  await fillIn();
  await pickDay(post.day, shiftDay(DAY, -3));
  await press(post.submit);
  await sees('This date has already passed');

  await pickDay(post.day, DAY);
  await waitFor(() => expect(screen.queryByText('This date has already passed')).toBeNull());
  expect(posts()).toEqual([]);
});

it('takes a suggested address, and says when it is only a town’s centre', async () => {
  server.on('GET /geo/suggest', {
    items: [samplePlace({ label: 'Lyon 3e (69003)', city: 'Lyon 3e', precision: 'town' })],
  });
  await renderScreen(PostScreen);
  await fill(post.address, 'lyon 3');
  await press('Lyon 3e (69003)');

  expect(box(post.address)).toHaveDisplayValue('Lyon 3e (69003)');
  expect(screen.getByText(/Placed at the centre of Lyon 3e/)).toBeOnTheScreen();
});

it.each([
  [samplePlace(), 'Placed at 10 Rue Oberkampf 75011 Paris.'],
  [
    samplePlace({ label: 'Saint-Denis (93)', city: 'Saint-Denis', precision: 'town' }),
    /centre of Saint-Denis \(93\)/,
  ],
  [refusal('address_not_found'), 'Address not found, check it'],
  [refusal('address_ambiguous'), /Several towns match/],
])('places free text once the field is left (%#)', async (answer, line) => {
  server.on('GET /geo/resolve', answer);
  await renderScreen(PostScreen);
  await fill(post.address, '10 oberkampf');
  await fireEventAsync(box(post.address), 'blur');

  await sees(line);
  expect(box(post.address)).toHaveDisplayValue('10 oberkampf');
});

it.each([
  ['GET /geo/resolve', refusal('address_not_found'), 'Address not found, check it'],
  ['GET /geo/resolve', refusal('address_ambiguous'), /Several towns match/],
  ['POST /requests', refusal('invalid', { startsAt: 'starts_too_soon' }), /at least 30 minutes from now/],
  ['POST /requests', refusal('rate_limited'), /10 classes in 24 hours, or 200 once it is verified/],
])('keeps what was typed when %s refuses (%#)', async (route, answer, message) => {
  server.on(route, answer);
  const { currentRoute } = await renderScreen(PostScreen);
  await fillIn();
  await press(post.submit);

  await sees(message);
  expect(box(post.pay)).toHaveDisplayValue('35,50');
  expect(currentRoute().name).toBe('Subject');
});

it('cannot post offline, and can again when the server is back', async () => {
  server.on('GET /me/timetable', unreachable());
  setOnline(false);
  await renderScreen(PostScreen);
  expect(screen.getByText(post.offline)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: post.submit })).toBeDisabled();

  await act(async () => setOnline(true));
  expect(screen.getByRole('button', { name: post.submit })).toBeEnabled();
});

it('has the draft after a restart, until it is posted', async () => {
  await renderScreen(PostScreen);
  await fillIn();
  await restart();
  await screen.findByDisplayValue('Sample studio');
  await postUntil(1);
  expect(posts()).toMatchObject([
    { venueAddress: '10 rue oberkampf paris', discipline: 'yoga', payCents: 3550 },
  ]);

  await restart();
  expect(box(post.venueName)).toHaveDisplayValue('');
});

it('has a draft from before an update added fields to the form', async () => {
  signInAs();
  writeForAccount('postDraft', { id: 'draft-1', mayBePosted: false, values: { venueName: 'Sample studio' } });
  await renderScreen(PostScreen);
  expect(await screen.findByDisplayValue('Sample studio')).toBeOnTheScreen();
});

describe('after a lost answer', () => {
  async function loseAnswer(failure, message = post.unconfirmed) {
    server.on('POST /requests', failure);
    const stage = await renderScreen(PostScreen);
    await fillIn();
    await postUntil(1);
    await sees(message);
    await act(async () => setOnline(true));
    await sees(post.unconfirmed);
    return stage;
  }

  it('sends the same post again, and a new form as another', async () => {
    const { currentRoute } = await loseAnswer(unreachable(), post.unconfirmedOffline);
    accept();
    await postUntil(2);
    await waitFor(() => expect(currentRoute().name).toBe('MyRequests'));
    await act(async () => navigationRef.goBack());
    expect(box(post.venueName)).toHaveDisplayValue('');
    await fillIn();
    await postUntil(3);

    const [first, again, another] = posts();
    expect(again).toEqual(first);
    expect(another).toEqual({ ...first, id: expect.not.stringMatching(first.id) });
  });

  it('sends the same post again after a restart', async () => {
    await loseAnswer(unreachable(), post.unconfirmedOffline);
    await restart();
    await screen.findByDisplayValue('Sample studio');
    accept();
    await postUntil(2);
    expect(posts()[1]).toEqual(posts()[0]);
  });

  /** The first post did go through, and its id now gets this answer. */
  function answerFirstId(answer) {
    const [first] = posts();
    server.on('GET /me', havingPosted(first));
    server.on('POST /requests', ({ body }) => (body.id === first.id ? answer : sampleDetail(body)));
    return first;
  }

  it('posts another class from the same form beside the first', async () => {
    const { currentRoute } = await loseAnswer(timedOut());
    const first = answerFirstId(refusal('id_in_use'));
    await pickDay(post.day, shiftDay(DAY, 1));
    await postUntil(3);
    await waitFor(() =>
      expect(currentRoute().params).toMatchObject({ postedId: posts()[2].id, alsoPostedId: first.id }),
    );
  });

  it('posts the class anew when the first has been cancelled since', async () => {
    await loseAnswer(timedOut());
    const first = answerFirstId(sampleDetail({ status: 'cancelled' }));
    server.on('GET /me', sampleMe());
    await postUntil(3);
    expect(posts()[2]).toEqual({ ...first, id: expect.not.stringMatching(first.id) });
  });

  it('says that the class is already posted when only the pay has changed since', async () => {
    const { currentRoute } = await loseAnswer(timedOut());
    const first = answerFirstId(refusal('id_in_use'));
    await fill(post.pay, '40');
    await postUntil(2);

    await sees(post.duplicate);
    expect(box(post.pay)).toHaveDisplayValue('40');
    await press(post.seePosted);
    expect(currentRoute()).toMatchObject({ name: 'Request', params: { id: first.id } });
  });
});

describe('posting again', () => {
  const askToRepeat = () => act(async () => navigationRef.setParams({ repeatId: 'request-1' }));
  beforeEach(() => server.on('GET /requests/request-1', sampleDetail({ venueName: 'Earlier studio' })));

  it('fills the form, and posts under a new id', async () => {
    await renderScreen(PostScreen, { params: { repeatId: 'request-1' } });
    await screen.findByDisplayValue('Earlier studio');
    await postUntil(1);

    expect(posts()).toMatchObject([{ id: expect.not.stringMatching('request-1'), payCents: 3500 }]);
  });

  it('fills the form offline, from the list that showed the request', async () => {
    server.on('GET /me/requests', lastPage(sampleDetail({ venueName: 'Listed studio' })));
    server.on('GET /requests/request-1', unreachable());
    await renderScreen(PostScreen);
    await queryClient.fetchInfiniteQuery(myRequestsQuery('cancelled'));
    await askToRepeat();
    expect(await screen.findByDisplayValue('Listed studio')).toBeOnTheScreen();
  });

  it('warns that a class still to come is already posted, and posts it twice only if told to', async () => {
    await renderScreen(PostScreen, {
      me: havingPosted({ venueName: 'EARLIER studio' }),
      params: { repeatId: 'request-1' },
    });
    await screen.findByDisplayValue('Earlier studio');
    await press(post.submit);
    await sees(post.duplicate);
    expect(posts()).toEqual([]);

    await press(post.postAnyway);
    await waitFor(() => expect(posts()).toHaveLength(1));
  });

  it('posts the same class on another day without a warning', async () => {
    await renderScreen(PostScreen, {
      me: havingPosted({ venueName: 'Earlier studio' }),
      params: { repeatId: 'request-1' },
    });
    await screen.findByDisplayValue('Earlier studio');
    await pickDay(post.day, shiftDay(DAY, 7));
    await pickTime(post.time, '18:00');
    await postUntil(1);
  });

  it('asks before replacing a draft from before a restart', async () => {
    await renderScreen(PostScreen);
    await fill(post.venueName, 'Draft studio');
    await restart({ params: { repeatId: 'request-1' } });
    await press(post.keepDraft);
    expect(box(post.venueName)).toHaveDisplayValue('Draft studio');
  });

  it('asks before replacing what was typed', async () => {
    await renderScreen(PostScreen);
    await fill(post.venueName, 'Draft studio');
    await askToRepeat();
    await press(post.keepDraft);
    expect(box(post.venueName)).toHaveDisplayValue('Draft studio');

    await askToRepeat();
    await press(post.replace);
    expect(box(post.venueName)).toHaveDisplayValue('Earlier studio');
  });
});
