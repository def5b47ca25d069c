export const deviceLocale = () => navigator.language;

export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
