import { buildTeam, SQUAD } from '../test/builders';
import { wonMatch } from '../test/finishedMatches';
import { expect, SIZES, test } from './support/app';
import { openSummary } from './support/summary';

const cell = (app, number, name) => app.id(`line-${number}`).getByTestId(name);
const eventRow = (app, hasText) => app.id('event-row').filter({ hasText });

test('on a small phone three Alejandros are told apart, under headings that stay while the players scroll', async ({
  app,
  page,
}) => {
  const surnames = { 9: 'Martínez', 10: 'Moreno', 11: 'Muñoz' };
  const players = SQUAD.map(({ name, ...player }) => ({
    ...player,
    name: surnames[player.number]
      ? `Alejandro ${surnames[player.number]}`
      : name,
  }));
  await page.setViewportSize(SIZES.small);
  await openSummary(app, wonMatch({ team: buildTeam({ players }) }));
  await app.tap(app.tab('Players'));
  for (const [number, surname] of Object.entries(surnames)) {
    const name = app.id(`line-${number}`).getByText(`A. ${surname}`);
    expect(
      await name.evaluate(text => text.scrollWidth - text.clientWidth),
    ).toBe(0);
  }
  await app.id('line-21').scrollIntoViewIfNeeded();
  await expect(app.id('line-1')).not.toBeInViewport();
  await expect(app.id('player-headings')).toBeInViewport({ ratio: 1 });
});

test('a finished match is corrected from its timeline, and every figure follows', async ({
  app,
  page,
}) => {
  await openSummary(app, wonMatch());
  await app.tap(app.tab('Timeline'), eventRow(app, 'Own goal'));
  await app.picker('Scorer').selectOption({ label: '10 Mateo' });
  // The form outlives a turn of the phone.
  await page.setViewportSize(SIZES['phone-landscape']);
  await app.tap('Save changes', eventRow(app, '0–1'), 'Delete');
  await expect(app.id('score')).toHaveText('4 – 1');
  await app.tap(eventRow(app, 'Leo'), 'Delete');
  await expect(app.id('score')).toHaveText('3 – 1');
  await app.tap(app.button(/^Undo/), app.tab('Overview'));
  await expect(
    page.getByRole('img', { name: /4–1.*Unión Sur never led/ }),
  ).toBeVisible();

  await app.restart();
  await app.tap(app.tab('Matches'), app.id('match-row'), app.tab('Players'));
  await expect(cell(app, 10, 'goals')).toHaveText('1');
  await expect(cell(app, 20, 'plus-minus')).toHaveText('+3');
});

test('a guest is renamed and added to the squad after the match, and stays a guest in it', async ({
  app,
}) => {
  await openSummary(app, wonMatch());
  await app.tap(
    app.tab('Players'),
    'More',
    'Guests and late arrivals',
    'Leo · 20',
  );
  await app.field('Name').fill('León');
  await app.tap('Add to squad', 'Save');
  await expect(app.id('line-20')).toContainText(/León.*Guest/);
  await app.tap('Back', app.tab('Teams'));
  await expect(app.text(/13 players/)).toBeVisible();
});

test('a reopened match is live again, and can be ended with another score', async ({
  app,
}) => {
  await openSummary(app, wonMatch());
  await app.tap('More', 'Reopen match', 'Not yet', 'Opp. goal');
  await app.tap('More', 'End match', app.id('confirm'));
  await expect(app.button('Export PDF')).toBeVisible();
  await expect(app.id('score')).toHaveText('4 – 3');
});

test('a match is deleted only once that is confirmed, and stays deleted', async ({
  app,
}) => {
  await openSummary(app, wonMatch());
  await app.tap('More', 'Delete');
  await expect(app.text(/The 4–2 against Unión Sur/)).toBeVisible();
  await app.tap('Cancel', 'More', 'Delete', app.id('confirm'));
  await expect(app.button('New match')).toBeVisible();
  await expect(app.id('match-row')).toHaveCount(0);

  await app.restart();
  await app.tap(app.tab('Stats'));
  await expect(
    app.text('No finished matches match these filters'),
  ).toBeVisible();
});

test('on a small phone a late substitution that is added comes into view', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES.small);
  await openSummary(app, wonMatch());
  await app.tap(app.tab('Timeline'), 'Add event');
  await app.picker('Event').selectOption({ label: 'Substitution' });
  await app.field('Minutes').fill('19');
  await app.picker('Off').selectOption({ label: '1 Álex' });
  await app.picker('On').selectOption({ label: '13 Raúl' });
  await app.tap('Add to log');
  await expect(app.id('added-row')).toContainText('Raúl for Álex');
  await expect(app.id('added-row')).toBeInViewport({ ratio: 1 });
});
