import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, readdirSync} from 'node:fs';
import {get} from 'node:http';
import path from 'node:path';
import {zoneNamed} from '../src/lib/clock/zone';
import {at} from '../testing/builders';
import {expect, test} from './phone';

// EXPORTS names a folder of NAME.zip files, each with its NAME.expected.json.
const folder = process.env.EXPORTS;
const names = folder
  ? readdirSync(folder).filter(file => file.endsWith('.zip'))
  : [];

const clock = seconds =>
  new Date(Math.round(seconds) * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^0(0:0?)?/, '');
const km = metres =>
  `${(Math.floor(Math.round(metres) / 10) / 100).toLocaleString('en', {minimumFractionDigits: 2})} km`;
const TILES = {
  week: 'This week',
  month: 'This month',
  year: 'This year',
  last7: 'Last 7 days',
  last30: 'Last 30 days',
  last365: 'Last 365 days',
  all: 'All time',
};
const BANDS = [
  'Under 5 km',
  '5–7.5 km',
  '7.5–10 km',
  '10–15 km',
  '15–21.1 km',
  '21.1–30 km',
  '30–42.2 km',
  '42.2 km and more',
];

for (const name of names) {
  const file = path.resolve(folder, name);
  const {now, timeZone, report} = JSON.parse(
    readFileSync(file.replace(/zip$/, 'expected.json'), 'utf8'),
  );

  test.describe(name, () => {
    test.use({timezoneId: timeZone});
    let server;
    test.afterEach(() => server.kill('SIGINT'));

    test('the screens show the expected figures', async ({phone}) => {
      server = spawn(process.execPath, [
        '--import',
        'tsx',
        'preview/serve.mts',
        file,
        '--port',
        '0',
      ]);
      const url = String((await once(server.stdout, 'data'))[0]).trim();
      await phone.open({url, now: at(now, zoneNamed(timeZone))});
      if (report.workouts === 0) {
        await expect(
          phone.text('No runs in your health data yet'),
        ).toBeVisible();
        return;
      }

      for (const [
        period,
        {distanceM, runs, paceSecPerKm, energyKcal},
      ] of Object.entries(report.totals)) {
        const tile = phone.tile(TILES[period]);
        await expect(tile).toContainText(km(distanceM));
        await expect(tile).toContainText(new RegExp(`Runs${runs}|${runs}.run`));
        const text = (await tile.textContent()).replaceAll(',', '');
        expect(
          /(\d\d?:\d\d)\s\/km/.exec(text.replace(/^.*Pace/, ''))?.[1] ?? null,
        ).toBe(paceSecPerKm && clock(paceSecPerKm));
        const kcal = Number(/(\d+)\skcal/.exec(text)?.[1] ?? 0);
        expect(Math.abs(kcal - (energyKcal ?? 0))).toBeLessThanOrEqual(1);
      }
      await phone.tab('Records');
      for (const [
        index,
        {runs, paceSecPerKm},
      ] of report.paceByDistance.entries()) {
        await expect(phone.tile(BANDS[index])).toContainText(
          runs > 0 ? new RegExp(`${runs}.runs?${clock(paceSecPerKm)}`) : '—',
        );
      }
      await phone.tap('Timeline and next up');
      const lastYear = report.milestones.at(-1).date.slice(0, 4);
      const inLastYear = report.milestones.filter(({date}) =>
        date.startsWith(lastYear),
      ).length;
      await expect(phone.screen()).toContainText(
        `${lastYear}${inLastYear} reached`,
      );
    });
  });
}

test("the preview does not answer a page under another host's name", async () => {
  const request = get(`${process.env.PREVIEW_URL}export/contents`, {
    headers: {host: 'other.example'},
  });
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(403);
});
