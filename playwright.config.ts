import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const START_TIMEOUT_MS = 180_000;
const GRACEFUL_SHUTDOWN = { signal: 'SIGTERM', timeout: 15_000 } as const;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH?.split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find(existsSync);

export default defineConfig({
  testDir: '__tests__/browser',
  // The first test also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    // SwiftShader provides WebGL on a machine with no GPU.
    launchOptions: { executablePath: chromiumPath, args: ['--enable-unsafe-swiftshader'] },
  },
  // Both take a free port. Playwright stores each named group of `wait` in process.env.
  webServer: [
    {
      command: 'node --import tsx test/serve.ts',
      cwd: 'server',
      env: { PORT: '0' },
      wait: {
        stdout: /"apiUrl":"(?<EXPO_PUBLIC_API_URL>[^"]+)","controlUrl":"(?<CONTROL_URL>[^"]+)"/,
      },
      timeout: START_TIMEOUT_MS,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
    {
      command: 'npm run dev:app -- --port 0',
      env: { CI: '1', FORCE_COLOR: '0' },
      wait: { stdout: /Waiting on (?<PREVIEW_URL>http:\/\/localhost:\d+)/ },
      timeout: START_TIMEOUT_MS,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
  ],
});
