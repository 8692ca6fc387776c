import {defineConfig} from '@playwright/test';
import which from 'which';

// Not the ports of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = 8091;
const BACKEND_PORT = 3091;
const BACKEND_URL = `http://127.0.0.1:${BACKEND_PORT}`;

function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  const path = process.env.CHROMIUM_PATH ?? onPath;
  if (!path) throw new Error('Install Chromium, or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  workers: 1,
  // The first test waits for Metro's first bundle.
  timeout: 300_000,
  expect: {timeout: 15_000},
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.shots.ts'},
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      // Otherwise encoding a photo waits for idle time, which a busy machine lacks.
      args: ['--enable-blink-features=NoIdleEncodingForWebTests'],
    },
  },
  webServer: [
    {
      command: `npm run dev -- --localhost --port ${PREVIEW_PORT}`,
      url: `http://localhost:${PREVIEW_PORT}`,
      timeout: 120_000,
      env: {
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_URL: BACKEND_URL,
      },
    },
    {
      command: 'npm run dev',
      cwd: '../backend',
      url: `${BACKEND_URL}/health`,
      // The empty key picks the stand-in, whatever a .env file says.
      env: {
        PIXABAY_API_KEY: '',
        PORT: String(BACKEND_PORT),
        LISTEN_HOST: '127.0.0.1',
        DEV_HOST: '127.0.0.1',
      },
    },
  ],
});
