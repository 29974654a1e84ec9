export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Haversine distance, rounded to the metre. */
export function metresBetween(a: Point, b: Point): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    halfLat ** 2 + Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * halfLng ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export const isWithinRadius = (distanceM: number, radiusKm: number) => distanceM <= radiusKm * 1000;
