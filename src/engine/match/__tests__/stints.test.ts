import { LEO, liveMatch, ms } from '../../../../test/builders';
import { said, timeline } from '../../../../test/words';
import { digestOf } from '../../history/digest';
import { addEvent, reviseAction } from '../commands/corrections';
import { correctPeriodEnd } from '../commands/periodLength';
import { endPeriod, startPeriod } from '../commands/periods';
import { correctStints } from '../commands/stints';
import { endsMoved, heirOf, playedInstead } from '../commands/stints/plans';
import { undo } from '../commands/undo';
import { handoversOffered } from '../queries/effects';
import { stayedOnFor, stintsOf } from '../queries/stints';

const at = (time, period = 1) => ({ period, clockMs: ms(time) });
const stint = (match, number, index = 0) =>
  stintsOf(match.record, match.id(number))[index];
const instead = (match, on, off, times, handovers) =>
  match.attempt(
    correctStints(
      playedInstead({ onId: match.id(on), offId: match.id(off) }, times),
      handovers,
    ),
  );
const log = match =>
  timeline(match)
    .filter(({ kind }) => kind === 'sub')
    .map(({ minute, title }) => `${minute}′ ${title}`);

/** Number 10 plays from 3:00 to 6:00, between 9 and 11. */
const threePivots = () =>
  liveMatch({ guests: [LEO] })
    .at('3:00')
    .sub(9, 10)
    .at('6:00')
    .sub(10, 11)
    .at('10:00');

describe('a stint', () => {
  test('is given to a guest by rewriting both of its ends', () => {
    const match = threePivots();
    instead(match, 20, 10, stint(match, 10));
    expect(log(match)).toEqual([
      '4′ Leo (Guest) for Dani',
      '7′ Bruno for Leo (Guest)',
    ]);
  });

  test('that still lasts changes who is on court, in play and at the interval', () => {
    for (const match of [threePivots(), threePivots().endPeriod()]) {
      instead(match, 3, 11, stint(match, 11));
      expect([match.onCourt[4], log(match).at(-1)]).toEqual([
        3,
        '7′ Nico for Mateo',
      ]);
    }
  });

  test('to the whistle leaves the next period’s line-up as it was, planned or played', () => {
    for (const match of [
      threePivots().endPeriod().sub(7, 5),
      threePivots().nextPeriod().sub(7, 5),
    ]) {
      instead(match, 3, 11, stint(match, 11));
      expect([match.minutes(3), match.onCourt]).toEqual([
        '14:00',
        [1, 4, 5, 8, 11],
      ]);
    }
  });

  test('typed to the second keeps to the changes made in that second', () => {
    const match = liveMatch()
      .at('3:00.4')
      .sub(9, 10)
      .at('6:00.7')
      .sub(10, 11)
      .at('9:00');
    instead(match, 3, 10, { from: at('3:00'), to: at('6:00') });
    expect([match.figures(10).appeared, log(match).length]).toEqual([false, 2]);
  });

  test('trades time with its neighbours when its ends move', () => {
    const match = threePivots();
    match.run(
      correctStints(
        endsMoved(stint(match, 10), { from: at('7:00'), to: at('8:30') }),
      ),
    );
    expect([9, 10, 11].map(match.minutes)).toEqual(['7:00', '1:30', '1:30']);
    expect(log(match)).toEqual(['8′ Mateo for Dani', '9′ Bruno for Mateo']);
  });

  test('of a starter can begin later once it is said who started', () => {
    const match = threePivots();
    const later = partner =>
      match.attempt(
        correctStints(
          endsMoved(stint(match, 7), { from: at('2:00') }, partner),
        ),
      );
    expect(said(later())).toBe('Choose who played the rest of the stint.');
    later({ personId: match.id(5) });
    expect([match.minutes(5), log(match)[0]]).toEqual([
      '2:00',
      '3′ Iker for Pablo',
    ]);
  });

  test('takes along a yellow that was no second one after all', () => {
    const match = liveMatch().event('yellow', 10).at('3:00').sub(9, 10);
    const before = match
      .at('4:00')
      .event('yellow', 10)
      .at('6:00')
      .lineUp([1, 4, 7, 8, 11]).record;
    const times = stint(match, 10);
    const offered = handoversOffered(
      before,
      instead(match, 3, 10, times).value,
    );
    instead(match.run(undo), 3, 10, times, offered);
    expect(match.played.sentOff).toEqual([]);
    expect(log(match)).toEqual(['4′ Nico for Dani', '7′ Bruno for Nico']);
  });

  test('is refused with what to do', () => {
    const match = threePivots();
    match.add('red', [2], '1:00');
    const times = { from: at('3:00'), to: at('5:00') };
    expect(
      [
        instead(match, 7, 10, times),
        instead(match, 3, 5, times),
        instead(match, 3, undefined, times),
        instead(match, 2, 10, times),
        instead(match, 3, 10, { from: times.to, to: times.from }),
        instead(match, 3, 10, { ...times, to: at('11:00') }),
      ].map(said),
    ).toEqual([
      'Iker was already on court at 3:00 (1st half). Choose another player or time, or correct that stint first.',
      'Pablo was not on court then. Choose another player or time.',
      'Five were on court then. Choose who made way.',
      'Hugo was sent off at 2′. Choose another player, or move or delete that card first.',
      'Enter an end that comes after the start.',
      'That time has not been played: 1st half has run for 10:00.',
    ]);
  });
});

