import * as z from 'zod';

/** A form's field that may be left empty, which reads as undefined. */
export const unlessBlank = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .transform((typed) => (typed === '' ? undefined : typed))
    .pipe(schema.optional());
