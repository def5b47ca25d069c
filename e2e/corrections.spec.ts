import { liveMatch } from '../test/builders';
import { expect, SIZES, test } from './support/app';
import { openMatch } from './support/matches';

const row = (app, hasText) => app.id('event-row').filter({ hasText });

test('a goal’s scorer and time are edited; a time not yet played is refused', async ({
  app,
}) => {
  await openMatch(app, liveMatch().at('4:10').goal(9, 7).at('8:00'));
  await app.tap('Log', row(app, 'Dani'));
  await app.picker('Scorer').selectOption({ label: '10 Mateo' });
  await app.field('Minutes').fill('12');
  await app.field('Seconds').fill('75');
  await app.tap('Save changes');
  await expect(app.text('Enter 0 to 59')).toBeVisible();
  await app.field('Seconds').fill('5');
  await app.tap('Save changes');
  await expect(app.text(/has not been played.*8:00/)).toBeVisible();

  await app.field('Minutes').fill('6');
  await app.tap('Save changes');
  await expect(app.id('event-row')).toHaveText('7′MateoGoal · assist Iker1–0');
  await expect(app.text('Not on court: Mateo').last()).toBeVisible();
  await app.tap('Undo edit');
  await expect(app.id('event-row')).toHaveText('5′DaniGoal · assist Iker1–0');
});

test('a deleted substitution is followed by the next one', async ({ app }) => {
  await openMatch(
    app,
    liveMatch().at('3:00').sub(9, 10).at('6:30').sub(10, 11),
  );
  await app.tap('Log', row(app, 'Mateo for Dani'), 'Delete');
  await expect(app.id('event-row')).toHaveText('7′Bruno for DaniSubstitution');
});

test('the form of a tablet’s log stays through a turn, and its messages are in view on a low screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES.tablet);
  await openMatch(app, liveMatch().at('3:00').lineUp([1, 2, 5, 6, 10]));
  await app.tap(app.id('event-row'));
  await app.field('Minutes').fill('12');
  await page.setViewportSize(SIZES['tablet-landscape']);
  await app.settle();
  await page.setViewportSize(SIZES['phone-landscape']);
  await app.tap('Save changes');
  await expect(app.text(/has not been played/)).toBeInViewport({ ratio: 1 });
  await app.field('Minutes').fill('');
  await app.field('Seconds').fill('');
  await app.tap('Save changes');
  await expect(app.text('Enter the minutes played')).toBeInViewport({
    ratio: 1,
  });
});

test('a missed card is added for a guest who was never entered', async ({
  app,
}) => {
  await openMatch(app, liveMatch().at('9:00'));
  await app.tap('Log', 'Add event');
  await app.picker('Event').selectOption({ label: 'Yellow card' });
  await app.tap('Add to log');
  await expect(app.text('Choose a player')).toBeVisible();

  await app.tap('Add guest');
  await app.field('Name').fill('Gael');
  await app.tap('Add to bench');
  await app.picker('Player').selectOption({ label: 'Gael (Guest)' });
  await app.field('Minutes').fill('2');
  await app.tap('Add to log');
  await expect(app.id('event-row')).toHaveText(
    '3′GaelGuestYellow card · +1 team foul',
  );
  await expect(app.id('fouls-for')).toHaveText('1');
});

test('deleting the first of two yellows turns the refill into an ordinary substitution', async ({
  app,
}) => {
  const match = liveMatch()
    .at('2:00')
    .event('yellow', 7)
    .at('5:00')
    .event('yellow', 7);
  await openMatch(app, match.at('7:00').lineUp([1, 4, 5, 8, 9]));
  await app.tap('Log', row(app, '3′'), 'Delete');
  await expect(app.id('event-row')).toHaveText([
    '8′Pablo for IkerSubstitution',
    '6′IkerYellow card · +1 team foul',
  ]);
});

test('the back button closes what is open, one layer at a time, and asks before typing is lost', async ({
  app,
  page,
}) => {
  await openMatch(app, liveMatch().at('2:00').goal(9));
  await app.tap('Log', app.id('event-row'));
  await app.field('Minutes').fill('1');
  await page.keyboard.press('Escape');
  await expect(app.button('Discard')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.field('Minutes')).toHaveValue('1');
  await page.keyboard.press('Escape');
  await app.tap('Discard');
  await expect(app.button('Add event')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.button('Goal')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.id('match-row')).toBeVisible();
});
