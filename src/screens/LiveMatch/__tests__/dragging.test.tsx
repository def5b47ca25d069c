import { screen } from '@testing-library/react-native';
import { liveMatch } from '../../../../test/builders';
import { pickUp } from '../../../../test/dragOnBoard';
import { renderApp } from '../../../../test/renderApp';

beforeEach(async () => {
  await renderApp(liveMatch().data);
  await screen.findByTestId('slot-PIV');
});

test('a drag from the bench substitutes, and one across the court swaps', async () => {
  await (
    await pickUp('seat-0')
  )(9);
  expect(screen.getByTestId('slot-PIV')).toHaveTextContent(/Hugo/);

  await (
    await pickUp('PIV')
  )(4);
  expect(screen.getByTestId('slot-PIV')).toHaveTextContent(/Marcos/);
  expect(screen.getByTestId('slot-DEF')).toHaveTextContent(/Hugo/);
});

test('of two fingers, only the newer one drops a player', async () => {
  const dropHugo = await pickUp('seat-0');
  const dropIker = await pickUp('LW');
  await dropHugo(9);
  await dropIker(4);
  expect(screen.getByTestId('slot-PIV')).toHaveTextContent(/Dani/);
  expect(screen.getByTestId('slot-DEF')).toHaveTextContent(/Iker/);
});
