import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam, liveMatch } from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';

const pressId = async testID =>
  fireEvent.press(await screen.findByTestId(testID));

const withSquad = () =>
  liveMatch({
    opponent: buildTeam({
      kind: 'opponent',
      name: 'Unión Sur',
      players: [{ name: 'Rui Paz', number: 10 }],
    }),
  }).at('5:00');

async function open({ data, record }) {
  const { repository } = await renderApp(data);
  await screen.findByTestId('score');
  return async () =>
    (await repository.load(`match:${record.match.id}`)).events.at(-1);
}

test('two yellows for one of their stored players start their countdown, which our goal ends', async () => {
  await open(withSquad());
  for (const name of ['10 Rui Paz', '10 Rui Paz, booked']) {
    await press('Yellow');
    await press('Opp. number…');
    await press(name);
  }
  expect(screen.getByTestId('latest')).toHaveTextContent(/10 Rui Paz sent off/);
  expect(screen.getByTestId('fouls-against')).toHaveTextContent('2');
  expect(screen.getByTestId('opp-countdown')).toHaveTextContent('2:00');

  await press('Goal');
  await press('Unknown');
  expect(screen.queryByTestId('opp-countdown')).toBeNull();
});

test('a red on their bench, for any number, starts no countdown', async () => {
  const latest = await open(withSquad());
  await press('Red');
  await press('Opp. number…');
  await press('On the bench', 'switch');
  await press('More numbers');
  await pressId('opp-77');
  expect(await latest()).toMatchObject({
    type: 'oppRed',
    oppNumber: 77,
    onBench: true,
  });
  expect(screen.queryByTestId('opp-countdown')).toBeNull();
});

test('the event editor names their scorer, by name or by number', async () => {
  const match = withSquad().event('oppGoal').endPeriod();
  await open(match);
  await press('Timeline', 'tab');
  await pressId('event-row');
  await pick('Scorer', '10 Rui Paz');
  await press('Save changes');
  expect(await screen.findByText('Goal · 10 Rui Paz')).toBeOnTheScreen();

  await pressId('event-row');
  await type('Number', '4');
  await press('Save changes');
  expect(await screen.findByText('Goal · No. 4')).toBeOnTheScreen();
});

test('one tap in the strip unmarks a flying goalkeeper, and another marks them again', async () => {
  const latest = await open(liveMatch().at('5:00').sub(1, 5));
  await press('Unmark');
  expect((await latest()).flying).toBeUndefined();
  await press('Mark as flying keeper');
  expect((await latest()).flying).toBe(true);
});
