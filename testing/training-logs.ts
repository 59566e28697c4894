import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Day } from '@/lib/model/day';

/** Real people's logs. They are no part of the project, so the folder may be absent. */
export const LOGS_FOLDER = process.env.LOGS ?? '../shared/logs';

export interface TrainingLog {
  name: string;
  /** How the person trains, beginning with the exercise. It says "totals" if the numbers are no sets. */
  kind: string;
  days: Record<Day, number[]>;
}

export function readTrainingLogs(): TrainingLog[] {
  const files = existsSync(LOGS_FOLDER) ? readdirSync(LOGS_FOLDER) : [];
  return files
    .filter((file) => file.endsWith('.json'))
    .map((file) => ({
      ...JSON.parse(readFileSync(path.join(LOGS_FOLDER, file), 'utf8')),
      name: path.basename(file, '.json'),
    }));
}
