import { draftMatch, LEO, newId } from '../../test/builders';
import { buildJuniors } from '../../test/juniors';
import { expect } from '../support/app';
import { openTournamentDay, squadOfFourteen } from '../support/tournament';

export async function nextMatch(app, stop) {
  await openTournamentDay(app);
  await stop('next-summary');
  await app.tap('Next match');
  await app.field('Opponent').fill('Ribera');
  await stop('next-setup');
  await app.tap('Add guest', 'Gael · 15', 'Biel · 7');
  await stop('next-borrow');
  await app.tap('Done', app.id('player-20'), 'Edit guest');
  await stop('next-edit-guest');
  await app.tap('Close', app.id('player-7'));
  await stop('next-selected');
  await app.tap('Number');
  await app.field('Number').fill('15');
  await stop('next-number');
  await app.tap('Use 16', 'Save', 'More');
  await stop('next-menu');
  await app.tap('Leave out several', app.id('pick-5'), app.id('pick-17'));
  await stop('next-leave-out');
}

export async function changedSquad(app, stop) {
  const { data, team } = draftMatch({
    team: squadOfFourteen(),
    guests: [LEO],
    starters: [undefined, undefined, 7, 20],
  });
  team.players.push({
    ...team.players[1],
    id: newId(),
    name: 'Leo García',
    number: 12,
  });
  team.players[6].availability = 'injured';
  team.players[2].availability = 'suspended';
  await app.open({ ...data, teams: [...data.teams, buildJuniors()] });
  await app.tap(app.tab('Matches'), app.id('match-row'));
  await expect(app.button('Same person')).toBeVisible();
  await stop('draft-joiner');
  await app.tap('Same person');
  await stop('draft-changed');
}
