import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';
import {
  MAILBOX_DIRECTORY,
  PREVIEW_PORT,
  SERVER_PORT,
  SMTP_PORT,
} from './e2e/support/ports';

const PHONE = { width: 390, height: 844 };

function defineScreenshotProject(name, viewport, fontScale = 1) {
  return {
    name: `screenshots-${name}`,
    testDir: 'e2e/scenes',
    use: {
      viewport,
      fontScale,
      deviceScaleFactor: 2,
      screenshotDirectory: `screenshots/${name}`,
    },
  };
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: PHONE,
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions,
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'accessibility', testDir: 'e2e/scenes' },
    { name: 'benchmark', testDir: 'e2e/benchmarks', timeout: 900_000 },
    defineScreenshotProject('320', { width: 320, height: 568 }),
    defineScreenshotProject('390', PHONE),
    defineScreenshotProject('430', { width: 430, height: 932 }),
    defineScreenshotProject('large-text', PHONE, 2),
  ],
  webServer: [
    {
      command: `vite build -c dev/vite.config.mts -l error && vite preview -c dev/vite.config.mts --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { SERVER_PORT: String(SERVER_PORT) },
      port: PREVIEW_PORT,
      timeout: 180_000,
    },
    {
      command: `python3 dev/server/start.py --port ${SERVER_PORT} --smtp-port ${SMTP_PORT} --database hen_record_e2e_${SERVER_PORT} --mailbox ${MAILBOX_DIRECTORY}`,
      env: { CODE_EMAIL_INTERVAL_SECONDS: '0' },
      url: `http://127.0.0.1:${SERVER_PORT}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
      stderr: 'ignore',
    },
  ],
});
