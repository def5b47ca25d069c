import { act, fireEvent, screen } from '@testing-library/react-native';
import { liveMatch } from '../../../test/builders';
import { wonMatch } from '../../../test/finishedMatches';
import { press } from '../../../test/hands';
import { renderApp } from '../../../test/renderApp';

const anywhere = words =>
  screen.queryAllByText(words, { includeHiddenElements: true });
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is seen where its action leads, and goes no further', async () => {
  await renderApp(wonMatch().data);
  await press('Matches', 'tab');
  await fireEvent.press(await screen.findByTestId('match-row'));
  await press('More');
  await press('Delete');
  await fireEvent.press(await screen.findByTestId('confirm'));
  await pass(1000);
  expect(screen.getByText('Match deleted')).toBeOnTheScreen();

  await press('Teams', 'tab');
  expect(anywhere('Match deleted')).toEqual([]);
});

test('a refusal makes way for the next prompt, and a failure inside one shows over it', async () => {
  const { device } = await renderApp(liveMatch().event('timeout').data);
  await press('Timeout');
  await pass(1000);
  expect(anywhere(/No timeouts left/)).toHaveLength(1);
  await press('Goal');
  expect(anywhere(/No timeouts left/)).toEqual([]);

  device.beforeWrite = () => Promise.reject(new Error('disk full'));
  await fireEvent.press(await screen.findByTestId('pick-9'));
  await pass(1000);
  expect(screen.getByRole('button', { name: 'No assist' })).toBeOnTheScreen();
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  await pass(10_000);
  expect(anywhere(/Could not save/)).toEqual([]);
});
