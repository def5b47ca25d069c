import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { liveMatch } from '../../../test/builders';
import { press } from '../../../test/hands';
import {
  killAndRelaunch,
  recreateActivity,
  renderApp,
} from '../../../test/renderApp';

const score = () => screen.findByTestId('score');
const teamsTab = () => screen.findByRole('tab', { name: 'Teams' });

async function endMatch() {
  await press('More');
  await press('End match');
  await fireEvent.press(await screen.findByTestId('confirm'));
  await screen.findByRole('tab', { name: 'Overview' });
}

describe.each([
  ['a destroyed activity', recreateActivity],
  ['a kill', killAndRelaunch],
])('after %s', (_, interrupt) => {
  test('straight after a tap, the match reopens with the goal, which Undo takes back', async () => {
    const app = await renderApp(liveMatch().data);
    await press('Opp. goal');
    await interrupt(await interrupt(app));

    expect(await score()).toHaveTextContent('0 – 1');
    await press(/^Undo/);
    expect(await score()).toHaveTextContent('0 – 0');
  });

  test.each([
    ['left', () => press('Back')],
    ['ended', endMatch],
  ])('a match that the coach had %s stays closed', async (__, close) => {
    const app = await renderApp(liveMatch().data);
    await close();
    await interrupt(app);
    expect(await teamsTab()).toBeSelected();
  });
});

test('unmounting writes nothing, and drops a question whose screen has gone', async () => {
  const app = await renderApp(liveMatch().data);
  await press('More');
  await press('End match');
  await screen.findByTestId('confirm');
  app.device.beforeWrite = jest.fn();

  await recreateActivity(app);
  expect(await score()).toBeOnTheScreen();
  expect(screen.queryByTestId('confirm')).toBeNull();
  expect(app.device.beforeWrite).not.toHaveBeenCalled();
});

test('a kill in the middle of a write loses that tap alone', async () => {
  const app = await renderApp(liveMatch().data);
  await press('Opp. goal');
  let finishWriting;
  app.device.beforeWrite = () =>
    new Promise(resolve => (finishWriting = resolve));
  await press('Opp. goal');

  await killAndRelaunch(app);
  await act(async () => finishWriting());
  expect(await score()).toHaveTextContent('0 – 1');
});

test('the screen stays awake while a live match is in view, and only then', async () => {
  // Both systems keep one flag, not a count.
  let isAwake = false;
  activateKeepAwake.mockImplementation(() => (isAwake = true));
  deactivateKeepAwake.mockImplementation(() => (isAwake = false));

  await renderApp(liveMatch().endPeriod().data);
  await screen.findByRole('button', { name: 'Start period 2' });
  expect(isAwake).toBe(true);
  await press('Start period 2');
  expect(isAwake).toBe(true);

  await press('Back');
  const row = await screen.findByTestId('match-row');
  expect(isAwake).toBe(false);
  await fireEvent.press(row);
  expect(isAwake).toBe(true);

  await endMatch();
  expect(isAwake).toBe(false);
});
