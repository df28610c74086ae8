import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

/** Returns `CHROMIUM_PATH`, or the first Chromium on `PATH`. */
function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
