import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

const button = name => screen.findByRole('button', { name });
const press = async name => fireEvent.press(await button(name));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** As from a keyboard or a screen reader, which the double-tap guard lets through. */
async function activateTwice(name) {
  const { onClick } = (await button(name)).props;
  await act(async () => {
    onClick();
    onClick();
  });
}

test('saving twice at once makes one team and one player', async () => {
  const { repository } = await renderApp();
  await press('New team');
  await type('Name', 'Atlético Norte');
  await activateTwice('Save');
  await press('Add player');
  await type('Name', 'Gael');
  await type('Day', '9');
  await type('Month', '3');
  await type('Year', '2001');
  await activateTwice('Save');

  expect(await screen.findByTestId('squad-row')).toHaveTextContent(/Gael/);
  const ids = await repository.list('team');
  expect(ids).toHaveLength(1);
  expect((await repository.load(`team:${ids[0]}`)).players).toMatchObject([
    { name: 'Gael', birthDate: '2001-03-09' },
  ]);
});
