import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, pendingDocumentSchema } from '@releve/core';
import { setItemAsync } from 'expo-secure-store';
import { readStoredFilters } from '@/browse/filtersStore';
import { currentLocale, restoreLanguage } from '@/stores/language';
import { endSession, restoreSession, useSession } from '@/stores/session';
import { refusal, server, unreachable } from '../../test/fakeServer';
import { pass } from '../../test/liveStage';
import { signInAs } from '../../test/render';
import {
  lastPage,
  sampleCertification,
  sampleDetail,
  sampleMe,
  sampleNotification,
  sampleTokens,
} from '../../test/samples';
import { SECRETS, STORAGE } from '../../test/storedBy0.1';
import { reviewQueueQuery } from './certifications';
import { photoQuery } from './files';
import { currentMe, refreshMe } from './me';
import { notificationsQuery } from './notifications';
import { queryClient } from './queryClient';
import { detailQuery, myCoversQuery, rememberDetail } from './requests';
import { MAX_STORED_CHARACTERS, restoreQueries, storeQueries } from './storedQueries';

const KEY = 'account:user-a:queries';
const DETAIL = sampleDetail({ version: 2 });
const detail = detailQuery(DETAIL.id);

const dataOf = ({ queryKey }) => queryClient.getQueryData(queryKey);
const everythingStored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

let stopStoring;
beforeEach(() => {
  stopStoring = storeQueries();
});
afterEach(() => stopStoring());

async function relaunch(afterMs = 0) {
  await pass(10);
  stopStoring();
  queryClient.clear();
  useSession.setState({ tokens: null, accountId: null });
  jest.setSystemTime(Date.now() + afterMs);
  stopStoring = storeQueries();
  await Promise.all([restoreLanguage(), restoreSession().then(restoreQueries)]);
}

function readDetail(answer) {
  server.on(`GET /requests/${DETAIL.id}`, answer);
  return queryClient.prefetchQuery(detail);
}

describe('a signed-in app', () => {
  beforeEach(() => {
    signInAs();
    return readDetail(DETAIL);
  });

  it('reopens on its account, its lists and its details, even after failing to refresh them', async () => {
    server.on('GET /me/covers', lastPage(DETAIL));
    await queryClient.prefetchInfiniteQuery(myCoversQuery('upcoming'));
    await relaunch();
    await readDetail(unreachable());
    await relaunch();

    expect(currentMe()).toEqual(sampleMe());
    expect(dataOf(myCoversQuery('upcoming')).pages).toEqual([lastPage(DETAIL)]);
    expect(queryClient.getQueryState(detail.queryKey)).toMatchObject({ data: DETAIL, error: null });
  });

  it('believes the server over a stored detail of a later version', async () => {
    await relaunch();
    await readDetail({ ...DETAIL, version: 1 });

    expect(dataOf(detail).version).toBe(1);
  });

  it.each([
    ['the server now withholds', () => readDetail(refusal('not_found'))],
    ['is weeks old', () => relaunch(15 * DAY_MS)],
    [
      'no longer fits its schema',
      async () => {
        await pass(10);
        await AsyncStorage.setItem(KEY, (await AsyncStorage.getItem(KEY)).replace('"venueName"', '"venue"'));
      },
    ],
  ])('drops a detail that %s, and keeps the account', async (_, spoil) => {
    await spoil();
    await relaunch();

    expect([dataOf(detail), currentMe()]).toEqual([undefined, sampleMe()]);
  });

  it('keeps a cover that was stored before a release added fields to it', async () => {
    server.on('GET /me/covers', lastPage(DETAIL));
    await queryClient.prefetchInfiniteQuery(myCoversQuery('upcoming'));
    await pass(10);
    const added = /"(title|batchId|privateNotes|releaseAskedAt|paidAt|removed|seenCount|handedBack)":\w+,/g;
    await AsyncStorage.setItem(KEY, (await AsyncStorage.getItem(KEY)).replace(added, ''));
    expect(await everythingStored()).not.toContain('privateNotes');
    await relaunch();

    expect(dataOf(myCoversQuery('upcoming')).pages).toEqual([lastPage(DETAIL)]);
  });

  it('accepts a field and a kind of notification from a newer server', async () => {
    server.on('GET /me', sampleMe({ unreadCount: 1, badges: [] }));
    server.on('GET /me/notifications', lastPage(sampleNotification({ kind: 'badge_earned' })));
    await Promise.all([refreshMe(), queryClient.prefetchInfiniteQuery(notificationsQuery)]);
    server.takeFaults();
    await relaunch();

    expect(currentMe().unreadCount).toBe(1);
    expect(dataOf(notificationsQuery).pages).toMatchObject([{ items: [{ kind: 'badge_earned' }] }]);
  });

  it('stores no file, and nothing that a reviewer reads', async () => {
    const applicant = { firstName: 'Sample', lastName: 'Private' };
    const document = pendingDocumentSchema.parse({ ...sampleCertification(), applicant, certifications: [] });
    server.on('GET /review/documents', lastPage(document));
    await queryClient.fetchInfiniteQuery(reviewQueueQuery);
    queryClient.setQueryData(photoQuery('/files/photo-1').queryKey, 'data:Private');
    await pass(10);

    expect(await everythingStored()).toContain(DETAIL.venueName);
    expect(await everythingStored()).not.toContain('Private');
  });

  it('keeps the account and the newest details when there is no room for all', async () => {
    for (let index = 0; index < 20; index += 1) {
      await pass(10);
      rememberDetail(sampleDetail({ id: `long-${index}`, notes: 'x'.repeat(MAX_STORED_CHARACTERS / 10) }));
    }
    await relaunch();

    expect((await AsyncStorage.getItem(KEY)).length).toBeLessThan(MAX_STORED_CHARACTERS);
    expect(currentMe()).toEqual(sampleMe());
    expect(dataOf(detailQuery('long-19'))).toBeDefined();
    expect(dataOf(detailQuery('long-0'))).toBeUndefined();
  });

  it('leaves nothing at sign-out, even from a write still waiting', async () => {
    rememberDetail(DETAIL);
    rememberDetail(DETAIL);
    endSession();
    await pass(10);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

it('opens offline on the sign-in, language, account and filters that 0.1 stored', async () => {
  await setItemAsync('tokens', SECRETS.tokens);
  await AsyncStorage.multiSet(Object.entries(STORAGE));
  await relaunch();
  await relaunch();

  expect(useSession.getState().tokens).toEqual(sampleTokens);
  expect(currentLocale()).toBe('fr');
  // A field added since needs a default in its schema.
  expect(currentMe()).toMatchObject(JSON.parse(STORAGE['account:me']));
  expect(await readStoredFilters()).toMatchObject({ radiusKm: 30, period: 'week' });
  expect(await AsyncStorage.getItem('account:me')).toBeNull();
});
