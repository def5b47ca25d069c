import { msg, t } from '@lingui/core/macro';
import type { MatchRecord } from '../domain/match';
import { reportedFours } from '../engine/match/queries/fours';
import type { People } from '../engine/match/queries/people';
import { sideCounts, type SideCount } from '../engine/match/queries/sides';
import { unevenPlayOf } from '../engine/match/queries/unevenPlay';
import type { Tally } from '../engine/match/replay';
import type { Situation } from '../engine/match/replay/situations';
import { byShirtNumber } from '../engine/teams/squad';
import { wordsFor } from '../i18n/phrases';
import { formatDuration } from './figures';
import { nameInText } from './people';

const countName = wordsFor<SideCount>({
  fouls: msg`Fouls`,
  yellows: msg`Yellows`,
  reds: msg`Reds`,
  timeouts: msg`Timeouts`,
});

/** So that a lone card does not fill its bar. */
const SMALLEST_SCALE = 5;

/** Each count for both teams, with the share of a full bar that shows it. */
export function sideRows(record: MatchRecord) {
  const counts = Object.entries(sideCounts(record)) as [SideCount, Tally][];
  const scale = Math.max(
    SMALLEST_SCALE,
    ...counts.flatMap(([, tally]) => Object.values(tally)),
  );
  return counts.map(([key, tally]) => ({
    key,
    name: countName(key),
    tally,
    percent: {
      for: (100 * tally.for) / scale,
      against: (100 * tally.against) / scale,
    },
  }));
}

/** Some of the time played, and the goals each way in it. */
export type SpellRow = { title: string; detail: string; goals: Tally };

export const fourRows = (record: MatchRecord, people: People) =>
  reportedFours(record).map(({ personIds, togetherMs, goals }): SpellRow => ({
    title: byShirtNumber(personIds.flatMap(id => people.get(id) ?? []))
      .map(nameInText)
      .join(', '),
    detail: t`${formatDuration(togetherMs)} together`,
    goals,
  }));

export const situationName = wordsFor<Situation>({
  flying: msg`Flying goalkeeper`,
  up: msg`A player up`,
  short: msg`A player short`,
});

export const unevenRows = (record: MatchRecord) =>
  unevenPlayOf(record).map(({ situation, playedMs, goals }): SpellRow => ({
    title: situationName(situation),
    detail: formatDuration(playedMs),
    goals,
  }));
