import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import type { Language } from '@/domain/records';

import { createStorageDump, type DumpContents } from '../../dev/storageDump';
import { listControlFaults } from './controlAudit';
import { applyFontScale, replaceFontScale } from './fontScale';

export { expect };

export const TODAY = '2027-01-10';
const PREVIEW_DIRECTORY = path.resolve('dist/preview');

export interface ProfileOptions {
  language: Language;
  fontScale: number;
}

interface OpenOptions {
  /** Omit it for a fresh install. */
  contents?: DumpContents;
  /** The local time on `TODAY`, as `HH:MM`. */
  time?: string;
}

interface Fixtures {
  openApp(url: string, options?: OpenOptions): Promise<void>;
  /** Audits the controls and saves the viewport; with `isFullHeight`, a viewport as tall as the scrolling content. */
  saveScreenshot(name: string, options?: { isFullHeight?: boolean }): Promise<void>;
}

/** Stops the page's clock, so that only `page.clock.runFor` moves it. */
export async function freezeClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
}

function measureOverflow(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

export const test = base.extend<ProfileOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  locale: ({ language }, provide) => provide(language === 'zh' ? 'zh-CN' : 'en-US'),

  // The preview is served from disk, and any other request or page error fails the test.
  async page({ page, baseURL, fontScale }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await page.route('**', (route) => {
      const url = new URL(route.request().url());
      if (url.origin !== baseURL) {
        faults.push(`request to ${url.href}`);
        return route.abort();
      }
      const filePath = path.join(PREVIEW_DIRECTORY, decodeURIComponent(url.pathname));
      const isFile = path.extname(filePath) !== '' && existsSync(filePath);
      if (fontScale !== 1 && filePath.endsWith('.js')) {
        const body = replaceFontScale(readFileSync(filePath, 'utf8'), fontScale);
        return route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
      }
      return route.fulfill({
        path: isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html'),
      });
    });
    await provide(page);
    expect(faults).toEqual([]);
  },

  async openApp({ page, language }, provide) {
    await provide(async (url, { contents, time = '09:00' } = {}) => {
      await page.clock.install({ time: `${TODAY}T${time}:00+08:00` });
      if (contents) {
        const dump = createStorageDump({
          ...contents,
          settings: { language, ...contents.settings },
        });
        await page.addInitScript(
          (entries) => {
            if (sessionStorage.getItem('isSeeded')) return;
            sessionStorage.setItem('isSeeded', 'true');
            entries.forEach(([key, value]) => localStorage.setItem(key, value));
          },
          [...dump],
        );
      }
      await page.goto(url);
      await page.getByRole('button').first().waitFor();
    });
  },

  async saveScreenshot({ page, viewport, fontScale }, provide, { project }) {
    const outputDirectory = path.join('dist/screenshots', project.name.replace('screenshots-', ''));
    await provide(async (name, { isFullHeight } = {}) => {
      if (fontScale !== 1) await page.evaluate(applyFontScale, fontScale);
      const overflow = isFullHeight ? await page.evaluate(measureOverflow) : 0;
      if (overflow > 0)
        await page.setViewportSize({ ...viewport!, height: viewport!.height + overflow });
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
      expect.soft(await page.evaluate(listControlFaults), name).toEqual([]);
      if (overflow > 0) await page.setViewportSize(viewport!);
    });
  },
});
