import { screen, waitFor } from '@testing-library/react-native';
import { en as post } from '@/i18n/strings/post';
import { en as timetable } from '@/i18n/strings/timetable';
import { PostedBanner } from '@/screens/MyRequests/PostedBanner';
import { PostScreen } from '@/screens/Post/PostScreen';
import { RequestScreen } from '@/screens/Request/RequestScreen';
import { refusal, server } from '../../../test/fakeServer';
import { fill, press, sees } from '../../../test/gestures';
import { pickTime } from '../../../test/pickers';
import { renderScreen } from '../../../test/render';
import { sampleDetail, sampleMe } from '../../../test/samples';
import { postedCommitment, sampleEntry, serveTimetable, setNow } from '../../../test/timetable';
import { TimetableEntryScreen } from './TimetableEntryScreen';
import { TimetableScreen } from './TimetableScreen';

const idOf = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const saves = (digit) => server.calls(`PUT /me/timetable/${idOf(digit)}`).map(({ body }) => body);
const accept = (digit) =>
  server.on(`PUT /me/timetable/${idOf(digit)}`, ({ body }) => sampleEntry({ ...body, id: idOf(digit) }));
const MONDAY = sampleEntry({ id: idOf(0), privateNotes: 'Door 1234' });

beforeEach(() => {
  setNow('2027-03-16T09:00:00Z');
  let count = 0;
  jest.spyOn(require('expo-crypto'), 'randomUUID').mockImplementation(() => idOf(++count));
  [0, 1, 2].forEach(accept);
  serveTimetable(MONDAY);
});

it('lists the week from Monday, and opens a class', async () => {
  serveTimetable(sampleEntry({ weekday: 0, startMin: 23.5 * 60 }), MONDAY);
  const { currentRoute } = await renderScreen(TimetableScreen);
  const days = await screen.findAllByRole('heading', { name: /day$/ });
  expect(days.map(({ props }) => props.children)).toEqual(['Monday', 'Sunday']);
  await press(/23:30–00:30/);
  expect(currentRoute()).toMatchObject({ name: 'TimetableEntry', params: { id: 'entry-1' } });
});

it('adds a class on several days at a used venue, once each although a save fails', async () => {
  server.on('GET /me/timetable/suggestions', {
    items: [sampleEntry({ venueName: 'Sample club', lat: 48.9 })],
  });
  server.on(`PUT /me/timetable/${idOf(2)}`, refusal('internal'));
  const { currentRoute } = await renderScreen(TimetableEntryScreen);
  await press('Sample club', 'radio');
  await press('Pilates', 'radio');
  await pickTime(post.time, '12:15');
  await fill(post.pay, '30');
  await press('Save');
  await sees(/required/i);

  await press('Tuesday', 'checkbox');
  await press('Friday', 'checkbox');
  await press('Save');
  await sees(/Something went wrong/);
  accept(2);
  await press('Save');

  await waitFor(() => expect(currentRoute().name).toBe('Previous'));
  const saved = { venueName: 'Sample club', lat: 48.9, discipline: 'pilates', startMin: 735, payCents: 3000 };
  expect(saves(1)).toMatchObject(Array(2).fill({ ...saved, weekday: 2 }));
  expect(saves(2)).toMatchObject(Array(2).fill({ ...saved, weekday: 5 }));
});

it('moves a class to another day under its own id', async () => {
  await renderScreen(TimetableEntryScreen, { params: { id: MONDAY.id } });
  await press('Monday', 'checkbox');
  await press('Sunday', 'checkbox');
  await press('Save');
  await waitFor(() => expect(saves(0)).toMatchObject([{ weekday: 0, privateNotes: 'Door 1234' }]));
});

it('removes a class after a question', async () => {
  server.on(`DELETE /me/timetable/${MONDAY.id}`, undefined);
  const { currentRoute } = await renderScreen(TimetableEntryScreen, { params: { id: MONDAY.id } });
  await press(timetable.remove);
  await press(timetable.removeConfirm);
  await waitFor(() => expect(currentRoute().name).toBe('Previous'));
});

it('fills Post from the next class not yet posted, asking before it replaces anything typed', async () => {
  server.on('POST /requests', ({ body }) => sampleDetail(body));
  const me = sampleMe({ commitments: [postedCommitment({ startsAt: '2027-03-22T17:00:00Z' })] });
  await renderScreen(PostScreen, { me });
  await fill(post.venueName, 'Typed');
  expect(screen.queryByLabelText(post.privateNotes)).toBeNull();
  await press(/· 18:00/);
  await press(post.replace);
  expect(await screen.findByLabelText(post.privateNotes)).toHaveDisplayValue('Door 1234');

  await fill(post.classTitle, 'Vinyasa');
  await sees('7/60');
  await press(post.submit);
  await waitFor(() =>
    expect(server.calls('POST /requests')).toMatchObject([
      { body: { startsAt: '2027-03-29T16:00:00.000Z', title: 'Vinyasa', privateNotes: 'Door 1234' } },
    ]),
  );
});

it('empties Post of a class that was picked by mistake, but not of what was typed', async () => {
  await renderScreen(PostScreen);
  await press(/22 Mar · 18:00/);
  await press(post.pickAnother);
  expect(screen.queryByDisplayValue('Door 1234')).toBeNull();

  await press(/22 Mar · 18:00/);
  await fill(post.venueName, 'Typed');
  await sees(post.changedSince);
  await press(post.pickAnother);
  expect(screen.getByLabelText(post.venueName)).toHaveDisplayValue('Typed');
});

it('shows a newcomer only the form on Post, from which the timetable and private notes can be reached', async () => {
  serveTimetable();
  server.on('GET /me/timetable/suggestions', { items: [] });
  const { currentRoute } = await renderScreen(PostScreen);
  await waitFor(() => expect(server.calls('GET /me/timetable/suggestions')).toHaveLength(1));
  for (const text of ["I'm away", timetable.title, post.next, post.privateNotes])
    expect(screen.queryByText(text)).toBeNull();

  await press(post.extras);
  await fill(post.privateNotes, 'Door 1234');
  await press(timetable.title);
  expect(currentRoute().name).toBe('Timetable');
});

it('offers past posts on Post while there is no timetable', async () => {
  serveTimetable();
  server.on('GET /me/timetable/suggestions', { items: [MONDAY] });
  await renderScreen(PostScreen);
  await sees("I'm away");
  await press(/22 Mar · 18:00/);
  expect(await screen.findByLabelText(post.venueName)).toHaveDisplayValue('Sample studio');
});

it('saves a post as weekly in one tap', async () => {
  server.on(
    `GET /requests/${idOf(1)}`,
    sampleDetail({ id: idOf(1), mine: true, startsAt: '2027-03-31T10:00:00Z' }),
  );
  await renderScreen(() => <PostedBanner postedId={idOf(1)} />);
  await press(timetable.saveAsWeekly);
  await sees(/Saved in your timetable/);
  expect(saves(1)).toMatchObject([{ weekday: 3, startMin: 12 * 60 }]);
});

it('warns before a claim during a usual class, and does not stop it', async () => {
  server.on('GET /requests/request-1', sampleDetail({ startsAt: '2027-03-22T17:30:00Z' }));
  await renderScreen(RequestScreen, { params: { id: 'request-1' } });
  await sees('You usually teach then: Yoga · Sample studio · 18:00');
  expect(screen.getByRole('button', { name: "I'll cover this class" })).toBeEnabled();
});
