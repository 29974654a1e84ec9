import { HOUR_MS, MINUTE_MS } from '@releve/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { refreshMeAndRequests } from '@/api/requests';
import { useClock } from '@/stores/clock';
import { server } from '../../../test/fakeServer';
import { AWKWARD_TEXT, press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { lastPage, sampleDetail, sampleMe } from '../../../test/samples';
import { MyCoversScreen } from './MyCoversScreen';
import { MyRequestsScreen } from './MyRequestsScreen';

const contact = { email: 'sample-b@example.org', phone: '+33612345678' };
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const tickAt = (instant) => act(async () => useClock.setState({ now: new Date(instant) }));

beforeEach(() => useClock.setState({ now: new Date() }));

describe('My requests', () => {
  const open = sampleDetail({ mine: true, venueName: AWKWARD_TEXT });
  const substitute = {
    firstName: 'Sample',
    lastName: 'B',
    photoUrl: null,
    certifiedDisciplines: ['yoga', 'hiit'],
  };
  const covered = { ...open, version: 2, status: 'covered', substitute, contact };
  const serve = (segments) =>
    server.on('GET /me/requests', ({ params }) => lastPage(...(segments[params.segment] ?? [])));

  it('leads to the form when there is none', async () => {
    serve({});
    const { currentRoute } = await renderScreen(MyRequestsScreen);
    await sees('No open requests');
    await press('Post a class');
    expect(currentRoute().name).toBe('Post');
  });

  it('shows who covers a class, with their certifications and contact', async () => {
    serve({ covered: [covered] });
    await renderScreen(MyRequestsScreen);
    await press('Covered', 'radio');
    for (const text of [AWKWARD_TEXT, 'Sample B', /Yoga, HIIT/, 'Cancel request']) await sees(text);
    for (const name of ['Call', 'E-mail']) expect(screen.getByRole('button', { name })).toBeTruthy();
  });

  it('labels a class that nobody took, which can be posted again', async () => {
    serve({ past: [{ ...open, status: 'expired', startsAt: inHours(-5) }] });
    const { currentRoute } = await renderScreen(MyRequestsScreen, { params: { segment: 'past' } });
    await sees('Not covered');
    expect(screen.queryByText('Cancel request')).toBeNull();
    await press('Post again');
    expect(currentRoute()).toMatchObject({ name: 'Post', params: { repeatId: open.id } });
  });

  it.each([
    [4, 'Seen by 4 instructors'],
    [1, 'Seen by 1 instructor'],
    [0, 'Not seen yet'],
  ])('says how many have seen an open class: %s', async (seenCount, text) => {
    serve({ open: [{ ...open, seenCount }] });
    await renderScreen(MyRequestsScreen);
    await sees(text);
  });

  it('confirms a post, until it is dismissed', async () => {
    const message = /^It is listed for instructors nearby\. The class is not covered yet/;
    serve({ open: [open] });
    await renderScreen(MyRequestsScreen, { params: { postedId: open.id } });
    await sees(message);
    await press('Close');
    expect(screen.queryByText(message)).toBeNull();
  });

  it('names an earlier post that went through after all, while it stands', async () => {
    const earlier = { ...open, id: 'earlier', venueName: 'Earlier studio', kind: 'request' };
    serve({ open: [open] });
    await renderScreen(MyRequestsScreen, {
      me: sampleMe({ commitments: [{ ...open, kind: 'request' }, earlier] }),
      params: { postedId: open.id, alsoPostedId: earlier.id },
    });
    await sees(/Your earlier request went through too: .*Earlier studio/);

    server.on('GET /me', sampleMe());
    await act(async () => refreshMeAndRequests());
    await waitFor(() => expect(screen.queryByText(/went through too/)).toBeNull());
  });

  it('stops saying "not covered yet" as soon as the class is covered', async () => {
    serve({ open: [open] });
    server.on(`GET /requests/${open.id}`, open);
    await renderScreen(MyRequestsScreen, { params: { postedId: open.id } });
    await sees(AWKWARD_TEXT);

    serve({ covered: [covered] });
    server.on(`GET /requests/${open.id}`, covered);
    await act(async () => refreshMeAndRequests());
    await sees('No open requests');
    await waitFor(() => expect(screen.queryByText(/not covered yet/)).toBeNull());
  });

  it('asks again when the class is claimed while the cancel dialog is open', async () => {
    const CANCEL = `POST /requests/${open.id}/cancel`;
    serve({ open: [open] });
    server.on(`GET /requests/${open.id}`, open);
    await renderScreen(MyRequestsScreen);
    await press('Cancel request');

    serve({});
    server.on(`GET /requests/${open.id}`, { ...covered, coveredAt: inHours(0) });
    await act(async () => refreshMeAndRequests());
    await sees('No open requests');
    await sees(/^Sample has just taken this class/);

    server.on(CANCEL, { ...covered, version: 3, status: 'cancelled' });
    await press('Yes, cancel it');
    await waitFor(() => expect(screen.queryByText('Cancel this request?')).toBeNull());
    expect(server.calls(CANCEL)).toMatchObject([{ params: { ifVersion: 2 } }]);
  });

  it('says so when an absence’s last open class is taken while its cancel dialog is open', async () => {
    const batch = { id: 'batch-1', firstDay: '2027-03-22', lastDay: '2027-03-29', classCount: 2 };
    serve({});
    server.on('GET /me/batches', { items: [{ ...batch, coveredCount: 1, openIds: [open.id] }] });
    await renderScreen(MyRequestsScreen);
    await press('Cancel the one still open');

    server.on('GET /me/batches', { items: [{ ...batch, coveredCount: 2, openIds: [] }] });
    await act(async () => refreshMeAndRequests());
    await sees(/has just taken one of these classes/);
    expect(screen.queryByText(/^Cancel (it|them)/)).toBeNull();
  });

  it('does not call a cancelled class covered', async () => {
    serve({ cancelled: [{ ...covered, status: 'cancelled', contact: null }] });
    await renderScreen(MyRequestsScreen, { params: { segment: 'cancelled' } });
    await sees('Told of the cancellation');
    expect(screen.queryByText('Covered by')).toBeNull();
  });

  it('takes a class out of Open when it starts, and asks nothing before', async () => {
    serve({ open: [open] });
    server.on(`GET /requests/${open.id}`, open);
    await renderScreen(MyRequestsScreen, { params: { postedId: open.id } });
    await sees(AWKWARD_TEXT);
    await tickAt(Date.parse(open.startsAt) - MINUTE_MS);
    expect(server.calls('GET /me/requests')).toHaveLength(1);

    serve({});
    await tickAt(open.startsAt);
    await sees('No open requests');
    expect(screen.queryByText(/not covered yet/)).toBeNull();
  });

  it('brings a class into Past when it starts, and asks nothing for older ones', async () => {
    const older = sampleDetail({ id: 'older', venueName: 'Older studio', startsAt: inHours(-5) });
    const me = sampleMe({ commitments: [{ ...open, kind: 'request' }] });
    serve({ past: [older] });
    await renderScreen(MyRequestsScreen, { me, params: { segment: 'past' } });
    await sees('Older studio');
    await tickAt(inHours(1));
    expect(server.calls('GET /me/requests')).toHaveLength(1);

    serve({ past: [open, older] });
    await tickAt(open.startsAt);
    await sees(AWKWARD_TEXT);
  });
});

describe('My covers', () => {
  const cover = sampleDetail({ status: 'covered', myCover: true, contact, payCents: 3550 });
  const serve = (periods) =>
    server.on('GET /me/covers', ({ params }) => lastPage(...(periods[params.when] ?? [])));

  it('withdraws after asking', async () => {
    serve({ upcoming: [cover] });
    server.on(`POST /requests/${cover.id}/withdraw`, () => {
      serve({});
      return sampleDetail({ version: 3 });
    });
    await renderScreen(MyCoversScreen);
    await press('Withdraw');
    await press('Yes, withdraw');
    await sees('No upcoming covers');
  });

  it('gives the requester’s contact when it is too late to withdraw', async () => {
    serve({ upcoming: [{ ...cover, startsAt: inHours(5) }] });
    await renderScreen(MyCoversScreen);
    await sees('Ask to be released');
    expect(screen.getByRole('button', { name: 'Call' })).toBeTruthy();
    expect(screen.queryByText('Withdraw')).toBeNull();
  });

  it('says so when the class is cancelled while the withdraw dialog is open', async () => {
    serve({ upcoming: [cover] });
    await renderScreen(MyCoversScreen);
    await press('Withdraw');
    server.on(`GET /requests/${cover.id}`, { ...cover, version: 3, status: 'cancelled' });
    await act(async () => refreshMeAndRequests());
    await sees('This class was cancelled');
    expect(screen.queryByText('Yes, withdraw')).toBeNull();
  });

  it('says so when the deadline passes while the withdraw dialog is open', async () => {
    serve({ upcoming: [cover] });
    await renderScreen(MyCoversScreen);
    await press('Withdraw');
    await tickAt(Date.parse(cover.startsAt) - HOUR_MS);
    await sees(/too late to withdraw/);
    expect(screen.queryByText('Yes, withdraw')).toBeNull();
  });

  it('takes a cover out of Upcoming when it ends', async () => {
    serve({ upcoming: [{ ...cover, startsAt: inHours(-0.5) }] });
    await renderScreen(MyCoversScreen);
    await sees(cover.venueName);
    serve({});
    await tickAt(inHours(0.5));
    await sees('No upcoming covers');
  });

  it('marks a cancelled cover', async () => {
    serve({ upcoming: [{ ...cover, status: 'cancelled', contact: null }] });
    await renderScreen(MyCoversScreen);
    await sees('Cancelled');
    expect(screen.queryByText('Withdraw')).toBeNull();
  });

  it('asks again a minute later when the phone’s clock is ahead of the server’s', async () => {
    serve({ upcoming: [{ ...cover, startsAt: inHours(0) }] });
    await renderScreen(MyCoversScreen);
    await sees(cover.venueName);

    serve({});
    await tickAt(Date.now() + MINUTE_MS);
    await sees('No upcoming covers');
  });

  it('lists past covers with their pay, in French', async () => {
    serve({ past: [{ ...cover, startsAt: inHours(-30) }] });
    await renderScreen(MyCoversScreen, { locale: 'fr' });
    await press('Passés', 'radio');
    await sees('Vous avez remplacé');
    await sees('35,50 €');
  });
});
