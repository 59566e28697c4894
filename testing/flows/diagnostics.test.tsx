import { act, fireEvent, screen } from 'expo-router/testing-library';
import { phone } from '@/testing/fake-phone-camera';
import { renderApp, settle } from '@/testing/render-app';

jest.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => new Uint8Array(4 * 320 * 240);
  },
}));

test("a fault's cause is shown on Setup, and kept for Diagnostics", async () => {
  await renderApp();
  phone.configureError = new Error('No supported surface combination');
  fireEvent.press(screen.getByRole('button', { name: 'Squats' }));
  await settle();
  expect(screen.getByText('The camera stopped')).toBeVisible();
  expect(screen.getByText('Error: No supported surface combination')).toHaveProp(
    'selectable',
    true,
  );

  screen.unmount();
  await renderApp({ url: '/diagnostics' });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  // The stand-in's models see nobody in any picture.
  expect(screen.getByText('Pose detection failed')).toBeVisible();
  expect(screen.getByTestId('diagnostics-report')).toHaveTextContent(
    /found nobody.* ms a frame.*Last fault: camera-error: Error: No supported surface/,
  );
});
