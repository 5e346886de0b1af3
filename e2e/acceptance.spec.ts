import {MINUTE, aRun, at, straightRoute} from '../testing/builders';
import {expect, test} from './phone';
import {tour} from './tour';

const routed = aRun('2027-01-05T07:00', 10.2, 51, {hasRoute: true});
const oneRun = {runs: [routed], routes: {[routed.id]: straightRoute(routed)}};

test('acceptance 1: refusing shows the help, and "Check again" loads the data once allowed', async ({
  phone,
  page,
}) => {
  await phone.open({...oneRun, options: 'store=refused'});
  await phone.tap('Continue');
  await expect(
    phone.text('Go to Privacy & Security, then Health.'),
  ).toBeVisible();
  await phone.tap('Check again');
  await expect(phone.text('Still no runs to read.')).toBeVisible();
  await page.evaluate(() => (preview.health.conditions.refused = []));
  await phone.tap('Check again');
  await expect(phone.tile('This week')).toContainText('10.20 km');
});

test('acceptance 2: a store without runs shows the empty message and what to do', async ({
  phone,
}) => {
  await phone.open({options: 'store=empty'});
  await expect(phone.text('No runs in your health data yet')).toBeVisible();
  await expect(phone.screen()).toContainText('turn on sending workouts');
  await phone.tap('Check Health access');
  await expect(phone.button('Check again')).toBeVisible();
});

test('acceptance 3: one 10.2 km run gives 5 and 10 km bests, no half marathon, and its milestone', async ({
  phone,
}) => {
  await phone.open(oneRun);
  await phone.tab('Records');
  await expect(phone.tile('5 km')).toContainText('25:00');
  await expect(phone.tile('10 km')).toContainText('50:00');
  await expect(phone.tile('Half marathon')).toContainText('—');
  await expect(phone.tile('First run over 10 km')).toContainText('5 Jan 2027');
});

test('acceptance 4: 300 of 1,000 km at the halfway point is 200 km behind', async ({
  phone,
}) => {
  const runs = Array.from({length: 30}, (_, i) =>
    aRun(at('2027-02-01T07:00') + i * 2880 * MINUTE, 10),
  );
  // The clock runs on, so the page starts a moment before noon.
  await phone.open({runs, now: at('2027-07-02T11:59')});
  await phone.tab('Goals');
  await phone.tap('Add distance goal');
  await phone.fill({'Target (km)': '1000'});
  await phone.tap('Save');
  await expect(phone.tile('1,000 km in 2027')).toContainText(
    'Behind by 200.00 km',
  );
  await expect(phone.tile('1,000 km in 2027')).toContainText(
    '26.85 km a week needed',
  );
});

const TEN_IN_FIFTY = {
  'Race name': 'City run',
  'Distance (km)': '10',
  Minutes: '50',
};

test('acceptance 5: a race yesterday is refused, and nothing is saved', async ({
  phone,
}) => {
  await phone.open(oneRun);
  await phone.tab('Goals');
  await phone.tap('Add race goal');
  await phone.fill({...TEN_IN_FIFTY, 'Race date': '2027-01-05'});
  await phone.tap('Save');
  await expect(
    phone.text('The race date must be today or later'),
  ).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.text('No goals yet')).toBeVisible();
  expect((await phone.stored()).goals.races).toEqual([]);
});

test('acceptance 6: 10 km in 50:00 has a target pace of 5:00 /km', async ({
  phone,
}) => {
  await phone.open(oneRun);
  await phone.tab('Goals');
  await phone.tap('Add race goal');
  await phone.fill({...TEN_IN_FIFTY, 'Race date': '2027-01-16'});
  await phone.tap('Save');
  await expect(phone.tile('City run')).toContainText('Target pace 5:00 /km');
  await expect(phone.tile('City run')).toContainText('10 days left');
});

