import { mediaSessions, playedSounds } from '@/testing/fake-audio';
import { loadSounds } from './sounds';

test('sounds play again and again without a media session', async () => {
  const play = loadSounds();
  for (const name of ['rep', 'rep', 'target']) await play(name);
  expect(playedSounds).toEqual(['rep', 'rep', 'target']);
  expect(mediaSessions).toEqual([]);
});
