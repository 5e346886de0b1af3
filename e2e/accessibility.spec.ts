import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './phone';
import {tour} from './tour';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen, in ${colorScheme}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    await tour(phone, {}, async screen => {
      const {violations} = await new AxeBuilder({page}).analyze();
      const found = violations.map(
        ({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`,
      );
      expect.soft(found, screen).toEqual([]);
    });
  });
}

/** Runs in the page: text that leaves the screen or its box, words broken in two, and small targets. */
function layoutFaults() {
  const faults = [];
  const isShown = element =>
    !element.closest('[aria-hidden="true"]:has([role="main"]), [inert]') &&
    element.checkVisibility();
  const texts = document.createTreeWalker(
    document.getElementById('root'),
    NodeFilter.SHOW_TEXT,
  );
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const box = node.parentElement.closest('div, h1, svg');
    for (const word of isShown(box)
      ? node.data.matchAll(/[\p{L}\d]+([.,:]\d+)*/gu)
      : []) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const {left, right, bottom} = range.getBoundingClientRect();
      const room = box.getBoundingClientRect();
      const lines = new Set(
        [...range.getClientRects()].map(rect => Math.round(rect.top)),
      ).size;
      if (
        lines > 1 ||
        left < Math.max(0, room.left) - 1 ||
        right > Math.min(innerWidth, room.right) + 1 ||
        bottom > room.bottom + 3
      ) {
        faults.push(`clipped or broken: "${word[0]}" in "${node.data}"`);
      }
    }
  }
  for (const target of document.querySelectorAll(
    'button, input:not([role="switch"]), [role="radio"], [role="tab"], [role="slider"]',
  )) {
    const {width, height} = target.getBoundingClientRect();
    if (isShown(target) && Math.min(width, height) < 43.5) {
      faults.push(`small target: ${target.ariaLabel ?? target.textContent}`);
    }
  }
  return [...new Set(faults)];
}

for (const [language, width, textScale] of [
  ['en', 320, 2],
  ['de', 320, 2],
  ['de', 320, 1],
  ['de', 390, 1.3],
]) {
  test(`nothing is clipped and targets are 44 pt: ${language}, ${width} pt, ${textScale * 100}% text`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({width, height: 700});
    await tour(
      phone,
      {language, options: `textScale=${textScale}`},
      async screen => {
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      },
    );
  });
}

test('under large text, columns become a stack', async ({phone}) => {
  await phone.open({options: 'textScale=2'});
  const boxOf = label =>
    phone.tile('This week').getByText(label, {exact: true}).boundingBox();
  const [runs, pace] = [await boxOf('Runs'), await boxOf('Pace')];
  expect(pace.x).toBe(runs.x);
  expect(pace.y).toBeGreaterThan(runs.y);
});

for (const [reducedMotion, springs] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion "${reducedMotion}" the tab ${springs ? 'springs' : 'does not move'}`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await phone.open({runs: []});
    const icon = page.getByRole('tab', {name: 'Settings'}).locator('> div');
    await icon.evaluate(element => {
      window.sizes = new Set();
      new MutationObserver(() =>
        window.sizes.add(element.style.transform),
      ).observe(element, {attributes: true});
    });
    await phone.tab('Settings');
    await expect(icon).toHaveAttribute('style', /scale\(1\.08\)/);
    expect(await page.evaluate(() => window.sizes.size > 2)).toBe(springs);
  });
}

test('the Tab key reaches only the screen in front', async ({phone, page}) => {
  await phone.open();
  await phone.tab('Settings');
  await phone.tab('Overview');
  await phone.tap('Weight');
  await expect(phone.chart('Body fat')).toBeVisible();
  const reached = [];
  for (let press = 0; press < 30; press++) {
    await page.keyboard.press('Tab');
    reached.push(
      await page.evaluate(() => {
        const focused = document.activeElement;
        return focused.closest('[aria-hidden="true"]')
          ? 'hidden'
          : focused.ariaLabel;
      }),
    );
  }
  expect(reached).toContain('Back');
  expect(reached).not.toContain('hidden');
});
