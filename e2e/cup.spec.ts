import { LEO, liveMatch, ms } from '../test/builders';
import { expect, test } from './support/app';
import { showExport } from './support/printing';

test('a cup tie goes through extra time to penalties, with a restart during the kicks', async ({
  app,
  page,
}) => {
  await app.open(liveMatch({ guests: [LEO] }).data);
  /** Goals are a time with our scorer's number, or with none for theirs. */
  async function play(length, ...goals) {
    let clockMs = 0;
    await app.tap('Start clock');
    for (const [time, scorer] of goals) {
      await app.advance(ms(time) - clockMs);
      clockMs = ms(time);
      await (scorer
        ? app.tap('Goal', app.id(`pick-${scorer}`), 'No assist')
        : app.tap('Opp. goal'));
    }
    await app.advance(ms(length) - clockMs);
  }

  await play('20:00', ['6:16', 9], ['8:03'], ['10:59', 7]);
  await app.tap(app.id('confirm'), 'Start period 2');
  await play(
    '20:00',
    ['1:24', 8],
    ['13:46'],
    ['16:32', 9],
    ['17:30'],
    ['18:38'],
  );
  await app.tap('Extra time', 'Start extra time');
  await play('5:00');
  await app.tap(app.id('confirm'), 'Start extra time 2');
  await play('5:00');
  await app.tap('Penalties', 'They kick first');

  app.gestures = 0;
  await app.tap('Scored', app.id('pick-20'), 'Scored');
  await expect(app.button('Our 1st kick, Leo (Guest), Scored')).toBeVisible();
  expect(app.gestures).toBe(1 + 2);
  await app.tap('Scored', 'Scored', 'Scored');
  await app.restart();
  await expect(app.id('penalties')).toHaveText('2 – 3');
  await app.tap('Scored', 'Scored', 'Missed', 'Missed');
  await expect(app.text('Score to stay in')).toBeVisible();
  await app.tap('Missed', app.id('confirm'));

  await expect(app.id('score')).toHaveText('4 – 4');
  await expect(app.id('penalties')).toHaveText('3–4');
  await expect(app.text('Lost 3–4 on penalties')).toBeVisible();
  await app.tap(app.tab('Players'));
  await expect(app.id('line-1').getByTestId('minutes')).toHaveText('50:00');
  await app.tap('Back');
  await expect(app.id('match-row')).toContainText(/Lost 3–4 on penalties.*4–4/);
  await app.tap(app.id('match-row'));
  await showExport(app);
  await expect(page.locator('.slab')).toContainText(
    /Lost 3–4 on penalties\s+4 – 4/,
  );
  await expect(page.locator('.players tr', { hasText: 'Álex' })).toContainText(
    '50:00',
  );
});
