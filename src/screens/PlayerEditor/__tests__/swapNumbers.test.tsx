import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));
const typeNumber = async text =>
  fireEvent.changeText(await screen.findByLabelText('Number'), text);

test('7 and 8 trade numbers, once the swap has been agreed', async () => {
  await renderApp({ teams: [buildTeam()] });
  await fireEvent.press(await screen.findByTestId('team-row'));
  await press(/^7 Iker/);
  await press('Edit player');
  await typeNumber('9');
  await press('Swap numbers');
  await typeNumber('8');
  await press('Save');
  expect(screen.getByText(/Adrián Soler already wears 8/)).toBeVisible();

  await press('Swap numbers');
  expect(screen.getByText('Adrián Soler will wear 7.')).toBeVisible();
  await press('Save');
  await screen.findByRole('button', { name: 'Edit player' });
  await press('Back');
  for (const name of [/^7 Adrián/, /^8 Iker/, /^9 Dani/]) {
    expect(await screen.findByRole('button', { name })).toBeVisible();
  }

  await press('Add player');
  await typeNumber('8');
  expect(screen.queryByText('Swap numbers')).toBeNull();
});
