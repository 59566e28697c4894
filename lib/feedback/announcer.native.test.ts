import * as Haptics from 'expo-haptics';
import { lastFault } from '@/lib/diagnostics/last-fault';
import { playedSounds } from '@/testing/fake-audio';
import { createAnnouncer } from './announcer';

test('a vibration that fails spares the tone, and leaves its cause for Diagnostics', async () => {
  jest.spyOn(Haptics, 'impactAsync').mockRejectedValueOnce(new Error('No motor'));
  const { announce } = createAnnouncer({ soundOn: true, hapticsOn: true, spokenCountOn: false });
  announce({ type: 'rep', count: 1, reachedTarget: false, passedBest: false });
  await new Promise(setImmediate);
  expect(playedSounds).toEqual(['rep']);
  expect(lastFault()).toBe('feedback: Error: No motor');
});