test('acceptance 7: a run without a route says so, and has no map or splits', async ({
  phone,
  page,
}) => {
  await phone.open({...oneRun, runs: [routed, aRun('2027-01-06T07:00', 5)]});
  const map = page.getByRole('img', {name: 'Route, coloured by pace'});
  await phone.tap('Tue');
  await expect(map).toBeVisible();
  await expect(phone.text('Splits')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Last run');
  await expect(
    phone.text('The recording app did not save a route'),
  ).toBeVisible();
  await expect(map.or(phone.text('Splits'))).toHaveCount(0);
});

test('acceptance 8: with a maximum of 200, zone 3 spans 140–160 bpm', async ({
  phone,
}) => {
  await phone.open({
    ...oneRun,
    heartRate: [{runId: routed.id, t: routed.start, end: routed.end, bpm: 140}],
  });
  await phone.tab('Settings');
  await phone.fill({'Maximum heart rate': '200'});
  await phone.tab('Overview');
  await phone.tap('Last run');
  await expect(phone.tile('Zone 3')).toContainText('140–160 bpm');
  await expect(phone.tile('Zone 3')).toContainText('51:00');
});

test('acceptance 9: with three reminders sent this week, the next usual time brings none', async ({
  phone,
  page,
}) => {
  const runs = Array.from({length: 56}, (_, i) =>
    aRun(at('2027-01-03T07:00') - i * 1440 * MINUTE, 5),
  );
  await phone.open({runs, now: at('2027-01-04T05:00')});
  await phone.tab('Settings');
  await page.getByRole('switch', {name: 'Reminders'}).click();
  const times = list =>
    page.evaluate(
      name => preview.reminders[name]().map(reminder => reminder.at),
      list,
    );
  await expect
    .poll(async () => (await times('pending')).length)
    .toBeGreaterThan(3);

  const third = (await times('pending'))[2];
  await page.clock.setSystemTime(third + MINUTE);
  await phone.tab('Overview');
  await phone.tap('Read again');
  await expect(phone.tile('Read again')).toContainText('07:01');
  const sent = await times('delivered');
  expect(sent).toHaveLength(3);
  // The first of the three leaves the rolling week only after this.
  await page.clock.setSystemTime(sent[0] + 7 * 1440 * MINUTE - MINUTE);
  expect(await times('delivered')).toEqual(sent);
});

test('acceptance 10 (on stand-ins): a run from another app reaches the screen and the snapshot', async ({
  phone,
  page,
}) => {
  await phone.open(oneRun);
  await expect(phone.tile('This week')).toContainText('10.20 km');
  await page.evaluate(
    run => preview.health.saveRun(run),
    aRun('2027-01-06T18:00', 5),
  );
  await expect(phone.tile('This week')).toContainText('15.20 km');
  await expect
    .poll(() =>
      page.evaluate(() => preview.snapshots.pushed.at(-1).entries[0].weekKm),
    )
    .toBe(15.2);
});

test('acceptance 11: in German, Charts has German labels and a decimal comma', async ({
  phone,
}) => {
  await phone.open(oneRun);
  await phone.tab('Settings');
  await phone.choose('Deutsch');
  await phone.tab('Übersicht');
  await phone.tap('Diese Woche');
  for (const text of [
    'Diagramme',
    'Woche',
    'Monat',
    'Jahr',
    'Distanz pro Tag',
    'Mi',
    '4. – 10. Jan. 2027',
    '10,20 km',
  ]) {
    await expect(phone.text(text).first()).toBeVisible();
  }
});

test('acceptance 12 (on stand-ins): no screen makes a request', async ({
  phone,
  page,
  context,
}) => {
  const requests = new Set();
  context.on('request', request =>
    requests.add(
      request.url().replace(process.env.PREVIEW_URL, '/').replace(/\?.*/, ''),
    ),
  );
  page.on('websocket', socket => requests.add(socket.url()));
  let screens = 0;
  await tour(phone, {}, () => screens++);
  expect(screens).toBeGreaterThan(20);
  // What is left is the preview loading itself: its page, script, styles, fonts and store.
  expect(
    [...requests].filter(url => !/^\/assets\/[\w-]+\.(js|css|ttf)$/.test(url)),
  ).toEqual(['/', '/export/contents']);
});
