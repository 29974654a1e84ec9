import { act, screen, waitFor } from '@testing-library/react-native';
import { heldAnswer, server, unreachable } from '../../../test/fakeServer';
import { press, sees } from '../../../test/gestures';
import { pickTime } from '../../../test/pickers';
import { renderScreen } from '../../../test/render';
import { sampleMe, sampleProfile } from '../../../test/samples';
import { AvailabilityScreen } from './AvailabilityScreen';

const SUNDAY_MORNING = { weekday: 0, startMin: 540, endMin: 720 };
const me = sampleMe({ slots: [SUNDAY_MORNING] });
const toggle = () => screen.getByRole('switch', { name: 'Available for covers' });
const lastSaved = () => server.calls('PUT /me/availability').at(-1)?.body;

beforeEach(async () => {
  server.on('PUT /me/availability', ({ body: { available, slots } }) =>
    sampleMe({ slots, profile: sampleProfile({ available }) }),
  );
  await renderScreen(AvailabilityScreen, { me });
});

async function typeFriday(from, to) {
  await press('Friday');
  await press('Time slots', 'radio');
  await pickTime('From', from);
  await pickTime('To', to);
}

it('lists the week from Monday', () => {
  const days = screen.getAllByText(/^\w+day$/).map((day) => day.props.children);
  expect(days).toEqual(['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']);
  expect(screen.getByRole('button', { name: 'Sunday' })).toHaveTextContent(/09:00–12:00/);
});

it('goes unavailable without losing the slots', async () => {
  await press('Available for covers', 'switch');
  await waitFor(() => expect(lastSaved()).toEqual({ available: false, slots: [SUNDAY_MORNING] }));
  await waitFor(() => expect(toggle()).not.toBeChecked());
});

it('puts the switch back when the change does not get through', async () => {
  server.on('PUT /me/availability', unreachable());
  await press('Available for covers', 'switch');
  await sees(/cannot be reached/);
  expect(toggle()).toBeChecked();
});

it('reads an end at 00:00 as 24:00, and copies a day to others', async () => {
  await typeFriday('22:00', '00:00');
  await press('Saturday', 'checkbox');
  await press('Save');
  expect(await screen.findAllByText('22:00–24:00')).toHaveLength(2);
  expect(lastSaved().slots).toEqual([
    SUNDAY_MORNING,
    { weekday: 5, startMin: 1320, endMin: 1440 },
    { weekday: 6, startMin: 1320, endMin: 1440 },
  ]);
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
});

it('refuses a slot that ends before it starts', async () => {
  await typeFriday('22:00', '02:00');
  await press('Save');
  await sees('The end must come after the start');
  expect(lastSaved()).toBeUndefined();
});

it('opens a day on its saved slots, not on edits that were abandoned', async () => {
  await press('Sunday');
  await pickTime('To', '20:30');
  await press('Close');
  await press('Sunday');
  await sees('12:00');
  expect(screen.queryByText('20:30')).toBeNull();
});

describe('while a day is being saved on a slow link', () => {
  const week = [SUNDAY_MORNING, { weekday: 5, startMin: 1080, endMin: 1230 }];
  let slowSave;

  beforeEach(async () => {
    slowSave = heldAnswer();
    server.on('PUT /me/availability', () => slowSave.answer);
    await typeFriday('18:00', '20:30');
    await press('Save');
    await waitFor(() => expect(lastSaved()).toEqual({ available: true, slots: week }));
    await press('Close');
  });

  it('keeps both the day and a flip of the switch', async () => {
    await press('Available for covers', 'switch');
    await act(async () => slowSave.give(sampleMe({ slots: week })));
    await waitFor(() => expect(lastSaved().available).toBe(false));
    expect(lastSaved().slots).toEqual(week);
  });

  it('shows a failure although the sheet is closed', async () => {
    await sees('Saving…');
    await act(async () => slowSave.give(unreachable()));
    await sees(/cannot be reached/);
  });
});

it('warns that an empty week means no alerts', async () => {
  await press('Sunday');
  await press('Remove slot 1');
  await press('Save');
  await sees(/Without a slot you get no alerts/);
});
