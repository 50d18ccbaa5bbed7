import i18next from 'i18next';

/** Hears of each string that is asked for and absent, which the app would show as its key. */
export function onMissingString(listener) {
  i18next.options.saveMissing = true;
  i18next.on('missingKey', (languages, namespace, key) => listener(key));
}
