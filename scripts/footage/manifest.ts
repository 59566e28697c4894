import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';

const manifestSchema = z
  .array(
    z.object({
      id: z.string(),
      exercise: z.enum([...EXERCISE_IDS, 'none']),
      /** Clips that share a person or a source have the same. */
      group: z.number().default(0),
      /** Every down-and-up movement, of which `full` must count and `borderline` may. */
      cycles: z.number(),
      full: z.number(),
      borderline: z.number(),
      /** The reps that a training partner would count. */
      human: z.number().optional(),
      bottoms: z.array(z.number()).default([]),
      peers: z.record(z.string(), z.record(z.enum(EXERCISE_IDS), z.number())).default({}),
    }),
  )
  .min(1);

export type Clip = z.infer<typeof manifestSchema>[number];

export const manifestOf = (folder: string) => path.join(folder, 'manifest.json');

export const clipsOf = (folder: string): Clip[] =>
  manifestSchema.parse(JSON.parse(readFileSync(manifestOf(folder), 'utf8')));

export const videoOf = (folder: string, { id }: Clip) => path.join(folder, `${id}.mp4`);
