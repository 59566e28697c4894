import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import '@tensorflow/tfjs-core/dist/register_all_gradients';
import { mean, standardDeviation, sum } from 'simple-statistics';
import { standardise, type Network } from '@/lib/counting/recogniser/network';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { Row } from './dataset';

export type Networks = Record<ExerciseId, Network>;

const UNITS = 24;
const STEPS = 250;
/** At first. It falls to nothing, so that the last steps leave no chance result. */
const LEARNING_RATE = 0.02;
const WEIGHT_DECAY = 0.0005;
/** Deviations added to each feature at each step, so that no rule rests on a few of them. */
const NOISE = 0.75;
/** A feature that hardly varies would otherwise magnify the pose model's errors. */
const MIN_DEVIATION = 0.02;

const rounded = (value: number) => Number(value.toFixed(3));

/** Reps and other movements weigh a half each. */
function balanced(rows: Row[]): number[] {
  const [others, reps] = [false, true].map((kind) =>
    sum(rows.filter(({ isRep }) => isRep === kind).map(({ weight }) => weight)),
  );
  return rows.map(({ isRep, weight }) => weight / (2 * (isRep ? reps : others)));
}

/** Every step sees all rows, and all chance is seeded, so a fit always ends the same. */
function fitNetwork(rows: Row[]): Network {
  const columns = rows[0].features.map((_, i) => rows.map(({ features }) => features[i]));
  const scale = {
    means: columns.map((column) => rounded(mean(column))),
    deviations: columns.map((column) =>
      rounded(Math.max(MIN_DEVIATION, standardDeviation(column))),
    ),
  };
  const inputs = tf.tensor2d(rows.map(({ features }) => standardise(features, scale)));
  const answers = tf.tensor1d(rows.map(({ isRep }) => Number(isRep)));
  const shares = tf.tensor1d(balanced(rows));

  const weights = tf.variable(
    tf.randomNormal<tf.Rank.R2>([columns.length, UNITS], 0, 0.05, 'float32', 1),
  );
  const biases = tf.variable(tf.zeros<tf.Rank.R1>([UNITS]));
  const outWeights = tf.variable(tf.randomNormal<tf.Rank.R1>([UNITS], 0, 0.2, 'float32', 2));
  const bias = tf.variable(tf.scalar(0));

  const noise = tf.randomNormal([rows.length + STEPS, columns.length], 0, NOISE, 'float32', 3);

  function loss(step: number): tf.Scalar {
    const noisy = tf.add(inputs, tf.slice(noise, step, rows.length));
    const hidden = tf.relu(tf.add(tf.matMul(noisy, weights), biases));
    const scores = tf.add(tf.dot(hidden, outWeights), bias);
    const misfit = tf.losses.sigmoidCrossEntropy(answers, scores, shares, 0, tf.Reduction.SUM);
    const size = tf.add(tf.sum(tf.square(weights)), tf.sum(tf.square(outWeights)));
    return tf.add(misfit, tf.mul(WEIGHT_DECAY, size));
  }
  const optimizer = tf.train.adam(LEARNING_RATE);
  for (let step = 0; step < STEPS; step++) {
    Object.assign(optimizer, { learningRate: LEARNING_RATE * (1 - step / STEPS) });
    optimizer.minimize(() => loss(step), false, [weights, biases, outWeights, bias]);
  }

  const units = tf
    .transpose(weights)
    .arraySync()
    .map((row, unit) => ({
      weights: row.map((weight) => Math.round(1000 * weight)),
      bias: rounded(biases.arraySync()[unit]),
      outWeight: rounded(outWeights.arraySync()[unit]),
    }));
  return { ...scale, units, bias: rounded(bias.arraySync()) };
}

export async function fitNetworks(rows: Row[]): Promise<Networks> {
  await tf.setBackend('wasm');
  const networks = EXERCISE_IDS.map((id) => {
    tf.engine().startScope();
    const network = fitNetwork(rows.filter(({ exercise }) => exercise === id));
    tf.engine().endScope();
    return [id, network];
  });
  return Object.fromEntries(networks);
}
