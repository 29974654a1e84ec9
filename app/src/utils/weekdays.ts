/** The API counts from Sunday, but a French week starts on Monday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEK)[number];

const DAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export const nameKeyOf = (weekday: Weekday) => `availability.weekdays.${DAY_KEYS[weekday]}` as const;
