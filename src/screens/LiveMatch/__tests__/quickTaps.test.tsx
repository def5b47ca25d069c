import { screen } from '@testing-library/react-native';
import { liveMatch } from '../../../../test/builders';
import { tap } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';

const button = name => screen.findByRole('button', { name });

test('taps count by when they happened, not by when JavaScript heard of them', async () => {
  await renderApp(liveMatch().data);
  await tap(await button('Opp. goal'), 1000);
  await tap(await button('Opp. goal'), 1130, 1900);
  expect(screen.getByTestId('score')).toHaveTextContent('0 – 1');

  await tap(await button('Opp. goal'), 1850, 1901);
  expect(screen.getByTestId('score')).toHaveTextContent('0 – 2');
});

test('three quick taps on Red send nobody off, and a tap after a pause does', async () => {
  const match = liveMatch();
  const { repository } = await renderApp(match.data);
  const reds = async () =>
    (await repository.load(`match:${match.record.match.id}`)).events.filter(
      ({ type }) => type === 'red',
    );

  await tap(await button('Red'), 5000);
  await tap(await screen.findByTestId('pick-9'), 5180);
  await tap(screen.getByTestId('pick-9'), 5360);
  expect(await reds()).toEqual([]);

  await tap(screen.getByTestId('pick-9'), 5760);
  expect(await reds()).toMatchObject([{ playerId: match.id(9) }]);
});
