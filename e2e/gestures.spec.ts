import { liveMatch } from '../test/builders';
import { expect, test } from './support/app';
import { openMatch, secondHalf } from './support/matches';

/** A testID, or the name of a button. */
const find = (app, name) =>
  /^[a-z]/.test(name) ? app.id(name).first() : app.button(name);
const tap = name => app => app.tap(find(app, name));
const drag = (from, to) => app => app.drag(find(app, from), find(app, to));

const PLAYER_EVENTS = {
  Foul: 'Dani4th team foul',
  Save: 'DaniSave',
  Yellow: /Dani.*\+1 team foul/,
  Red: /Dani.*\+1 team foul/,
};

/** What Live says once a job is done, and the only gestures that it may take. */
const JOBS = [
  ['DaniGoal · assist Iker', drag('player-9', 'Goal'), tap('pick-7')],
  ['DaniGoal · assist Iker', tap('Goal'), tap('pick-9'), tap('pick-7')],
  ...Object.entries(PLAYER_EVENTS).flatMap(([button, result]) => [
    [result, drag('player-9', button)],
    [result, tap(button), tap('pick-9')],
  ]),
  ['Unión SurGoal', tap('Opp. goal')],
  ['Unión Sur6th team foul', tap('Opp. foul')],
  [/Unión Sur.*\+1 team foul/, tap('Yellow'), tap('Opponent')],
  [/Unión Sur.*\+1 team foul/, tap('Red'), tap('Opponent')],
  ['Unión SurTimeout', tap('Opp. timeout')],
  ['Mateo for Dani', drag('player-10', 'slot-PIV')],
  ['Mateo for Dani', drag('player-9', 'player-10')],
  ['Mateo for Dani', tap('player-10'), tap('player-9')],
  ['Swap', drag('player-9', 'player-4')],
  ['Hugo, Pablo, Adrián, Mateo on', tap('Sub'), tap('four')],
];

/** The match has been saved, and nothing waits for a further gesture. */
async function expectDone(app) {
  await expect(app.page.locator('[aria-modal]')).toHaveCount(0);
  expect(await app.takeWrites()).toContainEqual(
    expect.objectContaining({
      key: expect.stringMatching(/^match:/),
      state: 'complete',
    }),
  );
}

test('each job is saved after its few gestures, and one Undo takes it back', async ({
  app,
}) => {
  await openMatch(app, secondHalf({ rules: { timeouts: 2 } }));
  const figures = () => app.id(/^(score|fouls-|slot-|bench)/).allTextContents();
  const before = await figures();

  for (const [result, ...gestures] of JOBS) {
    await test.step(`${result}, in ${gestures.length}`, async () => {
      for (const gesture of gestures) {
        await gesture(app);
      }
      await expect(app.id('latest')).toContainText(result);
      await expectDone(app);
      await app.tap(app.button(/^Undo/));
      await expect.poll(figures).toEqual(before);
      await expect(app.id('latest')).toContainText(/^Leo.*Redo/);
      await expectDone(app);
    });
  }
});

test('straight after a start, an earlier guest reaches the bench in two taps, and last match’s four the court in two', async ({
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
  await expectDone(app);
  await app.tap('Sub', app.id('four'));
  await expect(app.id('slot-LW')).toContainText('Samu');
  await expectDone(app);
});
