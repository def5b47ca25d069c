import { demoSeason } from '../dev/demo/season';
import { startClock } from '../src/engine/match/commands/clock';
import {
  buildOpponent,
  buildTeam,
  draftMatch,
  KICK_OFF,
  LEO,
  liveMatch,
} from '../test/builders';
import { expect, SIZES, test } from './support/app';
import { downloadAfter } from './support/files';
import { pickDate } from './support/pickDate';

const team = buildTeam();
const [union, ribera] = [buildOpponent(), buildOpponent('CD Ribera')];
const fixture = (opponent, competition, dateTime) => ({
  team,
  opponent,
  details: { competition, dateTime },
});

// In the browser's zone, these two kick off on 1 and 11 December.
const league = liveMatch(fixture(union, 'League', '2026-11-30T22:00:00-05:00'))
  .goal(9, 7)
  .goal(9, 7)
  .goal(8)
  .event('oppGoal')
  .event('foul', 4)
  .finish();
const cup = liveMatch(fixture(ribera, 'Cup', '2026-12-12T00:30:00+09:00'))
  .goal(4)
  .event('oppGoal')
  .event('oppGoal')
  .event('foul', 7)
  .event('yellow', 8)
  .finish();

const dataWith = (...matches) => ({
  teams: [team, union, ribera],
  matches: matches.map(({ record }) => record),
});

/** Wins, draws, losses, goals and fouls. */
const expectRecord = (app, ...figures) =>
  expect(app.id(/^record-/)).toHaveText(figures.map(String));

const leader = app => app.id('rank-row').first().getByTestId('name');

test('Stats count only the matches that pass the filters', async ({ app }) => {
  await app.open(dataWith(league, cup));
  await app.tap(app.tab('Stats'));
  await expectRecord(app, 1, 0, 1, '4–3', 3);

  await app.picker('Competition').selectOption('Cup');
  await expectRecord(app, 0, 0, 1, '1–2', 2);
  await expect(leader(app)).toHaveText('Marcos Vidal');
  await app.picker('Opponent').selectOption('Unión Sur');
  await expect(
    app.text('No finished matches match these filters'),
  ).toBeVisible();

  await app.tap(
    'Clear filters',
    app.page.getByRole('checkbox', { name: 'Dates' }),
  );
  await expectRecord(app, 1, 0, 1, '4–3', 3);
  await pickDate(app, 'To', '30/11/2026');
  await expectRecord(app, 1, 0, 0, '3–1', 1);
  await pickDate(app, 'From', '12/12/2026');
  await expect(app.text('The start date is after the end date')).toBeVisible();
  await pickDate(app, 'To', '12/12/2026');
  await expectRecord(app, 0, 0, 1, '1–2', 2);
});

test('a guest’s goal is in the team’s record, and the guest is nowhere in Stats', async ({
  app,
}) => {
  const draft = draftMatch({
    team,
    opponent: union,
    guests: [LEO],
    starters: [1, 4, 7, 20, 9],
  });
  await app.open(dataWith(draft));
  await app.tap(app.tab('Stats'));
  await expect(
    app.text('No finished matches match these filters'),
  ).toBeVisible();

  await app.tap(app.tab('Matches'), app.id('match-row'), 'Start match');
  await app.tap('Goal', app.id('pick-20'), app.id('pick-9'));
  await app.tap('More', 'End match', app.id('confirm'), app.tab('Players'));
  await expect(app.id('line-20')).toContainText('Leo');

  await app.tap('Back', app.tab('Stats'));
  await expectRecord(app, 1, 0, 0, '1–0', 0);
  await expect(app.text('Includes 1 goal by a guest.')).toBeVisible();
  await expect(app.text('Leo')).toHaveCount(0);
  const rows = app.id('rank-row');
  await expect(rows.getByTestId('goals')).toHaveText(
    team.players.map(() => '0'),
  );
  await expect(
    rows.filter({ hasText: 'Dani Castro' }).getByTestId('assists'),
  ).toHaveText('1');
});

