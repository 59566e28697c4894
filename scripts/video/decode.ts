import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Image } from '@/lib/pose/tracker/image';

/** What the phone's camera delivers on its long side. */
const MAX_SIDE = 640;
// Square pixels first, since an angle read on stretched ones is wrong.
const FIT = `scale=round(iw*sar):ih,setsar=1,scale='min(iw,${MAX_SIDE})':'min(ih,${MAX_SIDE})':force_original_aspect_ratio=decrease`;
const FRAME_LINE = /^\[Parsed_showinfo\S* @ \S+\] n:.* pts_time:(\S+).* s:(\d+)x(\d+) /;
const DURATION_LINE = /^ {2}Duration: (\d+):(\d+):([\d.]+)/;
/** ffmpeg also "plays" text files and photographs. */
const NOT_VIDEO_LINE = /^Input #0, (tty|image2|\w+_pipe),/;
const NOT_VIDEO = 'not a video that ffmpeg can read';

interface DecodeOptions {
  /** An ffmpeg filter to apply last. */
  filter?: string;
  onDuration?(seconds: number): void;
}

function checkFile(file: string): void {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) throw new Error('no such file');
  if (stats.isDirectory()) throw new Error('a folder, not a video');
  if (stats.size === 0) throw new Error('the file is empty');
}

async function startFfmpeg(file: string, filter = 'null') {
  const ffmpeg = spawn('ffmpeg', [
    ...['-nostdin', '-hide_banner', '-nostats'],
    // The name is always a local file, whatever it looks like and whatever it refers to.
    ...['-protocol_whitelist', 'file', '-i', `file:${file}`, '-map', '0:V:0'],
    ...['-vf', `${FIT},${filter},format=rgba,showinfo=checksum=0`, '-vsync', 'passthrough'],
    ...['-f', 'rawvideo', 'pipe:1'],
  ]);
  await once(ffmpeg, 'spawn').catch(() => {
    throw new Error('ffmpeg is needed to read videos; install it and put it on the PATH');
  });
  return ffmpeg;
}

/** A video's frames, upright, with their own timestamps. They share one pixel buffer. */
export async function* decodeVideo(file: string, options: DecodeOptions = {}) {
  checkFile(file);
  const ffmpeg = await startFfmpeg(file, options.filter);
  const exited = once(ffmpeg, 'exit');
  const chunks: AsyncIterator<Buffer> = ffmpeg.stdout[Symbol.asyncIterator]();
  let unread: Buffer = Buffer.alloc(0);

  async function fill(pixels: Uint8Array): Promise<boolean> {
    for (let filled = 0; filled < pixels.length;) {
      if (unread.length === 0) {
        const next = await chunks.next();
        if (next.done) return false;
        unread = next.value;
      }
      const copied = unread.copy(pixels, filled);
      unread = unread.subarray(copied);
      filled += copied;
    }
    return true;
  }

  let image: Image | undefined;
  try {
    for await (const line of createInterface(ffmpeg.stderr)) {
      if (NOT_VIDEO_LINE.test(line)) throw new Error(NOT_VIDEO);
      const duration = DURATION_LINE.exec(line)?.slice(1).map(Number);
      if (duration) options.onDuration?.(duration.reduce((total, part) => 60 * total + part));
      const frame = FRAME_LINE.exec(line)?.slice(1).map(Number);
      if (!frame) continue;
      const [seconds, width, height] = frame;
      // ffmpeg keeps the first frame's size for the whole output.
      image ??= {
        pixels: new Uint8Array(4 * width * height),
        width,
        height,
        bytesPerRow: 4 * width,
        order: 'rgba',
        timestampMs: 0,
      };
      if (!(await fill(image.pixels))) break;
      yield { ...image, timestampMs: 1000 * seconds };
    }
    if (!image) throw new Error(NOT_VIDEO);
    const [exitCode] = await exited;
    if (exitCode !== 0) throw new Error('the video is damaged');
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
