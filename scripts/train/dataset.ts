// Every movement that the counter would ask the recogniser about, with the right answer.
import { createRepCounter } from '@/lib/counting/counter';
import { hasLeftTop, lowStepsOf, type Movement } from '@/lib/counting/movement';
import { featuresOf } from '@/lib/counting/recogniser/features';
import { EXERCISES, type Exercise } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { PoseFrame } from '@/lib/pose/frame';
import { countFrames } from '@/scripts/count/tally';
import type { Conditions } from '@/scripts/footage/conditions';
import { cacheLandmarks } from '@/scripts/footage/landmark-cache';
import { clipsOf, videoOf, type Clip } from '@/scripts/footage/manifest';
import { FOOTAGE_FOLDER, MOTION_FOLDER } from '@/testing/footage';
import { shallowCopy, withModelErrors } from './augment';
import { EXAMPLES, filmExample } from './examples';
import { seededBetween } from './examples/example';
import { filmMotion } from './motion';

export interface Row {
  exercise: ExerciseId;
  features: number[];
  isRep: boolean;
  weight: number;
  /** Rows of one group are held out together. The jointed body has none. */
  group: number | null;
}

const CONDITIONS: Conditions = { model: 'full', variant: 'original', fps: 15, uneven: false };
/** Labelled bottoms are within about 0.3 s. */
const LABEL_TOLERANCE_SEC = 0.7;
const PERFORMANCES = { reps: 60, lookAlikes: 30 };
/** Real footage counts most: the others lack the pose model's own errors. */
const WEIGHTS = { footage: 1, copies: 0.2, motion: 0.3, examples: 0.1 };

type Answer = { movement: Movement; exercise: Exercise; isRep: boolean };

/** `isRep` gives undefined for a movement whose answer is not known. */
async function answersOf(
  frames: PoseFrame[],
  isRep: (movement: Movement, exercise: Exercise) => boolean | undefined,
): Promise<Answer[]> {
  const answers: Answer[] = [];
  await countFrames(frames, (exercise) =>
    createRepCounter(exercise, () => (movement) => {
      const answer = isRep(movement, exercise);
      if (answer !== undefined) answers.push({ movement, exercise, isRep: answer });
      return answer === true;
    }),
  );
  return answers;
}

/** The movements of one recording are much alike, so each of many counts for less. */
const rowsOf = (answers: Answer[], weight: number, group: number | null): Row[] =>
  answers.map(({ movement, exercise, isRep }) => ({
    exercise: exercise.id,
    features: featuresOf(movement, exercise),
    isRep,
    weight:
      weight /
      Math.sqrt(answers.filter((one) => one.exercise === exercise && one.isRep === isRep).length),
    group,
  }));

function isLabelled(movement: Movement, exercise: Exercise, clip: Clip): boolean {
  const seconds = lowStepsOf(movement, exercise).map(({ frame }) => frame.timestampMs / 1000);
  const isLowAt = (bottomSec: number) =>
    seconds.some((second) => Math.abs(second - bottomSec) < LABEL_TOLERANCE_SEC);
  return clip.exercise === exercise.id && clip.bottoms.some(isLowAt);
}

async function* footageRows(workers: number) {
  const between = seededBetween(1);
  const clips = clipsOf(FOOTAGE_FOLDER);
  const videos = clips.map((clip) => videoOf(FOOTAGE_FOLDER, clip));
  const framesOf = await cacheLandmarks(videos, CONDITIONS, workers);
  for (const [index, clip] of clips.entries()) {
    const answers = await answersOf(framesOf(videos[index]), (movement, exercise) =>
      isLabelled(movement, exercise, clip),
    );
    const copies = answers
      .filter(({ isRep, movement }) => isRep && movement.down)
      .map((rep) => ({
        ...rep,
        movement: shallowCopy(rep.movement, between(0.2, 0.7), rep.exercise),
      }))
      .filter(({ movement }) => hasLeftTop(movement));
    yield* rowsOf(answers, WEIGHTS.footage, clip.group);
    yield* rowsOf(copies, WEIGHTS.copies, clip.group);
  }
}

async function* motionRows() {
  const between = seededBetween(2);
  for (const { frames, never, group } of filmMotion(MOTION_FOLDER)) {
    for (const copy of [frames, withModelErrors(frames, between)]) {
      const answers = await answersOf(copy, (_, { id }) =>
        never.includes(id) ? false : undefined,
      );
      yield* rowsOf(answers, WEIGHTS.motion, group);
    }
  }
}

async function* exampleRows() {
  const between = seededBetween(3);
  for (const { id } of Object.values(EXERCISES)) {
    for (const kind of ['reps', 'lookAlikes'] as const) {
      for (const example of Object.values(EXAMPLES[id][kind])) {
        for (let count = 0; count < PERFORMANCES[kind]; count++) {
          const frames = filmExample(example, between);
          // The errors make small movements of their own, so only the largest is the example.
          for (const copy of [frames, withModelErrors(frames, between)]) {
            const answers = await answersOf(
              copy,
              (_, exercise) => kind === 'reps' && exercise.id === id,
            );
            const deepest = Math.max(
              ...answers.filter(({ isRep }) => isRep).map(({ movement }) => movement.bottom.drop),
            );
            const known = answers.filter(
              ({ isRep, movement }) => !isRep || movement.bottom.drop === deepest,
            );
            yield* rowsOf(known, WEIGHTS.examples, null);
          }
        }
      }
    }
  }
}

export async function buildDataset(workers: number): Promise<Row[]> {
  const rows: Row[] = [];
  for (const source of [footageRows(workers), motionRows(), exampleRows()]) {
    for await (const row of source) rows.push(row);
  }
  return rows;
}
