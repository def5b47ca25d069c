import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { MatchRecord } from '../../../domain/match';
import { replay, type Tally } from '../replay';
import { SITUATIONS, situationsOf, type Situation } from '../replay/situations';
import { timePlayedMs } from './reading';

export type UnevenPlay = {
  situation: Situation;
  playedMs: number;
  goals: Tally;
};

/** The time played, cut wherever either side's numbers or our goalkeeper may change. */
function stretchesOf(record: MatchRecord, now: number) {
  const { spells, opposition } = replay(record);
  const playedMs = timePlayedMs(record, now);
  const turns = sortBy(
    opposition.absences.flatMap(each => [each.fromMs, each.toMs]),
  );
  return spells.flatMap(spell => {
    const { fromMs, toMs = playedMs } = spell;
    const starts = [fromMs, ...turns.filter(ms => fromMs < ms && ms < toMs)];
    return starts.map((startMs, index) => ({
      lengthMs: (starts[index + 1] ?? toMs) - startMs,
      situations: situationsOf(spell, opposition, startMs),
    }));
  });
}

/** The time and the goals each way in each uneven situation that the match has had. */
export function unevenPlayOf(record: MatchRecord, now = 0): UnevenPlay[] {
  if (record.match.untimed) {
    return [];
  }
  const stretches = stretchesOf(record, now);
  return SITUATIONS.map(situation => ({
    situation,
    playedMs: sumBy(
      stretches.filter(({ situations }) => situations.includes(situation)),
      'lengthMs',
    ),
    goals: replay(record).unevenGoals[situation],
  })).filter(({ playedMs, goals }) => playedMs + goals.for + goals.against > 0);
}
