import {createInstance} from 'i18next';
import {de} from './de';
import {en} from './en';
import {remembering} from './translator';

function translators(texts) {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: {en: {translation: texts}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return {plain: i18n.t, quick: remembering(i18n.t)};
}

const entriesOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(/_(one|other)$/, ''), value]]
      : entriesOf(value, `${prefix}${key}.`),
  );

test.each([
  ['English', en],
  ['German', de],
])('every %s text reads as i18next writes it, each time', (_, texts) => {
  const {plain, quick} = translators(texts);
  for (const [key, pattern] of entriesOf(texts)) {
    [1, 0, 2, 1].forEach((count, turn) => {
      const values = Object.fromEntries(
        [...pattern.matchAll(/{{(\w+)}}/g)].map(([, name]) => [
          name,
          name + turn,
        ]),
      );
      expect(quick(key, {...values, count})).toBe(
        plain(key, {...values, count}),
      );
    });
  }
});

test('a value stays text, whatever it holds', () => {
  const {quick} = translators({pair: '{{first}} and {{second}}'});
  const first = '<b>$& $t(pair) {{second}}</b>';
  expect(quick('pair', {first, second: 2})).toBe(`${first} and 2`);
});
