import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { VARIATIONS_OF, type Variation } from '@/lib/model/variation';
import { plainWords } from './words';

/** Other apps translate their exercises' names, and so do their users. */
const EXERCISE_WORDS: Record<ExerciseId, RegExp> = {
  pushup: /\b((push|press) ?ups?|pompes?|liegestutze?|flexion(es)?|flex(ao|oes))\b/,
  squat: /\b((air )?squats?|kniebeugen?|sentadillas?|agachamentos?)\b/,
};
const VARIATION_WORDS: [Variation, RegExp][] = [
  ['knees', /^(on |from )?(the )?(knees?|kneeling)$/],
  ['incline', /^inclined?$/],
  ['full', /^$/],
];
const NEUTRAL_WORDS = /\b(body ?weight|bw|full|standard|regular|normal|classic)\b/g;

/**
 * The exercise that a name stands for. Any unknown word makes it another one, such as Pike Push-up
 * or Squat (Barbell), whose counts would be false records here.
 */
export function exerciseNamed(name: string): Pick<Session, 'exercise' | 'variation'> | undefined {
  const words = plainWords(name).replace(NEUTRAL_WORDS, '');
  for (const [exercise, pattern] of Object.entries(EXERCISE_WORDS) as [ExerciseId, RegExp][]) {
    if (!pattern.test(words)) continue;
    // Without repeats, since both the name and a Variation column may say Knees.
    const rest = [...new Set(words.replace(pattern, '').split(' '))].filter(Boolean).join(' ');
    const [variation] = VARIATION_WORDS.find(([, words]) => words.test(rest)) ?? [];
    if (variation && VARIATIONS_OF[exercise].includes(variation)) return { exercise, variation };
  }
  return undefined;
}
