import { exerciseNamed } from './exercise-names';

test.each([
  ['pushup', 'full', ['Push Up', 'PUSHUPS', ' push–ups 💪', 'Press-up', 'Liegestütze', 'Pompes']],
  ['pushup', 'knees', ['Push Up (Knees)', 'Kneeling Push Up', 'push-ups on the knees']],
  ['pushup', 'incline', ['Incline Pushups', 'Push-ups Incline', 'Incline push-up Incline']],
  ['squat', 'full', ['Squat (Bodyweight)', 'Body Weight Squat', 'Air squats', 'Squats Full']],
])('names of %s, %s', (exercise, variation, names) => {
  expect(names.map(exerciseNamed)).toEqual(names.map(() => ({ exercise, variation })));
});

test.each([
  ...['Squat (Barbell)', 'Hack Squat', 'Kneeling Squat', 'Pike Pushups', 'Burpees - Pushup'],
  ...['Push Up (Weighted)', 'Decline Push Up', 'Push Up +10kg', 'Push Press', 'Squat Push Up'],
])('%s is another exercise', (name) => expect(exerciseNamed(name)).toBeUndefined());
