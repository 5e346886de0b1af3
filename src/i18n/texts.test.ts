import {findBestLanguageTag} from 'react-native-localize';
import {dayOfIso} from '../stats/calendar';
import {de} from './de';
import {en} from './en';
import {changeText, energyNote} from './phrases';
import {applyLanguage, currentTexts} from './texts';

function textsIn(language) {
  applyLanguage(language);
  return currentTexts();
}
const plain = text => text.replace(/\u00a0/g, ' ');
const days = (first, last) => ({first: dayOfIso(first), last: dayOfIso(last)});
const entriesOf = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : entriesOf(value, `${path}${key}.`),
  );

test('both languages have the same keys and placeholders', () => {
  const shapeOf = texts =>
    Object.fromEntries(
      entriesOf(texts).map(([key, text]) => [
        key,
        (text.match(/{{\w+}}/g) ?? []).sort(),
      ]),
    );
  expect(shapeOf(de)).toEqual(shapeOf(en));
});

test('figures are rounded last', () => {
  const {format} = textsIn('en');
  expect(
    [
      format.pace(299.6),
      format.km(9996),
      format.km(9999.6),
      format.km(1_234_560),
      format.kmToGo(26_841),
      format.pace(null),
      format.duration(3599.5),
      format.measure('celsius', -0.3),
    ].map(plain),
  ).toEqual([
    '5:00 /km',
    '9.99 km',
    '10.00 km',
    '1,234.56 km',
    '26.85 km',
    '—',
    '1:00:00',
    '0 °C',
  ]);
});

test('German has a decimal comma, and its own dates and plurals', () => {
  const {format, spoken} = textsIn('de');
  expect(
    [
      format.km(1_234_560),
      format.runs(1),
      format.runs(2),
      format.range(days('2026-12-28', '2027-01-03')),
      format.period(days('2027-03-01', '2027-03-31')),
      spoken.pace(301),
    ].map(plain),
  ).toEqual([
    '1.234,56 km',
    '1 Lauf',
    '2 Läufe',
    '28. Dez. 2026 – 3. Jan. 2027',
    'März 2027',
    '5 Minuten 1 Sekunde pro Kilometer',
  ]);
});

test('a lower pace is faster, and partial calories say so', () => {
  const texts = textsIn('en');
  expect(
    [
      changeText(texts, 'pace', -12),
      changeText(texts, 'pace', 75),
      changeText(texts, 'distance', 2000),
      changeText(texts, 'runs', -1),
    ].map(plain),
  ).toEqual(['12 s faster', '1:15 slower', '2.00 km more', '1 fewer']);
  expect(energyNote(texts, {runs: 3, runsWithEnergy: 2})).toBe(
    'Calories from 2 of 3 runs',
  );
  expect(energyNote(texts, {runs: 3, runsWithEnergy: 3})).toBeNull();
});

test('the system language is followed, with English for any other', () => {
  findBestLanguageTag
    .mockReturnValueOnce({languageTag: 'de'})
    .mockReturnValueOnce(undefined);
  expect([textsIn('system').language, textsIn('system').language]).toEqual([
    'de',
    'en',
  ]);
});
