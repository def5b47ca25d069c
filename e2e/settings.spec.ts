import { version } from '../package.json';
import { buildTeam, draftMatch } from '../test/builders';
import { expect, test } from './support/app';

test('match settings stop at their limits, survive a restart and rule the next match', async ({
  app,
  page,
}) => {
  const cards = page.getByRole('switch', { name: 'Cards count as fouls' });
  await app.open({ ...draftMatch().data, settings: undefined });
  await app.tap(app.tab('Settings'));
  await expect(app.picker('Period length').getByRole('option')).toHaveCount(60);
  await expect(cards).toBeChecked();
  await app.picker('Period length').selectOption('60');
  await app.doubleTap(app.button('Increase periods'));
  await app.tap('Decrease timeouts', cards);

  await app.restart();
  await app.tap(app.tab('Settings'));
  await expect(app.button('Increase periods')).toBeDisabled();
  await expect(app.button('Decrease timeouts')).toBeDisabled();
  await expect(cards).not.toBeChecked();

  await app.tap(app.tab('Matches'), app.id('match-row'), 'Start match');
  await expect(app.id('clock')).toHaveText('60:00');
  await app.tap('Back', app.tab('Settings'), app.tab('Counts up'));
  await app.tap(app.tab('Matches'), app.id('match-row'));
  await expect(app.id('clock')).toHaveText('00:00');
});

test('the chosen theme outranks the system’s, also after a restart', async ({
  app,
  page,
}) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await app.open();
  await app.tap(app.tab('Settings'), app.tab('Dark'));
  await app.restart();
  await app.tap(app.tab('Settings'));
  await expect(heading).toHaveCSS('color', 'rgb(242, 239, 230)');
  await app.tap(app.tab('System'));
  await expect(heading).toHaveCSS('color', 'rgb(20, 20, 20)');
});

test('Settings dates the last export in local time, and Info has the version and licences', async ({
  app,
}) => {
  await app.open({
    teams: [buildTeam()],
    settings: { lastExportAt: '2026-12-19T23:30:00Z' },
  });
  await app.tap(app.tab('Settings'));
  await expect(app.text('20 Dec 2026')).toBeVisible();
  await app.tap('Export all data');
  await expect(app.text('9 Jan 2027')).toBeVisible();
  await app.tap('Info');
  await expect(app.text(`Version ${version}`)).toBeVisible();
  await expect(app.text('No data is collected')).toBeVisible();
  await app.tap('zustand, MIT licence');
  await expect(app.text('Permission is hereby granted')).toBeVisible();
});
