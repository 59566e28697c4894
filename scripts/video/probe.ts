import { execFile } from 'node:child_process';
import { statSync } from 'node:fs';
import { promisify } from 'node:util';
import { z } from 'zod';

export const NOT_VIDEO = 'not a video that ffmpeg can read';
/** ffmpeg also "plays" text files and photographs. */
const NOT_VIDEO_FORMAT = /^(tty|image2|\w+_pipe)$/;

const reportSchema = z.object({
  format: z.object({ format_name: z.string(), duration: z.coerce.number().default(0) }),
  streams: z.array(z.unknown()),
});

/** The name is always a local file, whatever it looks like and whatever it refers to. */
export const inputArguments = (file: string) => [
  '-protocol_whitelist',
  'file',
  '-i',
  `file:${file}`,
];

/** Throws unless the file is a video. Gives its stated length in seconds, or 0. */
export async function probeVideo(file: string): Promise<number> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) throw new Error('no such file');
  if (stats.isDirectory()) throw new Error('a folder, not a video');
  if (stats.size === 0) throw new Error('the file is empty');

  const { stdout } = await promisify(execFile)('ffprobe', [
    ...['-v', 'error', '-of', 'json', '-show_format', '-show_streams', '-select_streams', 'V:0'],
    ...inputArguments(file),
  ]).catch((cause: NodeJS.ErrnoException) => {
    const missing = 'ffmpeg is needed to read videos; install it and put it on the PATH';
    throw new Error(cause.code === 'ENOENT' ? missing : NOT_VIDEO, { cause });
  });
  const { format, streams } = reportSchema.parse(JSON.parse(stdout));
  if (streams.length === 0 || NOT_VIDEO_FORMAT.test(format.format_name)) throw new Error(NOT_VIDEO);
  return format.duration;
}
