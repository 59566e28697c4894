import { ChallengeList } from '@/components/challenges/ChallengeList';
import { TitleBar } from '@/components/ui/TitleBar';

export default function ChallengesRoute() {
  return (
    <>
      <TitleBar title="Challenges" />
      <ChallengeList />
    </>
  );
}
