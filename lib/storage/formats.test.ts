// A fixture is what a release wrote to people's phones. It is never changed or made anew.
import { androidStorage } from '@/testing/android-storage';
import format1 from '@/testing/fixtures/format-1.json';
import { readSets } from '@/testing/read-sessions';
import { createSessionStore } from './key-value-store';

test('format 1 opens whole', async () => {
  const onProblem = jest.fn();
  const store = createSessionStore(androidStorage(Object.entries(format1.stored)), { onProblem });
  expect({
    workouts: await readSets(store),
    drafts: await store.listDrafts(),
    challenges: await store.getChallenges(),
    settings: await store.getSettings(),
  }).toMatchObject(format1.opensAs);
  expect(onProblem).not.toHaveBeenCalled();
});