test('on the smallest phone a row is one line, its columns sort by thumb, and it opens its player', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES.small);
  await app.open(dataWith(league, cup));
  await app.tap(app.tab('Stats'));
  await expect(leader(app)).toHaveText('Dani');
  await app.tap('Sort by assists');
  await expect(leader(app)).toHaveText('Iker');
  expect(await app.id('rank-row').first().boundingBox()).toMatchObject({
    height: 44,
  });

  const headings = await app.button(/^Sort(ed)? by/).all();
  expect(headings).toHaveLength(5);
  for (const heading of headings) {
    const { width, height } = await heading.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    await expect(heading).toBeInViewport({ ratio: 1 });
  }

  await app.tap(leader(app));
  await expect(app.id('total-assists')).toHaveText('2');
  const file = await downloadAfter(app, 'Back', 'Export', 'Players as CSV');
  expect(file.suggestedFilename()).toBe('atletico-norte-players.csv');
});

test('a live match stays on top of the filtered list, with its clock running', async ({
  app,
}) => {
  const live = liveMatch(fixture(union, 'Friendly', '2026-10-01T10:00:00Z'))
    .at('5:00')
    .run(startClock);
  await app.open(dataWith(league, cup, live), { now: live.now });
  await app.tap(app.tab('Matches'));
  const rows = app.id('match-row');
  await expect(rows).toHaveText([
    /1st half · 15:00/,
    /CD Ribera.*1–2L/,
    /Unión Sur.*3–1W/,
  ]);

  await app.picker('Competition').selectOption('League');
  await app.advance(7000);
  await expect(rows).toHaveText([/14:53/, /3–1W/]);

  await app.tap(rows.first(), 'Opp. goal', 'Back');
  await expect(rows.first()).toContainText('0 – 1');
  await app.tap(rows.last());
  await expect(app.button('Export PDF')).toBeVisible();
  await expect(app.id('score')).toHaveText('3 – 1');
});

test('a long list draws only the rows near the screen, down to the oldest match', async ({
  app,
  page,
}) => {
  const { teams, matches } = demoSeason({
    now: KICK_OFF,
    finished: 120,
    eventsPerMatch: 10,
  });
  matches.at(-1).match.competition = 'Opening night';
  await app.open({ teams, matches });
  await app.tap(app.tab('Matches'));
  const rows = app.id('match-row');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows.filter({ hasText: 'Opening night' })).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
  await expect.poll(() => rows.count()).toBeLessThan(matches.length / 2);
});

test('a tablet shows the chosen result in full beside the list, and can reopen it', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES['tablet-landscape']);
  await app.open(dataWith(league, cup));
  await app.tap(app.tab('Matches'));
  await expect(app.id('score')).toHaveText('1 – 2');
  await app.tap(app.id('match-row').last());
  await expect(app.button('Export PDF')).toBeVisible();
  await expect(app.id('score')).toHaveText('3 – 1');
  await app.tap('More', 'Delete', app.id('confirm'));
  await expect(app.id('match-row')).toHaveCount(1);
  await expect(app.id('score')).toHaveText('1 – 2');
  await app.tap('More', 'Reopen match');
  await expect(app.button('Undo reopening')).toBeVisible();
});

test('a filter takes a player’s chart back to the latest match', async ({
  app,
}) => {
  await app.open(
    demoSeason({ now: KICK_OFF, finished: 40, eventsPerMatch: 60 }),
  );
  await app.tap(app.tab('Stats'), app.id('scorer').first());
  await expect(app.text('Swipe for more')).toBeVisible();
  const bars = app.id('minutes-bars');
  await bars.nth(1).scrollIntoViewIfNeeded();
  await expect(bars.first()).not.toBeInViewport({ ratio: 0.5 });
  await app.picker('Competition').selectOption('League');
  await expect(bars.first()).toBeInViewport({ ratio: 0.9 });
});
