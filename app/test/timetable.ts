import { entryFrom, requestSummarySchema, type TimetableEntry } from '@releve/core';
import { useClock } from '@/stores/clock';
import { server } from './fakeServer';
import { sampleCard, sampleDetail } from './samples';

/** Yoga in Paris, on Mondays at 18:00. */
export const sampleEntry = (overrides: Partial<TimetableEntry> = {}): TimetableEntry => ({
  ...entryFrom(sampleDetail({ id: 'entry-1', startsAt: '2027-03-22T17:00:00Z' })),
  ...overrides,
});

export const postedCommitment = (request) => ({
  ...requestSummarySchema.parse(sampleCard(request)),
  kind: 'request' as const,
  version: 1,
});

export const serveTimetable = (...items: TimetableEntry[]) => server.on('GET /me/timetable', { items });

export function setNow(instant: string) {
  jest.useFakeTimers({ now: new Date(instant), doNotFake: ['nextTick', 'setImmediate'] });
  useClock.setState({ now: new Date() });
}
