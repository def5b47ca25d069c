import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam, liveMatch } from '../../../test/builders';
import { press, pressSystemBack, type } from '../../../test/hands';
import { renderApp } from '../../../test/renderApp';

const tab = name => screen.findByRole('tab', { name });

test('it closes a prompt, then the match, then the tab, and only then the app', async () => {
  await renderApp(liveMatch().data);
  await press('Goal');
  await screen.findByTestId('pick-9');

  expect(await pressSystemBack()).toBe(true);
  expect(screen.queryByTestId('pick-9')).toBeNull();
  expect(screen.getByTestId('score')).toHaveTextContent('0 – 0');
  expect(await pressSystemBack()).toBe(true);
  expect(await tab('Matches')).toBeSelected();
  expect(await pressSystemBack()).toBe(true);
  expect(await tab('Teams')).toBeSelected();
  expect(await pressSystemBack()).toBe(false);
});

test('it answers a question with no', async () => {
  await renderApp(liveMatch().data);
  await press('More');
  await press('End match');
  await screen.findByTestId('confirm');

  await pressSystemBack();
  expect(await screen.findByRole('button', { name: 'Goal' })).toBeEnabled();
});

test('it asks before what was typed in a form is lost', async () => {
  await renderApp(liveMatch().data);
  await press('Add guest');
  await type('Name', 'Leo');

  await pressSystemBack();
  await screen.findByText('Discard changes?');
  await pressSystemBack();
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Leo');
});

test('it asks before what was typed on a screen is lost', async () => {
  await renderApp({ teams: [buildTeam()] });
  await press('Matches', 'tab');
  const [newMatch] = await screen.findAllByLabelText('New match');
  await fireEvent.press(newMatch);
  await type('Opponent', 'Unión Sur');

  await pressSystemBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Unión Sur');
  await pressSystemBack();
  await press('Discard');
  expect(await tab('Matches')).toBeSelected();
});
