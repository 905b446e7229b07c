import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = Number(process.env.TEST_PORT ?? 8090);

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser';
  return process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', command]).toString().trim();
}

export function createStaticServer(
  directory: string,
  port: number,
): { command: string; port: number } {
  return { command: `expo serve ${directory} --port ${port}`, port };
}

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: createStaticServer('dev/dist', PORT),
});
