import { expect, it } from 'vitest';
import { verificationStatusOf } from './verification';

it.each([
  [[], 'none'],
  [['rejected'], 'rejected'],
  [['rejected', 'pending'], 'pending'],
  [['rejected', 'pending', 'approved'], 'verified'],
])('certifications %j make a profile %s', (statuses, verification) => {
  expect(verificationStatusOf(statuses)).toBe(verification);
});
