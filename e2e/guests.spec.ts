import { buildTeam, LEO, liveMatch, ms, SQUAD } from '../test/builders';
import { expect, test } from './support/app';
import { openMatch } from './support/matches';

test('a guest is added during play: bad input is explained, and the clock runs on', async ({
  app,
}) => {
  await openMatch(app, liveMatch().at('8:00'));
  await app.tap('Start clock', 'Add guest');
  await app.field('Number').fill('100');
  await app.tap('Add to bench');
  await expect(app.text('Enter a name')).toBeVisible();
  await expect(app.text('Enter a whole number from 1 to 99')).toBeVisible();

  await app.field('Name').fill(' Gael ');
  await app.field('Number').fill('07');
  await expect(app.text('Iker already wears 7 in this match.')).toBeVisible();
  await app.advance(ms('2:00'));
  await app.tap('Use 12', 'Add to bench');

  await expect(app.id('player-12')).toContainText(/Gael.*Guest/);
  await expect(app.id('clock')).toHaveText('10:00');
  await expect(app.button('Pause clock')).toBeVisible();
});

test('after a restart a guest is marked in every prompt', async ({ app }) => {
  await openMatch(app, liveMatch({ guests: [LEO] }));
  await app.drag(app.id('player-20'), app.id('slot-PIV'));
  await app.restart();
  await expect(app.id('slot-PIV')).toContainText(/Leo.*Guest/);
  for (const button of ['Goal', 'Foul', 'Save', 'Yellow', 'Red', 'Sub']) {
    await app.tap(button);
    await expect(app.id('pick-20')).toContainText(/Leo.*Guest/);
    await app.tap('Close');
  }
  await app.tap('Goal', app.id('pick-7'));
  await expect(app.id('pick-20')).toContainText(/Leo.*Guest/);
});

test('a guest is edited, and removed only once no event names them', async ({
  app,
}) => {
  await openMatch(
    app,
    liveMatch({ guests: [LEO] })
      .at('6:03')
      .sub(9, 20),
  );
  await app.tap(app.id('player-20'), 'Edit', 'Remove');
  await expect(app.text('the substitution at 7′ names them')).toBeVisible();
  await app.field('Name').fill('León');
  await app.field('Number').fill('30');
  await app.tap('Save guest');
  await expect(app.id('slot-PIV')).toContainText('30León');

  await app.tap(
    'Undo guest edit',
    'Undo substitution',
    'Add guest',
    'Leo · 20',
    'Remove',
  );
  await expect(app.id('player-20')).toHaveCount(0);
});

test('a late squad player whose number a guest wears is offered a free one', async ({
  app,
}) => {
  const team = buildTeam({
    players: [...SQUAD, { name: 'Jon', number: 14, availability: 'injured' }],
  });
  await openMatch(
    app,
    liveMatch({ team, guests: [{ name: 'Leo', number: 14 }] }),
  );
  await app.tap('Add guest', '14 Jon · Injured', 'Add anyway');
  await expect(
    app.text('Leo (Guest) already wears 14 in this match.'),
  ).toBeVisible();
  await app.tap('Give Leo (Guest) 15');
  await expect(app.id('player-14')).toContainText('Jon');
  await expect(app.id('player-15')).toContainText('Leo');
});

test('an earlier guest whose number is taken gets a free one in the same tap', async ({
  app,
}) => {
  const match = liveMatch({ guests: [LEO] });
  await openMatch(app, match, [
    liveMatch({ ...match, guests: [{ name: 'Samu', number: 20 }] }).finish()
      .record,
  ]);
  await app.tap('Add guest', 'Samu · 20');
  await expect(app.text('20 is taken, so Samu wears 21.')).toBeVisible();
  await expect(app.id('player-21')).toContainText('Samu');
});
