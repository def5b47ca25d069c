import { t } from '@lingui/core/macro';
import { parseISO } from 'date-fns/parseISO';
import type { Player } from '../domain/team';
import type { Doubt, PreviewRow } from '../engine/lists/preview';
import type { Readings } from '../engine/lists/readList';
import { formatDate } from '../i18n/dates';
import { dotted, sentenceFor } from '../i18n/phrases';
import { availabilityName, positionName } from './names';
import { footInText } from './teams';

const doubtText = sentenceFor<Doubt>({
  inSquad: () => t`Already in the squad`,
  likeInSquad: ({ name }) => t`May be ${name}, who is already in the squad`,
  repeated: () => t`Listed twice`,
  staff: () => t`Staff, not a player`,
  other: () => t`Not a player`,
});

const quoted = (texts: string[]) =>
  texts.map(words => t`“${words}”`).join(', ');

function ignoredText(texts: string[]) {
  const words = quoted(texts);
  return words && t`Ignored: ${words}`;
}

export function ignoredColumnsText(headings: string[]) {
  const columns = quoted(headings);
  return columns && t`Columns ignored: ${columns}`;
}

/** All that was read for a row but its name and number. `captain` is the squad's present one. */
export function previewDetail(
  { player, doubt, ignored, isTicked }: PreviewRow,
  captain?: Player,
) {
  const { position, foot, birthDate, availability } = player;
  if (doubt && !isTicked) {
    return doubtText(doubt);
  }
  return dotted(
    doubt && doubtText(doubt),
    player.captain &&
      (captain ? t`Captain, in place of ${captain.name}` : t`Captain`),
    position && positionName(position),
    foot && footInText(foot),
    birthDate && formatDate(parseISO(birthDate), 'date'),
    availability !== 'available' && availabilityName(availability),
    ignoredText(ignored),
  );
}

export const clashText = ({ name, number = 0 }: Player) =>
  t`${name} also wears ${number}`;

type Question = {
  key: keyof Readings;
  title: string;
  options: { value: NonNullable<Readings[keyof Readings]>; label: string }[];
};

/** What is asked where a list reads two ways. */
export const listQuestions = (): Question[] => [
  {
    key: 'numbers',
    title: t`The numbers are`,
    options: [
      { value: 'shirts', label: t`Shirt numbers` },
      { value: 'order', label: t`List order` },
    ],
  },
  {
    key: 'dates',
    title: t`The dates read two ways`,
    options: [
      { value: 'dayFirst', label: t`Day first` },
      { value: 'monthFirst', label: t`Month first` },
    ],
  },
  {
    key: 'commas',
    title: t`Names with a comma are`,
    options: [
      { value: 'surnameFirst', label: t`Surname, name` },
      { value: 'twoPlayers', label: t`Two players` },
    ],
  },
];
