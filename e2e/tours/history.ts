import { demoSeason } from '../../dev/demo/season';
import { draftMatch, KICK_OFF, liveMatch } from '../../test/builders';
import { expect } from '../support/app';
import { secondHalf, withLongNames } from '../support/matches';
import { pickDate } from '../support/pickDate';

const scrollTo = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'center' }));

export async function historyEmpty(app, stop) {
  await app.open();
  await app.tap(app.tab('Matches'));
  await expect(app.text('Play your first match')).toBeVisible();
  await stop('matches-empty');
  await app.tap(app.tab('Stats'));
  await expect(app.text('No finished matches')).toBeVisible();
  await stop('stats-empty');
}

export async function historyOfASeason(app, stop) {
  const { teams, matches } = demoSeason({ now: KICK_OFF, liveEvents: 110 });
  const draft = draftMatch({
    team: teams[0],
    opponent: teams[3],
    details: { competition: 'Friendly', dateTime: '2027-01-16T12:00:00+01:00' },
  });
  await app.open({ teams, matches: [...matches, draft.record] });
  await app.tap(app.tab('Matches'));
  await expect(app.text('Live · 2nd half')).toBeVisible();
  await stop('matches');
  await app.picker('Competition').selectOption('Cup');
  await stop('matches-filtered');

  await app.tap(app.tab('Stats'));
  await expect(app.id('record-wins')).toBeVisible();
  await stop('stats');
  await app.tap('Sort by minutes');
  await scrollTo(app.id('rank-row').nth(5));
  await stop('stats-table');
  await app.tap(app.role('checkbox', 'Dates'));
  await pickDate(app, 'From', '01/12/2026');
  await stop('stats-dates');
  await pickDate(app, 'To', '01/11/2026');
  await stop('stats-reversed');
}

export async function historyInDepth(app, stop) {
  await app.open(demoSeason({ now: KICK_OFF }));
  await app.tap(app.tab('Stats'), app.tab('Fours'));
  await scrollTo(app.id('season-four').last());
  await stop('stats-fours');
  await app.tap(app.tab('Goals'));
  await scrollTo(app.id('goal-band').nth(5));
  await stop('stats-goals');
  await app.tap('Export');
  await expect(app.button('Players as CSV')).toBeVisible();
  await stop('stats-export');
  await app.tap('Close', app.tab('Rankings'), app.id('scorer').first());
  await expect(app.id('total-goals')).toBeVisible();
  await stop('player-page');
  await app.tap('Back', app.id('rank-row').filter({ hasText: 'Álex' }));
  await expect(app.id('total-saves')).toBeVisible();
  await stop('player-page-goalkeeper');
}

export async function historyWithLongNames(app, stop) {
  const options = {
    ...withLongNames(),
    details: {
      competition: 'Campeonato Autonómico de Primera División, Grupo Norte',
    },
  };
  const { team, opponent } = options;
  const other = liveMatch({
    details: { dateTime: '2026-12-05T10:00:00+01:00' },
  });
  const matches = [
    secondHalf(options).event('red', 4).finish(),
    liveMatch(options).goal(9).endPeriod(),
    liveMatch(other),
    other.finish(),
  ];
  const players = team.players.filter(({ number }) => number !== 7);
  await app.open({
    teams: [{ ...team, players }, opponent, other.team, other.opponent],
    matches: matches.map(({ record }) => record),
  });
  await app.tap(app.tab('Matches'));
  await expect(app.id('match-row')).toHaveCount(4);
  await stop('matches-long');
  await app.tap(app.tab('Stats'));
  await expect(app.id('record-wins')).toBeVisible();
  await app.picker('Opponent').selectOption(opponent.team.id);
  await stop('stats-long');
  await scrollTo(app.id('rank-row').nth(1));
  await stop('stats-long-table');
  await app.tap(app.text('Former player'));
  await expect(app.id('appearance')).toBeVisible();
  await stop('player-page-former');
}
