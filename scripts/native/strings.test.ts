import {captures, filesIn, readText} from './files';
import {buildOf, targetNamed} from './xcodeProject';

const swift = filesIn('ios', /\.swift$/)
  .map(readText)
  .join('\n');
const {info} = buildOf(targetNamed('RunningStatistics'), 'Release');

// Every way in which the Swift here hands a literal to be translated.
const LOCALIZED =
  /(?:\b(?:localized|Text|Label|Button|Section|LocalizedStringResource|configurationDisplayName|description|accessibilityLabel|widgetLabel)\(|LocalizedStringResource = |shortTitle: )"(.+?)"/g;
const phrases = captures(swift, /phrases: \[([^\]]+)\]/g)
  .flatMap(list => captures(list, /"(.+)"/g))
  .map(phrase => phrase.replace('\\(.applicationName)', '${applicationName}'));
const infoKeys = Object.keys(info).filter(key =>
  /UsageDescription$|DisplayName$/.test(key),
);

function readTable(folder, language, table) {
  const file = `ios/${folder}/${language}.lproj/${table}.strings`;
  const lines = readText(file).split('\n').filter(Boolean);
  return Object.fromEntries(
    lines.map(line => {
      const entry = /^"([^"]+)" = "([^"]+)";$/.exec(line);
      if (!entry) {
        throw new Error(`${file} has a malformed line: ${line}`);
      }
      return entry.slice(1);
    }),
  );
}

const placeholdersOf = text =>
  captures(text, /(%(?:\d\$)?.|\$\{\w+\})/g).sort();

describe.each(['en', 'de'])('in %s', language => {
  it.each([
    ['Localizable', 'Shared', captures(swift, LOCALIZED)],
    ['InfoPlist', 'Shared', infoKeys],
    ['AppShortcuts', 'RunningStatistics', phrases],
  ])('%s holds exactly the strings in use', (table, folder, used) => {
    const texts = readTable(folder, language, table);
    expect(Object.keys(texts).sort()).toEqual([...new Set(used)].sort());
    for (const [key, text] of Object.entries(texts)) {
      expect([key, placeholdersOf(text)]).toEqual([key, placeholdersOf(key)]);
    }
  });
});

it("has the app's name in every Siri phrase", () => {
  expect(phrases).not.toEqual([]);
  expect(phrases.filter(p => !p.includes('${applicationName}'))).toEqual([]);
});

it('gives the purposes that iOS demands, as the English table words them', () => {
  expect(infoKeys).toEqual(
    expect.arrayContaining([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      // The upload check finds react-native-blob-util's code for reading photos.
      'NSPhotoLibraryUsageDescription',
    ]),
  );
  expect(info).toMatchObject(readTable('Shared', 'en', 'InfoPlist'));
});
