import {test as base, expect} from '@playwright/test';
import {addSafeAreas, swipe} from '../preview/server/phoneBrowser';
import {at} from '../testing/builders';

export {expect};

function phoneOn(page, devtools) {
  const shown = locator => locator.filter({visible: true});
  // A hidden tab is still laid out, so "shown" goes by the accessibility tree.
  const screen = () => page.getByRole('main').last();
  const named = (role, name) => page.getByRole(role, {name, exact: true});

  return {
    /** Starts the app. Without `runs` it shows the demo history, or what `url` serves. */
    async open({
      now = at('2027-01-06T20:00'),
      options = '',
      url = process.env.PREVIEW_URL,
      saved,
      runs,
      routes = {},
      heartRate = [],
      bodySamples = [],
    } = {}) {
      await page.clock.setSystemTime(now);
      if (runs) {
        await page.route('**/export/*', route => {
          const {pathname, searchParams} = new URL(route.request().url());
          const answers = {
            '/export/contents': {runs, bodySamples, birthDate: null},
            '/export/route': routes[searchParams.get('run')] ?? [],
            '/export/heartRate': heartRate,
          };
          return route.fulfill({json: answers[pathname]});
        });
      }
      if (saved) {
        await page.addInitScript(
          text =>
            localStorage.getItem('saved') ??
            localStorage.setItem('saved', text),
          typeof saved === 'string' ? saved : JSON.stringify(saved),
        );
      }
      await page.goto(`${url}?${options}`);
      await expect(screen()).toBeVisible();
    },
    screen,
    text: text => shown(screen().getByText(text, {exact: true})),
    button: name => named('button', name),
    /** A tile, whether or not it leads anywhere. */
    tile: name => named('button', name).or(named('group', name)).first(),
    chart: name => named('slider', name),
    tap: name => named('button', name).first().click(),
    choose: name => named('radio', name).first().click(),
    tab: name => named('tab', name).click(),
    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) {
        await screen().getByLabel(label, {exact: true}).fill(value);
      }
    },
    stored: () =>
      page.evaluate(() => JSON.parse(localStorage.getItem('saved'))),
    swipe: (element, ...fingers) => swipe(devtools, element, ...fingers),
  };
}

/** Every test also fails on an error in the page. */
export const test = base.extend({
  async phone({page}, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await provide(phoneOn(page, await addSafeAreas(page)));
    expect(errors).toEqual([]);
  },
});
