import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { Match, MatchRecord } from '../domain/match';
import { periodOf } from '../domain/periods';
import { asWritten } from '../engine/dates';
import type { MatchGroup } from '../engine/history/listing';
import { goalsOf } from '../engine/match/queries/actions';
import { replay } from '../engine/match/replay';
import { formatDate, type DateStyle } from '../i18n/dates';
import { dotted, isolated } from '../i18n/phrases';
import { formatScore } from './figures';
import { homeAwayName } from './names';
import { periodName, periodsInWords } from './periods';
import { actionRow, type Cast } from './timeline';

/** Each period's own score, with extra time as one. A lone period has none: it would repeat the match's. */
export function periodScores(record: MatchRecord) {
  const { periods } = replay(record);
  const parts = groupBy(periods.length > 1 ? periods : [], ({ period }) =>
    periodOf(record.match, period).isExtra
      ? t`Extra time`
      : periodName(period, record.match),
  );
  return Object.entries(parts).map(([name, part]) => ({
    name,
    score: formatScore({
      for: sumBy(part, ({ goals }) => goals.for),
      against: sumBy(part, ({ goals }) => goals.against),
    }),
  }));
}

/** "Atlético Norte 4–2 Unión Sur". */
export const scoreLine = (record: MatchRecord, cast: Omit<Cast, 'people'>) =>
  `${isolated(cast.teamName)} ${formatScore(replay(record).score)} ${isolated(cast.opponentName)}`;

/** Both sides' goals, in order. */
export const goalRows = (record: MatchRecord, cast: Cast) =>
  goalsOf(record).map(entry => actionRow(record, [entry], cast));

/** A match's day and hour as they were written, whatever zone the device is in now. */
export const formatAsWritten = (dateTime: string, style: DateStyle) =>
  formatDate(asWritten(dateTime), style);

/** "League · Home · 9 Jan 2027". */
export const fixtureLine = ({ competition, homeAway, dateTime }: Match) =>
  dotted(
    competition,
    homeAwayName(homeAway),
    formatAsWritten(dateTime, 'date'),
  );

/** The details that have been entered. */
export function matchFacts(match: Match) {
  return [
    match.untimed
      ? { label: t`Date`, value: formatAsWritten(match.dateTime, 'longDate') }
      : {
          label: t`Kick-off`,
          value: formatAsWritten(match.dateTime, 'dateAndTime'),
        },
    { label: t`Competition`, value: match.competition },
    { label: t`Season`, value: match.season },
    { label: t`Venue`, value: match.venue },
    {
      label: t`Periods`,
      value: match.untimed ? undefined : periodsInWords(match.settingsSnapshot),
    },
    {
      label: t`Extra time`,
      value: match.extraTime && periodsInWords(match.extraTime),
    },
  ].filter(({ value }) => value);
}

/** The heading of the drafts, or of a month's results. */
export const groupTitle = ({ data: [first] }: MatchGroup) =>
  first?.status === 'finished'
    ? formatAsWritten(first.dateTime, 'month')
    : t`Drafts`;
