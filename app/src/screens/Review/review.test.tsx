import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { refreshReviewQueue } from '@/api/certifications';
import { useClock } from '@/stores/clock';
import { setOnline } from '@/stores/connection';
import { refusal, server, timedOut, unreachable } from '../../../test/fakeServer';
import { AWKWARD_TEXT, fill, press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { lastPage, sampleMe, sampleTokens } from '../../../test/samples';
import { ReviewDocumentScreen } from './ReviewDocumentScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

const reviewer = sampleMe({ role: 'reviewer', profile: null });
const applicant = { firstName: AWKWARD_TEXT, lastName: 'B' };
const pending = {
  id: 'd1',
  profileId: 'profile-b',
  applicant,
  number: 'SAMPLE-1',
  issuer: 'Sample federation',
  expiresOn: '2099-12-31',
  fileUrl: '/files/d1',
  fileType: 'pdf',
  createdAt: '2027-03-01T09:00:00.000Z',
  certifications: [
    { id: 'c1', discipline: 'yoga' },
    { id: 'c2', discipline: 'hiit' },
  ],
};
const VERDICT = 'POST /review/documents/d1/verdict';
const BYTES = new Uint8Array([37, 80, 68, 70]);

const openDocument = () => renderScreen(ReviewDocumentScreen, { me: reviewer, params: { id: 'd1' } });
const untilApprovable = () => screen.findByRole('button', { name: 'Approve', disabled: false });
const verdicts = () => server.calls(VERDICT).map(({ body }) => body);
const copies = () => Paths.cache.list();

beforeEach(() => {
  server.on('GET /review/documents', lastPage(pending));
  server.on(`GET ${pending.fileUrl}`, BYTES.buffer);
});

describe('the queue', () => {
  it('names each applicant, tells their wait and opens their document', async () => {
    useClock.setState({ now: new Date('2027-03-04T10:00:00Z') });
    const { currentRoute } = await renderScreen(ReviewQueueScreen, { me: reviewer });
    await sees('Sent 3 days ago');
    await press(`${AWKWARD_TEXT} B`);
    expect(currentRoute()).toMatchObject({ name: 'ReviewDocument', params: { id: 'd1' } });
  });

  it('says when it is empty', async () => {
    server.on('GET /review/documents', lastPage());
    await renderScreen(ReviewQueueScreen, { me: reviewer });
    await sees('Nothing to review');
  });
});

describe('the document', () => {
  it.each([
    ['pdf', 'application/pdf', '.pdf'],
    ['image', 'image/jpeg', '.jpeg'],
  ])(
    'of type %s is fetched with the token, opened from a copy, and erased on leaving',
    async (fileType, type, extension) => {
      server.on('GET /review/documents', lastPage({ ...pending, fileType }));
      await openDocument();
      if (Platform.OS === 'android') {
        await press('Open the document');
        const intent = { data: new File(copies()[0].uri).contentUri, type, flags: 1 };
        await waitFor(() =>
          expect(startActivityAsync).toHaveBeenLastCalledWith('android.intent.action.VIEW', intent),
        );
      } else {
        const frame = await screen.findByLabelText('Certification document');
        expect(frame.props.source).toEqual({ uri: copies()[0].uri });
      }
      const [copy] = copies();
      expect([copy.extension, [...copy.bytesSync()]]).toEqual([extension, [...BYTES]]);
      expect(server.calls(`GET ${pending.fileUrl}`)[0].token).toBe(sampleTokens.accessToken);

      await press('Back');
      await waitFor(() => expect(copies()).toEqual([]));
    },
  );

  it('that is cut waits for a retry, and Approve waits for it', async () => {
    const route = `GET ${pending.fileUrl}`;
    server.on(route, unreachable());
    await openDocument();
    await sees('Try again');
    for (const online of [false, true]) await act(async () => setOnline(online));
    await sees('Try again');
    expect(server.calls(route)).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();

    server.on(route, BYTES.buffer);
    await press('Try again');
    await untilApprovable();
  });

  it('comes with a link to the state register, which names nobody', async () => {
    await openDocument();
    await press('State register of sports educators', 'link');
    await waitFor(() => expect(openURL).toHaveBeenCalledWith('https://recherche-educateur.sports.gouv.fr/'));
  });

  it('leads to its applicant’s history', async () => {
    const { currentRoute } = await openDocument();
    await press('Member history');
    expect(currentRoute()).toMatchObject({ name: 'Member', params: { id: 'profile-b' } });
  });

  it('is found on a later page of the queue', async () => {
    const pages = {
      first: { items: [{ ...pending, id: 'x', number: 'OTHER' }], nextCursor: 'second' },
      second: { items: [{ ...pending, id: 'y', number: 'OTHER' }], nextCursor: 'third' },
      third: lastPage(pending),
    };
    server.on('GET /review/documents', ({ params }) => pages[params.cursor ?? 'first']);
    await openDocument();
    await sees('SAMPLE-1');
  });

  it('says when it is no longer waiting', async () => {
    server.on('GET /review/documents', lastPage());
    await openDocument();
    await sees('This certification is no longer waiting');
  });
});

describe('the verdict', () => {
  it('approves and returns to the queue', async () => {
    server.on(VERDICT, { items: [] });
    const { currentRoute } = await openDocument();
    await untilApprovable();
    await press('Approve');
    await waitFor(() => expect(currentRoute().name).toBe('ReviewQueue'));
    expect(verdicts()).toEqual([{ approve: ['c1', 'c2'], reject: [] }]);
  });

  it('says when someone else was first', async () => {
    server.on(VERDICT, refusal('already_reviewed'));
    await openDocument();
    await untilApprovable();
    await press('Approve');
    await sees('This certification has already been reviewed.');
  });

  it('needs a reason to reject, and keeps it through a failure', async () => {
    server.on(VERDICT, timedOut());
    const { currentRoute } = await openDocument();
    await press('Reject');
    await sees(`${AWKWARD_TEXT} will read your reason and can send a new document.`);
    await press('Yes, reject');
    await sees('This is required');

    await fill('Reason', 'Blurred');
    await press('Yes, reject');
    await sees(/taking too long/);
    server.on(VERDICT, { items: [] });
    await press('Yes, reject');
    await waitFor(() => expect(currentRoute().name).toBe('ReviewQueue'));
    expect(verdicts()).toEqual(Array(2).fill({ approve: [], reject: ['c1', 'c2'], reason: 'Blurred' }));
  });

  it('approves what is ticked and rejects the rest, with a reason', async () => {
    server.on(VERDICT, { items: [] });
    await openDocument();
    await untilApprovable();
    await press('HIIT', 'checkbox');
    await press('Approve 1 of 2');
    await sees('Why reject HIIT?');
    await fill('Reason', 'Not listed');
    await press('Send the decision');
    await waitFor(() =>
      expect(verdicts()).toEqual([{ approve: ['c1'], reject: ['c2'], reason: 'Not listed' }]),
    );
  });

  it('leaves unticked a discipline that is added meanwhile', async () => {
    await openDocument();
    await untilApprovable();
    const certifications = [...pending.certifications, { id: 'c3', discipline: 'aqua' }];
    server.on('GET /review/documents', lastPage({ ...pending, certifications }));
    await act(async () => refreshReviewQueue());
    await sees('Approve 2 of 3');
  });
});
