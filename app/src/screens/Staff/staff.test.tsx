import { act, screen } from '@testing-library/react-native';
import { routeMessage } from '@/live/routeMessage';
import { refusal, server, unreachable } from '../../../test/fakeServer';
import { AWKWARD_TEXT, fill, press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { lastPage, sampleCertification, sampleMe } from '../../../test/samples';
import { FiguresScreen } from './FiguresScreen';
import { MemberScreen } from './MemberScreen';
import { ReportsScreen } from './ReportsScreen';

const me = sampleMe({ role: 'reviewer' });
const createdAt = '2027-03-01T09:00:00Z';
const named = { id: 'm1', firstName: AWKWARD_TEXT, lastName: 'B' };
const member = {
  ...named,
  email: 'member@example.org',
  verificationStatus: 'verified',
  certifiedUntil: '2099-12-31',
  suspended: false,
  createdAt,
  photoUrl: null,
  certifications: [sampleCertification()],
  postCount: 3,
  coverCount: 2,
  withdrawalCount: 1,
  actions: [],
};

async function openMember(shown = member) {
  server.on(`GET /review/members/${shown.id}`, shown);
  await renderScreen(MemberScreen, { me, params: { id: shown.id } });
  await sees(shown.email);
}

it('keeps a reason through a failure and a dismissal, and shows the result once it is sent', async () => {
  await openMember();
  server.on('POST /review/members/m1/suspend', unreachable());
  await press('Suspend account');
  await fill('Reason', 'No-show');
  await press('Yes, suspend');
  await sees(/cannot be reached/);
  await press('Cancel');
  await press('Suspend account');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('No-show');

  const suspended = { ...member, suspended: true };
  server.on('POST /review/members/m1/suspend', suspended);
  server.on('GET /review/members/m1', suspended);
  await press('Yes, suspend');
  await sees('Restore account');
});

it('does not turn a suspension into its opposite when a colleague gets there first', async () => {
  await openMember();
  await press('Suspend account');
  server.on('GET /review/members/m1', { ...member, suspended: true });
  await act(async () => routeMessage({ type: 'review.changed' }));
  await sees('Restore account');
  await sees(`Suspend ${AWKWARD_TEXT} B?`);
});

it('does not call an expired certification approved or valid', async () => {
  await openMember({ ...member, certifications: [sampleCertification({ expiresOn: '2020-06-30' })] });
  await sees('Expired');
  await sees('Expired on 30 June 2020');
});

it('offers a reviewer no action on themselves', async () => {
  await openMember({ ...member, id: me.profile.id });
  expect(screen.queryByRole('button', { name: /Revoke|Suspend/ })).toBeNull();
});

it('leads from a change of name to the member', async () => {
  const report = {
    id: 'r1',
    kind: 'name_change',
    reason: 'A → B',
    reporter: null,
    reported: named,
    createdAt,
  };
  server.on('GET /review/reports', lastPage({ ...report, requestId: null, request: null }));
  const { currentRoute } = await renderScreen(ReportsScreen, { me });
  await press(`${AWKWARD_TEXT} B`);
  expect(currentRoute()).toMatchObject({ name: 'Member', params: { id: 'm1' } });
});

it('shows the figures after a failed load, with open and cancelled classes left out of the share', async () => {
  server.on('GET /review/figures', refusal('forbidden'));
  await renderScreen(FiguresScreen, { me });
  await sees('You are not allowed to do this.');

  const outcomes = { posted: 9, covered: 3, uncovered: 1, cancelled: 2 };
  server.on('GET /review/figures', {
    weeks: [{ monday: '2027-03-01', ...outcomes }],
    medianMinutesToCover: 185,
    uncoveredTowns: [{ city: AWKWARD_TEXT, ...outcomes }],
    uncoveredDisciplines: [],
    townFallbacks: [],
    queue: { documentCount: 0, oldestAt: null },
    mail: { waiting: 0, failing: 0 },
  });
  await press('Try again');
  expect(await screen.findByRole('img', { name: /Posted: 9.*Share covered: 75%/ })).toBeOnTheScreen();
  for (const text of ['3 h', AWKWARD_TEXT, '1 of 9']) await sees(text);
});

it('does not call a member verified once their certifications have expired', async () => {
  await openMember({ ...member, certifications: [], certifiedUntil: '2020-01-01' });
  await sees('Expired');
  expect(screen.queryByText('Verified')).toBeNull();
});
