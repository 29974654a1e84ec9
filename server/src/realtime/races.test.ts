import { describe, expect, it, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { northOfParis, type Person } from '../../test/people';
import { heardSoFar, openSocket, socketOf } from '../../test/socket';
import { authenticate } from '../accounts/authenticate';
import { Connection } from './connection';

vi.mock('../accounts/authenticate', { spy: true });
const actual = await vi.importActual<{ authenticate: typeof authenticate }>('../accounts/authenticate');

const app = useTestApp();

const FAR = northOfParis(200_000);
const moveFar = (person: Person) => person.put('/me/profile', { ...person.profile, baseLat: FAR.lat });

/** Lets the next socket read its account, then keeps the answer back until released. */
function delayNextRead() {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const read = new Promise<void>((resolve) => {
    vi.spyOn(Connection.prototype, 'reload').mockImplementationOnce(function (this: Connection) {
      vi.mocked(authenticate).mockImplementationOnce(async (services, token) => {
        const caller = await actual.authenticate(services, token);
        resolve();
        await released;
        return caller;
      });
      return this.reload();
    });
  });
  return { read, release };
}

/** Resolves once the server has heard every commit so far. */
async function serverHasHeard() {
  const witness = await app.instructor();
  await heardSoFar(app, await socketOf(app.url, witness), witness);
}

async function signingInSlowly(person: Person) {
  const { read, release } = delayNextRead();
  const live = await openSocket(app.url);
  live.send({ type: 'auth', token: await person.token() });
  await read;
  return { live, release };
}

describe('while a socket’s account is being read', () => {
  it('a sign-out still closes it, before it hears anything later', async () => {
    const [person, author] = [await app.instructor(), await app.verified()];
    const { live, release } = await signingInSlowly(person);
    await person.post('/auth/signout');
    await app.postRequest(author);
    await serverHasHeard();

    release();

    expect(await live.closed).toBe(4401);
    expect(live.unread.map(({ type }) => type)).toEqual(['ready']);
  });

  it('a change of base is not lost', async () => {
    const [person, author] = [await app.instructor(), await app.verified()];
    const { live, release } = await signingInSlowly(person);
    await moveFar(person);
    await serverHasHeard();

    release();
    await live.next('ready');
    await app.postRequest(author, FAR);

    expect((await live.next('request.new')).request.distanceM).toBe(0);
  });

  it('classes posted just after a change of base are judged by the new one', async () => {
    const [person, author] = [await app.instructor(), await app.verified()];
    const live = await socketOf(app.url, person);
    const { read, release } = delayNextRead();
    await moveFar(person);
    await read;
    await app.postRequest(author);
    const { id } = await app.postRequest(author, FAR);
    await serverHasHeard();

    release();

    expect(await heardSoFar(app, live, person)).toMatchObject([
      { type: 'me.changed' },
      { type: 'request.new', request: { id, distanceM: 0 } },
    ]);
  });

  it('a slow database is not held against its five seconds', async () => {
    const { live, release } = await signingInSlowly(await app.instructor());
    const silent = await openSocket(app.url);
    app.clock.advance(6000);
    await silent.closed;

    release();

    expect(await live.next('ready')).toMatchObject({ radiusKm: 15 });
  });

  it('messages do not pile up without bound', async () => {
    const { live, release } = await signingInSlowly(await app.instructor());
    for (let count = 0; count <= 1000; count++) live.send({ type: 'watch', radiusKm: 5 });
    expect(await live.closed).toBe(1013);
    release();
  });

  it('a database failure is not reported as a bad token', async () => {
    const person = await app.instructor();
    const live = await openSocket(app.url);
    vi.mocked(authenticate).mockRejectedValueOnce(new Error('Connection terminated'));
    live.send({ type: 'auth', token: await person.token() });
    expect(await live.closed).toBe(1013);
  });
});
