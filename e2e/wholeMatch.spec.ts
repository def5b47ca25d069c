import { draftMatch, LEO, ms, TIAGO } from '../test/builders';
import { expect, SIZES, test } from './support/app';

// Two lines change every 100 seconds: 11 times a half, and 4 more substitutions at the interval.
const SHIFT = ms('1:40');
const FIRST_LINE = { DEF: 4, LW: 7, RW: 20, PIV: 9 };
const SECOND_LINE = { DEF: 2, LW: 5, RW: 21, PIV: 10 };

/**
 * Worked out by hand: minutes, goals and plus-minus. Each line has 12 shifts, so 20:00.
 * The first line scores three and concedes one; the second scores one and concedes two.
 * In the last shift number 5 is sent off with 1:00 left, the last goal against
 * comes with 0:30 left, and number 6 fills the slot then.
 */
const EXPECTED = {
  1: ['40:00', '0', '+1'],
  4: ['20:00', '0', '+2'],
  7: ['20:00', '0', '+2'],
  20: ['20:00', '2', '+2'],
  9: ['20:00', '1', '+2'],
  2: ['20:00', '0', '−1'],
  5: ['19:00', '0', '0'],
  21: ['20:00', '1', '−1'],
  10: ['20:00', '0', '−1'],
  6: ['0:30', '0', '0'],
};

test('a whole match by touch ends in the figures worked out beforehand', async ({
  app,
  page,
}) => {
  test.slow();
  const requests = [];
  page.on('request', request => requests.push(new URL(request.url()).hostname));

  const goal = async (scorer, assist) => {
    await app.drag(app.id(`player-${scorer}`), app.button('Goal'));
    await app.tap(app.id(`pick-${assist}`));
  };
  const dragOn = async line => {
    for (const [slot, number] of Object.entries(line)) {
      await app.drag(app.id(`player-${number}`), app.id(`slot-${slot}`));
      await expect(
        app.id(`slot-${slot}`).getByTestId(`player-${number}`),
      ).toBeVisible();
    }
  };
  /** Plays eleven shifts, each with its incident, and puts the twelfth on court. */
  async function playShifts(incidents, changeFirst) {
    for (let shift = 1; shift < 12; shift += 1) {
      await incidents[shift]?.();
      await app.advance(SHIFT);
      await (shift === 1 && changeFirst
        ? changeFirst()
        : app.tap('Sub', app.id('four')));
    }
  }

  await app.open(
    draftMatch({
      guests: [LEO, TIAGO],
      starters: [1, ...Object.values(FIRST_LINE)],
    }).data,
  );
  await app.tap(
    app.tab('Matches'),
    app.id('match-row'),
    'Start match',
    'Start clock',
  );
  await playShifts(
    {
      1: () => goal(20, 9),
      4: () => app.tap('Opp. goal', 'Yellow', app.id('pick-5')),
      6: () => app.restart(),
      7: () => goal(9, 20),
      10: () => app.tap('Timeout', 'Start clock'),
    },
    () => dragOn(SECOND_LINE),
  );
  await app.advance(SHIFT);
  await app.tap(app.id('confirm'));
  await expect(app.button('Start period 2')).toBeVisible();
  await expect(app.id('score')).toHaveText('2 – 1');

  await dragOn(FIRST_LINE);
  await app.tap('Start period 2', 'Start clock');
  await playShifts({
    2: () => page.setViewportSize(SIZES['phone-landscape']),
    4: () => goal(21, 10),
    5: () => app.tap('Opp. goal'),
    8: () => page.setViewportSize(SIZES.phone),
    11: () => goal(20, 7),
  });
  await app.advance(ms('0:40'));
  await app.tap('Yellow', app.id('pick-5'));
  await app.advance(ms('0:30'));
  await app.tap('Opp. goal');
  await dragOn({ LW: 6 });
  await app.advance(ms('0:30'));
  await app.tap(app.id('confirm'), app.tab('Players'));

  await expect(app.id('score')).toHaveText('4 – 3');
  for (const [number, figures] of Object.entries(EXPECTED)) {
    await expect(
      app.id(`line-${number}`).getByTestId(/^(minutes|goals|plus-minus)$/),
    ).toHaveText(figures);
  }
  expect(new Set(requests.filter(Boolean))).toEqual(new Set(['127.0.0.1']));
});
