import times from 'lodash/times';
import { liveMatch, ms, newId } from '../../../../test/builders';
import { said } from '../../../../test/words';
import { actionNoun } from '../../../presenters/events';
import { adjustClock, startClock } from '../commands/clock';
import { undo } from '../commands/undo';

test('each action is taken back whole and by name, also after a restart', () => {
  const match = liveMatch().at('1:00');
  const actions = {
    goal: () => match.goal(9, 7),
    swap: () => match.sub(7, 8),
    substitution: () => match.sub(9, 10),
    'line change': () => match.lineUp([1, 2, 5, 6, 11]),
    'added foul': () => match.add('foul', [4], '0:30'),
    edit: () => match.edit(match.eventsOf('goal')[0], { clockMs: 0 }),
    deletion: () => match.delete(...match.eventsOf('foul')),
    'clock change': () => match.run(adjustClock(-1000)),
    'end of period': match.endPeriod,
    'end of match': match.finish,
  };
  const steps = Object.entries(actions).map(([label, act]) => {
    const before = match.record;
    act();
    return { label, before };
  });

  for (const { label, before } of steps.reverse()) {
    expect(actionNoun(match.restart().record.journal.at(-1).action)).toBe(
      label,
    );
    expect(match.run(undo).record).toEqual(before);
  }
  expect(said(match.attempt(undo))).toBe('There is nothing to undo.');
});

test('the last action entered goes first, not the latest in the match', () => {
  const match = liveMatch().at('9:00').goal(9);
  match.add('oppGoal', [], '1:00');
  expect(match.run(undo).played.score).toEqual({ for: 1, against: 0 });
});

test('undoing an event leaves the clock alone', () => {
  const match = liveMatch().run(startClock).wait(5000).goal(9).wait(5000);
  expect(match.run(undo).wait(1000).clockMs).toBe(11_000);
});

test('the last 50 actions can be undone', () => {
  const match = liveMatch();
  times(52, () => match.event('oppGoal'));
  times(52, () => match.attempt(undo));
  expect(match.played.score.against).toBe(2);
});

describe('a match of 2,000 events', () => {
  /** Grouped swaps are the longest events there are. */
  function fullMatch(clockMsOf) {
    const match = liveMatch().at('20:00').sub(7, 8);
    const [start, swap] = match.record.events;
    const swaps = times(1996, index => ({
      ...swap,
      id: newId(),
      groupId: newId(),
      clockMs: clockMsOf(index),
    }));
    match.record = { ...match.record, events: [start, ...swaps], journal: [] };
    return match;
  }

  test('takes no more, and can still be played to its end', () => {
    const match = fullMatch(() => 0);
    expect(() => match.goal(9)).toThrow('tooManyEvents');
    expect(match.nextPeriod().finish().record.events).toHaveLength(2000);
  });

  test('forgets its oldest actions to stay under 900 KB', () => {
    const match = fullMatch(index => index * 600);
    times(12, () => match.run(adjustClock(-10_000)));
    expect(JSON.stringify(match.record).length).toBeLessThan(900_000);
    expect(match.run(undo).clockMs).toBe(ms('18:10'));
  });

  test('refuses an action that is too large to be stored with its undoing', () => {
    const match = fullMatch(() => ms('20:00'));
    expect(said(match.attempt(adjustClock(-1000)))).toBe(
      'That would change more events than Undo could put back.',
    );
  });
});
