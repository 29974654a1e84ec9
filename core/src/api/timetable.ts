import * as z from 'zod';
import { slotSchema } from './profiles';
import { newRequestSchema, requestDetailSchema } from './requests';

const { weekday, startMin } = slotSchema.shape;

/** A post without its date: the weekday and the minute are read on the venue's clock. */
export const timetableEditSchema = newRequestSchema
  .omit({ id: true, startsAt: true })
  .extend({ weekday, startMin });
export type TimetableEdit = z.infer<typeof timetableEditSchema>;

export const timetableEntrySchema = requestDetailSchema
  .pick({
    id: true,
    venueName: true,
    venueAddress: true,
    city: true,
    lat: true,
    lng: true,
    precision: true,
    timeZone: true,
    discipline: true,
    durationMin: true,
    payCents: true,
    title: true,
    notes: true,
    privateNotes: true,
  })
  .extend({ weekday, startMin });
export type TimetableEntry = z.infer<typeof timetableEntrySchema>;
