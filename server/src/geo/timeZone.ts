import type { Point } from '@releve/core';
// The default data set merges zones that have agreed since 1970, and calls Réunion "Asia/Dubai".
import { find, setCache } from 'geo-tz/all';

// The library's cache keeps every border it has ever decoded, while decoding one takes under a millisecond.
setCache({ store: { get: () => undefined, set: () => undefined } });

/** The IANA zone of a point. On a border, the first of those that claim it. */
export const timeZoneAt = ({ lat, lng }: Point): string => find(lat, lng)[0] ?? 'UTC';
