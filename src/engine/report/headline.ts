import { HOME_AWAY_LABELS } from '../../domain/labels';
import type { Match, MatchRecord } from '../../domain/match';
import { formatAsWritten } from '../dates';
import { withCaches } from '../match/command';
import { isGoal } from '../match/events';
import { replay } from '../match/replay';
import { periodName } from '../match/time';
import { actionRow, formatScore, type Cast } from '../match/timeline';
import { resultOf } from '../stats/totals';

/** Undefined until the match is finished. */
export const finalResult = (record: MatchRecord) =>
  record.match.status === 'finished'
    ? resultOf(withCaches(record).match)
    : undefined;

/** Each period's own score. A lone period has none: it would repeat the match's. */
export function periodScores(record: MatchRecord) {
  const { periods } = replay(record);
  return (periods.length > 1 ? periods : []).map(({ period, goals }) => ({
    name: periodName(period, record.match.settingsSnapshot),
    score: formatScore(goals),
  }));
}

/** Both sides' goals, in order. */
export const goalRows = (record: MatchRecord, cast: Cast) =>
  replay(record)
    .entries.filter(({ event }) => isGoal(event))
    .map(entry => actionRow(record, [entry], cast));

/** "League · Home · 9 Jan 2027". */
export const fixtureLine = ({ competition, homeAway, dateTime }: Match) =>
  [
    competition,
    HOME_AWAY_LABELS[homeAway],
    formatAsWritten(dateTime, 'd MMM yyyy'),
  ]
    .filter(Boolean)
    .join(' · ');

/** The details that have been entered. */
export function matchFacts(match: Match) {
  const { periods, periodMin } = match.settingsSnapshot;
  return Object.entries({
    'Kick-off': formatAsWritten(match.dateTime, 'EEE d MMM yyyy, HH:mm'),
    Competition: match.competition,
    Season: match.season,
    Venue: match.venue,
    Periods: `${periods} × ${periodMin} min`,
  }).flatMap(([label, value]) => (value ? { label, value } : []));
}
