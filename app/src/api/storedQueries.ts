// Keeps the subjects' queries on the device, so that the app opens offline on what it last knew.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { API, DAY_MS, meSchema, type Route } from '@releve/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/query-persist-client-core';
import { hashKey, type DehydratedState, type Query, type QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import { accountStorage } from '@/stores/accountStorage';
import { ACCOUNT_KEY_PREFIX } from '@/stores/session';
import { bestEffort, parseStored } from '@/stores/stored';
import { refusalCodeOf } from './failure';
import { setMe } from './me';
import { queryClient } from './queryClient';
import { myCoversQuery } from './requests';
import { SUBJECTS } from './subject';

/** Far below the 2 MB that Android can read back from one key, and quick to write at each change. */
export const MAX_STORED_CHARACTERS = 250_000;
const MAX_AGE_MS = 14 * DAY_MS;

type StoredQuery = DehydratedState['queries'][number];

const routeOf = ([root, , path]: QueryKey) =>
  Object.values<Route>(API).find(
    (route) => root === SUBJECTS && route.method === 'GET' && route.path === path,
  );

/** Never files, what staff read about others, or what the server no longer lets this account see. */
function shouldDehydrateQuery({ queryKey, state }: Query) {
  const route = routeOf(queryKey);
  const isWithheld = ['not_found', 'forbidden'].includes(refusalCodeOf(state.error) ?? '');
  return route !== undefined && route.access !== 'reviewer' && state.data !== undefined && !isWithheld;
}

/** The account never ages, since the app cannot open without it. */
const ageOf = ({ queryKey, state }: StoredQuery) =>
  routeOf(queryKey) === API.readMe ? -Infinity : Date.now() - state.dataUpdatedAt;

const withQueries = (client: PersistedClient, queries: StoredQuery[]): PersistedClient => ({
  ...client,
  clientState: { mutations: [], queries },
});

const UPCOMING_COVERS = hashKey(myCoversQuery('upcoming').queryKey);
const isEssential = ({ queryKey, queryHash }: StoredQuery) =>
  routeOf(queryKey) === API.readMe || queryHash === UPCOMING_COVERS;

/** Keeps the account and the covers to come, then the newest queries that there is room for. */
function serialize(client: PersistedClient) {
  let room = MAX_STORED_CHARACTERS;
  const ranked = client.clientState.queries.sort(
    (a, b) => Number(isEssential(b)) - Number(isEssential(a)) || ageOf(a) - ageOf(b),
  );
  const kept = ranked.filter((query) => {
    const size = JSON.stringify(query).length;
    if (size > room) return false;
    room -= size;
    return true;
  });
  return JSON.stringify(withQueries(client, kept));
}

/** The query without its past failures, or nothing if it is too old or no longer fits its route's schema. */
function revive(query: StoredQuery): StoredQuery[] {
  const response = routeOf(query.queryKey)?.response;
  if (!response || ageOf(query) > MAX_AGE_MS) return [];
  const paged = z.object({ pages: z.array(response), pageParams: z.array(z.string().nullable()) });
  const { success, data } = paged.or(response).safeParse(query.state.data);
  if (!success) return [];
  return [{ ...query, state: { ...query.state, data, dataUpdateCount: 0, status: 'success', error: null } }];
}

function deserialize(text: string) {
  const client = JSON.parse(text) as PersistedClient;
  return withQueries(client, client.clientState.queries.flatMap(revive));
}

// Not throttled: an app that is closed just after a save must not reopen on what came before it.
const createPersister = () =>
  createAsyncStoragePersister({
    storage: accountStorage,
    key: 'queries',
    throttleTime: 0,
    serialize,
    deserialize,
  });

/** Stores each change under the signed-in account, until the returned function is called. */
export const storeQueries = () =>
  persistQueryClientSubscribe({
    queryClient,
    persister: createPersister(),
    dehydrateOptions: { shouldDehydrateQuery },
  });

/** Release 0.1 kept the account under a key of its own. */
async function migrateStoredMe() {
  const key = `${ACCOUNT_KEY_PREFIX}me`;
  const me = await parseStored(AsyncStorage.getItem(key), meSchema);
  if (me) setMe(me);
  void bestEffort(AsyncStorage.removeItem(key));
}

/** Comes after `restoreSession`, which says whose queries to read. */
export const restoreQueries = () =>
  Promise.all([
    migrateStoredMe(),
    bestEffort(persistQueryClientRestore({ queryClient, persister: createPersister(), maxAge: Infinity })),
  ]);
