import { act, screen } from '@testing-library/react-native';
import { LEO, liveMatch } from '../../../../test/builders';
import { press } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { pressPlayer } from '../../../../test/setupScreen';

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const id = testID => screen.getByTestId(testID);

describe('with the clock stopped, a guest’s selection', () => {
  beforeEach(async () => {
    const { data, now } = liveMatch({ guests: [LEO] }).at('3:00');
    // Work that is queued on a fake clock would stall the next test.
    jest.useFakeTimers({
      now,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    await renderApp(data);
    await pressPlayer(20);
  });

  afterEach(() => jest.useRealTimers());

  test('still stands after 14 s', async () => {
    await pass(14_000);
    await pressPlayer(9);
    expect(id('slot-PIV')).toHaveTextContent(/Leo/);
  });

  test.each([
    ['after 15 s', () => pass(15_000)],
    ['when Edit guest closes', () => press('Edit').then(() => press('Close'))],
    ['when an event is recorded', () => press('Opp. foul')],
  ])('lapses %s', async (_, meanwhile) => {
    expect(id('player-20')).toHaveAccessibleName(/selected/);
    await meanwhile();
    expect(id('player-20')).not.toHaveAccessibleName(/selected/);
    await pressPlayer(9);
    await pressPlayer(11);
    expect(id('slot-PIV')).toHaveTextContent(/Bruno/);
    expect(id('latest')).toHaveTextContent(/Bruno for Dani/);
  });
});
