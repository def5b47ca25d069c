import { demoSeason } from '../../dev/demo/season';
import { buildTeam, draftMatch, KICK_OFF } from '../../test/builders';
import { expect } from '../support/app';
import { seasonWithRetypedTeam } from '../support/clubs';

export async function clubsMerged(app, stop) {
  await app.open(seasonWithRetypedTeam());
  await expect(app.id('team-match')).toHaveCount(2);
  await stop('teams-twice');
  await app.tap(app.text('is here twice'));
  await expect(app.button('Same team')).toBeVisible();
  await stop('same-team');
  await app.tap('Not now', app.id('team-row').first(), 'Edit team');
  await app.tap('Merge with another team');
  await expect(app.id('merge-candidate')).toBeVisible();
  await stop('merge-with');
  await app.tap(app.id('merge-candidate'));
  await expect(app.id('pair')).toHaveCount(6);
  await stop('merge');
}

export async function clubsAndTheirMatches(app, stop) {
  const data = demoSeason({
    now: KICK_OFF,
    finished: 9,
    eventsPerMatch: 40,
    liveEvents: 20,
  });
  const [team, opponent] = data.teams;
  opponent.team.notes = 'They press high. Their 10 always turns onto his left.';
  data.matches
    .slice(4)
    .forEach(({ match }) => (match.opponentId = opponent.team.id));
  const details = {
    dateTime: '2027-01-16T18:30:00+01:00',
    competition: 'Cup',
    undated: undefined,
  };
  data.matches.push(
    draftMatch({ team, opponent: data.teams[5], details }).record,
  );
  await app.open({ ...data, settings: undefined });
  await expect(app.id('team-match')).toHaveCount(3);
  await stop('teams-one');
  await app.tap(app.tab('Opponents'));
  await stop('opponents-played');
  await app.tap(app.id('team-row').last());
  await expect(app.id('meeting-row')).toHaveCount(5);
  await stop('opponent');
  await app.tap('Show all 7 matches');
  await expect(app.id('meeting-row')).toHaveCount(7);
  await app.button('Export team').scrollIntoViewIfNeeded();
  await stop('opponent-foot');

  await app.tap(app.tab('Matches'), 'New match');
  await app.field('Opponent').fill('Unión Sur');
  await expect(app.id('last-meeting')).toBeVisible();
  await stop('setup-last-meeting');
  await app.tap(app.id('last-meeting'));
  await expect(app.id('meeting-row')).toHaveCount(3);
  await stop('setup-opponent');
}

export async function clubsArchived(app, stop) {
  await app.open({ teams: [buildTeam()] });
  await app.tap(app.id('team-row'), 'Edit team');
  await app.field('Notes').fill('Folded in May');
  await app.tap('Archive team');
  await expect(app.id('confirm')).toBeVisible();
  await stop('archive-unsaved');
  await app.tap(app.id('confirm'), app.tab('Matches'), 'New match');
  await expect(app.text('Your team is archived')).toBeVisible();
  await stop('setup-archived');
}
