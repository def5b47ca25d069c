import {
  buildTeam,
  draftMatch,
  KICK_OFF,
  LEO,
  liveMatch,
  ms,
  newId,
} from '../../../../test/builders';
import { buildJuniors } from '../../../../test/juniors';
import { enteredResult } from '../../../../test/results';
import { said } from '../../../../test/words';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { instantMs } from '../../../domain/time';
import { addGuest } from '../../guests/roster';
import { digestOf } from '../../history/digest';
import { formatToOffer } from '../../history/formats';
import { cardWarnings, playedThatDayMs } from '../../history/squadNotes';
import {
  changeTeam,
  leaveOut,
  wearNumber,
  withTodaysSquad,
} from '../commands/draftSquad';
import { draftAfter } from '../commands/nextMatch';
import { editDetails, isDatePassed, kickOff } from '../commands/setup';

const DAY = 86_400_000;
const team = buildTeam();
const wearer = number => team.players.find(player => player.number === number);
const start = (match, squad = team.players) =>
  match.restart().run(kickOff(squad, DEFAULT_SETTINGS));

describe('the date', () => {
  test('is that of kick-off unless one was chosen, and the season follows it', () => {
    const match = start(draftMatch({ team }).wait(200 * DAY));
    expect(instantMs(match.record.match.dateTime)).toBe(match.now);
    expect(match.record.match.season).toBe('2027/28');
  });

  test('leaves a typed season alone', () => {
    const match = start(
      draftMatch({ team, details: { season: 'Apertura' } }).wait(200 * DAY),
    );
    expect(match.record.match.season).toBe('Apertura');
  });

  test('stays once chosen, and has passed only from the next day', () => {
    const match = draftMatch({ team });
    const { dateTime } = match.record.match;
    expect(isDatePassed(match.record.match, KICK_OFF + DAY)).toBe(false);
    match.run(editDetails({ dateTime }));
    expect(isDatePassed(match.record.match, KICK_OFF + ms('10:00'))).toBe(
      false,
    );
    expect(isDatePassed(match.record.match, KICK_OFF + DAY)).toBe(true);
    expect(start(match.wait(DAY)).record.match.dateTime).toBe(dateTime);
  });
});

test('a newcomer reaches a draft’s bench, and those who were left out do not', () => {
  const match = draftMatch({ team });
  match.run(leaveOut([2, 3].map(match.id)));
  start(match, [
    ...team.players,
    { ...wearer(2), id: newId(), name: 'Noa', number: 30 },
  ]);
  expect([2, 3, 30].filter(match.id)).toEqual([30]);
});

test('number 7 forgot the shirt and wears 15, in this match only', () => {
  const match = draftMatch({ team });
  expect(said(match.attempt(wearNumber(wearer(7), 8)))).toBe(
    'Adrián already wears 8 in this match.',
  );
  start(match.run(wearNumber(wearer(7), 15)));
  expect(match.onCourt).toEqual([1, 4, 15, 8, 9]);
  expect(nextAfter(match.finish(), 0).onCourt).toEqual([1, 4, 7, 8, 9]);
});

test('going back to a team brings back its five and its absentees, with a guest added meanwhile', () => {
  const match = draftMatch({ team });
  const before = match.run(leaveOut([match.id(2)])).record;
  match.run(changeTeam(buildJuniors())).run(addGuest(LEO)).lineUp([20]);
  expect(match.run(changeTeam(team, before)).onCourt).toEqual([1, 4, 7, 8, 9]);
  expect([2, 20].filter(match.id)).toEqual([20]);
});

function nextAfter(last, laterMs, played = [last]) {
  const history = played.map(({ record }) => digestOf(record));
  const next = draftMatch({ team }).wait(laterMs);
  next.record = draftAfter(
    last.record,
    team,
    { history, settings: DEFAULT_SETTINGS },
    { now: next.now, newId },
  );
  next.run(editDetails({ opponentId: next.opponent.team.id }));
  next.record = withTodaysSquad(next.record, team.players, { newId });
  return next;
}

