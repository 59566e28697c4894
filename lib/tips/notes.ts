import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';

export interface TipNote {
  id: string;
  exercise: ExerciseId | 'general';
  title: string;
  /** Markdown. */
  body: string;
}

const { pushup, squat } = EXERCISES;

export const TIP_NOTES: readonly TipNote[] = [
  {
    id: 'pushup-counts',
    exercise: 'pushup',
    title: 'What makes a push-up count',
    body: `Start at the top, with straight arms.

1. Lower until your elbows bend **past a right angle** (under ${pushup.downBelowDeg}°).
2. Press up until your arms are **nearly straight** (over ${pushup.upAboveDeg}°).

The rep counts as you reach the top. If it falls short, the screen says "Go lower" or "${pushup.words.straightenCue}".`,
  },
  {
    id: 'pushup-line',
    exercise: 'pushup',
    title: 'Keep one straight line',
    body: `Shoulders, hips and ankles move together, like a plank.

- Tighten your stomach and squeeze your glutes before the first rep.
- Look at the floor a little ahead of your hands.

"Keep hips level" shows when your hips sag or rise. The rep still counts, but it is a good moment to rest.`,
  },
  {
    id: 'pushup-arms',
    exercise: 'pushup',
    title: 'Hands and elbows',
    body: `Put your hands **a little wider than your shoulders**, level with your chest, and spread your fingers.

Let your elbows travel back at about 45° to your body, so that from above you look like **an arrow**. Elbows flared straight out to the sides strain the shoulders.`,
  },
  {
    id: 'pushup-knees',
    exercise: 'pushup',
    title: 'Start from your knees',
    body: `If you cannot reach full depth yet, put your knees down. **Knee push-ups count.**

Keep a straight line from shoulders to knees, and keep your feet in the picture. Once 15 feel easy, begin each set with a few full push-ups.`,
  },
  {
    id: 'squat-counts',
    exercise: 'squat',
    title: 'What makes a squat count',
    body: `Start standing tall.

1. Sit down until your knees bend to **about a right angle** (under ${squat.downBelowDeg}°).
2. Stand until your legs are **nearly straight** (over ${squat.upAboveDeg}°).

The rep counts as you stand. If it falls short, the screen says "Go lower" or "${squat.words.straightenCue}".`,
  },
  {
    id: 'squat-stance',
    exercise: 'squat',
    title: 'Feet and knees',
    body: `Stand with your feet **about shoulder-width apart** and your toes turned slightly out.

- Keep your whole foot on the floor, heels included.
- Let your knees follow your toes, without falling inwards. It is fine for them to pass your toes.`,
  },
  {
    id: 'squat-back',
    exercise: 'squat',
    title: 'Chest up, back long',
    body: `Bend your hips and knees at the same time, as if sitting down on a low chair.

Some forward lean is natural; a rounded back is what to avoid. Reach your arms forward for balance, and raise hips and chest together.`,
  },
  {
    id: 'squat-depth',
    exercise: 'squat',
    title: 'Getting deeper',
    body: `If your heels lift or you tip backwards:

- Widen your stance a little.
- Squat to a chair, touch it lightly and stand again.
- Between sets, hold a door frame and rest at the bottom for a few breaths.

Go only as low as you can without pain.`,
  },
  {
    id: 'phone',
    exercise: 'general',
    title: 'Where to put the phone',
    body: `Prop it up **about two metres away**, so that it sees you from head to feet throughout the rep.

- **Push-ups:** low down and side-on. A phone lying on its long edge fits you best.
- **Squats:** upright, in front of you or to one side.

Tap Start, then get into position. Counting begins once you are at the top of the movement.`,
  },
  {
    id: 'tracking',
    exercise: 'general',
    title: 'If reps are missed',
    body: `- Have the light on you, not behind you.
- Keep hands and feet in the picture, and furniture out of the way.
- Wear clothes that show where your elbows and knees are.
- Do not rush: a rep less than 0.6 seconds after the last one is not counted.

Put a miscount right with **+1** and **−1**, or later from History.`,
  },
  {
    id: 'tempo',
    exercise: 'general',
    title: 'Breathing and tempo',
    body: `**Breathe in on the way down and out on the way up.** Do not hold your breath.

Take about two seconds to lower and one to rise, without bouncing. End the set when you can no longer keep your form.`,
  },
  {
    id: 'recovery',
    exercise: 'general',
    title: 'Warm up and recover',
    body: `Begin with a few minutes of easy movement and some slow reps. Rest one to three minutes between sets, and give sore muscles a day off.

Tired muscles are normal. **Stop if you feel sharp pain, chest pain or dizziness**, and seek medical advice.`,
  },
];

/** The notes under their headings, in the order shown. */
export const TIP_GROUPS = [...Object.values(EXERCISES), { id: 'general', name: 'General' }].map(
  ({ id, name }) => ({ name, notes: TIP_NOTES.filter(({ exercise }) => exercise === id) }),
);
