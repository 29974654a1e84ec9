import { EARTH_RADIUS_M } from '@releve/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

interface SqlPoint {
  lat: SQLWrapper | number;
  lng: SQLWrapper | number;
}

/** The SQL twin of core's `metresBetween`. */
export const metresFrom = (point: SqlPoint, lat: SQLWrapper, lng: SQLWrapper): SQL<number> =>
  sql`round(${sql.raw(String(2 * EARTH_RADIUS_M))} * asin(least(1, sqrt(
    sin(radians(${lat} - ${point.lat}::float8) / 2) ^ 2 +
    cos(radians(${point.lat}::float8)) * cos(radians(${lat})) * sin(radians(${lng} - ${point.lng}::float8) / 2) ^ 2
  ))))`;
