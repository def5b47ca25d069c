import { liveMatch, ms } from '../../../../test/builders';
import { said } from '../../../../test/words';
import { startClock } from '../commands/clock';
import {
  endMatch,
  endPeriod,
  reopenMatch,
  startPeriod,
} from '../commands/periods';
import { recordEvent } from '../commands/recording';
import { goOnTo, removePenalties } from '../commands/tiebreak';
import { undo } from '../commands/undo';
import { hasTimeoutLeft, shortHandedLeftMs } from '../queries/advice';
import { phaseOf } from '../queries/reading';

const fouls = match => match.played.periods.map(period => period.fouls.for);

describe('ending a period early', () => {
  test('counts the time chosen', () => {
    const early = liveMatch().at('18:40');
    expect(early.run(endPeriod(ms('18:40'))).minutes(1)).toBe('18:40');
    expect(early.run(undo).endPeriod().minutes(1)).toBe('20:00');
  });

  test('ends on the second shown, though an event came late in it', () => {
    const match = liveMatch().at('18:40.6').goal(9);
    match.run(endPeriod(ms('18:40')));
    expect([match.minutes(9), match.figures(9).goals]).toEqual(['18:40', 1]);
  });

  test('is undone to where the clock stood, paused', () => {
    const match = liveMatch().run(startClock).wait(ms('18:40'));
    expect(match.endPeriod().run(undo).record.match).toMatchObject({
      clockMs: ms('18:40'),
      clockRunning: false,
    });
  });
});

test('the end of the last period is the end of the match', () => {
  const match = liveMatch().endPeriod();
  expect(phaseOf(match.record)).toBe('interval');
  expect(phaseOf(match.run(startPeriod).endPeriod().record)).toBe('finished');
  expect(said(match.attempt(startPeriod))).toBe('There is no period to start.');
});

test('the line-up and yellows carry over, while fouls and timeouts start again', () => {
  const match = liveMatch().sub(9, 10).event('yellow', 7).event('timeout');
  match.nextPeriod();
  expect(fouls(match)).toEqual([1, 0]);
  expect(hasTimeoutLeft(match.record, 'for')).toBe(true);
  expect(match.event('yellow', 7).onCourt).toEqual([1, 4, undefined, 8, 10]);
});

test('a period started by mistake is undone, with no minutes added', () => {
  const match = liveMatch().nextPeriod().run(startClock).wait(9000).run(undo);
  expect(phaseOf(match.record)).toBe('interval');
  expect(match.record.match.clockRunning).toBe(false);
  expect(match.minutes(1)).toBe('20:00');
});

describe('a change at the interval', () => {
  test('is logged at 0:00 of the next period, and counts once that starts', () => {
    const match = liveMatch().endPeriod().sub(9, 10).sub(10, 11);
    expect(match.eventsOf('sub')[0]).toMatchObject({ period: 2, clockMs: 0 });
    expect(match.figures(11).appeared).toBe(false);
    match.run(startPeriod);
    expect([10, 11].map(n => match.figures(n).appeared)).toEqual([false, true]);
  });

  test('never happened if the match ends there', () => {
    const match = liveMatch().endPeriod().sub(9, 10).finish();
    expect(match.eventsOf('sub')).toEqual([]);
    expect(match.run(undo).onCourt).toEqual([1, 4, 7, 8, 10]);
  });
});

describe('a card at the interval', () => {
  test('is the only event that can be entered there', () => {
    const match = liveMatch().endPeriod();
    expect(said(match.attempt(recordEvent({ type: 'oppGoal' })))).toBe(
      'No period is being played.',
    );
  });

  test('belongs to the period just ended, and adds a foul only if moved into play', () => {
    const match = liveMatch().endPeriod().event('yellow', 7);
    const [card] = match.eventsOf('yellow');
    expect([card.period, fouls(match)]).toEqual([1, [0]]);
    expect(said(match.edit(card, { countsAsFoul: true }))).toBe(
      'A card shown at the interval adds no foul.',
    );
    match.edit(card, { countsAsFoul: true, clockMs: ms('19:00') });
    expect(fouls(match)).toEqual([1]);
  });

  test('leaves the team short for two minutes if the player was to stay on', () => {
    const match = liveMatch().endPeriod().sub(9, 10);
    const planned = match.eventsOf('sub');
    match.event('red', 7).run(startPeriod).at('0:30');
    expect(match.onCourt).toEqual([1, 4, undefined, 8, 10]);
    expect(match.eventsOf('sub')).toEqual(planned);
    expect(shortHandedLeftMs(match.record, 'LW', match.now)).toBe(ms('1:30'));
  });

  test('leaves the team short for two minutes if the player was due off', () => {
    const match = liveMatch()
      .event('yellow', 9)
      .endPeriod()
      .lineUp([1, 4, 5, 8, 10]);
    match.event('yellow', 9).run(startPeriod);
    expect(match.onCourt).toEqual([1, 4, 5, 8, undefined]);
    expect(shortHandedLeftMs(match.record, 'PIV', match.now)).toBe(ms('2:00'));
  });

  test('keeps on whoever a sent-off substitute was to replace', () => {
    const match = liveMatch().event('yellow', 10).endPeriod();
    match.sub(7, 5).sub(9, 10).sub(10, 8);
    const planned = match.record;
    expect(match.event('yellow', 10).onCourt).toEqual([1, 4, 5, 9, 8]);
    expect(match.run(undo).record).toEqual(planned);
  });

  test('given to someone who was due on leaves that slot to be filled', () => {
    const match = liveMatch().endPeriod().sub(9, 10).event('red', 2);
    match.edit(match.eventsOf('red')[0], { playerId: match.id(10) });
    expect(match.onCourt).toEqual([1, 4, 7, 8, undefined]);
  });
});

describe('a reopened match', () => {
  test('is paused where it ended', () => {
    const match = liveMatch().nextPeriod().at('12:00');
    match
      .run(endMatch(ms('12:00')))
      .restart()
      .run(reopenMatch);
    expect(phaseOf(match.record)).toBe('playing');
    expect(match.wait(5000).minutes(1)).toBe('32:00');
    expect(phaseOf(match.run(undo).record)).toBe('finished');
  });

  test('is back in a first half that ending the match cut short', () => {
    const match = liveMatch()
      .at('8:00')
      .run(endMatch(ms('8:00')));
    // A finished match is stored without its journal.
    match.record = { ...match.restart().record, journal: [] };
    expect(phaseOf(match.run(reopenMatch).record)).toBe('playing');
  });

  test('is back in the extra time that a removed shoot-out cut short', () => {
    const match = liveMatch().nextPeriod().run(goOnTo('extraTime', Infinity));
    match
      .run(startPeriod)
      .at('2:00')
      .run(goOnTo('penalties', ms('2:00')));
    expect(phaseOf(match.run(removePenalties).record)).toBe('playing');
  });

  test('is back at the interval if its period had run out', () => {
    const match = liveMatch().endPeriod().finish().run(reopenMatch);
    expect(phaseOf(match.record)).toBe('interval');
  });

  test('is back at the interval if it was ended there after a short period', () => {
    const match = liveMatch()
      .at('18:40')
      .run(endPeriod(ms('18:40')));
    match.finish().restart().run(reopenMatch);
    expect(phaseOf(match.record)).toBe('interval');
  });
});