describe('the next match', () => {
  const details = {
    competition: 'Torneo de Reyes',
    venue: 'Pabellón Sur',
    homeAway: 'away',
  };
  const rules = { periods: 1, periodMin: 12, timeouts: 0, foulThreshold: 3 };
  const last = draftMatch({
    team,
    details,
    rules,
    guests: [LEO],
    starters: [1, 4, 7, 20, 9],
  });
  last.run(leaveOut([last.id(2)])).run(kickOff(team.players, last.rules));
  last.at('5:00').sub(9, 10).finish();

  test('on the same day has the details, format, five, guests and absentees', () => {
    const next = start(nextAfter(last, ms('20:00')));
    expect(next.record.match).toMatchObject({
      ...details,
      settingsSnapshot: rules,
    });
    expect(next.onCourt).toEqual([1, 4, 7, 20, 9]);
    expect(next.id(2)).toBeUndefined();
    expect(
      playedThatDayMs([digestOf(last.record)], next.record.match, team.players),
    ).toMatchObject({
      [wearer(9).id]: ms('5:00'),
      [wearer(10).id]: ms('7:00'),
    });
  });

  test('gives 0 minutes to one who sat out, and no figure to a guest who has joined since', () => {
    const digest = digestOf(last.record);
    const leo = { ...digest.guests[0], id: newId() };
    const { match } = nextAfter(last, ms('20:00')).record;
    expect(playedThatDayMs([digest], match, [wearer(2), leo])).toEqual({
      [wearer(2).id]: 0,
    });
  });

  test('on another day has the whole squad, no guests and no minutes', () => {
    const next = nextAfter(last, 7 * DAY);
    expect(next.onCourt).toEqual([1, 4, 7, undefined, 9]);
    expect([2, 20].filter(next.id)).toEqual([2]);
    expect(
      playedThatDayMs([digestOf(last.record)], next.record.match, team.players),
    ).toBeUndefined();
  });

  test('after a result from memory has the last five that there was, and any newcomer', () => {
    const result = enteredResult({ team });
    const next = nextAfter(result, ms('20:00'), [result, last]);
    start(next, [...team.players, { ...wearer(2), id: newId(), number: 30 }]);
    expect(next.onCourt).toEqual([1, 4, 7, 20, 9]);
    expect(next.id(30)).toBeDefined();
  });

  test('leaves a player in another shirt while a guest has theirs', () => {
    const match = draftMatch({ team }).run(wearNumber(wearer(7), 15));
    start(match.run(addGuest({ ...LEO, number: 7 }))).finish();
    expect(start(nextAfter(match, 0)).onCourt).toEqual([1, 4, 15, 8, 9]);
    expect(start(nextAfter(match, DAY)).onCourt).toEqual([1, 4, 7, 8, 9]);
  });

  test('does not pass the format of Settings off as one set by hand', () => {
    const next = nextAfter(liveMatch({ team }).finish(), DAY);
    start(next.run(editDetails(details)));
    const byHand = liveMatch({
      team,
      rules,
      details: { ...details, ownFormat: true },
    });
    expect(
      formatToOffer(
        [next, byHand].map(({ record }) => digestOf(record)),
        draftMatch({ team, details }).record.match,
        DEFAULT_SETTINGS,
      ),
    ).toMatchObject(rules);
  });
});

test('warnings name the reds of the competition’s last match, and three yellows in the season', () => {
  const match = (competition, season = '2026/27') =>
    liveMatch({ team, details: { competition, season } });
  const history = [
    match('Cup').event('red', 4).event('yellow', 9).event('yellow', 8),
    match('League').event('red', 7).event('yellow', 9).event('yellow', 8),
    match('League').event('red', 1).event('yellow', 9),
    match('League', '2025/26').event('yellow', 8),
  ].map(each => digestOf(each.finish().record));
  const { record } = draftMatch({ team, details: { competition: 'league' } });
  expect(cardWarnings(history, record.match, team.players)).toEqual({
    sentOff: [wearer(7)],
    booked: [{ player: wearer(9), yellows: 3 }],
  });
});

test('warnings leave out the matches after a date that has been chosen', () => {
  const on = day => ({ team, details: { dateTime: `${day}T10:00:00+00:00` } });
  const history = [
    liveMatch(on('2027-01-09')).event('red', 4),
    liveMatch(on('2026-12-19')).event('red', 7),
  ].map(match => digestOf(match.finish().record));
  const { match } = draftMatch(on('2027-01-02')).record;
  const sentOff = undated =>
    cardWarnings(history, { ...match, undated }, team.players).sentOff;
  expect([false, true].flatMap(sentOff)).toEqual([7, 4].map(wearer));
});
