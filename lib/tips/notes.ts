import { EXERCISES } from '@/lib/exercises';
import type { Cue } from '@/lib/live/signals';
import { cueWords, FRAMING_TEXT } from '@/lib/live/wording';
import type { ExerciseId } from '@/lib/model/exercise-id';

export interface TipNote {
  id: string;
  exercise: ExerciseId | 'general';
  title: string;
  /** Markdown. */
  body: string;
}

const { pushup, squat } = EXERCISES;

const quoted = (cue: Cue, exercise = pushup) => `"${cueWords(cue, exercise).message}"`;

export const TIP_NOTES: readonly TipNote[] = [
  {
    id: 'pushup-counts',
    exercise: 'pushup',
    title: 'What makes a push-up count',
    body: `Start at the top, with straight arms.

1. Lower until your elbows bend **past a right angle** (under ${pushup.downBelowDeg}°).
2. Press up until your arms are **nearly straight** (over ${pushup.upAboveDeg}°).

The rep counts as you reach the top. One that falls short is a **partial rep**, and the screen says why: ${quoted('tooShallow')} or ${quoted('notStraightened')}.`,
  },
  {
    id: 'pushup-line',
    exercise: 'pushup',
    title: 'Keep one straight line',
    body: `Shoulders, hips and ankles move together, like a plank.

- Tighten your stomach and squeeze your glutes before the first rep.
- Look at the floor a little ahead of your hands.

When the camera sees you from the side, ${quoted('hipsLevel')} shows if your hips sag or rise. The rep still counts, but it is a good moment to rest.`,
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
    body: `If you cannot reach full depth yet, put your knees down. **Knee push-ups count**, and so do push-ups against a bench. Those against a wall do not.

Keep a straight line from shoulders to knees, and lower your chest just as far. The camera still needs to see your feet.

Choose **Knees** or **Incline** before you tap Start. Each has its own best set and targets. Once 15 feel easy, try a set of full push-ups.`,
  },
  {
    id: 'squat-counts',
    exercise: 'squat',
    title: 'What makes a squat count',
    body: `Start standing tall.

1. Lower your hips until your knees bend to **about a right angle** (under ${squat.downBelowDeg}°).
2. Stand until your legs are **nearly straight** (over ${squat.upAboveDeg}°).

The rep counts as you stand. One that falls short is a **partial rep**, and the screen says why: ${quoted('tooShallow')} or ${quoted('notStraightened', squat)}.

Lunges, kneeling and sitting on a chair are not squats. The camera tells them apart best from the side.`,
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
- Hold on to a support. Those squats count too.
- Between sets, hold a door frame and rest at the bottom for a few breaths.

Go only as low as you can without pain.`,
  },
  {
    id: 'phone',
    exercise: 'general',
    title: 'Where to put the phone',
    body: `Prop it up **about two metres away**, so that it sees you from head to feet throughout the rep.

- **Push-ups:** low down, seeing you from the side. **Turn the phone on its side**, and more of you fits.
- **Squats:** upright, in front of you or to one side.

Tap Start, then get into position. Hold the top of the movement for a moment: two rising notes say that counting has begun.`,
  },
  {
    id: 'small-room',
    exercise: 'general',
    title: 'In a small room',
    body: `If you cannot step back far enough for your feet to fit:

- **Push-ups: face the phone.** Stand it upright on the floor, about a metre and a half in front of your hands, so that it sees both hands and your legs behind them. A hallway is wide enough.
- **Squats:** stand the phone upright at about knee height, and use the room's diagonal.

From the front the camera cannot see your hips sag, so ${quoted('hipsLevel')} does not show.`,
  },
  {
    id: 'in-view',
    exercise: 'general',
    title: 'Stay in view',
    body: `A rep counts only if the camera sees all of it. One that it partly missed is a partial rep, **out of view**, which says nothing about your form.

- ${quoted('feetHidden')} or ${quoted('handsHidden')}: move the phone back, or turn it on its side. With no room for that, do your push-ups facing it.
- ${quoted('bodyHidden')}: you may be sinking below the picture. Lower the phone, or tilt it down.
- ${quoted('pictureHidden')}: prop it against something firm.`,
  },
  {
    id: 'two-people',
    exercise: 'general',
    title: 'With other people around',
    body: `The app counts **one person: whoever does the first rep**. After that it stays with you while others walk by.

If it says ${quoted('crowded')}, it cannot tell who is training. Move apart, or turn the phone away from the other person, a mirror or a television. After a break, come back to the same spot.`,
  },
  {
    id: 'tracking',
    exercise: 'general',
    title: 'If reps are missed',
    body: `- Have the light on you, not behind you. "${FRAMING_TEXT.tooDark}" means that the picture is too dark.
- "${FRAMING_TEXT.tooFar}" means that you are too small in it.
- Keep furniture out of the way.
- Wear clothes that show where your elbows and knees are.
- Do not rush: a rep less than 0.6 seconds after the last one is not counted.

Put a miscount right with **+1** and **−1**, or later from History.`,
  },
  {
    id: 'partial-reps',
    exercise: 'general',
    title: 'Partial reps and Lenient count',
    body: `Reps that did not count show beside your count, as in "+3 partial". If you earned them, tap **Add**.

If that happens in most sets, turn on **Lenient count** in Settings. It adds reps that were not straightened, too fast or out of view as you do them, and never a shallow one.

Either way, the set remembers how many the camera counted.`,
  },
  {
    id: 'several-sets',
    exercise: 'general',
    title: 'Several sets in one go',
    body: `Turn on **Several sets** before you tap Start, and leave the phone where it is.

1. Stop for 15 seconds, out of the plank, and the set closes. A rest timer takes its place. Choose a **Rest** length, and it counts down and sounds.
2. Rest where you like. Your next full rep opens the next set, and the second makes sure of it.
3. To change exercise, just begin: two full reps in a row open its set, and both count.

Tap **Finish** after the last set. One **Save** keeps them all.`,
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
