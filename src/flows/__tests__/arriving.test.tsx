import { screen } from '@testing-library/react-native';
import {
  buildTeam,
  draftMatch,
  LEO,
  liveMatch,
  newId,
  SQUAD,
} from '../../../test/builders';
import { press, type } from '../../../test/hands';
import { buildJuniors } from '../../../test/juniors';
import { renderMatch } from '../../../test/setupScreen';

const button = name => screen.queryByRole('button', { name });
const seat = number => screen.findByTestId(`player-${number}`);

function withLeoAddedInTeams(match) {
  const { players } = match.team;
  players.push({ ...players[1], ...LEO, id: newId() });
  return match;
}

test('a full name that is in the match is asked about, and a borrowed player is known in any shirt', async () => {
  await renderMatch(draftMatch(), { teams: [buildJuniors()] });
  await press('Add guest');
  await type('Name', 'Biel Roca');
  await type('Number', '30');
  await press('Add to bench');
  expect(
    await screen.findByRole('checkbox', { name: 'Biel · 7' }),
  ).toBeChecked();

  await type('Name', 'Aitor Mas');
  await press('Add to bench');
  await screen.findByText('Aitor Mas is injured');
  await press('Add anyway');
  await screen.findByText('Biel and Aitor are on the bench.');

  await type('Name', 'dani castro');
  await press('Done');
  await screen.findByText('dani castro is already in this match');
  await press('Cancel');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('dani castro');
  await press('Done');
  await press('Add anyway');
  expect(await seat(19)).toHaveAccessibleName(/Aitor, Guest.*Injured/);
  expect(screen.getByRole('button', { name: /^dani.*Guest/ })).toBeVisible();
});

test('a borrowed starter who has been injured since is asked about at kick-off', async () => {
  const juniors = buildJuniors();
  const { id, name, number } = juniors.players.at(-1);
  const guests = [{ name, number, guestIdentity: id }];
  await renderMatch(
    draftMatch({
      guests,
      starters: [1, 4, 7, 19, 9],
      details: { undated: true },
    }),
    { teams: [juniors] },
  );
  await press(/^Start match/);
  expect(await screen.findByText('Aitor Mas is injured.')).toBeOnTheScreen();
});

test('a guest who is added in Teams during play does not arrive a second time', async () => {
  await renderMatch(
    withLeoAddedInTeams(liveMatch({ guests: [LEO] }).at('5:00')),
  );
  await press('Add guest');
  await press('20 Leo');
  await press('Two people');
  await screen.findByRole('button', { name: 'Give Leo (Guest) 21' });
  expect(button('Give Leo 21')).toBeOnTheScreen();
  await press('Cancel');

  await press('20 Leo');
  await press('Same person');
  expect(await seat(20)).not.toHaveTextContent(/Guest/);
  await press('Undo guest edit');
  expect(await seat(20)).toHaveTextContent(/Leo.*Guest/);
  await press('Add guest');
  expect(button('20 Leo')).toBeOnTheScreen();
});

test('a guest who joins while Live waits for the clock becomes that player back in setup', async () => {
  await renderMatch(liveMatch({ guests: [LEO], starters: [1, 4, 7, 20, 9] }));
  for (const name of [
    'Add guest',
    'Leo · 20',
    'Add to squad',
    'Save',
    'More',
    /^Back to setup/,
  ]) {
    await press(name);
  }
  expect(
    await screen.findByRole('button', { name: '20 Leo, Right wing' }),
  ).toBeVisible();
});

test('a mended name that is in the match is asked about', async () => {
  await renderMatch(liveMatch({ guests: [LEO] }));
  await press('Add guest');
  await press('Leo · 20');
  await type('Name', 'Dani Castro');
  await press('Save guest');
  await screen.findByText('Dani Castro is already in this match');
  await press('Add anyway');
  expect(await seat(20)).toHaveTextContent(/Dani/);
});

test('in a result, a player whose number is taken is offered another, and a day to come is asked about', async () => {
  const jon = { name: 'Jon', number: 20, availability: 'injured' };
  const team = buildTeam({ players: [...SQUAD, jon] });
  const details = { dateTime: '2099-12-20T10:00:00+00:00' };
  await renderMatch(draftMatch({ team, guests: [LEO], details }));
  await press('More');
  await press(/^Enter a result/);
  await press('20 Jon', 'checkbox');
  await press('Add anyway');
  await press('Give Jon 21');
  await press('One goal more for Jon');
  await press('Save result');
  await screen.findByText('That day has not come yet.');
  await press('Keep 20 Dec 2099');
  expect(await screen.findByText('Match summary')).toBeVisible();
});
