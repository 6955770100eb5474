import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { ProfileOptions } from './e2e/support/fixtures';

const SMALL = { width: 320, height: 568 };
const MEDIUM = { width: 390, height: 844 };
const LARGE = { width: 430, height: 932 };

const PROFILES = {
  '390-en-light': { viewport: MEDIUM, language: 'en', colorScheme: 'light' },
  '390-zh-dark': { viewport: MEDIUM, language: 'zh', colorScheme: 'dark' },
  '320-en-dark': { viewport: SMALL, language: 'en', colorScheme: 'dark' },
  '320-zh-light': { viewport: SMALL, language: 'zh', colorScheme: 'light' },
  '430-en-dark': { viewport: LARGE, language: 'en', colorScheme: 'dark' },
  '430-zh-light': { viewport: LARGE, language: 'zh', colorScheme: 'light' },
  '320-en-large-text': { viewport: SMALL, language: 'en', colorScheme: 'light', fontScale: 2 },
} as const;

export default defineConfig<ProfileOptions>({
  outputDir: 'dist/test-results',
  tsconfig: 'test/tsconfig.json',
  fullyParallel: true,
  timeout: 300_000,
  reporter: 'list',
  use: {
    baseURL: 'http://localhost:8081',
    timezoneId: 'Asia/Shanghai',
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**', use: PROFILES['390-en-light'] },
    { name: 'bench', testDir: 'bench/browser', use: PROFILES['390-en-light'] },
    ...Object.entries(PROFILES).map(([name, profile]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      // Chromium occasionally never delivers the first frame after a viewport resize.
      retries: 1,
      use: { ...profile, deviceScaleFactor: 1.5, reducedMotion: 'reduce' as const },
    })),
  ],
});
