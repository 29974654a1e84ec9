import * as z from 'zod';
import { idParamsSchema } from '../api/fields';
import { timetableEditSchema, timetableEntrySchema } from '../api/timetable';
import type { RouteTable } from './route';

const listsEntries = { method: 'GET', response: z.object({ items: z.array(timetableEntrySchema) }) } as const;
const oneEntry = { path: '/me/timetable/:id', params: idParamsSchema };

export const TIMETABLE_ROUTES = {
  readTimetable: { ...listsEntries, path: '/me/timetable', summary: 'My weekly classes' },
  suggestTimetableEntries: {
    ...listsEntries,
    path: '/me/timetable/suggestions',
    summary: 'The classes that I posted lately, as weekly ones',
  },
  saveTimetableEntry: {
    ...oneEntry,
    method: 'PUT',
    summary: 'Add or replace a weekly class',
    body: timetableEditSchema,
    response: timetableEntrySchema,
  },
  deleteTimetableEntry: { ...oneEntry, method: 'DELETE', summary: 'Remove a weekly class' },
} satisfies RouteTable;
