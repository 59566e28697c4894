import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { decodeVideo } from './decode';

const PICTURE = '-f lavfi -i testsrc2=s=96x64:r=10:d=4';
const FRAMES = 40;
const sound = (seconds) => `-f lavfi -i anoisesrc=d=${seconds}:r=44100:seed=1`;

const hasFfmpeg = spawnSync('ffmpeg', ['-version']).status === 0;
if (!hasFfmpeg) console.warn('SKIPPED: decoding videos, since ffmpeg is not on the PATH');
const withFfmpeg = hasFfmpeg ? test : test.skip;

const folder = mkdtempSync(path.join(tmpdir(), 'decode-'));
afterAll(() => rmSync(folder, { recursive: true }));

function makeVideo(name, options) {
  const file = path.join(folder, name);
  execFileSync('ffmpeg', [...`-v error ${PICTURE} ${options}`.split(' '), file]);
  return file;
}

async function timesOf(file) {
  const times = [];
  for await (const { timestampMs } of decodeVideo(file)) times.push(timestampMs);
  return times;
}

withFfmpeg.each([
  ['starts at 18 s.mkv', '-output_ts_offset 18'],
  ['longer sound.flv', sound(12)],
  ['holds its last frame.gif', '-final_delay 500'],
  ['no duration.webm', '-c:v libvpx -live 1'],
  ['[error] partial file.mp4', '-metadata title=whole'],
])('every frame of a whole file is read: %s', async (name, options) => {
  expect(await timesOf(makeVideo(name, options))).toHaveLength(FRAMES);
});

withFfmpeg.each([
  ['no-duration.webm', '-c:v libvpx -live 1'],
  ['plain.mkv', '-c:v mpeg4'],
  ['plain.mp4', '-movflags faststart'],
  ['fragments.mp4', '-g 10 -movflags frag_keyframe+empty_moov'],
  ['mostly-sound.mov', `${sound(4)} -c:a pcm_s16le -movflags faststart`],
  ['mostly-sound.flv', `${sound(4)} -c:a pcm_s16le`],
  ['mostly-sound.avi', `${sound(4)} -c:a pcm_s16le`],
])('half a file is refused: %s', async (name, options) => {
  const file = makeVideo(name, options);
  truncateSync(file, Math.floor(statSync(file).size / 2));
  await expect(timesOf(file)).rejects.toThrow(/^the video is cut off or damaged \(ffmpeg: .+\)$/);
});
