import { liveMatch, LEO } from '../../../../test/builders';
import {
  intoShootout,
  kicks,
  levelTie,
  lostTie,
} from '../../../../test/cupTie';
import { said } from '../../../../test/words';
import { penaltiesLine } from '../../../presenters/penalties';
import { removeFromMatch } from '../../guests/roster';
import { digestOf } from '../../history/digest';
import { reopenMatch } from '../../match/commands/periods';
import { redo } from '../../match/commands/redo';
import { goOnTo, removePenalties } from '../../match/commands/tiebreak';
import { undo } from '../../match/commands/undo';
import { phaseOf } from '../../match/queries/reading';
import { finalResult } from '../../match/queries/result';
import {
  correctKick,
  deleteLastKick,
  setOrder,
  takeKick,
  typeTotals,
} from '../kicks';
import { decidingOutcome, standingOf, takersOf } from '../standing';

const shootout = (...order) =>
  intoShootout(liveMatch({ guests: [LEO] }).nextPeriod(), ...order);
const line = match => penaltiesLine(match.record.match);

/** Tries every way to finish the rounds, or this round of sudden death: 1 if the opener always leads, -1 if never. */
function certainLead(outcomes, kicksEach) {
  if (outcomes.length >= 2 * kicksEach && outcomes.length % 2 === 0) {
    return Math.sign(
      outcomes.reduce(
        (lead, scored, at) => lead + scored * (at % 2 ? -1 : 1),
        0,
      ),
    );
  }
  const [missed, scored] = [0, 1].map(next =>
    certainLead([...outcomes, next], kicksEach),
  );
  return missed === scored ? scored : 0;
}

test.each([
  [5, 'for', 'against'],
  [5, 'against', 'for'],
  [3, 'for', 'against'],
  [3, 'against', 'for'],
])(
  'with %i each and %s first, every sequence of up to 14 kicks ends just when one side cannot be caught',
  (kicksEach, first, second) => {
    const wrong = [];
    let tried = 0;
    function play(outcomes, endedEarlier) {
      const lead = endedEarlier ? 0 : certainLead(outcomes, kicksEach);
      const end = lead
        ? { winner: lead > 0 ? first : second, after: outcomes.length }
        : endedEarlier;
      const { winner, taken, next } = standingOf({
        first,
        kicksEach,
        kicks: outcomes.map(scored => ({ scored: scored === 1 })),
      });
      tried += 1;
      if (
        winner !== end?.winner ||
        taken.length !== (end?.after ?? outcomes.length) ||
        next?.side !== (end ? undefined : [first, second][outcomes.length % 2])
      ) {
        wrong.push(outcomes.join(''));
      }
      if (outcomes.length < 14) {
        [0, 1].forEach(outcome => play([...outcomes, outcome], end));
      }
    }
    play([]);
    expect({ tried, wrong }).toEqual({ tried: 2 ** 15 - 1, wrong: [] });
  },
);

test('a tie lost on penalties is a draw, whose kicks are nobody’s goals or saves', () => {
  const match = lostTie().restart();
  const digest = digestOf(match.record);
  expect(match.played.score).toEqual({ for: 4, against: 4 });
  expect(finalResult(match.record)).toBe('draw');
  expect(penaltiesLine(digest.match)).toBe('Lost 3–4 on penalties');
  expect(digest.squad[0]).toMatchObject({ playedMs: 50 * 60_000, saves: 0 });
  expect(match.figures(9).goals).toBe(2);
});

test('no kick is taken before the order is known, or after the last', () => {
  const match = levelTie();
  const kick = () => said(match.attempt(takeKick({ scored: true })));
  expect(kick()).toBe('No shoot-out is being taken.');
  match.run(goOnTo('penalties', Infinity));
  expect(kick()).toBe('Choose who kicks first.');
  kicks(match.run(setOrder({ first: 'for', kicksEach: 3 })), '+ - +');
  expect(decidingOutcome(match.record.match.shootout)).toEqual({
    scored: false,
  });
  kicks(match, '-');
  expect(kick()).toBe('The shoot-out is already decided.');
  expect(() => match.goal(9)).toThrow('notInPlay');
  expect(() => match.sub(9, 10)).toThrow('notInPlay');
});

test('the sent-off cannot kick, and the others wait until everyone has, guests included', () => {
  const match = intoShootout(
    liveMatch({ guests: [LEO] })
      .event('red', 4)
      .nextPeriod(),
  );
  const { eligible } = takersOf(match.record);
  expect(eligible).toHaveLength(12);
  expect(() => kicks(match, '+4')).toThrow('sentOff');
  kicks(match, '+20 +9');
  expect(takersOf(match.record).waiting).toEqual([match.id(20)]);
  expect(said(match.attempt(removeFromMatch(match.id(20))))).toBe(
    'Leo (Guest) cannot be removed: they took a kick in the shoot-out.',
  );
  [1, 2, 3, 5, 6, 7, 8, 9, 10, 11, 13].forEach(number =>
    kicks(match, `+${number} +`),
  );
  expect(takersOf(match.record).waiting).toEqual([]);
});

test('kicks are undone one by one after a restart, back into the match, and redone', () => {
  const match = kicks(shootout(), '+9 - +7').restart();
  const before = match.record;
  expect(line(match.run(undo))).toBe('Penalties 1–0');
  expect(line(match.run(redo({ before, after: match.record })))).toBe(
    'Penalties 2–0',
  );
  match.run(undo).run(undo).run(undo).run(undo).run(undo);
  expect(phaseOf(match.record)).toBe('playing');
  expect(match.record.match.shootout).toBeUndefined();
});

test('a kick is corrected, unless later ones would then never have been taken', () => {
  const match = kicks(shootout('for', 3), '+9 - -7 - +');
  expect(line(match)).toBe('Won 2–0 on penalties');
  const scoredBy8 = correctKick(2, { scored: true, playerId: match.id(8) });
  expect(said(match.attempt(scoredBy8))).toMatch('over after 4 kicks');
  match.run(deleteLastKick).run(scoredBy8);
  expect(takersOf(match.record).waiting).toEqual([8, 9].map(match.id));
  expect(line(match.run(correctKick(1, { scored: true })))).toBe(
    'Penalties 2–1',
  );
});

test('five each turns out to be three, and the wrong side was put first', () => {
  const match = kicks(shootout(), '+9 - +7 -');
  match.run(setOrder({ first: 'against', kicksEach: 3 }));
  expect(line(match)).toBe('Lost 0–2 on penalties');
  expect(takersOf(match.record).waiting).toEqual([]);
});

test('totals take the place of the kicks, and cannot be level', () => {
  const match = kicks(shootout(), '+9 -');
  expect(said(match.attempt(typeTotals({ for: 4, against: 4 })))).toMatch(
    'cannot end level',
  );
  match
    .run(typeTotals({ for: 4, against: 3 }))
    .finish()
    .restart();
  expect(line(match)).toBe('Won 4–3 on penalties');
  expect(match.record.match.shootout.kicks).toEqual([]);
});

test('a match reopens into its shoot-out, which can be removed; one with no kick leaves no trace', () => {
  const match = lostTie().run(reopenMatch);
  expect(phaseOf(match.record)).toBe('shootout');
  expect(phaseOf(match.run(removePenalties).record)).toBe('playing');
  expect(intoShootout(match).finish().record.match.shootout).toBeUndefined();
  expect(match.minutes(1)).toBe('50:00');
});
