import type {Language} from '../../models/stored';

const NOTATION = {
  en: {decimal: '.', group: ',', grouped: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/},
  // "42.195" is a marathon to a German runner too. So a single dot groups only
  // before a decimal comma, and in "1.000", the largest distance there is.
  de: {
    decimal: ',',
    group: '.',
    grouped: /^(1\.000|[1-9]\d{0,2}((\.\d{3})+,\d*|(\.\d{3}){2,}))$/,
  },
};

// Either mark, since the keypad follows the phone's region and not the app's language.
const PLAIN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/** The number that someone typed, or null if it is none. */
export function parseNumber(text: string, language: Language): number | null {
  const {group, grouped} = NOTATION[language];
  const typed = text.trim();
  const plain = grouped.test(typed) ? typed.split(group).join('') : typed;
  return PLAIN.test(plain) ? Number(plain.replace(',', '.')) : null;
}

/** Every digit and no grouping, so that `parseNumber` gives the same number back. */
export const numberAsTyped = (value: number, language: Language) =>
  String(value).replace('.', NOTATION[language].decimal);
