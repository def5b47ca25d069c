import trim from 'lodash/trim';
import { foldText } from '../engine/text';

const LONGEST_SLUG = 40;

/** "Unión Sur A/B" becomes "union-sur-a-b". A name with no Latin letters or digits becomes "team". */
export const fileSlug = (text: string) =>
  trim(
    foldText(text)
      .replace(/[^a-z\d]+/g, '-')
      .slice(0, LONGEST_SLUG),
    '-',
  ) || 'team';
