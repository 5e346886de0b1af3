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

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(one|other)$/, '')]
      : keysOf(value, `${prefix}${key}.`),
  );

test.each([
  ['English', en],
  ['German', de],
])('every %s text reads as i18next writes it, each time', (_, texts) => {
  const {plain, quick} = translators(texts);
  const names = JSON.stringify(texts).match(/(?<={{)\w+/g);
  for (const key of keysOf(texts)) {
    [1, 0, 2, 1].forEach((count, turn) => {
      const values = Object.fromEntries(names.map(name => [name, name + turn]));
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
