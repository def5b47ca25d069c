import { fireEvent, screen } from '@testing-library/react-native';
import { liveMatch } from '../../../../test/builders';
import { pickUp } from '../../../../test/dragOnBoard';
import { press } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { resize } from '../../../../test/turn';
import { replay } from '../../../engine/match/replay';

const match = liveMatch().at('1:00').sub(9, 10).at('2:00');

async function openAt(width, height) {
  await resize(width, height);
  const { repository } = await renderApp(match.data);
  await screen.findByTestId('slot-PIV');
  return () => repository.load(`match:${match.record.match.id}`);
}

test('turned with a finger on Undo, the court shows what is stored, and the next drag is right', async () => {
  const stored = await openAt(390, 844);
  const undo = screen.getByRole('button', { name: /^Undo/ });
  await fireEvent(undo, 'responderGrant', {
    persist: jest.fn(),
    currentTarget: { measure: jest.fn() },
    nativeEvent: { pageX: 300, pageY: 600, timestamp: 0 },
  });
  expect(undo).toHaveStyle({ opacity: 0.6 });
  await resize(844, 390);

  expect(undo).toBeOnTheScreen();
  expect(screen.getByTestId('slot-PIV')).toHaveTextContent(/Mateo/);
  expect(replay(await stored()).lineup.PIV).toBe(match.id(10));

  const drop = await pickUp('seat-0');
  await drop(10);
  expect((await stored()).events.at(-1)).toMatchObject({
    playerId: match.id(10),
    secondPlayerId: match.id(2),
  });
});

test('a turn cancels a drag', async () => {
  const stored = await openAt(390, 844);
  const token = screen.getByTestId('dragged', { includeHiddenElements: true });
  const drop = await pickUp('seat-0');
  expect(token).toHaveTextContent(/Hugo/);
  await resize(844, 390);
  expect(token).toBeEmptyElement();

  await drop(10);
  expect((await stored()).events).toEqual(match.record.events);
});

test('a form opened from a tablet’s log stays through a turn', async () => {
  await openAt(820, 1180);
  await press('Add event');
  const close = screen.getByRole('button', { name: 'Close' });
  await resize(1180, 820);
  expect(close).toBeOnTheScreen();
});
