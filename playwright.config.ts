import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/chromium';
import type {DisplayOptions} from './e2e/support/test';

const PHONE_VIEWPORT = {width: 390, height: 844};

// Workers inherit the variable, so concurrent runs keep their failure traces apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig<DisplayOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 10_000},
  use: {
    actionTimeout: 15_000,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    viewport: PHONE_VIEWPORT,
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['**/screenshots/**', '**/e2e/docs/**'],
    },
    {name: 'light-en', testDir: 'e2e/screenshots'},
    {
      name: 'dark-id',
      testDir: 'e2e/screenshots',
      use: {
        colorScheme: 'dark',
        locale: 'id-ID',
        viewport: {width: 320, height: 568},
      },
    },
    {
      name: 'tablet',
      testDir: 'e2e/screenshots',
      use: {viewport: {width: 820, height: 1180}},
    },
    {
      name: 'large-text',
      testDir: 'e2e/screenshots',
      use: {fontScale: 1.3, locale: 'id-ID'},
    },
    {name: 'docs-en', testDir: 'e2e/docs'},
    {name: 'docs-id', testDir: 'e2e/docs', use: {locale: 'id-ID'}},
  ],
});
