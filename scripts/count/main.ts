import path from 'node:path';
import { parseArgs } from 'node:util';
import { EXERCISES } from '@/lib/exercises';
import { REASON_TITLES } from '@/lib/summary/partial-reps';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { PARTIAL_REASONS } from '@/lib/model/session';
import type { ModelRunner } from '@/lib/pose/litert-runner';
import { createFigure } from '../figure/figure';
import { loadNodeRunner } from '../models/node-runner';
import { decodeVideo } from '../video/decode';
import { trackVideo } from '../video/track-video';
import { figureImages } from './figure-images';
import { tallyFrames, type Tally } from './tally';

const USAGE = `Usage: npm run -s count -- [--fps N] [--json] [FILE...]
Counts the push-ups and squats in each video, or in a drawn set if no file is named.
  --fps N   drop frames down to N a second, as a slower phone would
  --json    print one line of JSON a file`;
const DRAWN_SET = createFigure({ exercise: 'pushup', moves: [{ holdSec: 1 }, { reps: 5 }] });
const DRAWN_FPS = 15;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      fps: { type: 'string' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const fps = Number(values.fps ?? Infinity);
  if (!(fps > 0)) throw new Error(`--fps needs a number above 0, not "${values.fps}"`);
  return { ...values, fps, files: positionals };
}

function showProgress(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.write(text.slice(0, (process.stderr.columns || Infinity) - 1));
  process.stderr.clearLine(1);
}

/** A name with a line break or a terminal escape in it is quoted, so that it stays plain text. */
const printable = (name: string) => (/\p{Cc}/u.test(name) ? JSON.stringify(name) : name);

async function count(file: string | null, name: string, fps: number, execute: ModelRunner) {
  let totalSec = file === null ? DRAWN_SET.durationSec : 0;
  const images =
    file === null
      ? figureImages(DRAWN_SET, DRAWN_FPS)
      : // npm runs scripts in the project's root, wherever it was called.
        decodeVideo(path.resolve(process.env.INIT_CWD ?? '', file), {
          onDuration: (seconds) => (totalSec = seconds),
        });
  const frames = trackVideo(images, execute, () => 1000 / fps);
  let sawSomeone = false;
  const tally = await tallyFrames(frames, ({ timestampMs, landmarks }) => {
    sawSomeone ||= landmarks !== null;
    const total = totalSec > 0 ? ` of ${Math.ceil(totalSec)}` : '';
    showProgress(`${Math.floor(timestampMs / 1000)}${total} s  ${printable(name)}`);
  }).finally(() => showProgress(''));
  return sawSomeone ? tally : { ...tally, nobodySeen: true };
}

function inWords(tally: Tally & { nobodySeen?: boolean }): string {
  const counts = EXERCISE_IDS.map((id) => {
    const { reps, partial, reasons } = tally[id];
    const why = PARTIAL_REASONS.filter((reason) => reasons[reason] > 0).map(
      (reason) => `${reasons[reason]} ${REASON_TITLES[reason].toLowerCase()}`,
    );
    return `${EXERCISES[id].name} ${reps}${partial > 0 ? ` (and ${partial} partial: ${why.join(', ')})` : ''}`;
  }).join(', ');
  return tally.nobodySeen ? `${counts} (nobody was seen)` : counts;
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const { files, fps, json, help } = readArguments();
  if (help) return console.log(USAGE);
  const execute = await loadNodeRunner();
  for (const file of files.length > 0 ? files : [null]) {
    const name = file ?? 'drawn set';
    await count(file, name, fps, execute).then(
      (tally) =>
        console.log(
          json ? JSON.stringify({ file: name, ...tally }) : `${printable(name)}: ${inWords(tally)}`,
        ),
      (error: Error) => fail(`${printable(name)}: ${error.message}`),
    );
  }
}

main().catch((error: Error) => fail(error.message));
