import {mkdirSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {
  PHONE,
  addSafeAreas,
  launchOptions,
} from '../preview/server/phoneBrowser';
import {startPreview} from '../preview/server/startPreview.mts';

const FOLDER = 'docs/screenshots';
// A fixed day in midsummer, when week, month and year all have something to show.
const NOW = new Date('2026-06-20T18:00:00+02:00');
const SHOTS = [
  {name: 'overview', colorScheme: 'light', locale: 'en-GB', taps: []},
  {
    name: 'records',
    colorScheme: 'light',
    locale: 'en-GB',
    taps: ['Records'],
    scrollTo: 'Pace by distance',
  },
  {
    name: 'milestones',
    colorScheme: 'dark',
    locale: 'en-GB',
    taps: ['Next milestone'],
  },
  {
    name: 'run',
    colorScheme: 'dark',
    locale: 'de-DE',
    taps: ['Rekorde', 'Schnellster Lauf'],
  },
] as const;

mkdirSync(FOLDER, {recursive: true});
const server = await startPreview(null, 0);
const browser = await chromium.launch(launchOptions());
for (const shot of SHOTS) {
  const {name, colorScheme, locale, taps} = shot;
  const page = await browser.newPage({
    ...PHONE,
    colorScheme,
    locale,
    deviceScaleFactor: 1.5,
  });
  await addSafeAreas(page);
  await page.clock.setSystemTime(NOW);
  await page.goto(server.url);
  for (const label of taps) {
    await page.getByLabel(label, {exact: true}).first().click();
  }
  await page.waitForTimeout(1500);
  if ('scrollTo' in shot) {
    await page
      .getByRole('heading', {name: shot.scrollTo})
      .evaluate(heading => heading.parentElement!.scrollIntoView());
  }
  await page.screenshot({path: `${FOLDER}/${name}.png`});
}
await browser.close();
await server.close();
