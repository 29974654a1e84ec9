import {
  resolvedPlaceSchema,
  resolveQuerySchema,
  suggestionsSchema,
  suggestQuerySchema,
} from '../api/places';
import type { RouteTable } from './route';

export const PLACE_ROUTES = {
  suggestPlaces: {
    method: 'GET',
    path: '/geo/suggest',
    summary: 'Places for an address being typed',
    access: 'account',
    query: suggestQuerySchema,
    response: suggestionsSchema,
  },
  resolvePlace: {
    method: 'GET',
    path: '/geo/resolve',
    summary: 'The place of an address',
    access: 'account',
    query: resolveQuerySchema,
    response: resolvedPlaceSchema,
  },
} satisfies RouteTable;
