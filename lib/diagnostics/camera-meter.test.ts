import { createCameraMeter, lastCameraUse } from './camera-meter';

test('the latest run is measured by itself, and one without frames leaves it standing', () => {
  const meter = createCameraMeter();
  function run(size, timesMs) {
    meter.onStatus('starting');
    for (const timestampMs of timesMs) meter.onFrame({ ...size, timestampMs });
  }
  const every = (gapMs, fromMs, count) =>
    Array.from({ length: count }, (_, index) => fromMs + index * gapMs);
  expect(lastCameraUse()).toBeNull();

  run({ width: 480, height: 640 }, every(25, 90_000, 100));
  run({ width: 640, height: 480 }, [...every(50, 0, 40), ...every(500, 2000, 5)]);
  run({ width: 1, height: 1 }, []);
  expect(lastCameraUse()).toEqual({
    width: 640,
    height: 480,
    durationSec: 4,
    meanFps: 11,
    peakFps: 20,
  });
});
