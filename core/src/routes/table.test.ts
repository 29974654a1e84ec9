import { expect, it } from 'vitest';
import * as z from 'zod';
import { API } from './table';

/** The paths of the fields that a value cannot lack, whichever branch of a union it takes. */
function requiredIn({ anyOf, oneOf, items, properties, required = [] }) {
  if (items) return requiredIn(items);
  const branches = (anyOf ?? oneOf)?.filter(({ type }) => type !== 'null').map(requiredIn);
  if (branches) return branches[0].filter((path) => branches.every((paths) => paths.includes(path)));
  return required.flatMap((name) => [name, ...requiredIn(properties[name]).map((path) => `${name}.${path}`)]);
}

const storedRoutes = Object.values(API).filter(
  ({ method, path, access, response }) =>
    method === 'GET' && response && access !== 'reviewer' && !path.startsWith('/geo/'),
);

// Phones hold answers from before an update, and drop those that no longer fit. If this fails over a field
// that the last release lacked, give the field a `.default()` instead of updating the snapshot.
it.each(storedRoutes)('$path requires no new field of a stored answer', ({ response }) => {
  const schema = z.toJSONSchema(response, { io: 'input' });
  expect(requiredIn(schema).sort().join(' ')).toMatchSnapshot();
});
