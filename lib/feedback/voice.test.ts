import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { lastFault } from '@/lib/diagnostics/last-fault';
import { createVoice } from './voice';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

async function voiceOn(platform, voices) {
  jest.clearAllMocks();
  Platform.OS = platform;
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices);
  const say = createVoice();
  await new Promise(setImmediate);
  return say;
}

const CLOUD = { identifier: 'Cloud', language: 'en-US', localService: false, isDefault: true };

test.each([
  [
    'web',
    [
      CLOUD,
      { identifier: 'Anna', language: 'de-DE', localService: true },
      { identifier: 'Daniel', language: 'en-GB', localService: true },
    ],
    { voice: 'Daniel' },
  ],
  [
    'android',
    ['en-us-x-sfg-network', 'en-US-language', 'en-us-x-sfg-local'].map((identifier) => ({
      identifier,
      language: 'en-US',
    })),
    { voice: 'en-us-x-sfg-local' },
  ],
  ['ios', [], { language: 'en-US' }],
])('on %s the voice is English and on the device', async (platform, voices, options) => {
  (await voiceOn(platform, voices))('3');
  expect(Speech.speak).toHaveBeenCalledWith('3', options);
});

test('with only network voices nothing is said', async () => {
  (await voiceOn('web', [CLOUD]))('3');
  expect(Speech.speak).not.toHaveBeenCalled();
});

test('a new number cuts off the one before, so none waits in the queue', async () => {
  const say = await voiceOn('ios', []);
  let queue = [];
  Speech.speak.mockImplementation((words) => queue.push(words));
  Speech.stop.mockImplementation(() => (queue = []));
  ['1', '2', '3'].forEach((words) => say(words));
  expect(queue).toEqual(['3']);
});

test.each(['onDone', 'onStopped', 'onError'])('news is not cut off before %s', async (ending) => {
  const say = await voiceOn('ios', []);
  say('20. Target reached', true);
  Speech.stop.mockClear();
  say('21');
  expect(Speech.stop).not.toHaveBeenCalled();
  Speech.speak.mock.calls[0][1][ending]();
  say('22');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('a speech engine that fails leaves its cause for Diagnostics', async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('No engine'));
  (await voiceOn('android', []))('3');
  expect(Speech.speak).not.toHaveBeenCalled();
  expect(lastFault()).toBe('voice: Error: No engine');
});
