/** As a language tag: "es-MX". */
export const deviceLocale = () =>
  Intl.DateTimeFormat().resolvedOptions().locale;

/** A phone's screen reader takes its voice from the system. */
export const declareLanguage = (_language: string) => {};
