import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import type { Figure } from './figure';

/** Encodes the figure with ffmpeg. The extension picks the format; Chromium's camera takes `.mjpeg`. */
export async function writeFigureVideo(figure: Figure, file: string, fps = 30) {
  const input = `-f rawvideo -pix_fmt rgba -s ${figure.width}x${figure.height} -r ${fps} -i -`;
  const output = `-q:v 3 -pix_fmt ${file.endsWith('.mjpeg') ? 'yuvj420p' : 'yuv420p'}`;
  const ffmpeg = spawn('ffmpeg', [...`-v error -y ${input} ${output}`.split(' '), file], {
    stdio: ['pipe', 'ignore', 'inherit'],
  });

  function* frames() {
    for (const timeSec of figure.frameTimes(fps)) yield figure.pictureAt(timeSec).pixels;
  }
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg could not write ${file}`);
}
