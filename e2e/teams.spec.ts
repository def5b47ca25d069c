import { buildTeam, LEO, liveMatch } from '../test/builders';
import { expect, SIZES, test } from './support/app';
import { openMatch } from './support/matches';

const row = (app, words) =>
  app.id(/^(squad|team)-row$/).filter({ hasText: words });

async function openTeam(app, data = { teams: [buildTeam()] }) {
  await app.open({ ...data, settings: undefined });
  await app.tap(app.id('team-row'));
}

/** Types into each field once the app has moved the focus there, with Enter in between. */
async function typeOn(app, entries) {
  for (const [index, [label, text]] of Object.entries(entries).entries()) {
    if (index > 0) {
      await app.page.keyboard.press('Enter');
    }
    await expect(app.field(label)).toBeFocused();
    await app.page.keyboard.insertText(text);
  }
}

test('a first team and its six players are entered, and listed by number', async ({
  app,
}) => {
  await app.open();
  await expect(app.text('Create your first team')).toBeVisible();
  await app.tap('New team');
  await app.field('Name').fill('Atlético Norte');
  await app.doubleTap(app.button('Save'));
  await app.tap('Add player');
  const numbers = { Mateo: 10, Hugo: 2, Iker: 7, Alex: 1, Dani: 9, Marcos: 4 };
  for (const [name, number] of Object.entries(numbers)) {
    await typeOn(app, { Name: name, Number: String(number) });
    await app.tap('Save and add another');
  }
  await expect(app.field('Name')).toHaveValue('');
  await app.tap('Save');

  const squad = ['1Alex', '2Hugo', '4Marcos', '7Iker', '9Dani', '10Mateo'];
  await expect(app.id('squad-row')).toHaveText(squad);
  await app.tap('Back');
  await expect(app.id('team-row')).toHaveText([/Atlético Norte6 players/]);
  await app.restart();
  await app.tap(app.id('team-row'));
  await expect(app.id('squad-row')).toHaveText(squad);
});

test('a number that is taken blocks the save, and nothing typed is lost', async ({
  app,
}) => {
  await openTeam(app);
  await app.tap('Add player');
  await app.field('Name').fill('Gael');
  await app.field('Number').fill('7');
  await app.tap('Save');
  await expect(app.field('Number')).toBeFocused();
  await expect(
    app.text('Iker Muñoz already wears 7 in this squad.'),
  ).toBeVisible();

  await app.tap('Back', 'Keep editing', 'Use 12', 'Save');
  await expect(app.id('squad-row')).toHaveCount(13);
  await expect(row(app, 'Gael')).toHaveText('12Gael');
});

test('a profile is filled in, the captaincy moves, and a birth date can be cleared', async ({
  app,
  page,
}) => {
  await openTeam(app);
  await app.tap(
    row(app, 'Iker'),
    'Edit player',
    page.getByRole('switch', { name: 'Captain' }),
  );
  await app.picker('Position').selectOption('Pivot');
  await app.picker('Dominant foot').selectOption('Left');
  await app.picker('Availability').selectOption('Injured');
  await app.field('Notes').fill('Back in March');
  await app.tap(app.field('Day'));
  await page.keyboard.type('30022001');
  await app.tap('Save');
  await expect(app.text('Enter a date that exists')).toBeVisible();
  await app.field('Day').fill('3');
  await app.tap('Save');
  await expect(app.text('Captain · Pivot · Left foot')).toBeVisible();
  await app.tap('Back');
  await expect(app.button(/, captain/)).toHaveAccessibleName(
    '7 Iker Muñoz, captain, Pivot, Injured, Left foot, 25 years',
  );

  await app.tap(row(app, 'Iker'), 'Edit player');
  await expect(app.field('Notes')).toHaveValue('Back in March');
  await app.picker('Dominant foot').selectOption('Not set');
  await app.tap('Clear date', 'Save');
  await expect(app.button('Edit player')).toBeVisible();
  await app.tap('Back');
  await expect(row(app, 'Iker')).toHaveAccessibleName(
    '7 Iker Muñoz, captain, Pivot, Injured',
  );
});

