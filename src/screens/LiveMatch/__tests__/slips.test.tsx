import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { LEO, liveMatch, ms } from '../../../../test/builders';
import { press, type } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { resize } from '../../../../test/turn';
import { startClock } from '../../../engine/match/commands/clock';
import { matchRecord, tick } from '../../../store/matches';

let matchId;

async function open(match) {
  matchId = match.record.match.id;
  jest.spyOn(Date, 'now').mockReturnValue(match.now);
  await renderApp(match.data);
  await screen.findByTestId('clock');
}

afterEach(() => Date.now.mockRestore());

function pass(duration) {
  Date.now.mockReturnValue(Date.now() + duration);
  return act(async () => tick(matchId));
}

const id = testID => screen.getByTestId(testID);
const touch = async testID =>
  fireEvent.press(await screen.findByTestId(testID));
const entries = () => matchRecord(matchId).events.slice(1);

test('Redo brings back a half that was undone, and is offered only until the next action', async () => {
  await open(liveMatch().nextPeriod().run(startClock).wait(ms('3:00')));
  await press('Undo start of period');
  await pass(4000);
  await press('Redo');
  expect(id('clock')).toHaveTextContent('16:56');

  await press('Opp. goal');
  await press('Undo opp. goal');
  expect(id('latest')).toHaveTextContent(/Redo/);
  await press('Opp. foul');
  expect(id('latest')).not.toHaveTextContent(/Redo/);
});

test('an entry goes back in two taps', async () => {
  await open(
    liveMatch({ guests: [LEO] })
      .at('5:00')
      .sub(9, 20),
  );
  await fireEvent.press(screen.getByText('It was earlier…'));
  await press('2 min');
  expect(within(id('player-9')).getByTestId('played')).toHaveTextContent('3′');
  expect(id('player-9')).toHaveTextContent(/rest 2:00/);
});

