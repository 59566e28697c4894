import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { createFigure } from '@/scripts/figure/figure';
import { writeFigureVideo } from '@/scripts/figure/video';

const TSX = path.resolve('node_modules/tsx/dist/cli.mjs');
const NONE = { reps: 0, partial: 0 };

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
  ffmpeg('-i plain.mp4 -frames:v 1 photo.png');
  writeFileSync(inFolder('empty.mp4'), '');
  writeFileSync(inFolder('notes.txt'), 'three sets of ten\n'.repeat(200));
  mkdirSync(inFolder('clips'));

  const bad = ['missing.mp4', 'empty.mp4', 'notes.txt', 'photo.png', 'clips'];
  const good = ['plain.mp4', oddName, 'rotated.mov', 'squeezed.mp4'];
  const { status, out, errors } = count(['--json', '--fps', '6', ...bad, ...good], {
    INIT_CWD: folder,
  });

  expect(out).toEqual(
    good.map((file) => JSON.stringify({ file, pushup: NONE, squat: { reps: 2, partial: 0 } })),
  );
  expect(errors).toEqual([
    'missing.mp4: no such file',
    'empty.mp4: the file is empty',
    'notes.txt: not a video that ffmpeg can read',
    'photo.png: not a video that ffmpeg can read',
    'clips: a folder, not a video',
  ]);
  expect(status).toBe(1);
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
