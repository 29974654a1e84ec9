import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { myCoversQuery } from '@/api/requests';
import { setOnline } from '@/stores/connection';
import { heldAnswer, server, timedOut, unreachable } from '../../test/fakeServer';
import { press, sees } from '../../test/gestures';
import { renderScreen } from '../../test/render';
import { lastPage, sampleDetail } from '../../test/samples';
import { PagedList } from './PagedList';
import { Text } from './Text';

const Row = jest.fn(({ item }) => <Text>{item.id}</Text>);

function Rows() {
  const query = useInfiniteQuery(myCoversQuery('past'));
  return <PagedList query={query} Row={Row} empty={<Text>Nothing</Text>} />;
}

const gesture = (name) => fireEventAsync(screen.UNSAFE_getByType(FlatList), name);
const servePages = (first, second) =>
  server.on('GET /me/covers', ({ params }) => (params.cursor ? second : first));
const pageOf = (id) => ({ items: [sampleDetail({ id })], nextCursor: 'next' });

it('shows a spinner, then a failure that can be retried, and says "empty" only when it knows', async () => {
  const { answer, give } = heldAnswer();
  server.on('GET /me/covers', answer);
  await renderScreen(Rows);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  give(timedOut());
  await sees(/taking too long/);
  expect(screen.queryByText('Nothing')).toBeNull();

  server.on('GET /me/covers', lastPage());
  await press('Try again');
  await sees('Nothing');
});

it('keeps its rows offline, marked as such, and catches up on reconnecting', async () => {
  server.on('GET /me/covers', lastPage(sampleDetail({ id: 'old' })));
  await renderScreen(Rows);
  await sees('old');

  server.on('GET /me/covers', unreachable());
  await gesture('refresh');
  await sees('Offline – may be outdated');
  await sees('old');

  server.on('GET /me/covers', lastPage(sampleDetail({ id: 'new' })));
  await act(async () => setOnline(true));
  await sees('new');
});

it('loads the next page at its end, again after a failure', async () => {
  servePages(pageOf('first'), timedOut());
  await renderScreen(Rows);
  await sees('first');
  await gesture('endReached');
  await sees(/taking too long/);

  servePages(pageOf('first'), lastPage(sampleDetail({ id: 'second' })));
  await press('Try again');
  await sees('second');
  await sees('first');
});

it('loses neither a refresh nor the next page when they are asked for together', async () => {
  servePages(pageOf('stale'));
  await renderScreen(Rows);
  await sees('stale');

  const { answer, give } = heldAnswer();
  servePages(answer, lastPage(sampleDetail({ id: 'second' })));
  await gesture('refresh');
  await gesture('endReached');
  give(pageOf('fresh'));
  await sees('second');
  await sees('fresh');
});

it('draws a row once, whatever is loaded or refreshed around it', async () => {
  Row.mockClear();
  const first = pageOf('first');
  servePages(first, lastPage(sampleDetail({ id: 'second' })));
  await renderScreen(Rows);
  await sees('first');
  await gesture('endReached');
  await sees('second');
  servePages(first, lastPage(sampleDetail({ id: 'third' })));
  await gesture('refresh');
  await sees('third');

  expect(Row.mock.calls.map(([{ item }]) => item.id)).toEqual(['first', 'second', 'third']);
});
