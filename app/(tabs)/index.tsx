import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { TitleBar } from '@/components/ui/TitleBar';
import { EXERCISES } from '@/lib/counting/exercises';

export default function HomeRoute() {
  return (
    <>
      <TitleBar title="Rep Counter" />
      <Page inTabs>
        {Object.values(EXERCISES).map(({ id, name }) => (
          <Button
            key={id}
            label={name}
            size="large"
            onPress={() => router.push({ pathname: '/setup', params: { exercise: id } })}
          />
        ))}
      </Page>
    </>
  );
}
