import {parseNumber} from './typedNumber';

test.each([
  ['21,0975', 21.0975, 21.0975],
  ['21.0975', 21.0975, 21.0975],
  ['42.195', 42.195, 42.195],
  ['42,195', 42.195, 42_195],
  ['1.000', 1000, 1],
  ['1,000', 1, 1000],
  ['0,500', 0.5, 0.5],
  ['1.000,5', 1000.5, null],
  ['1,000.5', null, 1000.5],
  ['1.000.000', 1e6, null],
  [' 10\u00a0', 10, 10],
  [',5', 0.5, 0.5],
  ['5.', 5, 5],
  ['-5', -5, -5],
])('%p is %p in German and %p in English', (text, german, english) => {
  expect([parseNumber(text, 'de'), parseNumber(text, 'en')]).toEqual([
    german,
    english,
  ]);
});

test.each([
  '',
  ' ',
  '1e3',
  '0x10',
  'Infinity',
  'NaN',
  '.',
  '1 0',
  '1,2,3',
  '10 km',
])('%p is no number', text => {
  expect([parseNumber(text, 'de'), parseNumber(text, 'en')]).toEqual([
    null,
    null,
  ]);
});
