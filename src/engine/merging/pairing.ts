import omitBy from 'lodash/omitBy';
import type { MatchDigest } from '../../domain/digest';
import type { Player, TeamRecord } from '../../domain/team';
import { haveSameName, namesAgree } from '../guests/identity';
import { matching } from '../history/filter';
import { wordsOf } from '../lists/cleanText';
import { playerTotals } from '../stats/totals';
import { byShirtNumber } from '../teams/squad';
import { wordsAgree } from '../text';

/** Someone with figures in a team: in its squad, or only in its past matches. */
export type Member = Pick<Player, 'id' | 'name' | 'number'> & {
  isFormer: boolean;
};

/** For a member of the team that goes, who they are in the team that stays. */
export type Pairs = Record<string, string>;

/** One of two teams that may be the same. */
export type MergeSide = {
  record: TeamRecord;
  members: Member[];
  matches: number;
};

export function mergeSideOf(
  record: TeamRecord,
  history: MatchDigest[],
): MergeSide {
  const { team, players } = record;
  const own = matching(history, { teamId: team.id });
  const former = playerTotals(own, players)
    .filter(({ isFormer }) => isFormer)
    .map(({ playerId: id, name, number }) => ({ id, name, number }));
  return {
    record,
    members: [
      ...byShirtNumber(players).map(each => ({ ...each, isFormer: false })),
      ...byShirtNumber(former).map(each => ({ ...each, isFormer: true })),
    ],
    matches: own.length + matching(history, { opponentId: team.id }).length,
  };
}

/** The one with more matches stays, unless the coach says otherwise. */
export const likelierToStayFirst = (
  one: MergeSide,
  other: MergeSide,
): [MergeSide, MergeSide] =>
  other.matches > one.matches ? [other, one] : [one, other];

const haveSameNumber = (one: Member, other: Member) =>
  Boolean(one.number) && one.number === other.number;

/** "Adri S." and "Adrián Soler". */
const isShortFor = (one: Member, other: Member) =>
  wordsAgree(wordsOf(one.name), wordsOf(other.name), (word, fuller) =>
    fuller.startsWith(word),
  );

/** The surest first. */
const LIKENESSES: ((one: Member, other: Member) => boolean)[] = [
  (one, other) => haveSameName(one, other) && haveSameNumber(one, other),
  haveSameName,
  (one, other) => isShortFor(one, other) && haveSameNumber(one, other),
  namesAgree,
];

/** Pairs those who can only be each other. Where two would fit, the coach has to say. */
export function pairByName(staying: Member[], going: Member[]) {
  const pairs: Pairs = {};
  for (const areAlike of LIKENESSES) {
    const taken = new Set(Object.values(pairs));
    const free = staying.filter(({ id }) => !taken.has(id));
    const unpaired = going.filter(({ id }) => !pairs[id]);
    for (const member of unpaired) {
      const [match, another] = free.filter(each => areAlike(each, member));
      const rivals = unpaired.filter(each => match && areAlike(match, each));
      if (match && !another && rivals.length === 1) {
        pairs[member.id] = match.id;
      }
    }
  }
  return pairs;
}

/** Nobody is in two pairs, so whoever had that partner loses them. */
export const withPair = (
  pairs: Pairs,
  goingId: string,
  stayingId?: string,
): Pairs => ({
  ...omitBy(pairs, (partner, id) => partner === stayingId || id === goingId),
  ...(stayingId && { [goingId]: stayingId }),
});
