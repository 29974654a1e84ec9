import { dayIn, shiftDay } from '@releve/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { refreshMeAndRequests } from '@/api/requests';
import { useClock } from '@/stores/clock';
import { refusal, server, unreachable } from '../../../test/fakeServer';
import { fill, press, sees } from '../../../test/gestures';
import { pickDay } from '../../../test/pickers';
import { renderScreen } from '../../../test/render';
import { DETAIL, substitute } from '../../../test/requestPage';
import { sampleDetail } from '../../../test/samples';
import { RequestEditScreen } from './RequestEditScreen';

const EDIT = 'PUT /requests/request-1';
const SAVE = 'Save the changes';
const PAY = 'Pay (€)';
const OPEN = sampleDetail({ mine: true, title: 'Vinyasa', privateNotes: 'Door 4821' });
const COVERED = { ...OPEN, version: 2, status: 'covered', substitute };

async function open(request) {
  useClock.setState({ now: new Date() });
  server.on(DETAIL, request);
  server.on(EDIT, ({ body }) => ({ ...request, ...body, version: 9 }));
  const { currentRoute } = await renderScreen(RequestEditScreen, { params: { id: request.id } });
  return { hasLeft: () => waitFor(() => expect(currentRoute().name).toBe('Previous')) };
}

it('raises the pay of a covered class minutes before it starts, and changes nothing else', async () => {
  const request = { ...COVERED, startsAt: new Date(Date.now() + 600_123).toISOString() };
  const { hasLeft } = await open(request);
  await fill('Venue address', 'Elsewhere');
  await fill('Venue address', request.venueAddress);
  await fill(PAY, '45');
  await press(SAVE);
  await hasLeft();
  expect({ ...request, payCents: 4500 }).toMatchObject(server.calls(EDIT)[0].body);
});

it('names a substitute who claimed meanwhile before taking the class from them', async () => {
  const { hasLeft } = await open(OPEN);
  await fill(PAY, '20');
  server.on(DETAIL, COVERED);
  server.on(EDIT, refusal('outdated'));
  await press(SAVE);
  await sees(/changed in the meantime/);
  await sees(/Sample covers this class/);

  server.on(EDIT, { ...OPEN, version: 3, payCents: 2000 });
  await press(SAVE);
  await sees('Sample B will no longer cover this class');
  expect(server.calls(EDIT)).toHaveLength(1);
  await press('Save and reopen');
  await hasLeft();
  expect(server.calls(EDIT)[1]).toMatchObject({ params: { version: 2 }, body: { payCents: 2000 } });
});

it('saves nothing when the reopening is declined, and asks again next time', async () => {
  await open(COVERED);
  await fill(PAY, '20');
  await press(SAVE);
  await press('Back to the form');
  await waitFor(() => expect(screen.getByRole('button', { name: SAVE })).toBeEnabled());
  await press(SAVE);
  await sees('Sample B will no longer cover this class');
  expect(server.calls(EDIT)).toEqual([]);
});

it('marks a date that has passed, until it is put right', async () => {
  const today = dayIn(new Date(), OPEN.timeZone);
  await open(COVERED);
  await sees(SAVE);
  await pickDay('Date', shiftDay(today, -2));
  await press(SAVE);
  await sees('This date has already passed');
  expect(screen.queryByText('Save and reopen')).toBeNull();

  await pickDay('Date', shiftDay(today, 5));
  await waitFor(() => expect(screen.queryByText('This date has already passed')).toBeNull());
});

it('does not undo an edit made on another phone', async () => {
  const { hasLeft } = await open(OPEN);
  await fill(PAY, '45');
  server.on(DETAIL, { ...OPEN, version: 2, venueName: 'Renamed' });
  await act(async () => refreshMeAndRequests());
  await screen.findByDisplayValue('Renamed');
  await press(SAVE);
  await hasLeft();
  expect(server.calls(EDIT)).toMatchObject([
    { params: { version: 2 }, body: { venueName: 'Renamed', payCents: 4500 } },
  ]);
});

it.each([
  [unreachable(), /cannot be reached/],
  [refusal('too_many_edits'), /edited 30 times in 24 hours/],
])('says why a save failed, keeps what was typed, and asks before leaving (%#)', async (answer, message) => {
  await open(OPEN);
  await fill(PAY, '45');
  server.on(EDIT, answer);
  await press(SAVE);
  await sees(message);
  await press('Back');
  expect(screen.getByDisplayValue('45')).toBeTruthy();
});
