import { beforeEach, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { sendEdit } from '../../test/requests';

const app = useTestApp();
let requester, substitute, stranger, request;

const act = (person, action) => person.post(`/requests/${request.id}/${action}`);
const seenBy = async (person) => (await person.get(`/requests/${request.id}`)).body;

beforeEach(async () => {
  requester = await app.instructor({
    firstName: 'Requester',
    lastName: 'Hidden',
    phone: '+33639980001',
    baseLabel: 'Secret home',
  });
  substitute = await app.verified({
    firstName: 'Substitute',
    lastName: 'Sample',
    phone: '+33639980002',
    disciplines: ['aqua', 'yoga'],
  });
  stranger = await app.verified({ baseLat: 48.9 });
  request = await app.postRequest(requester, { notes: 'Room 2' });
});

it('shows anyone the class, its distance from their own base and only the first name of its requester', async () => {
  const detail = await seenBy(stranger);
  expect(detail).toMatchObject({ notes: 'Room 2', distanceM: 4826, mine: false, coverBlock: null });
  expect(detail.requester).toEqual({ firstName: 'Requester', photoUrl: null });
  expect(JSON.stringify(detail)).not.toMatch(/Hidden|Secret|@|\+336/);
  expect(JSON.stringify(detail)).not.toContain(requester.profileId);
});

it('gives each party the contact of the other once the class is covered, and a stranger neither', async () => {
  expect(await seenBy(requester)).toMatchObject({ substitute: null, contact: null });
  await act(substitute, 'claim');

  expect(await seenBy(requester)).toMatchObject({
    substitute: { firstName: 'Substitute', lastName: 'Sample' },
    contact: { email: substitute.email, phone: '+33639980002' },
  });
  expect((await seenBy(substitute)).contact).toEqual({ email: requester.email, phone: '+33639980001' });
  expect(await seenBy(stranger)).toMatchObject({ status: 'covered', substitute: null, contact: null });
});

it('lists the disciplines that the substitute is certified for on the day of the class', async () => {
  await app.certify(substitute, { discipline: 'hiit', expiresOn: '2027-03-01' });
  await app.certify(substitute, { discipline: 'zumba', status: 'pending' });
  await app.certify(substitute, { discipline: 'yoga' });
  await act(substitute, 'claim');
  expect((await seenBy(requester)).substitute.certifiedDisciplines).toEqual(['yoga', 'aqua']);
});

it.each(['cancel', 'withdraw'])('takes the contacts back after "%s"', async (action) => {
  await act(substitute, 'claim');
  await act(action === 'cancel' ? requester : substitute, action);
  expect([(await seenBy(requester)).contact, (await seenBy(substitute)).contact]).toEqual([null, null]);
});

it('remembers who handed a class back, until they claim it again or its terms change', async () => {
  const whoHandedBack = () =>
    Promise.all([requester, substitute, stranger].map(async (person) => (await seenBy(person)).handedBack));
  await act(substitute, 'claim');
  await act(substitute, 'withdraw');
  expect(await whoHandedBack()).toEqual([false, true, false]);
  await act(stranger, 'claim');
  expect(await whoHandedBack()).toEqual([false, true, false]);
  await act(stranger, 'withdraw');
  await act(substitute, 'claim');
  expect(await whoHandedBack()).toEqual([false, false, true]);
  await sendEdit(requester, await seenBy(requester), { durationMin: 45 });
  expect(await whoHandedBack()).toEqual([false, false, false]);
});

it('calls an uncovered class expired from its start, before any sweep', async () => {
  app.clock.set(request.startsAt);
  expect(await seenBy(stranger)).toMatchObject({ status: 'expired', coverBlock: 'request_closed' });
});
