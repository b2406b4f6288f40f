import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', {
      encoding: 'utf8',
    }).trim()
  );
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.ts',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 1_200_000},
    {
      name: 'screenshots-en',
      testMatch: '*.screenshots.ts',
      use: {language: 'en', deviceScaleFactor: 2},
    },
    {
      name: 'screenshots-ja',
      testMatch: '*.screenshots.ts',
      use: {language: 'ja', locale: 'ja-JP', deviceScaleFactor: 2},
    },
  ],
});
