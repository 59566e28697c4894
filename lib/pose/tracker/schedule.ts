// When a model has to run. All other frames are skipped, which is what keeps the phone cool.
'worklet';
import { stepMsOf } from './activity';
import { TRACKING } from './config';
import { changedAreaAt } from './motion-grid';
import { hasWalkedOff, type Person } from './people';
import { unexplainedMotion, type Scene } from './scene';
import { isDue } from './timing';

function intervalFor(person: Person, { people, grid, timing }: Scene): number {
  const { activeMs, movingMs, stillMs, graceMs } = TRACKING;
  const { lost, foundAtMs, checkedAtMs, activity, body } = person;
  // Seeking someone takes frames from the others.
  if (lost) return person === people.tracked[0] ? activeMs : stillMs;
  // Someone new may be in the middle of a rep, and the model needs a few runs to settle on them.
  if (timing.nowMs - Math.max(foundAtMs, activity.activeAtMs) < graceMs) {
    return Math.min(activeMs, stepMsOf(activity, timing.nowMs));
  }
  // Swaying changes as much of the picture as a rep does, but takes longer over it.
  const periods = (timing.nowMs - checkedAtMs) / movingMs;
  const isMoving = changedAreaAt(grid, body) >= TRACKING.motionArea * periods;
  return !body.sure || isMoving ? movingMs : stillMs;
}

/** Of those who need a model run, the one who has waited longest. */
export const duePerson = (scene: Scene): Person | undefined =>
  scene.people.tracked
    .filter((person) => isDue(scene.timing, person.checkedAtMs, intervalFor(person, scene)))
    .sort((a, b) => a.checkedAtMs - b.checkedAtMs)[0];

function searchIntervalMs(scene: Scene): number {
  const { tracked } = scene.people;
  const { movingMs, graceMs, searchMs, quietSearchMs } = TRACKING;
  if (tracked.some(hasWalkedOff)) return movingMs;
  if (unexplainedMotion(scene)) return tracked.length === 0 ? movingMs : scene.searchBackoffMs;
  if (tracked.some(({ body }) => !body.sure)) return graceMs;
  return tracked.length === 0 || scene.motion ? searchMs : quietSearchMs;
}

export const isSearchDue = (scene: Scene): boolean =>
  isDue(scene.timing, scene.searchedAtMs, searchIntervalMs(scene));
