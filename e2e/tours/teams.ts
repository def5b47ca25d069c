import { demoSeason } from '../../dev/demo/season';
import { buildTeam, KICK_OFF, newId, SQUAD } from '../../test/builders';
import { expect } from '../support/app';
import { withLongNames } from '../support/matches';

export async function teamsFromNothing(app, stop) {
  await app.open();
  await expect(app.text('Create your first team')).toBeVisible();
  await stop('teams-empty');
  await app.tap(app.tab('Opponents'));
  await stop('opponents-empty');
  await app.tap(app.tab('Own'), 'New team', 'Add staff');
  await app.field('Role of member 1').fill('Delegate');
  await app.tap('Save');
  await stop('team-new');
  await app.field('Name').fill('Atlético Norte');
  await app.tap('Remove member 1', 'Save');
  await expect(app.text('No players yet')).toBeVisible();
  await stop('team-empty');
  await app.tap('Add player');
  await expect(app.field('Name')).toBeFocused();
  await stop('player-new');
}

export async function teamsInUse(app, stop) {
  const data = demoSeason({ now: KICK_OFF, finished: 3, eventsPerMatch: 20 });
  data.teams[0].team.notes = 'Training on Tuesdays and Thursdays, 20:30.';
  data.teams.push(
    buildTeam({ name: 'Norte Juvenil', colour: '#2456D6' }),
    buildTeam({
      name: 'Veteranos',
      colour: '#FFFFFF',
      players: SQUAD.slice(4),
    }),
  );
  data.teams.at(-1).team.archived = true;
  await app.open(data);
  await app.tap(app.tab('Opponents'));
  await stop('opponents');
  await app.tap(app.tab('Own'));
  await stop('teams');
  await app.tap(app.id('team-row').first());
  await expect(app.id('squad-row')).toHaveCount(13);
  await stop('team');
  await app.text('Training on Tuesdays').scrollIntoViewIfNeeded();
  await stop('team-staff');
  await app.tap(app.id('squad-row').nth(8), 'Edit player');
  await expect(app.field('Name')).toHaveValue('Dani Castro');
  await stop('player');
  await app.field('Day').fill('31');
  await app.field('Month').fill('2');
  await app.tap('Save');
  await app.field('Number').fill('7');
  await stop('player-errors');
  await app.tap('Back', 'Discard', 'Back', 'Edit team');
  await expect(app.field('Name')).toHaveValue('Atlético Norte');
  await stop('team-edit');
  await app.tap('Delete team');
  await expect(app.id('confirm')).toBeVisible();
  await stop('team-delete');
  await app.tap(app.id('confirm'));
  await app.button('Restore').scrollIntoViewIfNeeded();
  await stop('team-archived');
}

export async function teamsWithLongNames(app, stop) {
  const { team, opponent } = withLongNames();
  Object.assign(team.players[3], { availability: 'unavailable', foot: 'B' });
  Object.assign(team.players[1], { birthDate: '2001-03-09' });
  team.staff.push({
    id: newId(),
    teamId: team.team.id,
    name: 'María de las Mercedes Fernández de Córdoba',
    role: 'Assistant coach and goalkeeping specialist',
  });
  await app.open({ teams: [team, opponent] });
  await expect(app.id('team-row')).toBeVisible();
  await stop('teams-long');
  await app.tap(app.id('team-row'));
  await expect(app.id('squad-row')).toHaveCount(12);
  await stop('team-long');
  await app.tap('Edit team');
  await expect(app.field('Name')).toBeVisible();
  await stop('team-edit-long');
}
