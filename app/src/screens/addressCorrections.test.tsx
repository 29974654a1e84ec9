import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { server } from '../../test/fakeServer';
import { fill, press, sees } from '../../test/gestures';
import { pickDay, pickTime } from '../../test/pickers';
import { renderScreen } from '../../test/render';
import { sampleDetail, sampleMe, samplePlace } from '../../test/samples';
import { sampleEntry, serveTimetable, setNow } from '../../test/timetable';
import { en as post } from '@/i18n/strings/post';
import { PostScreen } from './Post/PostScreen';
import { ProfileEditScreen } from './Profile/ProfileEditScreen';
import { RequestEditScreen } from './RequestEdit/RequestEditScreen';
import { TimetableEntryScreen } from './Timetable/TimetableEntryScreen';

const TYPED = '10 rue oberkanpf paris';
const QUESTION = /Did you mean/;
const STREET = samplePlace({ label: '10 Rue Oberkampf, 75011 Paris 11e', lat: 48.87 });
const CENTRE = samplePlace({ label: TYPED, lat: 48.85, precision: 'town' });
const ENTRY = sampleEntry({ id: '00000000-0000-4000-8000-000000000000' });

/** Each opens a form that lacks only its address. */
const FORMS = {
  async 'a post'() {
    server.on('POST /requests', ({ body }) => sampleDetail(body));
    await renderScreen(PostScreen);
    await fill(post.venueName, 'Sample studio');
    await press('Yoga', 'radio');
    await pickDay(post.day, '2027-03-18');
    await pickTime(post.time, '18:00');
    await fill(post.pay, '35');
    return { field: post.address, submit: post.submit, route: 'POST /requests' };
  },
  async 'an edit'() {
    const request = sampleDetail({ mine: true, startsAt: '2027-03-18T17:00:00.000Z' });
    const route = `PUT /requests/${request.id}`;
    server.on(`GET /requests/${request.id}`, request);
    server.on(route, request);
    await renderScreen(RequestEditScreen, { params: { id: request.id } });
    return { field: post.address, submit: 'Save the changes', route };
  },
  async 'a weekly class'() {
    const route = `PUT /me/timetable/${ENTRY.id}`;
    serveTimetable(ENTRY);
    server.on(route, ENTRY);
    await renderScreen(TimetableEntryScreen, { params: { id: ENTRY.id } });
    return { field: post.address, submit: 'Save', route };
  },
  async 'a profile'() {
    server.on('PUT /me/profile', sampleMe());
    await renderScreen(ProfileEditScreen);
    return { field: 'Home base address', submit: 'Save', route: 'PUT /me/profile' };
  },
};

beforeEach(() => {
  setNow('2027-03-16T09:00:00Z');
  server.on('GET /geo/suggest', { items: [] });
  server.on('GET /geo/resolve', { ...CENTRE, corrections: [STREET] });
});

describe.each(Object.entries(FORMS))('a misspelt street in %s', (_, open) => {
  it.each([
    ['corrected', STREET.label, STREET.lat],
    ['kept', /Keep what I typed/, CENTRE.lat],
  ])('is sent only once it has been %s', async (_, choice, lat) => {
    const { field, submit, route } = await open();
    await fill(field, ` ${TYPED} `);
    await press(submit);
    await sees(QUESTION);
    expect(server.calls(route)).toEqual([]);

    await press(choice);
    await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
    await press(submit);
    await waitFor(() =>
      expect(server.calls(route).map(({ body }) => body.lat ?? body.baseLat)).toEqual([lat]),
    );
  });
});

it('asks as soon as the field is left, and no longer once the text changes', async () => {
  await renderScreen(PostScreen);
  await fill(post.address, TYPED);
  await fireEventAsync(screen.getByLabelText(post.address), 'blur');
  await sees(QUESTION);
  await sees(STREET.label);

  await fill(post.address, '10 rue');
  expect(screen.queryByText(/Did you mean|Keep what I typed/)).toBeNull();
});
