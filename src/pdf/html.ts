import escape from 'lodash/escape';
import { isolated } from '../i18n/phrases';

/** Markup that is safe as it stands. */
export type Html = { markup: string };

type Part = Html | string | number | false | undefined | Part[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(markupOf).join('');
  }
  if (typeof part === 'object') {
    return part.markup;
  }
  return part === false || part === undefined
    ? ''
    : escape(isolated(String(part)));
}

/** A template tag that escapes whatever is put into it, so that a name can only ever be text. */
export const html = (
  template: TemplateStringsArray,
  ...parts: Part[]
): Html => ({
  markup: String.raw(template, ...parts.map(markupOf)),
});
