import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { test as base, chromium, type Browser, type Page } from '@playwright/test';
import { chromiumOptions, fakeCamera } from '../../scripts/chromium';
import { createFigure, type Choreography, type Figure } from '../../scripts/figure/figure';
import { writeFigureVideo } from '../../scripts/figure/video';

/** A video file, with its first and last frames held. `slowdown: 2` plays it at half speed. */
interface Clip {
  file: string;
  leadInSec: number;
  leadOutSec: number;
  slowdown?: number;
}

/**
 * Opens a blank page in a Chromium whose camera shows this scene, or that has no camera.
 * The scene starts each time the camera opens, and loops: begin and end it with a hold.
 * A camera that is not `allowed` is refused until `page.context().grantPermissions(['camera'])`.
 */
type OpenWithCamera = (
  scene: Choreography | Figure | Clip | null,
  options?: { allowed?: boolean },
) => Promise<Page>;

// Chromium plays a Motion JPEG file at 30 frames a second.
function writeClip({ file, leadInSec, leadOutSec, slowdown = 1 }: Clip, target: string) {
  const hold = `start_mode=clone:start_duration=${leadInSec}:stop_mode=clone:stop_duration=${leadOutSec}`;
  const filters = `setpts=${slowdown}*PTS,fps=30,tpad=${hold},format=yuvj420p`;
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', file, '-vf', filters, '-q:v', '3', target]);
}

export const test = base.extend<{ openWithCamera: OpenWithCamera }>({
  openWithCamera: async ({ baseURL, viewport, locale, serviceWorkers }, provide, testInfo) => {
    const opened: { browser: Browser; video: string }[] = [];

    await provide(async (scene, { allowed = true } = {}) => {
      const video = testInfo.outputPath(`camera-${opened.length}.mjpeg`);
      if (scene && 'file' in scene) writeClip(scene, video);
      else if (scene) await writeFigureVideo('moves' in scene ? createFigure(scene) : scene, video);

      const camera = scene
        ? fakeCamera(video)
        : ['--use-fake-device-for-media-stream=device-count=0'];
      const browser = await chromium.launch(
        chromiumOptions([...camera, '--deny-permission-prompts']),
      );
      opened.push({ browser, video });
      const permissions = allowed ? ['camera'] : [];
      const context = await browser.newContext({
        baseURL,
        viewport,
        locale,
        permissions,
        serviceWorkers,
      });
      return context.newPage();
    });

    for (const { browser, video } of opened) {
      await browser.close();
      rmSync(video, { force: true });
    }
  },
});
