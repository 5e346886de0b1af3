import {existsSync} from 'node:fs';
import path from 'node:path';
import type {CDPSession, Locator, Page} from '@playwright/test';

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found =
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap(name => folders.map(folder => path.join(folder, name)))
      .find(file => existsSync(file));
  if (!found) {
    throw new Error(
      'No Chromium on PATH. Install it, or set CHROMIUM to its executable.',
    );
  }
  return found;
}

/** Playwright's settings for the installed Chromium. */
export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-background-networking'],
});

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};

/** Gives the page an iPhone's status bar and home bar to stay clear of. */
export async function addSafeAreas(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 47, bottom: 34},
  });
  return devtools;
}

const SWIPE_STEPS = 12;

/** Moves fingers sideways over an element; each is [from, to] as shares of its width. */
export async function swipe(
  devtools: CDPSession,
  element: Locator,
  ...fingers: [number, number][]
) {
  await element.scrollIntoViewIfNeeded();
  const {x, y, width, height} = (await element.boundingBox())!;
  for (let step = 0; step <= SWIPE_STEPS; step++) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: x + width * (from + ((to - from) * step) / SWIPE_STEPS),
        y: y + height / 2,
      })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
