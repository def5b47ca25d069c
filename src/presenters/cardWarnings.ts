import { plural } from '@lingui/core/macro';
import type { CardWarnings } from '../engine/history/squadNotes';
import { listInWords } from '../i18n/phrases';

/** "Iker was sent off last match", "Dani has 3 yellows". */
export function cardWarningTexts({
  sentOff,
  booked,
}: CardWarnings<{ shortName: string }>) {
  const names = listInWords(sentOff.map(({ shortName }) => shortName));
  return [
    ...(sentOff.length > 0
      ? [
          plural(sentOff.length, {
            one: `${names} was sent off last match`,
            other: `${names} were sent off last match`,
          }),
        ]
      : []),
    ...booked.map(({ player: { shortName }, yellows }) =>
      plural(yellows, {
        one: `${shortName} has # yellow`,
        other: `${shortName} has # yellows`,
      }),
    ),
  ];
}
