import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { LinkButton } from '../../design-system';

const MORE_AT_A_TIME = 50;

/** The start of a long list, and the button that shows more of it. */
export function useFirstFew<Item>(items: Item[], count: number) {
  const [limit, setLimit] = useState(count);
  const hidden = items.length - limit;
  // A button for one more line would take the room of that line.
  return hidden > 1
    ? ([
        items.slice(0, limit),
        <LinkButton
          label={t`${hidden} more`}
          icon="expand"
          onPress={() => setLimit(limit + MORE_AT_A_TIME)}
        />,
      ] as const)
    : ([items, null] as const);
}
