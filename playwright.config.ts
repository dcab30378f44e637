import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'e2e/bench', timeout: 1_800_000 },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});
