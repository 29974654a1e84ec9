import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { setOnline } from '@/stores/connection';
import { refusal, server, timedOut, unreachable } from '../../../test/fakeServer';
import { AWKWARD_TEXT, fill, press, sees } from '../../../test/gestures';
import { renderScreen } from '../../../test/render';
import { lastPage, sampleCertification, sampleMe, sampleTokens } from '../../../test/samples';
import { ReviewDocumentScreen } from './ReviewDocumentScreen';
import { ReviewQueueScreen } from './ReviewQueueScreen';

const reviewer = sampleMe({ role: 'reviewer', profile: null });
const applicant = { firstName: AWKWARD_TEXT, lastName: 'B' };
const pending = { ...sampleCertification({ id: 'c1', status: 'pending', fileType: 'pdf' }), applicant };
const BYTES = new Uint8Array([37, 80, 68, 70]);

const openDocument = (me = reviewer) => renderScreen(ReviewDocumentScreen, { me, params: { id: 'c1' } });
const untilApprovable = () => screen.findByRole('button', { name: 'Approve', disabled: false });
const copies = () => Paths.cache.list();

beforeEach(() => {
  server.on('GET /review/certifications', lastPage(pending));
  server.on(`GET ${pending.fileUrl}`, BYTES.buffer);
});

describe('the queue', () => {
  it('names each applicant and opens their document', async () => {
    const { currentRoute } = await renderScreen(ReviewQueueScreen, { me: reviewer });
    await press(`${AWKWARD_TEXT} B`);
    expect(currentRoute()).toMatchObject({ name: 'ReviewDocument', params: { id: 'c1' } });
  });

  it('says when it is empty', async () => {
    server.on('GET /review/certifications', lastPage());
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
      server.on('GET /review/certifications', lastPage({ ...pending, fileType }));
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

  it('is found on a later page of the queue', async () => {
    const pages = {
      first: { items: [{ ...pending, id: 'x', number: 'OTHER' }], nextCursor: 'second' },
      second: { items: [{ ...pending, id: 'y', number: 'OTHER' }], nextCursor: 'third' },
      third: lastPage(pending),
    };
    server.on('GET /review/certifications', ({ params }) => pages[params.cursor ?? 'first']);
    await openDocument();
    await sees('SAMPLE-1');
  });

  it('says when it is no longer waiting', async () => {
    server.on('GET /review/certifications', lastPage());
    await openDocument();
    await sees('This certification is no longer waiting');
  });
});

describe('the verdict', () => {
  it('approves and returns to the queue', async () => {
    server.on('POST /review/certifications/c1/approve', sampleCertification());
    const { currentRoute } = await openDocument();
    await untilApprovable();
    await press('Approve');
    await waitFor(() => expect(currentRoute().name).toBe('ReviewQueue'));
  });

  it('says when someone else was first', async () => {
    server.on('POST /review/certifications/c1/approve', refusal('already_reviewed'));
    await openDocument();
    await untilApprovable();
    await press('Approve');
    await sees('This certification has already been reviewed.');
  });

  it('needs a reason to reject, and keeps it through a failure', async () => {
    const route = 'POST /review/certifications/c1/reject';
    server.on(route, timedOut());
    const { currentRoute } = await openDocument();
    await press('Reject');
    await sees(`${AWKWARD_TEXT} will read your reason and can send a new document.`);
    await press('Yes, reject');
    await sees('This is required');

    await fill('Reason', 'Blurred');
    await press('Yes, reject');
    await sees(/taking too long/);
    server.on(route, sampleCertification());
    await press('Yes, reject');
    await waitFor(() => expect(currentRoute().name).toBe('ReviewQueue'));
    expect(server.calls(route).map(({ body }) => body.reason)).toEqual(['Blurred', 'Blurred']);
  });

  it('is not offered on one’s own certification', async () => {
    await openDocument(sampleMe({ role: 'reviewer' }));
    await sees(/another reviewer has to review it/);
    expect(screen.queryByText('Approve')).toBeNull();
  });
});
