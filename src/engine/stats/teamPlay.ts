import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { BAND_MINUTES } from '../match/queries/goalTimes';
import type { Tally } from '../match/replay';
import { SITUATIONS } from '../match/replay/situations';
import { blankTally } from '../match/replay/state';
import { byShirtNumber } from '../teams/squad';
import type { StatsOverview } from './overview';
import type { Member } from './roster';

/** Some of the time played over several matches, and the goals each way in it. */
export type Outings = { playedMs: number; matches: number; goals: Tally };

const blankOutings = (): Outings => ({
  playedMs: 0,
  matches: 0,
  goals: blankTally(),
});

function addGoals(goals: Tally, scored: number, conceded: number) {
  goals.for += scored;
  goals.against += conceded;
}

function addOuting(
  sum: Outings,
  outing: [number, number, number, ...number[]],
) {
  sum.playedMs += outing[0];
  sum.matches += 1;
  addGoals(sum.goals, outing[1], outing[2]);
}

const goalDifference = ({ goals }: { goals: Tally }) =>
  goals.for - goals.against;

export type SeasonFour = Outings & {
  /** By shirt number. */
  members: Member[];
  hasLittleTime: boolean;
};

/** Every four of squad players: the best goal difference first, then those with little time, most used first. */
export function seasonFours({
  counted,
  roster,
  enoughMs,
}: StatsOverview): SeasonFour[] {
  const members = byShirtNumber([...roster.values()]);
  const places = new Map(
    members.map(({ playerId }, place) => [playerId, place]),
  );
  const fours = new Map<string, Outings & { members: Member[] }>();
  for (const digest of counted) {
    const listed = digest.squad.map(({ playerId }) => places.get(playerId)!);
    for (const outing of digest.fours) {
      const four = outing
        .slice(3)
        .map(line => listed[line]!)
        .sort((a, b) => a - b);
      const key = four.join();
      if (!fours.has(key)) {
        fours.set(key, {
          ...blankOutings(),
          members: four.map(place => members[place]!),
        });
      }
      addOuting(fours.get(key)!, outing);
    }
  }
  return orderBy(
    [...fours.values()].map(four => ({
      ...four,
      hasLittleTime: four.playedMs < enoughMs,
    })),
    [
      four => (four.hasLittleTime ? -Infinity : goalDifference(four)),
      'playedMs',
    ],
    ['desc', 'desc'],
  );
}

/** The situations that there have been. */
export const seasonUnevenPlay = ({ counted }: StatsOverview) =>
  SITUATIONS.map(situation => {
    const sum = { situation, ...blankOutings() };
    for (const { uneven } of counted) {
      if (uneven[situation]) {
        addOuting(sum, uneven[situation]);
      }
    }
    return sum;
  }).filter(({ matches }) => matches > 0);

/** Extra time has no minutes. */
export type GoalBand = {
  minutes?: { first: number; last: number };
  goals: Tally;
};

export function goalsByBand({ counted, record }: StatsOverview) {
  const normal: Tally[] = [];
  let extra: Tally | undefined;
  for (const digest of counted) {
    digest.bands.forEach((goals, index) =>
      addGoals((normal[index] ??= blankTally()), ...goals),
    );
    if (digest.extraTime) {
      addGoals((extra ??= blankTally()), ...digest.extraTime);
    }
  }
  const bands: GoalBand[] = [
    ...normal.map((goals, index) => ({
      minutes: {
        first: index * BAND_MINUTES + 1,
        last: (index + 1) * BAND_MINUTES,
      },
      goals,
    })),
    ...(extra ? [{ goals: extra }] : []),
  ];
  const timed = sumBy(bands, ({ goals }) => goals.for + goals.against);
  return {
    bands,
    most: Math.max(
      1,
      ...bands.flatMap(({ goals }) => [goals.for, goals.against]),
    ),
    withoutTime: record.goalsFor + record.goalsAgainst - timed,
  };
}
