import { format } from 'node:util';

// React Navigation's stack still uses it.
const NOT_OURS = /^InteractionManager has been deprecated/;

// React reports its faults on the console, where they would pass unseen. Throwing at once would not do:
// the code that logged may catch it.
const complaints = [];
// eslint-disable-next-line no-console -- replaced here, not called
console.error = console.warn = (...parts) => {
  const complaint = format(...parts);
  if (!NOT_OURS.test(complaint)) complaints.push(complaint);
};

afterEach(() => expect(complaints.splice(0)).toEqual([]));
