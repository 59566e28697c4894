import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { createFigure } from '@/scripts/figure/figure';
import { writeFigureVideo } from '@/scripts/figure/video';

const TSX = path.resolve('node_modules/tsx/dist/cli.mjs');
const NONE = {
  reps: 0,
  partial: 0,
  reasons: { tooShallow: 0, notStraightened: 0, tooFast: 0, outOfView: 0 },
};

function count(args, env = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [TSX, 'scripts/count/main.ts', ...args],
    {
      encoding: 'utf8',
      env: { ...process.env, NO_COLOR: undefined, FORCE_COLOR: undefined, ...env },
    },
  );
  const lines = (text) => text.split('\n').slice(0, -1);
  return { status, out: lines(stdout), errors: lines(stderr) };
}

test('counts every video that it can read, and names what is wrong with the rest', async () => {
  const folder = test.info().outputPath();
  const inFolder = (name) => path.join(folder, name);
  const ffmpeg = (args) => execFileSync('ffmpeg', `-v error ${args}`.split(' '), { cwd: folder });
  const figure = createFigure({ exercise: 'squat', moves: [{ holdSec: 0.5 }, { reps: 2 }] });
  const oddName = `it's a: $(set) "1".MP4`;
  await writeFigureVideo(figure, inFolder('plain.mp4'));
  await writeFigureVideo(figure, inFolder(oddName));
  ffmpeg('-i plain.mp4 -vf transpose=clock,scale=960:1280 side.mp4');
  ffmpeg('-i side.mp4 -c copy -metadata:s:v rotate=90 rotated.mov');
  ffmpeg('-i plain.mp4 -vf scale=320:480,setsar=2 squeezed.mp4');
  ffmpeg('-i plain.mp4 -f lavfi -i sine=d=9 -c:v copy long-sound.mkv');
  ffmpeg('-f lavfi -i color=gray:d=8 -movflags faststart room.mp4');
  const room = readFileSync(inFolder('room.mp4'));
  writeFileSync(inFolder('cut.mp4'), room.subarray(0, -(room.length - room.indexOf('mdat')) / 3));
  ffmpeg('-i plain.mp4 -frames:v 1 photo.png');
  writeFileSync(inFolder('empty.mp4'), '');
  writeFileSync(inFolder('notes.txt'), 'three sets of ten\n'.repeat(200));
  mkdirSync(inFolder('clips'));

  const bad = ['missing.mp4', 'empty.mp4', 'notes.txt', 'photo.png', 'clips', 'cut.mp4'];
  const good = ['plain.mp4', oddName, 'rotated.mov', 'squeezed.mp4', 'long-sound.mkv'];
  const { status, out, errors } = count(['--json', '--fps', '6', ...bad, ...good], {
    INIT_CWD: folder,
  });

  expect(out).toEqual(
    good.map((file) => JSON.stringify({ file, pushup: NONE, squat: { ...NONE, reps: 2 } })),
  );
  expect(errors).toEqual([
    'missing.mp4: no such file',
    'empty.mp4: the file is empty',
    'notes.txt: not a video that ffmpeg can read',
    'photo.png: not a video that ffmpeg can read',
    'clips: a folder, not a video',
    expect.stringMatching(/^cut.mp4: the video is cut off or damaged \(ffmpeg: .+\)$/),
  ]);
  expect(status).toBe(1);
  expect(count(['--fps', '2', 'room.mp4'], { INIT_CWD: folder }).out).toEqual([
    'room.mp4: Push-ups 0, Squats 0 (nobody was seen)',
  ]);
});

test('without ffmpeg, counts a drawn set and says what videos need', () => {
  expect(count(['--fps', '5'], { PATH: '' })).toEqual({
    status: 0,
    out: ['drawn set: Push-ups 5, Squats 0'],
    errors: [],
  });
  expect(count(['package.json'], { PATH: '' })).toEqual({
    status: 1,
    out: [],
    errors: [expect.stringContaining('package.json: ffmpeg is needed')],
  });
});

test('refuses a frame rate that is no number', () => {
  expect(count(['--fps', 'fast'])).toMatchObject({
    status: 1,
    errors: ['--fps needs a number above 0, not "fast"'],
  });
});
