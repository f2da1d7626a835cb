import { getLocales } from 'expo-localization';
import i18n, { changeLanguage, use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';
import { usePreferencesStore } from '@/stores/preferencesStore';

const DEFAULT_LANGUAGE = 'en';

function resolveLanguage(preferences) {
  const deviceLocale = getLocales().find((locale) => locale.languageCode in resources);
  return preferences.language ?? deviceLocale?.languageCode ?? DEFAULT_LANGUAGE;
}

registerPlugin(initReactI18next).init({
  resources,
  lng: resolveLanguage(usePreferencesStore.getState()),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe((preferences, previousPreferences) => {
  if (preferences.language !== previousPreferences.language) changeLanguage(resolveLanguage(preferences));
});

export default i18n;
