import {createInstance} from 'i18next';

/** The i18next set-up of both the app and the server. */
export function createTranslator() {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: false,
    resources: {},
    initAsync: false,
    // Every result is shown as plain text, never as markup.
    interpolation: {escapeValue: false},
  });

  function addWords(locale: string, namespaces: object) {
    for (const [namespace, words] of Object.entries(namespaces)) {
      i18n.addResourceBundle(locale, namespace, words, false, false, {skipCopy: true});
    }
  }

  return {i18n, addWords};
}
