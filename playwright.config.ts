import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

const port = process.env.PORT ?? '8137';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // Camera tests run the real model, which needs the cores to itself.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Each test's browser would store the whole app. offline.spec.ts allows it.
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
  },
  webServer: { command: 'tsx scripts/serve.ts', port: Number(port), env: { PORT: port } },
});
