import { errorBodySchema } from '@releve/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { bearer, clientOf } from '../../test/client';
import { callRoute, stageEveryRoute, type Call } from '../../test/everyRoute';

const app = useTestApp();

const AWKWARD = [
  ...[undefined, null, true, [], {}, [null], ['a', 'b'], [{ weekday: 1e9 }], { toString: 1 }],
  ...[0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '\\', "'", '🏊', 'constructor', '__proto__', 'é'.repeat(2000)],
  ...['0000-01-01', '2027-02-30', '2999-12-31', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'],
  ...['00000000-0000-0000-0000-000000000000', '9999999999999_999999999_ffffffff-ffff-ffff-ffff-ffffffffffff'],
];
const RANDOM = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
  seed: 2027,
  numRuns: 10,
});

/** The valid call with one value replaced, for each of its values in turn. */
function* spoilt(call: Call, value: unknown): Generator<Call> {
  const text = typeof value === 'object' && !Array.isArray(value) ? JSON.stringify(value) : value;
  if (call.id) yield { ...call, id: `${text}` };
  if (call.query?.limit) yield { ...call, query: { ...call.query, cursor: text } };
  for (const part of ['query', 'json', 'form'] as const) {
    for (const field of Object.keys(call[part] ?? {})) {
      yield { ...call, [part]: { ...call[part], [field]: part === 'json' ? value : text } };
    }
  }
}

test(
  'no value in any field of any route gives a 500, or an error of another shape',
  { timeout: 300_000 },
  async () => {
    const { calls, requester, reviewer } = await stageEveryRoute(app);
    const faults = [];
    let count = 0;
    for (const [route, valid] of Object.entries(calls)) {
      const token = await (route.includes('/review/') ? reviewer : requester).token();
      // A new IP address for each call keeps the sign-in limits out of the way.
      const client = clientOf(app.url, () => ({
        ...bearer(token),
        'x-forwarded-for': `2001:db8:${++count}::1`,
      }));
      for (const call of [...AWKWARD, ...RANDOM].flatMap((value) => [...spoilt(valid, value)])) {
        // A post whose id is known is not looked at any further.
        if (valid.json?.id && call.json?.id === valid.json.id) call.json.id = crypto.randomUUID();
        const { status, body } = await callRoute(client, route, call);
        if (status >= 500 || (status >= 400 && !errorBodySchema.safeParse(body).success)) {
          faults.push(`${route} ${JSON.stringify(call).slice(0, 500)}: ${status}`);
        }
      }
    }
    expect(faults).toEqual([]);
    expect(count).toBeGreaterThan(2000);
  },
);
