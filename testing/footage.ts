import path from 'node:path';

/** Labelled clips of real people. They are no part of the project, so the folder may be absent. */
export const FOOTAGE_FOLDER = process.env.FOOTAGE ?? '../shared/footage';

/** Motion capture of other movements, which only fitting and `--held-out` read. */
export const MOTION_FOLDER = process.env.MOTION ?? path.join(FOOTAGE_FOLDER, '../motion');

export const footageClip = (id: string) => path.join(FOOTAGE_FOLDER, `${id}.mp4`);
