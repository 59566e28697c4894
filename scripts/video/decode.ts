import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Image } from '@/lib/pose/tracker/image';
import { inputArguments, NOT_VIDEO, probeVideo } from './probe';

/** What the phone's camera delivers on its long side. */
const MAX_SIDE = 640;
// Square pixels first, since an angle read on stretched ones is wrong.
const FIT = `scale=round(iw*sar):ih,setsar=1,scale='min(iw,${MAX_SIDE})':'min(ih,${MAX_SIDE})':force_original_aspect_ratio=decrease`;
const FRAME_LINE = /^\[Parsed_showinfo\S* @ \S+\] \[info\] n:.* pts_time:(\S+).* s:(\d+)x(\d+) /;
/**
 * How ffmpeg reports missing data, after which it still exits with 0. Whole files draw other
 * errors from it too, and a stated length proves nothing: it may be absent, or the sound's.
 */
const MISSING_DATA_LINE =
  /^(?:\[[^\]]*\] )*\[(?:warning|error)\] .*(File ended prematurely|partial file|Packet corrupt|corrupt decoded frame)/;

interface DecodeOptions {
  /** An ffmpeg filter to apply last. */
  filter?: string;
  onDuration?(seconds: number): void;
}

async function startFfmpeg(file: string, filter = 'null') {
  const ffmpeg = spawn('ffmpeg', [
    ...['-nostdin', '-hide_banner', '-nostats', '-loglevel', 'level+info'],
    ...[...inputArguments(file), '-map', '0:V:0'],
    ...['-vf', `${FIT},${filter},format=rgba,showinfo=checksum=0`, '-vsync', 'passthrough'],
    ...['-f', 'rawvideo', 'pipe:1'],
    // ffmpeg skips the packets of an unused stream, and would miss a cut that falls in the sound.
    ...['-map', '0:V:0', '-map', '0:a?', '-c', 'copy', '-f', 'null', '-'],
  ]);
  await once(ffmpeg, 'spawn');
  return ffmpeg;
}

/** A video's frames, upright, with their own timestamps. They share one pixel buffer. */
export async function* decodeVideo(file: string, options: DecodeOptions = {}) {
  const statedSec = await probeVideo(file);
  options.onDuration?.(statedSec);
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
      const report = MISSING_DATA_LINE.exec(line)?.[1];
      if (report) throw new Error(`the video is cut off or damaged (ffmpeg: ${report})`);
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
