import {createInstance, type TFunction} from 'i18next';
import {createContext, useContext} from 'react';
import {initReactI18next, useTranslation} from 'react-i18next';
import {findBestLanguageTag} from 'react-native-localize';
import type {Language, LanguageChoice} from '../models/stored';
import {dateFormats, type DateFormats} from './dates';
import {de} from './de';
import {en} from './en';
import {quantityFormats, type QuantityFormats} from './quantities';
import {remembering} from './translator';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export interface Texts {
  language: Language;
  t: TFunction;
  /** Figures as they are written: "5:20 /km". */
  format: QuantityFormats & DateFormats;
  /** The same figures as they are read aloud: "5 minutes 20 seconds per kilometre". */
  spoken: QuantityFormats & DateFormats;
}

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation: en}, de: {translation: de}},
  initAsync: false,
});

function textsIn(language: Language): Texts {
  const t = remembering(i18n.getFixedT(language));
  const dates = dateFormats(language, t);
  return {
    language,
    t,
    format: {...quantityFormats(language, t, false), ...dates},
    spoken: {...quantityFormats(language, t, true), ...dates},
  };
}

const TEXTS = {en: textsIn('en'), de: textsIn('de')};

export const currentTexts = () => TEXTS[i18n.language as Language];

export function useLatestTexts(): Texts {
  useTranslation();
  return currentTexts();
}

/** Each screen is given its texts, so that hidden ones need not change language at once. */
export const TextsContext = createContext<Texts | null>(null);

export const useTexts = () => useContext(TextsContext) ?? currentTexts();

export function applyLanguage(choice: LanguageChoice) {
  const language =
    choice === 'system'
      ? (findBestLanguageTag(['en', 'de'])?.languageTag ?? 'en')
      : choice;
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}
