import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {getLocales} from 'react-native-localize';
import type {Locale} from '../api/generated';
import {en, ja} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const LANGUAGE_KEY = 'language';

export const LANGUAGE_NAMES: Record<Locale, string> = {
  ja: '日本語',
  en: 'English',
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, ja: {translation: ja}},
  lng: getSystemLanguage(),
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: {escapeValue: false},
});

function getSystemLanguage(): Locale {
  return getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en';
}

export function getLanguage(): Locale {
  return i18n.language === 'ja' ? 'ja' : 'en';
}

export async function restoreLanguage(): Promise<void> {
  await i18n.changeLanguage(
    (await AsyncStorage.getItem(LANGUAGE_KEY)) ?? getSystemLanguage(),
  );
}

export async function saveLanguage(language: Locale): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}
