import fc from 'fast-check';

fc.configureGlobal({seed: 20270106, numRuns: 60});

// Node has parts of Intl that Hermes lacks. Without them, code that needs one fails here too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete Intl.Locale;
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatRange;

global.requestIdleCallback = callback => setTimeout(callback, 1);

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(() => ({languageTag: 'en'})),
  uses24HourClock: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('nativewind', () => ({vars: () => ({})}));
