import { liveMatch, ms } from '../test/builders';
import { expect, test } from './support/app';
import { openMatch } from './support/matches';

test('a yellow adds a team foul only while the setting is on', async ({
  app,
  page,
}) => {
  await openMatch(app, liveMatch());
  await app.tap('Start clock', 'Yellow', app.id('pick-7'));
  await expect(app.id('fouls-for')).toHaveText('1');

  await app.tap(
    'Back',
    app.tab('Settings'),
    page.getByRole('switch', { name: 'Cards count as fouls' }),
  );
  await app.advance(ms('1:00'));
  await app.tap(
    app.tab('Matches'),
    app.id('match-row'),
    'Yellow',
    app.id('pick-9'),
  );
  await expect(app.button(/^9 Dani, booked/)).toBeVisible();
  await expect(app.id('fouls-for')).toHaveText('1');
  await expect(app.id('clock')).toHaveText('19:00');
});

test('one tap takes the foul off a card', async ({ app }) => {
  await openMatch(app, liveMatch().event('foul', 4).event('yellow', 7));
  await expect(app.id('fouls-for')).toHaveText('2');
  await app.tap('Not a foul');
  await expect(app.id('fouls-for')).toHaveText('1');
  await expect(app.button(/^7 Iker, booked/)).toBeVisible();
});

test('one Undo takes back a goal with its assist', async ({ app }) => {
  await openMatch(app, liveMatch());
  await app.tap('Goal', app.id('pick-9'));
  await expect(app.text('Who assisted?')).toBeVisible();
  await expect(app.id('pick-9')).toHaveCount(0);
  await app.tap(app.id('pick-7'));
  await expect(app.id('score')).toHaveText('1 – 0');
  await expect(app.text('assist Iker')).toBeVisible();

  await app.tap('Undo goal');
  await expect(app.id('score')).toHaveText('0 – 0');
  await expect(app.text('assist Iker')).toHaveCount(0);
  await expect(app.button('Undo')).toBeDisabled();
});

test('closing the scorer prompt records nothing; closing the assist prompt keeps the goal', async ({
  app,
  page,
}) => {
  await openMatch(app, liveMatch());
  await app.tap('Goal');
  await app.drag(app.text('Who scored?'), { x: 100, y: 840 });
  await expect(app.text('Who scored?')).toHaveCount(0);
  await expect(app.id('score')).toHaveText('0 – 0');

  await app.tap('Goal', app.id('pick-9'));
  await page.keyboard.press('Escape');
  await expect(app.button('Undo goal')).toBeVisible();
  await expect(app.id('score')).toHaveText('1 – 0');
});

test('a timeout pauses the clock, runs its minute, and is refused at the limit', async ({
  app,
}) => {
  await openMatch(app, liveMatch());
  await app.tap('Start clock', 'Timeout');
  await app.advance(ms('0:18'));
  await expect(app.text('Timeout 0:42')).toBeVisible();
  await expect(app.id('clock')).toHaveText('20:00');
  await app.tap('Timeout');
  await expect(app.text('No timeouts left this period')).toBeVisible();
});

test('a foul above the threshold warns of the direct free kick, until it is undone', async ({
  app,
}) => {
  await openMatch(app, liveMatch({ rules: { foulThreshold: 1 } }));
  await app.tap('Opp. foul');
  await expect(app.id('fouls-against')).toHaveCSS('color', 'rgb(255, 176, 32)');
  await app.tap('Opp. foul');
  await expect(app.text('Direct free kick to ATN')).toBeVisible();
  await app.tap('Undo opp. foul');
  await expect(app.text('Direct free kick')).toHaveCount(0);
});

test('a second yellow sends off, and one Undo brings the player back to the same slot', async ({
  app,
}) => {
  await openMatch(app, liveMatch().event('yellow', 7));
  await app.drag(app.id('player-7'), app.button('Yellow'));
  await expect(app.id('slot-LW')).toHaveText('2:00 short');
  await expect(app.id('fouls-for')).toHaveText('2');

  await app.restart();
  await app.tap('Undo yellow card');
  await expect(app.id('slot-LW').getByRole('button')).toHaveAccessibleName(
    /^7 Iker, booked/,
  );
  await expect(app.id('fouls-for')).toHaveText('1');
});

test('a sent-off player is refused by every route, and the slot says when it may be filled', async ({
  app,
}) => {
  await openMatch(app, liveMatch().event('red', 7).at('0:36'));
  const routes = [
    () => app.drag(app.id('player-7'), app.id('slot-LW')),
    () => app.drag(app.id('player-9'), app.id('player-7')),
    () => app.drag(app.id('player-7'), app.button('Goal')),
    () => app.tap(app.id('player-7')),
    () => app.tap('Sub', app.id('pick-7')),
    () => app.tap('Foul', app.id('pick-7')),
  ];
  for (const attempt of routes) {
    await attempt();
    await expect(
      app.text('Iker was sent off and cannot return.'),
    ).toBeVisible();
    await app.restart();
    await expect(app.id('slot-LW')).toHaveText('1:24 short');
  }
  await app.tap('Opp. goal');
  await expect(app.id('slot-LW')).toHaveText('A player may come on');
  await app.drag(app.id('player-5'), app.id('slot-LW'));
  await expect(app.id('slot-LW')).toContainText('Pablo');
});

test.describe('a double tap', () => {
  test('records one goal, leaves the assist prompt open, and deletes one event', async ({
    app,
  }) => {
    await openMatch(app, liveMatch());
    await app.doubleTap(app.button('Opp. goal'));
    await expect(app.id('score')).toHaveText('0 – 1');

    await app.tap('Goal');
    await app.doubleTap(app.id('pick-9'));
    await expect(app.text('Who assisted?')).toBeVisible();
    await app.tap('No assist', 'Log', app.id('event-row').first());
    await app.doubleTap(app.button('Delete'));
    await expect(app.id('event-row')).toHaveCount(1);
    await expect(app.button('Delete')).toHaveCount(0);
  });

  test('on Timeout records one, and still gives the refusal', async ({
    app,
  }) => {
    await openMatch(app, liveMatch());
    await app.doubleTap(app.button('Timeout'));
    await expect(app.text('No timeouts left this period')).toBeVisible();
    await expect(app.text('Timeouts 1/1')).toBeVisible();
  });

  test('is not two quick taps on different buttons, nor on the clock’s steps', async ({
    app,
  }) => {
    await openMatch(app, liveMatch());
    await app.doubleTap(app.button('Opp. foul'), app.button('Opp. goal'));
    await expect(app.id('fouls-against')).toHaveText('1');
    await expect(app.id('score')).toHaveText('0 – 1');
    await app.tap(app.id('clock'));
    await app.doubleTap(app.button('−10 s'));
    await expect(app.field('Clock')).toHaveValue('19:40');
  });
});
