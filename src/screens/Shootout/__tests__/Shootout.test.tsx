import { fireEvent, screen } from '@testing-library/react-native';
import { intoShootout, kicks, levelTie } from '../../../../test/cupTie';
import { press, type } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { enteredResult } from '../../../../test/results';

async function openSummary({ data }) {
  await renderApp(data);
  await press('Matches', 'tab');
  await fireEvent.press(await screen.findByTestId('match-row'));
}

test('takers are dimmed or left out, and a correction that decides it asks to end the match', async () => {
  const match = intoShootout(levelTie().event('red', 4), 'for', 3);
  await renderApp(kicks(match, '+9 - +20 +').data);
  expect(await screen.findByTestId('pick-9')).toHaveAccessibleName(
    '9 Dani, has kicked',
  );
  expect(screen.queryByTestId('pick-4')).toBeNull();

  await fireEvent.press(screen.getByTestId('pick-7'));
  await press('Missed');
  await press('Undo kick');
  expect(screen.getAllByTestId('kick')).toHaveLength(4);

  await press('Their 2nd kick, Scored');
  await press('Missed');
  await fireEvent.press(await screen.findByTestId('confirm'));
  expect(await screen.findByTestId('score')).toHaveTextContent('4 – 4');
  expect(screen.getByText('Won 2–0 on penalties')).toBeVisible();
  expect(screen.getByTestId('kicks')).toHaveTextContent(/Dani.*LeoGuest/);
});

test('a finished match is reopened into penalties, and takes their totals', async () => {
  await openSummary(levelTie().finish());
  await press('More');
  await press('Penalties');
  await press('Type the totals instead');
  await type('Atlético Norte', '3');
  await type('Unión Sur', ' 3');
  await press('Save');
  expect(await screen.findByText(/cannot end level/)).toBeVisible();
  await type('Atlético Norte', '4');
  await press('Save');
  await fireEvent.press(await screen.findByTestId('confirm'));
  await screen.findByTestId('score');
  expect(screen.getByTestId('penalties')).toHaveTextContent('4–3');
});

test('a result from memory takes a shoot-out’s totals', async () => {
  await openSummary(enteredResult());
  await press('More');
  await press('Edit result');
  await press('Penalties');
  await type('Atlético Norte', '2');
  await type('Unión Sur', '3');
  await press('Save');
  await press('Save result');
  expect(await screen.findByTestId('penalties')).toHaveTextContent('2–3');
});
