import { createFigure } from '@/scripts/figure/figure';
import { createReplaySource } from './replay-source';

const frames = createFigure({ exercise: 'squat', moves: [{ reps: 5 }] }).poseFrames(30);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays at the recorded pace, is silent while stopped, and goes on where it was', () => {
  const source = createReplaySource(frames);
  const seen = [];
  const statuses = [];
  source.subscribe({ onFrame: (frame) => seen.push(frame), onStatus: (s) => statuses.push(s) });

  source.start('front');
  jest.advanceTimersByTime(5000);
  source.stop();
  jest.advanceTimersByTime(5000);
  expect(seen).toHaveLength(151);

  source.start('front');
  jest.runAllTimers();
  expect(seen).toEqual(frames);
  expect(statuses).toEqual(['running', 'stopped', 'running']);
});

test('a listener that stops the source gets no further frame', () => {
  const source = createReplaySource(frames);
  const onFrame = jest.fn(source.stop);
  source.subscribe({ onFrame });
  source.start('front');
  jest.runAllTimers();
  expect(onFrame).toHaveBeenCalledTimes(1);
});
