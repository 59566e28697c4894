import type { Challenge } from '@/lib/model/challenge';

interface ChallengeTemplate extends Pick<Challenge, 'exercise' | 'metric'> {
  id: string;
  title: string;
  baseTarget: number;
}

export const CHALLENGE_TEMPLATES: readonly ChallengeTemplate[] = [
  { id: 'pushup-reps', title: 'Push-up reps', exercise: 'pushup', metric: 'reps', baseTarget: 50 },
  { id: 'squat-reps', title: 'Squat reps', exercise: 'squat', metric: 'reps', baseTarget: 75 },
  { id: 'active-days', title: 'Active days', exercise: 'any', metric: 'activeDays', baseTarget: 3 },
];

export const challengeTitle = ({ templateId }: Challenge): string =>
  CHALLENGE_TEMPLATES.find(({ id }) => id === templateId)?.title ?? 'Challenge';
