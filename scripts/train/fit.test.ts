import { scoreOf, standardise } from '@/lib/counting/recogniser/network';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { seededBetween } from './examples/example';
import { fitNetworks } from './fit';

const between = seededBetween(1);
/** No straight line parts the reps from the rest. */
const CORNERS = [-1, 1].flatMap((a) => [-1, 1].map((b) => ({ at: [a, b], isRep: a === b })));
const rows = EXERCISE_IDS.flatMap((exercise) =>
  Array.from({ length: 200 }, (_, index) => {
    const { at, isRep } = CORNERS[index % 4];
    const features = at.map((value) => value + between(-0.1, 0.1));
    return { exercise, features, isRep, weight: 1, group: null };
  }),
);

test('a fit learns its rows, as the app scores them, and ends the same every time', async () => {
  const networks = await fitNetworks(rows);
  const isRep = ({ at }) => scoreOf(standardise(at, networks.squat), networks.squat) > 0;
  expect(CORNERS.map(isRep)).toEqual([true, false, false, true]);
  expect(await fitNetworks(rows)).toEqual(networks);
});
