import { profileAtAngle } from '@/testing/counting';
import { EXERCISES } from '@/lib/exercises';
import { createRepMachine } from './rep-machine';

function run(exercise, angles, stepMs = 1000) {
  const machine = createRepMachine(EXERCISES[exercise]);
  const phases = [];
  const events = angles.flatMap((step, index) => {
    const [angleDeg, timeMs] = Array.isArray(step) ? step : [step, index * stepMs];
    const event = machine.step({
      timeMs,
      angleDeg,
      splayDeg: 0,
      pose: profileAtAngle(exercise, angleDeg),
    });
    phases.push(machine.phase());
    return event ? [event] : [];
  });
  return { phases, events, names: events.map((event) => event.reason ?? event.type) };
}

describe.each([
  ['pushup', 90, 155],
  ['squat', 100, 160],
])('%s', (exercise, down, up) => {
  test(`goes Down below ${down}°, not at it`, () => {
    expect(run(exercise, [175, down, down - 0.1]).phases).toEqual(['up', 'up', 'down']);
  });

  test(`counts on rising above ${up}°, not at it`, () => {
    expect(run(exercise, [175, 70, up]).names).toEqual(['ready']);
    const { names, phases } = run(exercise, [175, 70, up, up + 0.1]);
    expect(names).toEqual(['ready', 'rep']);
    expect(phases).toEqual(['up', 'down', 'down', 'up']);
  });

  test('counts nothing before the top has been seen', () => {
    expect(run(exercise, [up, 70, 175, 70, 175]).names).toEqual(['ready', 'rep']);
  });

  test('measures a rep from where its descent began', () => {
    const { events } = run(exercise, [175, 175, 175, 165, 80, 71, 120, 170]);
    expect(events[1]).toEqual({ type: 'rep', minAngle: 71, durationSec: 5 });
  });

  test.each([
    [599, 'tooFast'],
    [600, 'rep'],
  ])('a rep %d ms after the last is: %s', (gapMs, outcome) => {
    const first = [175, 70, 175];
    const { names, phases } = run(exercise, [...first, [70, 2300], [175, 2000 + gapMs]]);
    expect(names).toEqual(['ready', 'rep', outcome]);
    expect(phases.at(-1)).toBe('up');
  });

  test('the 0.6 s run from the last counted rep', () => {
    const { names } = run(exercise, [175, 70, 175, 70, 175, 70, 175], 200);
    expect(names).toEqual(['ready', 'rep', 'tooFast', 'rep']);
  });

  test('explains a shallow rep when it is back at the top', () => {
    expect(run(exercise, [175, down, 175]).names).toEqual(['ready', 'tooShallow']);
  });

  test('explains an unstraightened rep when it sinks again', () => {
    expect(run(exercise, [175, 70, 140, 120]).names).toEqual(['ready', 'notStraightened']);
  });

  test('explains a rep that stalls, and counts it once it is finished', () => {
    const stalled = [175, 70, 140, 140, 140];
    expect(run(exercise, stalled).names).toEqual(['ready', 'notStraightened']);
    expect(run(exercise, [...stalled, 175]).names).toEqual(['ready', 'notStraightened', 'rep']);
  });

  test('explains reps that never reach either end', () => {
    const { names } = run(exercise, [145, 110, 145, 110, 145, 110]);
    expect(names).toEqual(['tooShallow', 'tooShallow']);
  });

  test('says nothing of a wobble at either end', () => {
    const { names } = run(exercise, [170, up - 4, 170, 70, 85, 70, 170]);
    expect(names).toEqual(['ready', 'rep']);
  });
});
