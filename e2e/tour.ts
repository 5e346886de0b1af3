import {de} from '../src/i18n/de';
import {en} from '../src/i18n/en';
import version1 from '../src/store/fixtures/version1.json';
import {expect} from './phone';

/** Visits every screen with the demo history, and calls `look` on each. */
export async function tour(phone, {language = 'en', options = ''}, look) {
  const {
    charts,
    common,
    count,
    goals,
    health,
    milestones,
    overview,
    pace,
    records,
    run,
    share,
    body,
  } = {en, de}[language];
  const saved = {...version1, settings: {...version1.settings, language}};
  async function stop(name, landmark) {
    await expect(phone.text(landmark).first()).toBeVisible();
    await look(name);
  }
  async function visit(button, name, landmark, within = async () => {}) {
    await phone.tap(button);
    await stop(name, landmark);
    await within();
    await phone.tap(common.back);
  }

  await phone.open({saved, options: `store=refused&${options}`});
  await stop('welcome', health.welcome.lead);
  await phone.tap(health.welcome.start);
  await stop('nothing readable', health.help.heading);
  await phone.tap(health.help.continue);
  await stop('empty overview', health.empty.title);
  await phone.open({saved, options: `store=failing&${options}`});
  await stop('failed overview', health.failed.title);

  await phone.open({saved, options});
  await stop('overview', overview.countLink);
  await visit(overview.this.month, 'charts', share.period, async () => {
    await visit(share.period, 'period image', share.image);
    await phone.choose(charts.views.compare);
    await stop('year comparison', charts.compareTitle);
  });
  await visit(milestones.nextMilestone, 'milestones', milestones.nextUp);
  await visit(body.kinds.weight, 'body', body.kinds.bodyFat);
  await visit(overview.countLink, 'count', count.lead);

  await phone.tab(common.tabs.Runs);
  await stop('runs', /2026$/);
  await phone.tab(common.tabs.Records);
  await phone.choose(pace.ranges.last365);
  await stop('records', records.mostRunsTitle);
  await visit(/^10–15/, 'band', pace.fastestNote);
  await visit(records.longest, 'run', run.zones, () =>
    visit(common.share, 'run image', share.routeNote),
  );

  await phone.tab(common.tabs.Goals);
  await stop('goals', goals.auto.title);
  await visit(goals.addDistance, 'distance form', goals.form.endDate);
  await visit(goals.addRace, 'race form', goals.form.time, async () => {
    await phone.tap(goals.form.save);
    await stop('race form with errors', goals.errors.timeTooShort);
  });
  await phone.tab(common.tabs.Settings);
  await stop('settings', health.disclaimer);
  await visit(health.help.title, 'access help', health.help.stepsTitle);
}
