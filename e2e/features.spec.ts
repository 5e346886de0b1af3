import {readFileSync} from 'node:fs';
import {demoRoute} from '../preview/demo/demoHistory';
import {MINUTE, aRun, at, straightRoute} from '../testing/builders';
import {expect, test} from './phone';

const routed = aRun('2027-01-06T07:00', 10, 50, {
  hasRoute: true,
  tempC: 4,
  humidityPct: 64,
});
const history = {
  runs: [
    aRun('2026-01-02T09:00', 7),
    aRun('2026-12-29T07:00', 8),
    aRun('2027-01-04T07:00', 6),
    routed,
  ],
  routes: {[routed.id]: straightRoute(routed)},
};

test.describe('charts', () => {
  test('a tap and a drag move the marker', async ({phone}) => {
    await phone.open(history);
    await phone.tap('This week');
    const chart = phone.chart('Distance per day');
    await chart.tap({position: {x: 45, y: 80}});
    await expect(chart).toHaveAttribute(
      'aria-valuetext',
      'Mon, 4 Jan 2027, 6.00 kilometres',
    );
    await phone.swipe(chart, [0.1, 0.4]);
    await expect(chart).toHaveAttribute(
      'aria-valuetext',
      'Wed, 6 Jan 2027, 10.00 kilometres',
    );
  });

  test('a pinch and the buttons zoom the time range', async ({phone}) => {
    await phone.open(history);
    await phone.tap('This week');
    await expect(phone.button('Zoom in')).toBeDisabled();
    await phone.tap('Zoom out');
    await expect(phone.text('28 Dec 2026 – 10 Jan 2027')).toBeVisible();
    await expect(phone.tile('Totals')).toContainText('24.00 km');
    await phone.tap('Zoom in');
    await expect(phone.button('Zoom in')).toBeDisabled();

    await phone.swipe(
      phone.chart('Distance per day'),
      [0.05, 0.46],
      [0.95, 0.54],
    );
    await expect(phone.tile('Totals')).toContainText('24.00 km');
    await phone.swipe(phone.chart(/^Distance per/), [0.48, 0.02], [0.52, 0.98]);
    await expect(phone.tile('Totals')).not.toContainText('24.00 km');
  });

  test('years are compared by date, beside the lifetime total', async ({
    phone,
  }) => {
    await phone.open(history);
    await phone.tap('This year');
    await phone.choose('Compare');
    await expect(phone.tile('By 6 Jan')).toContainText(
      /2027:.16.00.km\s2026:.7.00.km/,
    );
    await expect(phone.tile('All time')).toContainText('31.00 km');
  });
});

test('the list of 3,000 runs holds only those near the screen, newest first', async ({
  phone,
  page,
}) => {
  await phone.open({options: 'runs=3000'});
  await phone.tab('Runs');
  const rows = phone.screen().getByRole('button');
  await expect(rows.first()).toContainText('6 Jan 2027');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(phone.text('August 2026')).toBeAttached({timeout: 300});
  }).toPass();
  expect(await rows.count()).toBeLessThan(120);
});

test('a run shows its splits, weather and source', async ({phone}) => {
  await phone.open(history);
  await phone.tap('Last run');
  await expect(phone.tile('Kilometre 10')).toContainText('5:00');
  await expect(phone.tile('Humidity')).toContainText('64 %');
  await expect(phone.tile('Temperature')).toContainText('4 °C');
  await expect(phone.tile('Recorded by')).toContainText('Watch');
});

test('a run of 100,000 points opens, thinned for drawing', async ({
  phone,
  page,
}) => {
  const {run, route} = demoRoute(100_000);
  await phone.open({runs: [run], routes: {[run.id]: route}});
  await phone.tap('Last run');
  const lines = page
    .getByRole('img', {name: 'Route, coloured by pace'})
    .locator('path');
  await expect(phone.button('Show more splits')).toBeVisible();
  const corners = await lines.evaluateAll(
    paths => paths.flatMap(path => path.getAttribute('d').split('L')).length,
  );
  expect(corners).toBeGreaterThan(500);
  expect(corners).toBeLessThan(1200);
});

test('records open their run or period', async ({phone}) => {
  await phone.open(history);
  await phone.tab('Records');
  await phone.tap('Best week');
  await expect(phone.tile('Totals')).toContainText('16.00 km');
  await phone.tap('Back');
  await phone.tap('10 km');
  await expect(phone.tile('Wed, 6 Jan 2027')).toContainText('50:00');
});

