import { formatStartTime } from '@/lib/locale/dates';
import type { Session } from '@/lib/model/session';

const SOURCE_MARKS: Record<Session['source'], string[]> = {
  camera: [],
  manual: ['Added by hand'],
  import: ['Imported'],
};

/** A set's time of day where that is known, and its mark where the camera did not count it. */
export const timeAndSource = (session: Session): string[] => [
  ...(session.hasTimeOfDay ? [formatStartTime(session)] : []),
  ...SOURCE_MARKS[session.source],
];
