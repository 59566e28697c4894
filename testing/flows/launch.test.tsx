import { screen } from 'expo-router/testing-library';
import { renderApp } from '@/testing/render-app';

test('a fresh install opens on Home', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Push-ups' })).toBeVisible();
});
