import { screen } from '@testing-library/react-native';
import { currentMe } from '@/api/me';
import { heldAnswer, server } from '../../../test/fakeServer';
import { pass, stageLiveTests } from '../../../test/liveStage';
import { coverButton, OPEN, open } from '../../../test/requestPage';
import { sampleMe } from '../../../test/samples';

const SEEN = 'POST /requests/request-1/seen';

stageLiveTests();

test('opening a class says so once, which takes its alert off the bell', async () => {
  const seen = heldAnswer();
  server.on(SEEN, seen.answer);
  await open(OPEN, { me: sampleMe({ unreadCount: 1 }) });
  expect(currentMe().unreadCount).toBe(1);

  server.on('GET /me', sampleMe({ unreadCount: 0 }));
  seen.give(undefined);
  await pass(100);

  expect(server.calls(SEEN)).toHaveLength(1);
  expect(currentMe().unreadCount).toBe(0);
});

test('a class that one has handed back twice says so, and cannot be taken', async () => {
  await open({ ...OPEN, handedBack: true, coverBlock: 'withdrew_twice' });
  expect(screen.getByText(/handed this class back twice/)).toBeTruthy();
  expect(coverButton()).toBeDisabled();
});
