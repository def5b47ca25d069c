import { fireEvent, screen } from '@testing-library/react-native';
import { LEO, liveMatch } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

test('a guest’s goal and its assist are saved, and one Undo takes both back', async () => {
  const match = liveMatch({ guests: [LEO], starters: [1, 4, 7, 20, 9] });
  const { repository } = await renderApp(match.data);
  const storedEvents = async () =>
    (await repository.load(`match:${match.record.match.id}`)).events;

  await press('Goal');
  await fireEvent.press(await screen.findByTestId('pick-20'));
  await fireEvent.press(await screen.findByTestId('pick-9'));
  expect(screen.getByTestId('score')).toHaveTextContent('1 – 0');
  expect((await storedEvents()).at(-1)).toMatchObject({
    type: 'goal',
    playerId: match.id(20),
    secondPlayerId: match.id(9),
  });

  await press('Undo goal');
  expect(screen.getByTestId('score')).toHaveTextContent('0 – 0');
  expect(await storedEvents()).toEqual(match.record.events);
});
