import { EARTH_RADIUS_M, type Point } from '@releve/core';

/** Browse reads one index range per cell, so it picks the grid on which a radius spans only a few. */
const CELL_DEGREES = { fine: 0.25, coarse: 1 };
const WIDEST_FINE_RADIUS_KM = 30;

export type Grid = keyof typeof CELL_DEGREES;

/** The cells that a circle may touch, and a box around it that is cheaper to test than the circle. */
export interface SearchArea {
  grid: Grid;
  homeCell: number;
  otherCells: number[];
  south: number;
  north: number;
  west: number;
  east: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;

const columnCount = (grid: Grid) => 360 / CELL_DEGREES[grid];
const rowAt = (lat: number, grid: Grid) => Math.floor((lat + 90) / CELL_DEGREES[grid]);
const columnAt = (lng: number, grid: Grid) => Math.floor((lng + 180) / CELL_DEGREES[grid]);

const cellAt = (row: number, column: number, grid: Grid) =>
  row * columnCount(grid) + ((column + columnCount(grid)) % columnCount(grid));

export const cellOf = ({ lat, lng }: Point, grid: Grid) =>
  cellAt(rowAt(lat, grid), columnAt(lng, grid), grid);

export function searchAreaOf(centre: Point, radiusKm: number): SearchArea {
  const grid = radiusKm <= WIDEST_FINE_RADIUS_KM ? 'fine' : 'coarse';
  // A metre more, because distances are rounded before they meet the radius.
  const angle = (radiusKm * 1000 + 1) / EARTH_RADIUS_M;
  const south = Math.max(-90, centre.lat - angle * DEGREES_PER_RADIAN);
  const north = Math.min(90, centre.lat + angle * DEGREES_PER_RADIAN);
  const holdsPole = south === -90 || north === 90;
  const halfWidth = holdsPole
    ? 180
    : Math.asin(Math.min(1, Math.sin(angle) / Math.cos(centre.lat / DEGREES_PER_RADIAN))) *
      DEGREES_PER_RADIAN;
  const west = centre.lng - halfWidth;
  const east = centre.lng + halfWidth;

  const firstColumn = columnAt(west, grid);
  const lastColumn = Math.min(columnAt(east, grid), firstColumn + columnCount(grid) - 1);
  const cells: number[] = [];
  for (let row = rowAt(south, grid); row <= rowAt(north, grid); row++) {
    for (let column = firstColumn; column <= lastColumn; column++) cells.push(cellAt(row, column, grid));
  }

  const homeCell = cellOf(centre, grid);
  const otherCells = cells.filter((cell) => cell !== homeCell);
  const wraps = west <= -180 || east >= 180;
  return { grid, homeCell, otherCells, south, north, west: wraps ? -180 : west, east: wraps ? 180 : east };
}
