import sumBy from 'lodash/sumBy';
import type { Side } from '../../domain/eventKinds';
import type { MatchEvent, MatchRecord } from '../../domain/match';
import { personIn } from '../match/queries/people';
import type { Tally } from '../match/replay';
import { accept, refuse, type Outcome } from '../outcome';

const HIGHEST_SCORE = 99;

export type Credits = Record<'goals' | 'assists' | 'yellows' | 'reds', number>;

/** A match that nobody timed, while it is being entered. */
export type Scoresheet = {
  /** Its details and people, held as a match without events, so that a match's commands work on them. */
  draft: MatchRecord;
  /** The actions that it was saved with before, if any. */
  saved: MatchEvent[][];
  /** Those in the draft who did not play. Their credits wait, in case they are ticked again. */
  unticked: string[];
  credits: Record<string, Credits>;
  ownGoals: number;
  /** The score as it was set by hand. Scorers can take ours above it. */
  stated: Tally;
};

export type SheetChange = (sheet: Scoresheet) => Outcome<Scoresheet>;

const NO_CREDITS: Credits = { goals: 0, assists: 0, yellows: 0, reds: 0 };

export const creditsOf = ({ credits }: Scoresheet, personId: string) =>
  credits[personId] ?? NO_CREDITS;

export const whoPlayed = ({ draft, unticked }: Scoresheet) =>
  draft.players.filter(({ id }) => !unticked.includes(id));

const total = (sheet: Scoresheet, key: keyof Credits) =>
  sumBy(whoPlayed(sheet), ({ id }) => creditsOf(sheet, id)[key]);

const goalsWithScorers = (sheet: Scoresheet) =>
  total(sheet, 'goals') + sheet.ownGoals;

export const scoreOf = (sheet: Scoresheet): Tally => ({
  for: Math.max(sheet.stated.for, goalsWithScorers(sheet)),
  against: sheet.stated.against,
});

export const goalsWithoutScorers = (sheet: Scoresheet) =>
  scoreOf(sheet).for - goalsWithScorers(sheet);

/** Each assist needs a goal that somebody else scored. */
export function assistsProblem(sheet: Scoresheet) {
  const scored = scoreOf(sheet).for;
  if (total(sheet, 'assists') > scored) {
    return refuse({ code: 'tooManyAssists' });
  }
  const person = whoPlayed(sheet).find(({ id }) => {
    const { goals, assists } = creditsOf(sheet, id);
    return goals + assists > scored;
  });
  return (
    person &&
    refuse({ code: 'ownAssist', who: personIn(sheet.draft.players, person.id) })
  );
}

const withinScoreLimit = (sheet: Scoresheet) =>
  Math.max(...Object.values(scoreOf(sheet))) > HIGHEST_SCORE
    ? refuse({ code: 'scoreTooHigh', limit: HIGHEST_SCORE })
    : accept(sheet);

const credited = (
  sheet: Scoresheet,
  personId: string,
  changes: Partial<Credits>,
): Scoresheet => ({
  ...sheet,
  credits: {
    ...sheet.credits,
    [personId]: { ...creditsOf(sheet, personId), ...changes },
  },
});

export const stepScore =
  (side: Side, by: number): SheetChange =>
  sheet => {
    const goals = Math.max(scoreOf(sheet)[side] + by, 0);
    return side === 'for' && goals < goalsWithScorers(sheet)
      ? refuse({ code: 'goalsHaveScorers' })
      : withinScoreLimit({
          ...sheet,
          stated: { ...sheet.stated, [side]: goals },
        });
  };

export const stepOwnGoals =
  (by: number): SheetChange =>
  sheet =>
    withinScoreLimit({ ...sheet, ownGoals: Math.max(sheet.ownGoals + by, 0) });

/** A goal may be taken from under an assist, on its way to another scorer; saving checks again. */
export const stepCredit =
  (personId: string, key: 'goals' | 'assists', by: number): SheetChange =>
  sheet => {
    const count = Math.max(creditsOf(sheet, personId)[key] + by, 0);
    const changed = credited(sheet, personId, { [key]: count });
    const addsAssist = key === 'assists' && by > 0;
    return (addsAssist && assistsProblem(changed)) || withinScoreLimit(changed);
  };

export const CARDS = ['yellow', 'secondYellow', 'red'] as const;

export type Card = (typeof CARDS)[number];

export const hasCard = ({ yellows, reds }: Credits, card: Card) =>
  ({ yellow: yellows > 0, secondYellow: yellows > 1, red: reds > 0 })[card];

/** A second yellow comes and goes with its red. */
export const toggleCard =
  (personId: string, card: Card): SheetChange =>
  sheet => {
    const credits = creditsOf(sheet, personId);
    const withoutSecond = credits.yellows > 1 ? { yellows: 1, reds: 0 } : {};
    const given = {
      yellow: { yellows: 1 },
      secondYellow: { yellows: 2, reds: 1 },
      red: { reds: 1 },
    };
    const takenBack = {
      yellow: { ...withoutSecond, yellows: 0 },
      secondYellow: withoutSecond,
      red: { ...withoutSecond, reds: 0 },
    };
    const changes = hasCard(credits, card) ? takenBack : given;
    return accept(credited(sheet, personId, changes[card]));
  };
