import { checkCount, checkNote, noteLength } from './edits';

describe('a note', () => {
  test.each(['a', 'é', 'e\u0301', '語', '💪', '💪🏽', '🇳🇴'])(
    'holds 200 of %s and refuses 201',
    (one) => {
      const note = one.repeat(200);
      expect(checkNote(` ${note}\n`)).toEqual({ edit: { note } });
      expect(checkNote(note + one)).toEqual({ error: 'A note holds 200 characters. Remove 1.' });
    },
  );

  test('keeps a joined emoji whole at the limit', () => {
    const note = `${'a'.repeat(199)}👨‍👩‍👧‍👦`;
    expect(noteLength(note)).toBe(200);
    expect(checkNote(note)).toEqual({ edit: { note } });
  });

  test('of few but enormous characters is refused', () => {
    expect(checkNote(`a${'\u0301'.repeat(5000)}`).error).toMatch('too long to store');
  });
});

describe('a corrected count', () => {
  test.each([' 18 ', '018', '١٨', '۱۸', '１８'])('%j is 18', (typed) => {
    expect(checkCount(typed, { reps: 20, source: 'camera' })).toEqual({
      edit: { manualAdjust: -2 },
    });
  });

  test.each(['', 'ten', '2.5', '2,5', '-3', '1e3', '1 8', '10000'])('%j is refused', (typed) => {
    expect(checkCount(typed, { reps: 20, source: 'camera' })).toEqual({
      error: 'Enter a whole number, 1 to 9999.',
    });
  });

  test('of a set without the camera replaces its number', () => {
    expect(checkCount('18', { reps: 20, source: 'manual' }).edit).toEqual({
      reps: 18,
      manualAdjust: 0,
    });
  });

  test('of 0 points to delete', () => {
    expect(checkCount('0', { reps: 20, source: 'camera' }).error).toMatch('delete it');
  });
});
