import type { Point } from '@releve/core';
import { sql } from 'drizzle-orm';

// A degree is a little over 111 km, and narrowest at the edge nearer the pole: the box errs on the large side.
const HALF_HEIGHT = 'radius_km::float8 / 111';
const HALF_WIDTH = `${HALF_HEIGHT} / cos(radians(least(abs(base_lat) + ${HALF_HEIGHT}, 90)))`;

/** A box, in degrees, around the circle that a profile's radius draws. It is indexed to find whom to alert. */
export const RADIUS_BOX = sql.raw(
  `box(point(base_lng - ${HALF_WIDTH}, base_lat - ${HALF_HEIGHT}), point(base_lng + ${HALF_WIDTH}, base_lat + ${HALF_HEIGHT}))`,
);

/** A box may run past longitude 180, so the point is also tried one turn away. */
export function radiusBoxContains({ lat, lng }: Point) {
  const holds = (x: number) => sql`${RADIUS_BOX} && box(point(${x}::float8, ${lat}::float8))`;
  return sql`(${holds(lng)} or ${holds(lng < 0 ? lng + 360 : lng - 360)})`;
}
