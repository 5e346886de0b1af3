import {aRun, at} from '../testing/builders';
import {expect, test} from './phone';

const runs = [
  aRun('2025-06-01T09:00', 6, 36),
  aRun('2026-12-07T07:00', 7, 42),
  aRun('2026-12-08T07:00', 6, 30, {indoor: true}),
  aRun('2026-12-29T07:00', 8, 44),
  aRun('2027-01-04T07:00', 12, 60, {energyKcal: 700}),
  aRun('2027-01-04T07:01', 12.1, 60, {sourceName: 'Second app'}),
  aRun('2027-01-05T07:00', 5, 3),
  aRun('2027-01-06T07:00', 10, 60),
  aRun('2027-01-06T07:30', 10, 60),
];

test('the week and the month are in view without scrolling, above the tab bar', async ({
  phone,
  page,
}) => {
  for (const title of ['This month', 'Dieser Monat']) {
    await phone.open();
    if (title === 'Dieser Monat') {
      await phone.tab('Settings');
      await phone.choose('Deutsch');
      await phone.tab('Übersicht');
    }
    const month = await phone.tile(title).boundingBox();
    expect(month.y + month.height).toBeLessThan(
      (await page.getByRole('tablist').boundingBox()).y,
    );
  }
});

test('the week shows its days, its comparison, and where its calories come from', async ({
  phone,
}) => {
  await phone.open({runs});
  await expect(phone.tile('Mon')).toContainText('12.0');
  await expect(phone.tile('Wed')).toContainText('20.0');
  for (const text of [
    '37.00 km',
    '29.00 km more',
    '3 more',
    '8 s slower',
    'Calories from 1 of 4 runs',
  ]) {
    await expect(phone.tile('This week')).toContainText(text);
  }
  await expect(phone.tile('This month')).toContainText('On course for 53 km');
  await expect(phone.tile('Next milestone')).toContainText(
    'First run over 15 km',
  );
});

test('a rolling tile opens exactly its range, with its totals and runs', async ({
  phone,
}) => {
  await phone.open({runs});
  await phone.tap('Last 30 days');
  await expect(phone.text('8 Dec 2026 – 6 Jan 2027')).toBeVisible();
  await expect(phone.tile('Totals')).toContainText('51.00 km');
  await expect(phone.button('Tue, 8 Dec 2026')).toBeVisible();
  await expect(phone.button('Mon, 7 Dec 2026')).toHaveCount(0);
  await expect(phone.text('8 – 31 Dec 2026')).toBeVisible();

  await phone.choose('Month');
  await expect(phone.button('Later')).toBeDisabled();
  await phone.tap('Earlier');
  await expect(phone.tile('Totals')).toContainText('21.00 km');
  await phone.tap('Mon, 7 Dec 2026');
  await expect(phone.tile('Mon, 7 Dec 2026')).toContainText('42:00');
});

test('pace by distance filters, compares, and opens its runs', async ({
  phone,
}) => {
  await phone.open({runs});
  await phone.tab('Records');
  await expect(phone.tile('5–7.5 km')).toContainText(/3.runs5:41 \/km/);
  await expect(phone.tile('Under 5 km')).toContainText('—');
  await phone.choose('Last 365 days');
  await expect(phone.tile('5–7.5 km')).toContainText('28 s faster');
  await phone.choose('Indoor');
  await expect(phone.tile('5–7.5 km')).toContainText('5:00 /km');

  await phone.chart('Pace against distance').tap();
  await expect(phone.button('Tue, 8 Dec 2026')).toContainText('6.00 km');
  await phone.tap('5–7.5 km');
  await expect(phone.screen()).toContainText('Last 365 days · Indoor · 1 run');
  await phone.tap('Back');
  await phone.tap('Best, 5–7.5 km');
  await expect(phone.tile('Tue, 8 Dec 2026')).toContainText('30:00');
});

test('milestones show the streak, what is next, and open the run that lists them', async ({
  phone,
}) => {
  await phone.open({runs});
  await phone.tap('Next milestone');
  await expect(phone.tile('Current streak')).toContainText('2 weeks');
  await expect(phone.tile('50 km in a week')).toContainText(
    '13.00 km to go this week',
  );
  await phone.tap('First run over 5 km');
  await expect(phone.tile('Sun, 1 Jun 2025')).toBeVisible();
  await expect(phone.tile('First run')).toBeVisible();
});

test('the count is explained, and a left-out run stays out until it is taken back', async ({
  phone,
  page,
}) => {
  await phone.open({runs});
  await phone.tap('How your runs are counted');
  await expect(
    phone.text('9 workouts in Health, 1 copy, 8 runs'),
  ).toBeVisible();
  await phone.choose('Overlapping (2)');
  await expect(phone.button('Wed, 6 Jan 2027')).toHaveCount(2);
  await phone.choose('Without a pace (1)');
  await expect(phone.button('Tue, 5 Jan 2027')).toBeVisible();
  await phone.choose('Copies (1)');
  await expect(phone.button('Mon, 4 Jan 2027')).toContainText(
    'Same time as the run from Watch',
  );

  await phone.tap('Mon, 4 Jan 2027');
  await phone.tap('Leave this run out');
  await expect(phone.text('Left-out run')).toBeVisible();
  await phone.tap('Back');
  await expect(
    phone.text('9 workouts in Health, 1 copy, 1 left out, 7 runs'),
  ).toBeVisible();
  await expect.poll(async () => (await phone.stored()).leftOut.length).toBe(2);

  await page.reload();
  await expect(phone.tile('This week')).toContainText('25.00 km');
  await phone.tap('How your runs are counted');
  await phone.choose('Left out (1)');
  await phone.tap('Mon, 4 Jan 2027');
  await phone.tap('Take it back');
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.tile('This week')).toContainText('37.00 km');
});

test('the week rolls over at midnight with the app open', async ({phone}) => {
  await phone.open({runs, now: at('2027-01-10T23:59:54')});
  await expect(phone.tile('This week')).toContainText('37.00 km');
  await expect(phone.tile('This week')).toContainText('11 – 17 Jan 2027');
});

test('damaged storage is reported', async ({phone}) => {
  await phone.open({runs, saved: '{"goals": {"dist'});
  await expect(phone.screen()).toContainText('The original is kept aside');
  await phone.tap('OK');
  await expect(phone.screen()).not.toContainText('kept aside');
});
