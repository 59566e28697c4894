import * as z from 'zod';

export const daySchema = z.iso.date();
/** A calendar date, `yyyy-MM-dd`. */
export type Day = z.infer<typeof daySchema>;
