import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam } from '../../../../test/builders';
import { pickUp } from '../../../../test/dragOnBoard';
import { renderApp } from '../../../../test/renderApp';

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function place(number, slot) {
  await fireEvent.press(await screen.findByTestId(`player-${number}`));
  await press(`${slot}, empty`);
}

test('five are picked by tap and drag, a guest among them, and the screen stays awake in the match', async () => {
  const { repository } = await renderApp({ teams: [buildTeam()] });
  await press('Matches', 'tab');
  await press('New match');
  await type('Opponent', 'Unión Sur');
  await press('Add guest');
  await type('Name', 'Leo');
  await type('Number', '20');
  await press('Add to bench');
  await press('Done');

  await place(4, 'Defender');
  await place(7, 'Left wing');
  await place(20, 'Right wing');
  await place(9, 'Pivot');
  expect(screen.getByRole('button', { name: 'Start match' })).toBeDisabled();
  await place(1, 'Goalkeeper');
  await (
    await pickUp('seat-0')
  )(4);
  await press('Start match');
  await screen.findByTestId('clock');

  const [matchId] = await repository.list('match');
  const { players } = await repository.load(`match:${matchId}`);
  expect(
    players.flatMap(({ startSlot, number }) =>
      startSlot ? `${startSlot} ${number}` : [],
    ),
  ).toEqual(['GK 1', 'DEF 2', 'LW 7', 'PIV 9', 'RW 20']);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Back');
  await screen.findByTestId('match-row');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
