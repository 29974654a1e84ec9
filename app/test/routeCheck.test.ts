import { http } from '@/api/transport';
import { server } from './fakeServer';
import { lastPage, sampleDetail, sampleMe } from './samples';

it.each([
  ['a wrong type in an answer', 'GET /me', {}, sampleMe({ unreadCount: '2' }), 'answer.unreadCount'],
  ['a missing field', 'GET /requests/request-1', {}, sampleDetail({ status: undefined }), 'answer.status'],
  ['a field that the server never sends', 'GET /me', {}, sampleMe({ colour: 'red' }), 'answer.colour'],
  ['an answer where there is none', 'DELETE /account', {}, {}, 'answer'],
  ['a wrong query', 'GET /me/covers', { params: { when: 'never' } }, lastPage(), 'query.when'],
  ['a wrong body', 'PUT /me/preferences', { data: { locale: 'xx' } }, sampleMe(), 'body.locale'],
  ['an unknown route', 'PUT /me', {}, undefined, 'no such route'],
])('fails a test for %s', async (_, route, config, answer, fault) => {
  const [method, url] = route.split(' ');
  server.on(route, answer);
  await http.request({ method, url, ...config });

  expect(server.takeFaults()).toEqual([expect.stringContaining(fault)]);
});