test('an opponent is added with staff and a names-only player, edited and deleted', async ({
  app,
  page,
}) => {
  const teal = page.getByRole('radio', { name: 'Teal' });
  await app.open();
  await app.tap(app.tab('Opponents'), 'Add opponent', teal);
  await app.field('Name').fill('CD Ribera');
  await app.field('Short name').fill('RIB');
  await app.tap('Add staff');
  await typeOn(app, { 'Member 1': 'Ana', 'Role of member 1': 'Coach' });
  await app.tap('Add staff');
  await typeOn(app, { 'Member 2': 'Toni', 'Role of member 2': 'Delegate' });
  await app.tap('Save', 'Add player');
  await app.field('Name').fill('Their left-footer');
  await app.tap('Save');
  await expect(app.id('squad-row')).toHaveText(['–Their left-footer']);

  await app.tap('Edit team', 'Remove member 1', 'Back', 'Discard');
  await expect(app.id('staff-row')).toHaveText(['AnaCoach', 'ToniDelegate']);
  await app.tap('Edit team', 'Back', 'Edit team');
  await expect(teal).toBeChecked();
  await expect(app.field('Short name')).toHaveValue('RIB');
  await app.tap('Remove member 1', 'Save');
  await expect(app.id('staff-row')).toHaveText(['ToniDelegate']);

  await app.tap('Edit team', 'Delete team', app.id('confirm'));
  await expect(app.text('No opponents yet')).toBeVisible();
});

test('an opponent with a match is archived instead of deleted, and restored', async ({
  app,
}) => {
  await app.open(liveMatch().finish().data);
  await app.tap(app.tab('Opponents'), row(app, 'Unión Sur'));
  await app.tap('Edit team', 'Delete team');
  await expect(app.text('it is the opponent in 1 match')).toBeVisible();
  await app.tap(app.id('confirm'));
  await expect(app.text('Archived · Your record')).toBeVisible();
  await app.tap('Restore');
  await expect(app.text('Archived · Your record')).toBeHidden();
});

test('a live match protects its players, and its team offers Archive before it goes', async ({
  app,
}) => {
  const { data } = liveMatch();
  const [{ players }] = data.teams;
  players.push({ ...players[0], id: 'late', name: 'Gael', number: 12 });
  await openTeam(app, data);
  await app.tap(row(app, 'Iker'), 'Edit player', 'Delete player');
  await expect(app.text('in a match that is being played')).toBeVisible();
  await app.tap('OK', 'Back', 'Back', row(app, 'Gael'), 'Edit player');
  await app.tap('Delete player', app.id('confirm'));
  await expect(app.id('squad-row')).toHaveCount(12);

  await app.tap('Edit team', 'Delete team');
  await expect(app.id('confirm')).toHaveText('Archive');
  await app.tap('Delete with 1 match');
  await expect(app.text('Create your first team')).toBeVisible();
});

test('a guest joins the squad through the player editor, and stays a guest in the match', async ({
  app,
}) => {
  await openMatch(app, liveMatch({ guests: [LEO] }));
  await app.tap(app.id('player-20'), 'Edit', 'Add to squad');
  await expect(app.text('New player')).toBeVisible();
  await expect(app.field('Name')).toHaveValue('Leo');
  await app.field('Name').fill('Leo Prado');
  await app.tap('Save');
  await expect(app.id('player-20')).toContainText(/Leo.*Guest/);

  await app.tap('Back', app.tab('Teams'), app.id('team-row'));
  await expect(row(app, 'Leo')).toHaveAccessibleName('20 Leo Prado, Winger');
});

test.describe('on a tablet', () => {
  test.use({ viewport: SIZES['tablet-landscape'] });

  test('the list stays beside the team that is chosen or just saved', async ({
    app,
  }) => {
    await app.open({ teams: [buildTeam()] });
    await expect(app.id('squad-row')).toHaveCount(12);
    await app.tap('Add team');
    await app.field('Name').fill('Norte Juvenil');
    await app.tap('Save');
    await expect(app.text('No players yet')).toBeVisible();
    await app.tap(row(app, 'Atlético Norte'));
    await expect(app.id('squad-row')).toHaveCount(12);
    await expect(app.id('team-row')).toHaveCount(2);
  });
});
