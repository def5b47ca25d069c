import { fireEvent, screen } from '@testing-library/react-native';
import { LEO, liveMatch, ms } from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { nineLineChanges } from '../../../../test/nineLineChanges';
import { renderApp } from '../../../../test/renderApp';
import { endPeriod, startPeriod } from '../../../engine/match/commands/periods';
import { matchRecord } from '../../../store/matches';

const tapFirst = async testID =>
  fireEvent.press((await screen.findAllByTestId(testID))[0]);
const tapText = async text => fireEvent.press(await screen.findByText(text));
const effects = () => screen.getByTestId('effects');

/** Opens a pane of the summary or the interval. The result gives the match as the app then has it. */
async function open(match, pane) {
  await renderApp(match.data);
  if (match.record.match.status === 'finished') {
    await press('Matches', 'tab');
    await tapFirst('match-row');
  }
  if (pane) {
    await press(pane, 'tab');
  }
  return () =>
    Object.assign(match, { record: matchRecord(match.record.match.id) });
}

test('a goalkeeper who never played gives the whole match to a guest in one correction', async () => {
  const saved = await open(
    liveMatch({ guests: [LEO] })
      .at('2:00')
      .event('save', 1)
      .nextPeriod()
      .finish(),
    'Players',
  );
  await tapFirst('line-1');
  await tapFirst('stint');
  await pick('Who played', '20 Leo (Guest)');
  await press('Carry on after the interval', 'switch');
  expect(effects()).toHaveTextContent(/40:00 becomes 0:00 · No longer starts/);
  await press('Save');

  expect(await screen.findByTestId('line-1')).toHaveTextContent(/Unused0:00/);
  expect(screen.getByTestId('line-20')).toHaveTextContent(/Started40:00/);
  expect(saved().figures(20).saves).toBe(1);
});

test('at the interval a stint’s end is moved, and another is removed without its goal', async () => {
  const match = liveMatch()
    .at('3:00')
    .sub(9, 10)
    .at('6:00')
    .sub(10, 11)
    .goal(11);
  const saved = await open(match.endPeriod(), 'Players');
  await tapFirst('line-9');
  await tapFirst('stint');
  await type('To', '430');
  await press('Save');
  await tapFirst('line-11');
  await tapFirst('stint');
  await press('Remove');
  await press('Bruno’s goal at 7′', 'switch');
  await press('Save');

  expect([9, 10, 11].map(saved().minutes)).toEqual(['4:30', '15:30', '0:00']);
  expect(await screen.findByTestId('line-11')).toHaveTextContent(/Played0:001/);
});

test('a goal typed beyond the end of a half offers to lengthen it, and then stands', async () => {
  const match = liveMatch()
    .at('14:01')
    .run(endPeriod(ms('14:01')));
  const saved = await open(match.run(startPeriod).finish(), 'Timeline');
  await press('Add event');
  await pick('Period', '1st half');
  await type('Minutes', '18');
  await press('Add to log');
  await press('Lengthen the period');
  await press('Save');
  await press('Add to log');
  expect([saved().minutes(9), saved().figures(9).plusMinus]).toEqual([
    '40:00',
    1,
  ]);

  await tapFirst('period-end');
  await type('Time played', '17');
  await press('Save');
  expect(
    await screen.findByText(/The goal at 18:00 would come after/),
  ).toBeOnTheScreen();
});

test('one pair is taken out of a line change in the log', async () => {
  const saved = await open(nineLineChanges().finish(), 'Timeline');
  await tapText('Substitutions');
  await tapFirst('event-row');
  await press('Take out pair 1');
  expect(effects()).toHaveTextContent(/^Marcos20:00 becomes 24:00/);
  await press('Save changes');
  expect([4, 2, 5].map(saved().minutes)).toEqual(['24:00', '16:00', '20:00']);
});

test.each([
  ['This period only', '20:00'],
  ['Carry on', '0:00'],
])(
  'deleting a half’s last substitution asks how far it reaches: %s',
  async (answer, minutes) => {
    const saved = await open(
      liveMatch().at('15:00').sub(9, 10).nextPeriod().finish(),
      'Timeline',
    );
    await tapText('Substitutions');
    await tapFirst('event-row');
    await press('Delete');
    await press(answer);
    expect(saved().minutes(10)).toBe(minutes);
  },
);
