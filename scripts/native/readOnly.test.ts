import {captures, filesIn, readText} from './files';

const LIBRARY = 'node_modules/@kingstinct/react-native-healthkit/src';

const withoutComments = code => code.replace(/\/\*[^]*?\*\/|^\s*\/\/.*/gm, '');
const findIn = (files, pattern) =>
  files.flatMap(file =>
    captures(withoutComments(readText(file)), pattern).map(
      found => `${file}: ${found}`,
    ),
  );

it('neither asks to write to Health nor writes, in JavaScript', () => {
  // Read from the library, so that an update cannot add one unseen.
  const writers = filesIn(`${LIBRARY}/specs`, /\.nitro\.ts$/).flatMap(file =>
    captures(readText(file), /^\s+((?:save|delete|startWatch)\w+)[(<]/gm),
  );
  expect(writers).toEqual(
    expect.arrayContaining(['saveWorkoutSample', 'deleteObjects']),
  );

  const shipped = filesIn('src', /(?<!\.test)\.[jt]sx?$/).concat('index.js');
  const forbidden = ['toShare', 'toWrite', ...writers].join('|');
  expect(findIn(shipped, new RegExp(`\\b(${forbidden})\\b`, 'g'))).toEqual([]);
});

it('neither asks to write to Health nor writes, in native code', () => {
  const forbidden =
    /(\btoShare\b|\brequestAuthorization\w*|\.(?:save|delete\w*|addSamples)\(|\b(?:save|delete)Objects?\w*:|\bHK\w+Builder\b|\bHKWorkoutSession\b)/g;
  expect(findIn(filesIn('ios', /\.(swift|mm?)$/), forbidden)).toEqual([]);
});
