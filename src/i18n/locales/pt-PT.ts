import type { Locale } from 'date-fns/locale';
import { pt } from 'date-fns/locale/pt';

export { messages } from './pt-PT.po';

/** From Monday, which keeps a weekend's matches on one row. */
export const calendar: Locale = {
  ...pt,
  options: { ...pt.options, weekStartsOn: 1 },
};
