// A browser has its own Intl.PluralRules.
export {};
