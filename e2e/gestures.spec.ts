import { liveMatch } from '../test/builders';
import { expect, test } from './support/app';
import { openMatch, secondHalf } from './support/matches';

const onto = (app, number, button) =>
  app.drag(app.id(`player-${number}`), app.button(button));
const PLAYER_EVENTS = {
  Foul: 'Dani4th team foul',
  Save: 'DaniSave',
  Yellow: 'Dani+1 team foul',
  Red: 'Dani+1 team foul',
};

/** The job, the gestures it may take, what Live then says, and how it is done. */
const JOBS = [
  [
    'goal and assist by drag',
    2,
    'DaniGoal · assist Iker',
    app => onto(app, 9, 'Goal').then(() => app.tap(app.id('pick-7'))),
  ],
  [
    'goal and assist by taps',
    3,
    'DaniGoal · assist Iker',
    app => app.tap('Goal', app.id('pick-9'), app.id('pick-7')),
  ],
  ...Object.entries(PLAYER_EVENTS).flatMap(([button, result]) => [
    [`${button} by drag`, 1, result, app => onto(app, 9, button)],
    [`${button} by taps`, 2, result, app => app.tap(button, app.id('pick-9'))],
  ]),
  ['the opponent’s goal', 1, 'Unión SurGoal', app => app.tap('Opp. goal')],
  [
    'the opponent’s foul',
    1,
    'Unión Sur6th team foul',
    app => app.tap('Opp. foul'),
  ],
  [
    'the opponent’s timeout',
    1,
    'Unión SurTimeout',
    app => app.tap('Opp. timeout'),
  ],
  [
    'a substitution by drag',
    1,
    'Mateo for Dani',
    app => app.drag(app.id('player-10'), app.id('slot-PIV')),
  ],
  [
    'the same, dragged off',
    1,
    'Mateo for Dani',
    app => app.drag(app.id('player-9'), app.id('player-10')),
  ],
  [
    'a substitution by taps',
    2,
    'Mateo for Dani',
    app => app.tap(app.id('player-10'), app.id('player-9')),
  ],
  [
    'a swap by drag',
    1,
    'Swap',
    app => app.drag(app.id('player-9'), app.id('player-4')),
  ],
  [
    'a known four',
    2,
    'Hugo, Pablo, Adrián, Mateo on',
    app => app.tap('Sub', app.id('four').first()),
  ],
];

test('each job takes its few gestures, and one Undo', async ({ app }) => {
  await openMatch(app, secondHalf({ rules: { timeouts: 2 } }));
  const figures = () =>
    app.id(/^(score|fouls-|slot-|bench|latest)/).allTextContents();
  const before = await figures();

  for (const [job, gestures, result, perform] of JOBS) {
    await test.step(job, async () => {
      app.gestures = 0;
      await perform(app);
      await expect(app.id('latest')).toContainText(result);
      expect(app.gestures).toBe(gestures);
      await app.tap(app.button(/^Undo/));
      await expect.poll(figures).toEqual(before);
    });
  }
});

test('an earlier guest reaches the bench in two taps, and last match’s four the court in two', async ({
  app,
}) => {
  const match = liveMatch();
  const last = liveMatch({
    ...match,
    guests: [{ name: 'Samu', number: 17 }],
    starters: [1, 2, 17, 5, 10],
  });
  await openMatch(app, match, [last.finish().record]);
  await app.tap('Add guest', 'Samu · 17');
  await expect(app.id('bench')).toContainText('Samu');
  expect(app.gestures).toBe(2);
  await app.tap('Sub', app.id('four'));
  await expect(app.id('slot-LW')).toContainText('Samu');
  expect(app.gestures).toBe(4);
});
