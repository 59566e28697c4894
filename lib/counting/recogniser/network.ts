import { clamp } from '../geometry';

/** A neural network with one hidden layer, as `npm run train` fits it. */
export interface Network {
  /** Of each feature, over the movements that it was fitted on. */
  means: number[];
  deviations: number[];
  /** `weights` are in thousandths, which keeps the app small. */
  units: { weights: number[]; bias: number; outWeight: number }[];
  bias: number;
}

/** One wild feature, such as a joint that the pose model has lost, must not outvote the rest. */
const MAX_DEVIATIONS = 4;

export const standardise = (
  features: number[],
  { means, deviations }: Pick<Network, 'means' | 'deviations'>,
): number[] =>
  features.map((value, i) =>
    clamp((value - means[i]) / deviations[i], -MAX_DEVIATIONS, MAX_DEVIATIONS),
  );

/** The log of the odds that standardised features are those of the exercise. */
export const scoreOf = (inputs: number[], network: Network): number =>
  network.units.reduce((score, { weights, bias, outWeight }) => {
    const sum = weights.reduce((total, weight, i) => total + weight * inputs[i], 0);
    return score + outWeight * Math.max(0, bias + sum / 1000);
  }, network.bias);
