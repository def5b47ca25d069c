import { act, fireEvent, screen } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import runtime from 'react/jsx-runtime';
import { liveMatch } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { BenchTile, Court, Key, PlayerToken } from '../../../design-system';
import { startClock } from '../../../engine/match/commands/clock';
import { tick } from '../../../store/matches';

const match = liveMatch().at('1:00').sub(9, 10).at('3:10').run(startClock);

/** The kinds of element that components create during `change`. The times are bare strings, and create none. */
async function drawnDuring(change) {
  const spies = [jest.spyOn(runtime, 'jsx'), jest.spyOn(runtime, 'jsxs')];
  await change();
  return spies.flatMap(spy => spy.mock.calls.map(([type]) => type));
}

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(match.now);
  await renderApp(match.data);
  await screen.findByTestId('clock');
});

afterEach(() =>
  [Date.now, runtime.jsx, runtime.jsxs].forEach(spy => spy.mockRestore()),
);

test('a clock tick redraws only the times', async () => {
  Date.now.mockReturnValue(match.now + 1000);
  const drawn = await drawnDuring(() => act(() => tick(match.record.match.id)));

  expect(screen.getByTestId('clock')).toHaveTextContent('16:49');
  expect(screen.getByTestId('player-10')).toHaveTextContent(/2:11 · 2 min/);
  expect(screen.getByTestId('player-9')).toHaveTextContent(/2:11/);
  expect(drawn).toEqual([]);
});

const press = testID => fireEvent.press(screen.getByTestId(testID));
const partsIn = drawn =>
  mapValues(
    { Court, PlayerToken, BenchTile, Key },
    part => drawn.filter(type => type === part).length,
  );
const NONE = { Court: 0, PlayerToken: 0, BenchTile: 0, Key: 0 };

test('a goal redraws neither the board nor the pad', async () => {
  const drawn = await drawnDuring(() =>
    fireEvent.press(screen.getByRole('button', { name: 'Opp. goal' })),
  );

  expect(screen.getByTestId('score')).toHaveTextContent('0 – 1');
  expect(partsIn(drawn)).toEqual(NONE);
});

test('a substitution redraws only the two players', async () => {
  await press('player-9');
  const drawn = await drawnDuring(() => press('player-10'));

  expect(screen.getByTestId('slot-PIV')).toHaveTextContent(/Dani/);
  expect(partsIn(drawn)).toEqual({
    Court: 1,
    PlayerToken: 1,
    BenchTile: 1,
    Key: 0,
  });
});

test('closing a prompt redraws nothing under it', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Goal' }));
  const drawn = await drawnDuring(() =>
    fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  );

  expect(screen.queryByText('Who scored?')).toBeNull();
  expect(partsIn(drawn)).toEqual(NONE);
});
