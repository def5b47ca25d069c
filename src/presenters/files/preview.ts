import { plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Match } from '../../domain/match';
import type { Choice } from '../../engine/files/plan';
import { hasClashes, type Preview } from '../../engine/files/preview';
import { storedScore } from '../../engine/match/queries/result';
import { formatDate } from '../../i18n/dates';
import { dotted, listInWords } from '../../i18n/phrases';
import { DAYS_KEPT } from '../../storage/recentlyDeleted';
import { formatScore } from '../figures';
import { formatAsWritten } from '../matchFacts';
import { counted, few } from './counts';
import type { Names } from './fields';
import { matchTitle } from './problems';

type Line = { title: string; detail: string };

const titleOf = (match: Match, names: Names) =>
  matchTitle(names.get(match.opponentId), match.dateTime);

export function previewHeading({ contents }: Preview) {
  const { isBackup, exportedAt: exportedMs, teams, matches } = contents;
  const held = counted({
    teams: teams.length,
    players: sumBy(teams, ({ players }) => players.length),
    matches: matches.length,
  });
  const date = exportedMs ? new Date(exportedMs) : undefined;
  return {
    title: isBackup ? t`Restore this backup?` : t`Already on this device`,
    date: date ? formatDate(date, 'date') : t`No date`,
    detail: compact([
      date && t`Exported at ${formatDate(date, 'time')}`,
      dotted(...held) || t`No teams or matches`,
    ]).join('\n'),
  };
}

/** Matches that will count with another score than the file gives for them. */
export const rescoredLines = ({ contents }: Preview, names: Names): Line[] =>
  contents.rescored.map(({ match, written }) => ({
    title: titleOf(match, names),
    detail: t`The file says ${formatScore(written)}, but its events give ${formatScore(storedScore(match))}.`,
  }));

/** What comes in whatever the choice. */
export function addedLines(
  { teams, matches, drafted }: Preview,
  names: Names,
): Line[] {
  const all = sortBy(
    matches.missing.map(({ match }) => match),
    'dateTime',
  );
  const fresh = all.filter(({ id }) => !drafted.has(id));
  const [first, last] = [fresh[0], fresh.at(-1)];
  const dateOf = ({ dateTime }: Match) => formatAsWritten(dateTime, 'date');
  return compact([
    teams.missing.length > 0 && {
      title: listInWords(counted({ teams: teams.missing.length })),
      detail: few(
        sortBy(teams.missing, ({ team }) => team.kind !== 'own').map(
          ({ team }) => team.name,
        ),
      ),
    },
    first &&
      last && {
        title: listInWords(counted({ matches: fresh.length })),
        detail:
          dateOf(first) === dateOf(last)
            ? dotted(
                few([
                  ...new Set(
                    compact(fresh.map(match => names.get(match.opponentId))),
                  ),
                ]),
                dateOf(first),
              )
            : t`From ${dateOf(first)} to ${dateOf(last)}`,
      },
    ...all
      .filter(({ id }) => drafted.has(id))
      .map(match => ({
        title: titleOf(match, names),
        detail: t`It has been played, and takes the place of its draft.`,
      })),
  ]);
}

type Offer = { choice: Choice; label: string; effect?: string };

/** The ways ahead, the main one first. */
export function choicesFor(preview: Preview): [Offer, ...Offer[]] {
  const { contents, matches, settings } = preview;
  const keepMine: Offer = {
    choice: 'keepMine',
    label: t`Keep mine`,
    effect: t`Adds only what is missing, players and staff included. Nothing of yours changes.`,
  };
  if (!hasClashes(preview)) {
    const effect = t`Adds what is missing, and takes the file’s settings.`;
    return settings.length > 0
      ? [keepMine, { choice: 'replace', label: t`Replace`, effect }]
      : [{ choice: 'replace', label: t`Restore` }];
  }
  const replace: Offer = {
    choice: 'replace',
    label: t`Replace`,
    effect: plural(DAYS_KEPT, {
      other:
        'Takes the file’s side everywhere. Your versions of teams and matches wait in Recently deleted for # days.',
    }),
  };
  const keepBoth: Offer = {
    choice: 'keepBoth',
    label: t`Keep both`,
    effect: compact([
      matches.clashes.length > 0
        ? t`Adds the file’s matches to a second copy of their team.`
        : t`Adds the file’s version as a second team.`,
      settings.length > 0 && t`Takes the file’s settings.`,
    ]).join(' '),
  };
  return contents.isBackup
    ? [keepMine, replace, keepBoth]
    : [replace, keepMine, keepBoth];
}

/** What there is to add when nothing has to be chosen. */
export function restoreNote({ contents, teams, matches }: Preview) {
  if (teams.missing.length + matches.missing.length === 0) {
    return t`This device already has all that can be restored.`;
  }
  return contents.settings
    ? t`The file’s settings will be used. Nothing is deleted.`
    : t`Nothing is deleted.`;
}
