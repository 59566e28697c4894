import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** The machine's own Chromium: `CHROMIUM` names it, or it is on the PATH. */
export function chromiumOptions(args: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...args] };
}

/** Arguments that make a Motion JPEG file the camera. It starts when the camera opens, and loops. */
export const fakeCamera = (video: string): string[] => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${video}`,
];
