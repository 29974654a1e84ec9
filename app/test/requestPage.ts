// A class in each of its states, and its screen opened over live updates.
import { SECOND_MS } from '@releve/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { RequestScreen } from '@/screens/Request/RequestScreen';
import { server } from './fakeServer';
import { pageOf, pass, startLive } from './liveStage';
import { renderScreen, signInAs } from './render';
import { sampleDetail, sampleMe } from './samples';

export const COVER = "I'll cover this class";
export const DETAIL = 'GET /requests/request-1';

/** Tuesday 18:00 in Paris. */
export const startsAt = '2027-06-15T16:00:00Z';
export const contact = { email: 'requester@example.org', phone: '+33612345678' };
export const substitute = {
  firstName: 'Sample',
  lastName: 'B',
  photoUrl: null,
  certifiedDisciplines: ['yoga', 'aqua'],
};
export const OPEN = sampleDetail({ startsAt });
export const LOST = { ...OPEN, version: 2, status: 'covered' };
export const WON = { ...LOST, myCover: true, contact, substitute };

export const coverButton = () => screen.getByRole('button', { name: COVER });

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(SECOND_MS);
}

export async function open(detail, { me = sampleMe(), listed = [] } = {}) {
  signInAs(me);
  server.on('GET /requests', pageOf(listed));
  server.on(DETAIL, detail);
  const live = await startLive();
  await live.connect();
  const { currentRoute } = await renderScreen(RequestScreen, { me, params: { id: 'request-1' } });
  await pass(100);
  return { ...live, currentRoute };
}
