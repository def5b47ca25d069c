import sumBy from 'lodash/sumBy';
import type { MatchRecord, Slot } from '../../../domain/match';
import { byShirtNumber } from '../../teams/squad';
import { slotOf, startingLineup } from '../lineup';
import { figuresOf, replay } from '../replay';
import { timeOnCourtMs, type PlayerFigures } from '../replay/figures';
import type { People, Person } from './people';
import { timePlayedMs } from './reading';

/** What the player table counts, for one player or for the team. */
export type Counts = Omit<PlayerFigures, 'appeared' | 'stints'> & {
  playedMs: number;
};

export type PlayerLine = PlayerFigures &
  Counts & { person: Person; startSlot?: Slot };

/** Everyone on the match's list, whether they played or not, by shirt number. */
export function playerLines(record: MatchRecord, people: People): PlayerLine[] {
  const starters = startingLineup(record.players);
  const matchMs = timePlayedMs(record);
  return byShirtNumber([...people.values()]).map(person => {
    const figures = figuresOf(replay(record), person.id);
    return {
      ...figures,
      person,
      startSlot: slotOf(starters, person.id),
      playedMs: timeOnCourtMs(figures, matchMs),
    };
  });
}

/** The team's own line, which also has the goals and fouls that nobody was named for. */
export function teamLine(record: MatchRecord) {
  const { score, periods, figures, ownGoals, unknownGoals } = replay(record);
  const everyone = [...figures.values()];
  return {
    playedMs: timePlayedMs(record),
    goals: score.for,
    assists: sumBy(everyone, 'assists'),
    saves: sumBy(everyone, 'saves'),
    fouls: sumBy(periods, ({ fouls }) => fouls.for),
    yellows: sumBy(everyone, 'yellows'),
    reds: sumBy(everyone, 'reds'),
    plusMinus: score.for - score.against,
    ownGoals,
    unknownGoals,
  };
}