describe('a listed starter who never played has no start and no match', () => {
  const lineOf = (match, number) =>
    digestOf(match.record).squad.find(each => each.number === number);

  test('when another played the whole match', () => {
    const match = liveMatch({ rules: { periods: 3 } })
      .nextPeriod()
      .nextPeriod()
      .finish();
    const first = stint(match, 1);
    instead(match, 13, 1, {
      ...first,
      to: stayedOnFor(match.record, first).to,
    });
    expect(lineOf(match, 1)).toMatchObject({
      startSlot: undefined,
      appeared: false,
    });
    expect(lineOf(match, 13)).toMatchObject({
      startSlot: 'GK',
      playedMs: ms('60:00'),
    });
    expect(log(match)).toEqual([]);
  });

  test('when they were taken off before the clock started', () => {
    const match = liveMatch().sub(9, 10).finish();
    const start = stint(match, 9);
    expect(heirOf(match.record, start).personId).toBe(match.id(10));
    instead(match, 10, 9, start);
    expect([
      lineOf(match, 9).appeared,
      lineOf(match, 10).startSlot,
      log(match),
    ]).toEqual([false, 'PIV', []]);
  });
});

describe('a substitution in the log', () => {
  test('is edited, deleted or added, and the next change follows', () => {
    const match = threePivots();
    const [first] = match.eventsOf('sub');
    match.edit(first, { secondPlayerId: match.id(3) });
    expect(log(match)).toEqual(['4′ Nico for Dani', '7′ Bruno for Nico']);
    match.run(undo).delete(first);
    expect(log(match)).toEqual(['7′ Bruno for Dani']);
    match.run(undo).add('sub', [7, 11], '4:00');
    expect([7, 11].map(match.minutes)).toEqual(['8:00', '6:00']);
    expect(match.onCourt).toEqual([1, 4, 7, 8, 11]);
  });

  test('leaves the goalkeeper in goal when it was someone else who went off', () => {
    const match = liveMatch().at('3:00').sub(1, 10).at('5:00').sub(10, 11);
    match.edit(match.eventsOf('sub')[0], { playerId: match.id(9) });
    expect(match.onCourt).toEqual([1, 4, 7, 8, 11]);
  });

  test.each([
    [false, '5:00'],
    [true, '9:00'],
  ])(
    'stops at the period’s end unless carried on (%s)',
    (carriesOn, minutes) => {
      const match = liveMatch().nextPeriod().at('4:00').sub(9, 11).at('6:00');
      const sub = {
        type: 'sub',
        playerId: match.id(9),
        secondPlayerId: match.id(10),
      };
      expect(
        match.run(addEvent(sub, at('15:00'), { carriesOn })).minutes(10),
      ).toBe(minutes);
    },
  );

  test('loses one pair of a line change', () => {
    const match = liveMatch().at('3:00').lineUp([1, 2, 5, 6, 10]);
    const subs = match.eventsOf('sub');
    match.at('6:00').lineUp([1, 4, 7, 8, 9]).at('7:00');
    match.run(
      reviseAction(
        subs.map(({ id }) => id),
        subs.slice(0, 3),
      ),
    );
    expect([9, 10, 6].map(match.minutes)).toEqual(['7:00', '0:00', '3:00']);
  });

  test('moves into another period with nothing else changed', () => {
    const match = liveMatch().nextPeriod().at('1:00').sub(9, 10).at('5:00');
    match.edit(match.eventsOf('sub')[0], at('19:00'));
    expect([match.minutes(10), log(match)]).toEqual([
      '6:00',
      ['20′ Mateo for Dani'],
    ]);
  });
});

describe('a finished period’s length', () => {
  const cutShort = () =>
    liveMatch()
      .at('14:01')
      .sub(9, 10)
      .run(endPeriod(ms('14:01')));

  test('is corrected so that a later goal stands, and those on court gain the time', () => {
    const match = cutShort().sub(10, 11).run(startPeriod).finish();
    expect(said(match.add('goal', [10], '18:00'))).toMatch('has run for 14:01');
    match.run(correctPeriodEnd(at('20:00'))).add('goal', [10], '18:00');
    expect([1, 9, 10, 11].map(match.minutes)).toEqual([
      '40:00',
      '14:01',
      '5:59',
      '20:00',
    ]);
    expect(match.figures(10)).toMatchObject({ goals: 1, plusMinus: 1 });
  });

  test('keeps a card shown at the interval there, and is undone whole', () => {
    const match = cutShort().event('red', 7);
    const before = match.record;
    expect(match.run(correctPeriodEnd(at('19:00'))).minutes(7)).toBe('19:00');
    expect(match.run(undo).record).toEqual(before);
  });

  test('stays between its last event and its full length', () => {
    const match = cutShort();
    expect(
      ['20:01', '14:00'].map(time =>
        said(match.attempt(correctPeriodEnd(at(time)))),
      ),
    ).toEqual([
      'Enter 20:00 or less, the period’s full length.',
      'The substitution at 14:01 would come after the end. Enter a later time, or move that event first.',
    ]);
  });
});
