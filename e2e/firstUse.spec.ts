import { buildTeam, liveMatch, ms } from '../test/builders';
import { expect, test } from './support/app';
import { openMatch } from './support/matches';
import { pickDate } from './support/pickDate';

test('a new coach gets from an empty install to a PDF, with three players and two guests', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.body.textContent);
  });
  const fill = async (name, number) => {
    await app.field('Name').fill(name);
    await app.field('Number').fill(String(number));
  };
  await app.open();
  await app.tap('New team');
  await app.field('Name').fill('Sala Río');
  await app.tap('Save', 'Add player');
  for (const [number, name] of ['Noa', 'Uxía', 'Sara'].entries()) {
    await expect(app.field('Name')).toHaveValue('');
    await fill(name, number + 1);
    await app.tap(name === 'Sara' ? 'Save' : 'Save and add another');
  }

  await app.tap('New match');
  await app.field('Opponent').fill('Unión Sur');
  await app.tap(app.button(/^Edit details/));
  await pickDate(app, 'Date', '16/01/2027');
  await app.tap(app.button(/^Time,/), 'Done', 'Done');
  await app.tap('Add guest');
  for (const [number, name] of [
    [4, 'Eva'],
    [5, 'Lúa'],
  ]) {
    await fill(name, number);
    await app.tap('Add to bench');
  }
  await app.tap('Done');
  for (const [number, slot] of ['GK', 'DEF', 'LW', 'RW', 'PIV'].entries()) {
    await app.drag(app.id(`player-${number + 1}`), app.id(`slot-${slot}`));
  }

  await app.tap('Start match', 'Start clock');
  await app.advance(ms('6:03'));
  await app.tap('Goal', app.id('pick-5'), app.id('pick-2'));
  await app.tap('More', 'End match', 'Count 6:03 played', 'Export PDF');
  const printed = await (
    await page.waitForFunction(() => window.printed)
  ).jsonValue();
  expect(printed).toMatch(/Sala Río.*Unión Sur.*16 Jan.*7′.*Lúa.*Guest.*Uxía/s);
});

test('in the room that a keyboard leaves, a form’s field and its button are both in view', async ({
  app,
  page,
}) => {
  const aboveKeyboard = { width: 360, height: 370 };
  await openMatch(app, liveMatch({ team: buildTeam() }));
  await app.tap('Add guest');
  await page.setViewportSize(aboveKeyboard);
  await app.field('Number').focus();
  await expect(app.field('Number')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Add to bench')).toBeInViewport({ ratio: 1 });

  await app.tap(
    'Close',
    'Back',
    app.tab('Teams'),
    app.id('team-row'),
    'Add player',
  );
  await app.field('Notes').focus();
  await expect(app.field('Notes')).toBeInViewport({ ratio: 0.9 });
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
});

test('with reduced motion, prompts open and a refused drop ends', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openMatch(app, liveMatch());
  await app.drag(app.id('player-10'), app.id('score'));
  await expect(page.getByTestId('dragged')).toBeEmpty();
  await app.tap('Foul');
  await expect(app.id('pick-4')).toBeInViewport({ ratio: 1 });
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a drag substitutes without selecting, and a click opens a prompt', async ({
    app,
    page,
  }) => {
    await openMatch(app, liveMatch());
    await app.button('Goal').click();
    await app.button('Own goal').click();
    await expect(app.id('score')).toHaveText('1 – 0');

    await app.id('player-10').hover();
    await page.mouse.down();
    const { x, y } = await app.id('slot-PIV').boundingBox();
    await page.mouse.move(x + 20, y + 20, { steps: 10 });
    await page.mouse.up();
    await expect(app.id('latest')).toContainText('Mateo for Dani');
  });
});
