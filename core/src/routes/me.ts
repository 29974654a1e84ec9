import * as z from 'zod';
import { availabilitySchema, meSchema, preferencesSchema, profileEditSchema } from '../api/profiles';
import type { RouteTable } from './route';

const savesMe = { method: 'PUT', response: meSchema } as const;

export const ME_ROUTES = {
  readMe: {
    method: 'GET',
    path: '/me',
    summary: 'My account',
    access: 'account',
    whileSuspended: true,
    response: meSchema,
  },
  saveProfile: {
    ...savesMe,
    path: '/me/profile',
    summary: 'Set up or edit my profile',
    access: 'account',
    body: profileEditSchema,
  },
  saveAvailability: {
    ...savesMe,
    path: '/me/availability',
    summary: 'Set my availability',
    body: availabilitySchema,
  },
  savePreferences: {
    ...savesMe,
    path: '/me/preferences',
    summary: 'Change my language or alerts',
    whileSuspended: true,
    body: preferencesSchema,
  },
  savePhoto: { ...savesMe, path: '/me/photo', summary: 'Replace my photo', body: z.object({}), upload: true },
  deletePhoto: { method: 'DELETE', path: '/me/photo', summary: 'Remove my photo', response: meSchema },
} satisfies RouteTable;
