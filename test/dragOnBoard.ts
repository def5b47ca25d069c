import { act, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

const SIDE = 50;

/** Jest lays nothing out, so each player gets a frame from their shirt number. */
function frameOf(testID = '') {
  const number = Number(testID.replace('player-', ''));
  return number
    ? { x: 0, y: number * 4 * SIDE, width: SIDE, height: SIDE }
    : undefined;
}

const over = number => ({
  absoluteX: SIDE / 2,
  absoluteY: frameOf(`player-${number}`).y + SIDE / 2,
});
const settled = step =>
  act(async () => {
    step();
    await new Promise(resolve => setTimeout(resolve, 20));
  });

/** Picks up whoever is in a slot ("PIV") or seat ("seat-0"). The result drops them on a shirt number. */
export async function pickUp(place) {
  View.prototype.getBoundingClientRect = function () {
    return frameOf(this.props.testID);
  };
  const [, seat] = place.split('-');
  const { testID } = within(
    screen.getByTestId(seat ? 'bench' : `slot-${place}`),
  ).getAllByTestId(/^player-/)[seat ?? 0].props;
  const finger = createGestureController(seat ? 'drag-bench' : 'drag-court');
  await settled(() => {
    finger.begin(over(testID.replace('player-', '')));
    finger.activate();
  });
  return number =>
    settled(() => {
      finger.update(over(number));
      finger.end(over(number));
    });
}
