import { liveMatch, ms } from '../test/builders';
import { centreOf, expect, test } from './support/app';
import { openMatch, secondHalf } from './support/matches';

test('a bench player dragged onto the pivot is logged, and gains the minutes that follow', async ({
  app,
}) => {
  await openMatch(app, liveMatch().at('2:00'));
  const seat = await app.id('player-10').boundingBox();
  await app.drag(app.id('player-10'), app.id('player-9'), () =>
    expect(app.id('dragged')).toContainText('for Dani'),
  );
  await app.tap('Start clock');
  await app.advance(ms('5:00'));

  await expect(app.id('slot-PIV')).toContainText('Mateo5:00 · 5 min');
  await expect(app.id('player-9')).toContainText('5:00');
  expect(await app.id('player-9').boundingBox()).toEqual(seat);
  await app.tap('Log');
  await expect(app.id('event-row')).toHaveText('3′Mateo for DaniSubstitution');
});

test('a four that is held and slid away from changes nothing', async ({
  app,
}) => {
  await openMatch(app, secondHalf());
  await app.tap('Sub');
  await app.drag(app.id('four').first(), app.id('pick-9'), () =>
    expect(app.id('slot-PIV')).toContainText('Dani'),
  );
  await expect(app.id('slot-PIV')).toContainText('Dani');
  await app.tap('Close');
  await expect(app.button('Undo goal')).toBeVisible();
});

test('a drop anywhere else springs back', async ({ app }) => {
  await openMatch(app, liveMatch());
  for (const target of [
    app.id('score'),
    app.id('player-11'),
    app.button('Opp. goal'),
  ]) {
    const token = app.page.getByTestId('dragged');
    await app.drag(app.id('player-10'), target, () =>
      expect(token).toContainText('Mateo'),
    );
    await expect(token.getByText('Mateo')).toBeHidden();
    await expect(app.id('bench').getByTestId('player-10')).toHaveCSS(
      'opacity',
      '1',
    );
    await expect(app.button('Undo')).toBeDisabled();
  }
});

test('the Sub sheet makes several changes as one action, or takes a player off alone', async ({
  app,
}) => {
  await openMatch(app, liveMatch());
  await app.tap('Sub', app.id('pick-10'), app.id('pick-5'), app.id('pick-9'));
  await expect(app.button('Pick 1 more player to come off.')).toBeDisabled();
  await app.tap(app.id('pick-1'), 'Make changes');
  await expect(app.id('slot-PIV')).toContainText('Mateo');
  await expect(app.id('slot-GK')).toContainText('Pablo');

  await app.tap(
    'Undo line change',
    'Sub',
    app.id('pick-9'),
    'Off without replacement',
  );
  await expect(app.id('slot-GK')).toContainText('Álex');
  await expect(app.id('slot-PIV')).toHaveText('Pivot');
});

test('a substitution, a swap and a card need no touch at all', async ({
  app,
}) => {
  await openMatch(app, liveMatch());
  for (const name of [
    /^10 Mateo, bench/,
    /^9 Dani, Pivot/,
    /^10 Mateo, Pivot/,
    /^1 Álex, Goalkeeper/,
    'Red',
    '10 Mateo',
  ]) {
    await app.button(name).press('Enter');
  }
  await expect(app.button(/^1 Álex, Pivot/)).toBeVisible();
  await expect(app.button(/^Goalkeeper, empty, 2:00 short/)).toBeVisible();
});

test('a long bench scrolls without starting a drag, and its last player can be dragged on', async ({
  app,
}) => {
  const guests = [20, 21, 22, 23, 24, 25, 26, 27].map(number => ({
    name: `Leo${number}`,
    number,
  }));
  await openMatch(app, liveMatch({ guests }));
  await expect(app.id('player-27')).not.toBeInViewport();
  const { y } = await centreOf(app.id('player-10'));
  await app.drag(app.id('player-10'), { x: 10, y }, () =>
    expect(app.id('dragged').getByText('Mateo')).toBeHidden(),
  );
  await expect(app.id('player-27')).toBeInViewport({ ratio: 0.9 });

  await app.drag(app.id('player-27'), app.id('slot-DEF'));
  await expect(app.id('slot-DEF')).toContainText('Leo27');
});
