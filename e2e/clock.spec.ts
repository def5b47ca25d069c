import { liveMatch, ms } from '../test/builders';
import { expect, test } from './support/app';
import { openMatch } from './support/matches';

const countingUp = () => liveMatch({ rules: { clockDirection: 'up' } });

async function expectTime(app, time) {
  await expect(app.id('clock')).toHaveText(time.padStart(5, '0'));
  for (const number of [1, 4, 7, 8, 9]) {
    await expect(app.id(`player-${number}`)).toContainText(
      `${time} · ${parseInt(time, 10)} min`,
    );
  }
}

test('the clock runs on while the phone is locked', async ({ app }) => {
  await openMatch(app, countingUp().at('3:00'));
  await app.tap('Start clock');
  await app.advance(ms('2:00'));
  await expectTime(app, '5:00');
  await expect(app.button('Pause clock')).toBeVisible();
});

test('a killed app opens in the match, with the clock still running', async ({
  app,
}) => {
  await openMatch(app, countingUp());
  await app.tap('Start clock');
  await app.advance(ms('0:04'));
  await app.restart(128_000);
  await expectTime(app, '2:12');
  await expect(app.button('Pause clock')).toBeVisible();

  await app.tap('Back');
  await expect(app.id('match-row')).toBeVisible();
  await app.restart();
  await expect(app.tab('Teams')).toBeVisible();
});

test('a save after a timeout is kept, with a hint that the clock is stopped', async ({
  app,
}) => {
  await openMatch(app, countingUp());
  await app.tap('Start clock', 'Timeout', 'Save', app.id('pick-1'));
  await expect(app.button('Undo save')).toBeVisible();
  await expect(app.text('The clock is stopped')).toBeVisible();
  await app.tap('Start clock');
  await expect(app.text('The clock is stopped')).toHaveCount(0);
});

test('minutes follow an adjustment of the running clock', async ({ app }) => {
  await openMatch(app, countingUp());
  await app.tap('Start clock');
  await app.advance(ms('1:00'));
  await app.tap(app.id('clock'), '+10 s', 'Done');
  await app.advance(ms('0:05'));
  await expectTime(app, '1:15');
});

test('an app left for half an hour is paused at the period’s end', async ({
  app,
}) => {
  await openMatch(app, countingUp().at('19:00'));
  await app.tap('Start clock');
  await app.restart(ms('30:00'));
  await app.tap('Not yet');
  await expectTime(app, '20:00');
  await app.tap('Opp. goal', 'End period', app.id('confirm'));
  await expect(app.button('Start period 2')).toBeVisible();
  await expect(app.id('score')).toHaveText('0 – 1');
});

test('a goal stands at its first tap, and the end-of-period question waits for the prompt', async ({
  app,
}) => {
  await openMatch(app, countingUp().at('19:58'));
  await app.tap('Start clock', 'Goal');
  await app.advance(ms('0:05'));
  await expect(app.id('clock')).toHaveText('20:00');
  await app.tap(app.id('pick-9'));
  await expect(app.id('confirm')).toHaveCount(0);
  await app.tap('No assist');
  await expect(app.text('End the period?')).toBeVisible();
  await app.tap('Not yet', 'Log', app.id('event-row'));
  await expect(app.field('Minutes')).toHaveValue('19');
  await expect(app.field('Seconds')).toHaveValue('58');
});

test('the clock is paused and started from inside a prompt', async ({
  app,
}) => {
  await openMatch(app, countingUp());
  await app.tap('Foul', 'Start clock');
  await app.advance(ms('0:30'));
  await app.tap('Pause clock', app.id('pick-4'));
  await app.advance(ms('0:30'));
  await expectTime(app, '0:30');
  await expect(app.id('fouls-for')).toHaveText('1');
});

test('a period started by mistake is undone back to the interval, then into the period before', async ({
  app,
}) => {
  await openMatch(app, countingUp().event('foul', 4).at('18:40'));
  await app.tap('More', 'End period');
  await expect(app.button('Count the full 20:00')).toBeVisible();
  await app.tap('Count 18:40 played');
  await expect(app.button('Start period 2')).toBeVisible();
  await app.drag(app.id('player-10'), app.id('slot-PIV'));
  await app.tap('Start period 2', 'Start clock');
  await expect(app.id('fouls-for')).toHaveText('0');
  await app.advance(ms('1:30'));
  await expect(app.id('slot-PIV')).toContainText('Mateo1:30');

  await app.tap('Undo start of period');
  await expect(app.button('Start period 2')).toBeVisible();
  await expect(app.id('slot-PIV')).toContainText('Mateo0 min');
  await app.tap('Undo substitution', 'Undo end of period');
  await expectTime(app, '18:40');
  await expect(app.button('Start clock')).toBeVisible();
});
