import { MissingScreen } from '@/components/launch/MissingScreen';

export default function NotFoundRoute() {
  return <MissingScreen message="There is nothing at this address." />;
}