describe('the clock', () => {
  test('is as before the visit after +10″, −10″ and Undo', async () => {
    const match = liveMatch().at('5:00').sub(9, 10);
    await open(match);
    await touch('clock');
    for (const button of ['+10 s', '−10 s', 'Done', 'Undo clock change']) {
      await press(button);
    }
    expect(matchRecord(matchId)).toEqual(match.record);
  });

  test('is typed as the hall shows it, and says what is wrong with a time', async () => {
    await open(liveMatch({ rules: { clockDirection: 'up' } }));
    await touch('clock');
    await type('Clock', '2500');
    await press('Done');
    expect(screen.getByText(/^Enter 20:00 or less/)).toBeOnTheScreen();
    await type('Clock', '7:42');
    await press('Done');
    expect(id('player-9')).toHaveTextContent(/7:42 · 7 min/);
  });

  test('is started from an entry that finds it has never run', async () => {
    await open(liveMatch());
    await press('Opp. foul');
    expect(screen.getByText('The clock has not started')).toBeOnTheScreen();
    await fireEvent.press(screen.getByText('Start the clock'));
    await pass(3000);
    expect(id('clock')).toHaveTextContent('19:57');
  });

  test('that was forgotten is set and started in one visit, and takes the entries along', async () => {
    await open(liveMatch().wait(ms('3:00')).sub(9, 10).wait(ms('2:00')));
    await touch('clock');
    await type('Clock', '1500');
    expect(screen.getByText(/moves to when you entered it/)).toBeOnTheScreen();
    await press('Start clock');
    await pass(3000);
    expect(id('clock')).toHaveTextContent('14:57');
    expect(id('player-10')).toHaveTextContent(/2:03/);
  });

  test('that has run out is not offered to be started', async () => {
    await open(liveMatch().at('19:55').run(startClock));
    await press('More');
    await pass(10_000);
    expect(screen.getByText('Time is up')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start clock' })).toBeNull();
  });

  test('that runs out under the End dialog does not ask again', async () => {
    await open(liveMatch().nextPeriod().at('19:55').run(startClock));
    await press('More');
    await press('End period');
    await pass(10_000);
    await press('Cancel');
    await press('End match');
    await touch('confirm');
    await screen.findByText('Match summary');
    expect(screen.queryByTestId('confirm')).toBeNull();
    expect(screen.queryByText('No period is being played.')).toBeNull();
  });

  test('that never ran ends its period at full length', async () => {
    await open(liveMatch());
    await press('More');
    await press('End period');
    await touch('confirm');
    expect(await screen.findByTestId('player-9')).toHaveTextContent(/20 min/);
  });
});

describe('a first tap', () => {
  beforeEach(async () => {
    await open(liveMatch().at('3:00').run(startClock));
    await touch('player-10');
  });

  test('gives a substitution its time', async () => {
    await pass(5000);
    await touch('player-9');
    expect(entries()).toMatchObject([{ type: 'sub', clockMs: ms('3:00') }]);
  });

  test.each([
    ['after 15 s', () => pass(15_000)],
    ['when the clock is paused', () => press('Pause clock')],
    ['when a form opens', () => press('Add guest').then(() => press('Close'))],
  ])('lapses %s', async (_, meanwhile) => {
    await meanwhile();
    await touch('player-9');
    await touch('player-11');
    expect(id('slot-PIV')).toHaveTextContent(/Bruno/);
    expect(entries()).toHaveLength(1);
  });
});

test('a change before kick-off is made the starting five, and More goes back to setup', async () => {
  await open(liveMatch().sub(9, 10));
  await press('Make it the starting five');
  expect(entries()).toEqual([]);
  await press('More');
  await press('Back to setup');
  expect(
    await screen.findByRole('button', { name: 'Start match' }),
  ).toBeEnabled();
  expect(id('slot-PIV')).toHaveTextContent(/Mateo/);
});

test('More edits a live match’s details, and deletes it', async () => {
  await open(liveMatch().at('1:00'));
  await press('More');
  await press('Edit details');
  await type('Venue', 'Pabellón Norte');
  await press('Save');
  await press('More');
  expect(matchRecord(matchId).match.venue).toBe('Pabellón Norte');
  await press('Delete');
  await touch('confirm');
  await screen.findByText('Match deleted');
  expect(matchRecord(matchId)).toBeNull();
});

test('a card after the same player’s foul adds none, until the strip counts another', async () => {
  await open(liveMatch().event('yellow', 7).at('1:00').event('foul', 7));
  await press('Yellow');
  await touch('pick-7');
  expect(id('fouls-for')).toHaveTextContent('2');
  expect(id('latest')).toHaveTextContent(/Iker sent off/);
  await press('Count another');
  expect(id('fouls-for')).toHaveTextContent('3');
  await press('Not a foul');
  expect(id('fouls-for')).toHaveTextContent('2');
});

test('while short, a four says that it fills the red’s slot, above a bench with minutes and rest', async () => {
  await open(
    liveMatch().at('4:00').lineUp([1, 2, 5, 6, 10]).event('red', 5).at('4:36'),
  );
  await press('Sub');
  expect(await screen.findByTestId('four')).toHaveTextContent(
    /Fills the red’s slot 1:24 early/,
  );
  expect(id('pick-9')).toHaveTextContent('94′Danirest 0:36');
  expect(id('pick-3')).toHaveAccessibleName(/has played least/);
});

test('only a tablet’s tokens show goals and fouls, on court and on the bench', async () => {
  await resize(820, 1180);
  await open(liveMatch().goal(7).goal(7).event('foul', 9).sub(9, 10));
  expect(within(id('player-7')).getByTestId('goal-count')).toHaveTextContent(
    '2',
  );
  expect(within(id('player-9')).getByTestId('foul-count')).toHaveTextContent(
    '1',
  );
  await resize(390, 844);
  expect(screen.queryByTestId(/^(goal|foul)-count$/)).toBeNull();
});

test('the sixth foul’s free kick turns into a standing warning once play goes on', async () => {
  const match = liveMatch().at('9:00');
  for (let fouls = 0; fouls < 5; fouls += 1) {
    match.event('oppFoul');
  }
  const notice = () => screen.queryByText(/free kick to/);
  await open(match.run(startClock));
  expect(notice()).toBeNull();

  await press('Opp. foul');
  expect(notice()).toHaveTextContent('Direct free kick to ATN');
  await pass(20_000);
  expect(notice()).toHaveTextContent('Every foul: free kick to ATN');
  await pass(ms('8:00'));
  expect(notice()).toHaveTextContent('Every foul: free kick to ATN');
  await press('Opp. foul');
  expect(notice()).toHaveTextContent('Direct free kick to ATN');
});
