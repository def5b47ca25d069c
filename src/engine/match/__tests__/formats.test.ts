import { draftMatch, liveMatch, ms } from '../../../../test/builders';
import { intoExtraTime, levelTie } from '../../../../test/cupTie';
import { said, timeline } from '../../../../test/words';
import { timeAxis } from '../../../presenters/charts/timeAxis';
import { digestOf } from '../../history/digest';
import { formatToOffer } from '../../history/formats';
import { startClock } from '../commands/clock';
import { changeFormat } from '../commands/format';
import { endPeriod, startPeriod } from '../commands/periods';
import { kickOff } from '../commands/setup';
import { goOnTo, tiebreaksOf } from '../commands/tiebreak';
import { undo } from '../commands/undo';
import { foulLevel, shortHandedLeftMs } from '../queries/advice';
import { teamLine } from '../queries/playerLines';
import { phaseOf } from '../queries/reading';

const reformat = (match, rules, extraTime) =>
  said(
    match.attempt(
      changeFormat({
        settingsSnapshot: { ...match.record.match.settingsSnapshot, ...rules },
        extraTime,
      }),
    ),
  );

describe('a match’s own format', () => {
  test('is kept at kick-off, and offered again only for that team and competition', () => {
    const match = draftMatch({ details: { competition: 'Copa Otoño' } });
    reformat(match, { periods: 1, periodMin: 12 });
    match.run(kickOff(match.team.players, match.rules)).endPeriod();
    expect([phaseOf(match.record), match.minutes(1)]).toEqual([
      'finished',
      '12:00',
    ]);

    const offer = (competition, teamId = match.team.team.id) =>
      formatToOffer(
        [digestOf(match.record)],
        { id: 'next', teamId, competition },
        match.rules,
      );
    expect(offer('copa  otono')).toMatchObject({ periods: 1, periodMin: 12 });
    expect([offer('League'), offer('Copa Otoño', 'other')]).toEqual([
      undefined,
      undefined,
    ]);
  });

  test('halves that turn out to last 25 minutes are changed under a running clock', () => {
    const match = liveMatch().run(startClock).wait(ms('8:00'));
    reformat(match, { periodMin: 25 });
    expect(match.wait(ms('15:00')).goal(9).clockMs).toBe(ms('23:00'));
    match.restart().nextPeriod().goal(7).finish();
    expect(match.minutes(1)).toBe('50:00');
    expect(timeline(match).map(({ minute }) => minute)).toEqual([
      24, 25, 26, 50,
    ]);
  });

  test('a period that ran its full length takes the new one, and one ended early is only cut', () => {
    const match = liveMatch()
      .nextPeriod()
      .run(endPeriod(ms('18:00')));
    reformat(match, { periodMin: 25 });
    expect(match.minutes(1)).toBe('43:00');
    reformat(match, { periodMin: 15 });
    expect(match.minutes(1)).toBe('30:00');
    expect(match.run(undo).run(undo).minutes(1)).toBe('38:00');
  });

  test('a clock past the new length stops there, and Undo lets it run on', () => {
    const match = liveMatch().run(startClock).wait(ms('14:00'));
    reformat(match, { periodMin: 12 });
    expect(match.wait(ms('1:00')).clockMs).toBe(ms('12:00'));
    expect(match.run(undo).clockMs).toBe(ms('15:00'));
  });

  test('an interval with no period left to start goes back into the last one', () => {
    const match = liveMatch().endPeriod().sub(9, 10);
    reformat(match, { periods: 1 });
    expect([phaseOf(match.record), match.onCourt[4]]).toEqual(['playing', 9]);
  });

  test.each([
    [
      { periodMin: 18 },
      'That would cut off the timeout at 18:38 (2nd half). Choose a longer period, or move that event first.',
    ],
    [
      { periods: 1 },
      '2nd half has already started, so the match cannot have that number of periods.',
    ],
    [
      { timeouts: 0 },
      'A team has already taken 1 timeout (2nd half). Allow more, or delete it first.',
    ],
  ])(
    '%j is refused where it would cut off what was recorded',
    (rules, reason) => {
      expect(reformat(levelTie().event('timeout'), rules)).toBe(reason);
    },
  );
});

describe('extra time', () => {
  test('is offered from the last period on, at any score, and once', () => {
    const match = liveMatch().goal(9);
    expect(tiebreaksOf(match.record)).toEqual([]);
    expect(() => intoExtraTime(match)).toThrow('noTiebreak');
    expect(tiebreaksOf(match.nextPeriod().record)).toEqual([
      'extraTime',
      'penalties',
    ]);
    expect(tiebreaksOf(intoExtraTime(match).record)).toEqual(['penalties']);
  });

  test('carries the second half’s fouls through both periods, counts each once, and has no timeouts', () => {
    const match = liveMatch({ rules: { foulThreshold: 2 } });
    intoExtraTime(match.event('foul').nextPeriod().event('foul')).event('foul');
    expect(foulLevel(match.record, 'for')).toBe('at');
    expect(foulLevel(match.nextPeriod().event('foul').record, 'for')).toBe(
      'above',
    );
    expect(timeline(match).at(-1).detail).toBe('3rd team foul');
    expect(teamLine(match.record).fouls).toBe(4);
    expect(() => match.event('timeout')).toThrow('noTimeoutsLeft');
  });

  test('takes over a countdown, and counts in minutes, corrections and charts', () => {
    const match = liveMatch().nextPeriod().at('19:30').event('red', 9);
    intoExtraTime(match).at('1:00');
    expect(shortHandedLeftMs(match.record, 'PIV', match.now)).toBe(ms('0:30'));
    match.nextPeriod().endPeriod().add('sub', [7, 5], '2:00', 4);
    expect([1, 7, 5].map(match.minutes)).toEqual(['50:00', '47:00', '3:00']);
    expect(timeline(match).at(-2).minute).toBe(48);
    expect(timeAxis(match.record, 0, 300).labels(0).at(-1).text).toBe('50′');
  });

  test('reopens a finished match, at a length that the coach can change', () => {
    const match = levelTie().finish().run(goOnTo('extraTime', 0));
    reformat(match, {}, { periods: 1, periodMin: 3 });
    match.run(startPeriod).restart();
    expect(reformat(match, { periods: 3 })).toMatch(
      'Extra time has already started',
    );
    expect([phaseOf(match.endPeriod().record), match.minutes(1)]).toEqual([
      'finished',
      '43:00',
    ]);
  });

  test('leaves no trace if the match ends before it starts', () => {
    const match = levelTie().run(goOnTo('extraTime', Infinity)).sub(9, 10);
    expect(match.finish().record.match.extraTime).toBeUndefined();
    expect(match.figures(10).appeared).toBe(false);
  });
});
