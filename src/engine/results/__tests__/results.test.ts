import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { draftMatch, LEO, liveMatch } from '../../../../test/builders';
import { changed, CONTEXT, enteredResult } from '../../../../test/results';
import { differencesIn } from '../../files/differences';
import { addSquadPlayer, removeFromMatch } from '../../guests/roster';
import { digestOf } from '../../history/digest';
import { lastTimedMatch } from '../../history/history';
import { reopenMatch } from '../../match/commands/periods';
import { replay } from '../../match/replay';
import { playerTotals, teamTotals } from '../../stats/totals';
import { matchFrom, scoresheetOf } from '../asMatch';
import { attendeesOf, onDraft, togglePlayed } from '../attendance';
import {
  CARDS,
  creditsOf,
  scoreOf,
  stepCredit,
  stepOwnGoals,
  stepScore,
  toggleCard,
  whoPlayed,
} from '../scoresheet';

const draft = draftMatch({ guests: [LEO] });
const blank = scoresheetOf(draft.record);
const squad = draft.team.players;
const goal = (number, by = 1) => stepCredit(draft.id(number), 'goals', by);
const assist = (number, by = 1) => stepCredit(draft.id(number), 'assists', by);
const ours = (...changes) => scoreOf(changed(blank, ...changes)).for;

test('a 5–3 from memory gives goals and a match, and nobody minutes or plus-minus', () => {
  const match = enteredResult().restart();
  const digest = digestOf(match.record);
  const players = playerTotals([digest], match.team.players);
  expect(teamTotals([digest])).toMatchObject({
    wins: 1,
    goalsFor: 5,
    goalsAgainst: 3,
    guestGoals: 1,
    unknownGoals: 1,
    yellows: 3,
    reds: 1,
    fouls: 0,
    timed: 0,
  });
  expect(players.map(each => each.matches)).toEqual(Array(12).fill(1));
  expect(players.find(each => each.number === 9).goals).toBe(2);
  expect(sumBy(players, 'playedMs')).toBe(0);
  for (const figures of match.played.figures.values()) {
    expect(figures).toMatchObject({ plusMinus: 0, stints: [] });
  }
});

test('a scorer raises the score unless a goal lacks one, and takes back only what they raised', () => {
  expect(ours(goal(9), goal(7))).toBe(2);
  expect(ours(goal(9), goal(9, -1))).toBe(0);
  expect(ours(stepScore('for', 2), goal(9))).toBe(2);
  expect(ours(stepScore('for', 2), goal(9, 3), goal(9, -2))).toBe(2);
  expect(() => ours(goal(9), stepScore('for', -1))).toThrow('goalsHaveScorers');
  expect(() => ours(goal(9, 99), stepOwnGoals(1))).toThrow('scoreTooHigh');
});

test('an assist needs a goal by somebody else', () => {
  expect(() => ours(assist(7))).toThrow('tooManyAssists');
  expect(() => ours(goal(7), assist(7))).toThrow('ownAssist');
  const orphaned = changed(blank, goal(9), assist(7), goal(9, -1));
  expect(matchFrom(orphaned, CONTEXT).reason.code).toBe('tooManyAssists');
});

test('those left out in setup start unticked, and keep their place once ticked', () => {
  const { value: record } = removeFromMatch(draft.id(2))(draft.record, CONTEXT);
  const sheet = scoresheetOf(record);
  const last = each => attendeesOf(each, squad, record.players).at(-1);
  expect(last(sheet)).toMatchObject({ number: 2, hasPlayed: false });

  const ticked = changed(
    sheet,
    onDraft(addSquadPlayer(squad.find(({ number }) => number === 2)), CONTEXT),
    goal(20),
    togglePlayed(draft.id(20)),
  );
  expect(last(ticked)).toMatchObject({ number: 2, hasPlayed: true });
  const saved = matchFrom(ticked, CONTEXT).value;
  expect(saved.players).toHaveLength(12);
  expect(saved.events).toEqual([]);
});

test('a guest is not removed from under their goals', () => {
  const remove = onDraft(removeFromMatch(draft.id(20)), CONTEXT);
  expect(() => ours(goal(20), remove)).toThrow('hasCredits');
  expect(matchFrom(changed(blank, remove), CONTEXT).value.journal).toEqual([]);
});

test('it cannot be reopened, and is not the last match for line-ups and fours', () => {
  const result = enteredResult();
  const timed = liveMatch({ team: result.team }).finish();
  const history = [result, timed].map(({ record }) => digestOf(record));
  const next = draftMatch({ team: result.team }).record.match;
  expect(result.attempt(reopenMatch).reason.code).toBe('untimed');
  expect(lastTimedMatch(history, next)).toBe(history[1]);
});

test('whatever is entered opens again as it was saved', () => {
  const number = fc.constantFrom(4, 7, 9, 20);
  const by = fc.constantFrom(1, 1, 2, -1);
  const change = fc.oneof(
    fc.tuple(number, by).map(each => goal(...each)),
    fc.tuple(number, by).map(each => assist(...each)),
    fc
      .tuple(fc.constantFrom('for', 'against'), by)
      .map(each => stepScore(...each)),
    by.map(stepOwnGoals),
    fc
      .tuple(number, fc.constantFrom(...CARDS))
      .map(([who, card]) => toggleCard(draft.id(who), card)),
  );
  const figures = sheet => [
    scoreOf(sheet),
    sheet.ownGoals,
    whoPlayed(sheet).map(({ id }) => creditsOf(sheet, id)),
  ];
  fc.assert(
    fc.property(fc.array(change, { minLength: 12 }), changes => {
      const sheet = changes.reduce(
        (each, next) => next(each).value ?? each,
        blank,
      );
      const saved = matchFrom(sheet, CONTEXT);
      fc.pre(saved.ok);
      expect(figures(scoresheetOf(saved.value))).toEqual(figures(sheet));
      for (const { event, obstacle } of replay(saved.value).entries) {
        expect(obstacle).toBeUndefined();
        expect(event.secondPlayerId ?? null).not.toBe(event.playerId);
      }
    }),
    { seed: 22, numRuns: 300 },
  );
});

test('an edited result differs from its backup only by the edit', () => {
  const theirs = enteredResult().restart().record;
  const sheet = changed(scoresheetOf(theirs), stepScore('against', 1));
  const edited = matchFrom(sheet, CONTEXT).value;
  expect(differencesIn({ ours: edited, theirs })).toMatchObject([
    { field: 'score' },
    { ours: { type: 'oppGoal' }, theirs: undefined },
  ]);
});
