import {defineConfig} from '@playwright/test';
import {PHONE, launchOptions} from '../preview/server/phoneBrowser';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 15_000},
  outputDir: '../test-results',
  use: {...PHONE, launchOptions: launchOptions(), actionTimeout: 15_000},
  webServer: {
    command: 'npm run preview -- --port 0',
    // Playwright hands the captured address to the tests, as PREVIEW_URL.
    wait: {stdout: /(?<preview_url>http:\S+)/},
    gracefulShutdown: {signal: 'SIGINT', timeout: 2000},
  },
});
