import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { getApiPort, PREVIEW_PORT, PREVIEW_URL } from './test/support/addresses';
import { DESKTOP_OPTIONS } from './test/support/dashboard';

const WORKER_COUNT = 2;
const API_PORTS = Array.from({ length: WORKER_COUNT }, (_, index) => getApiPort(index));

const SCREENSHOT_VARIANTS = [
  { name: 'phone', width: 390, height: 844, locale: 'en-GB', colorScheme: 'light' },
  { name: 'phone-dark-de', width: 390, height: 844, locale: 'de-DE', colorScheme: 'dark' },
  { name: 'small-de', width: 320, height: 640, locale: 'de-DE', colorScheme: 'light' },
  { name: 'small-dark', width: 320, height: 640, locale: 'en-GB', colorScheme: 'dark' },
  { name: 'tablet', width: 1024, height: 768, locale: 'en-GB', colorScheme: 'light' },
  { name: 'tablet-dark-de', width: 768, height: 1024, locale: 'de-DE', colorScheme: 'dark' },
] as const;

const DASHBOARD_VARIANTS = [
  { name: 'desktop', locale: 'en-GB', colorScheme: 'light' },
  { name: 'desktop-dark-de', locale: 'de-DE', colorScheme: 'dark' },
] as const;
const DASHBOARD_SPEC = '**/dashboard.spec.ts';
const DASHBOARD_DIRECTORY = resolve('dashboard/dist');

// The server requires the directory, also for a run of phone tests without a dashboard build.
mkdirSync(DASHBOARD_DIRECTORY, { recursive: true });

function findChromiumPath(): string {
  const command =
    'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  workers: WORKER_COUNT,
  forbidOnly: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 10_000,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 300_000 },
    ...SCREENSHOT_VARIANTS.map(({ name, width, height, locale, colorScheme }) => ({
      name: `screenshots-${name}`,
      testDir: 'test/screenshots',
      testIgnore: DASHBOARD_SPEC,
      use: { viewport: { width, height }, locale, colorScheme },
    })),
    ...DASHBOARD_VARIANTS.map(({ name, locale, colorScheme }) => ({
      name: `screenshots-${name}`,
      testDir: 'test/screenshots',
      testMatch: DASHBOARD_SPEC,
      use: { ...DESKTOP_OPTIONS, locale, colorScheme },
    })),
  ],
  webServer: [
    ...API_PORTS.map((port) => ({
      command: `.venv/bin/python -m dev --temporary --host 127.0.0.1 --port ${port}`,
      cwd: 'server',
      env: { DASHBOARD_DIRECTORY },
      url: `http://127.0.0.1:${port}/health`,
      gracefulShutdown: { signal: 'SIGINT' as const, timeout: 10_000 },
    })),
    {
      command: `vite preview --outDir dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`,
      url: PREVIEW_URL,
    },
  ],
});