test.describe('goals', () => {
  async function addRace(phone, name) {
    await phone.open(history);
    await phone.tab('Goals');
    await phone.tap('Add race goal');
    await phone.fill({
      'Race name': name,
      'Distance (km)': ' 21.0975 ',
      Hours: '2',
    });
    await phone.tap('Save');
  }

  test('a name with markup and emoji stays text, on Overview and after a restart', async ({
    phone,
    page,
  }) => {
    const name = '<img src=x> {{count}} $t(run.title) 🌸';
    await addRace(phone, name);
    await expect(phone.tile(name)).toContainText('Today');
    await expect
      .poll(async () => (await phone.stored()).goals.races.length)
      .toBe(1);
    await page.reload();
    await expect(phone.tile(name)).toContainText('Half marathon in 2:00:00');
  });

  test('a name of 10,000 characters is refused by a stated limit, and stays in the form', async ({
    phone,
    page,
  }) => {
    await addRace(phone, 'a'.repeat(10_000));
    await expect(
      phone.text('The name can have at most 60 characters'),
    ).toBeVisible();
    await phone.tap('Back');
    await phone.tap('Keep editing');
    expect(await page.getByLabel('Race name').inputValue()).toHaveLength(
      10_000,
    );
  });

  test('a swipe offers edit and delete', async ({phone, page}) => {
    await addRace(phone, 'City run');
    await phone.swipe(phone.tile('City run'), [0.9, 0.2]);
    await phone.tap('Edit');
    await phone.fill({'Race name': 'Park run'});
    await phone.tap('Save');
    await expect(phone.button('Edit')).toHaveCount(0);
    await phone.swipe(phone.tile('Park run'), [0.9, 0.2]);
    await phone.tap('Delete');
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(phone.text('No goals yet')).toBeVisible();
  });

  test('a swipe with the mouse does not end as a tap', async ({
    phone,
    page,
  }) => {
    await addRace(phone, 'City run');
    const {y} = await phone.tile('City run').boundingBox();
    await page.mouse.move(330, y + 40);
    await page.mouse.down();
    await page.mouse.move(120, y + 40, {steps: 10});
    await page.mouse.up();
    await expect(phone.button('Edit')).toBeVisible();
    await expect(phone.button('Save')).toHaveCount(0);
  });

  test('a goal can be deleted without swiping', async ({phone, page}) => {
    await addRace(phone, 'City run');
    await phone.tap('City run');
    await phone.tap('Delete');
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(phone.text('No goals yet')).toBeVisible();
  });

  test('auto-goals appear by themselves, and stay dismissed', async ({
    phone,
    page,
  }) => {
    await phone.open(history);
    await phone.tab('Goals');
    await expect(phone.tile('5 km in 24:45')).toBeVisible();
    await phone.tap('Dismiss 500 km in total');
    await expect
      .poll(async () => (await phone.stored()).goals.dismissed)
      .toEqual(['totalKm:500']);
    await page.reload();
    await phone.tab('Goals');
    await expect(phone.tile('A run of 15 km')).toBeVisible();
    await expect(phone.tile('500 km in total')).toHaveCount(0);
  });
});

test('the weight card has its arrow, and opens the lines', async ({phone}) => {
  const weighed = (daysAgo, value) => ({
    id: String(daysAgo),
    kind: 'weight',
    t: at('2027-01-06T08:00') - daysAgo * 1440 * MINUTE,
    value,
  });
  await phone.open({
    ...history,
    bodySamples: [weighed(8, 70.1), weighed(1, 70.5)],
  });
  await expect(phone.tile('Weight')).toContainText('Rising');
  await phone.tap('Weight');
  await expect(phone.chart('Weight')).toHaveAttribute(
    'aria-valuetext',
    'From 70.1 kilograms to 70.5 kilograms',
  );
  await expect(phone.text('Nothing in Health yet')).toBeVisible();
});

test('without samples the weight screen says so', async ({phone}) => {
  await phone.open(history);
  await phone.tap('Weight');
  await expect(phone.text('No weight or body fat in Health yet')).toBeVisible();
});

for (const [taps, fileName] of [
  [['This week', 'Share as an image'], 'runs-2027-01-04.png'],
  [['Last run', 'Share'], 'run-2027-01-06.png'],
]) {
  test(`${fileName} is previewed and downloaded`, async ({phone, page}) => {
    await phone.open(history);
    await phone.tap(taps[0]);
    await phone.tap(taps[1]);
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      phone.tap('Share image'),
    ]);
    const png = readFileSync(await file.path());
    expect([
      file.suggestedFilename(),
      png.toString('latin1', 1, 4),
      png.readUInt32BE(16),
    ]).toEqual([fileName, 'PNG', 1002]);
    expect(png.length).toBeGreaterThan(20_000);
  });
}

test('settings refuse a maximum out of range, and explain denied reminders', async ({
  phone,
  page,
}) => {
  await phone.open(history);
  await phone.tab('Settings');
  await phone.fill({'Maximum heart rate': '231'});
  await page.keyboard.press('Enter');
  await expect(phone.text('Enter a value from 120 to 230')).toBeVisible();
  await page.evaluate(() => (preview.reminders.permitted = false));
  const reminders = page.getByRole('switch', {name: 'Reminders'});
  await reminders.click();
  await expect(phone.screen()).toContainText('notifications are not allowed');
  await expect(reminders).not.toBeChecked();
  expect((await phone.stored()).settings).toMatchObject({
    maxHrOverride: null,
    remindersOn: false,
  });
});
