import { once } from 'node:events';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { openSocket, sendMarker, socketOf } from '../../test/socket';

const app = useTestApp();

it('writes frames that ws reads whole, between its own pongs', async () => {
  const person = await app.instructor();
  const live = await socketOf(app.url, person);
  for (const id of ['a', 'é🧘'.repeat(1000)]) {
    const pong = once(live.socket, 'pong');
    live.socket.ping();
    await sendMarker(app.database, person.profileId, id);
    expect((await live.next('notification.new')).notification.id).toBe(id);
    await pong;
  }
});

it("keeps its frames in order with ws's close", async () => {
  const token = await (await app.instructor({ radiusKm: 12 })).token();
  const live = await openSocket(app.url);
  live.send({ type: 'auth', token });
  live.send({ type: 'unknown' });
  expect(await live.closed).toBe(1008);
  expect(live.unread).toEqual([{ type: 'ready', radiusKm: 12 }]);
});
