import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** A finger on one spot at `timestamp`, of which JavaScript hears at `heardAt`. */
export function tap(element, timestamp, heardAt = timestamp) {
  const touch = { pageX: 300, pageY: 700, timestamp };
  return fireEvent.press(element, {
    timeStamp: heardAt,
    nativeEvent: { ...touch, changedTouches: [touch] },
  });
}

function rowOf(picker, option) {
  const row = picker.props.items.findIndex(({ label }) => label === option);
  if (row < 0) {
    throw new Error(`The picker does not offer ${option}`);
  }
  return row;
}

/** Chooses the last of `options`. On iOS the wheel rests on each of them on its way. */
export async function pick(label, ...options) {
  const named = await screen.findAllByLabelText(new RegExp(`^${label}, `));
  const picker = named.at(-1);
  if (Platform.OS === 'android') {
    const position = rowOf(picker, options.at(-1));
    return fireEvent(picker, 'select', { nativeEvent: { position } });
  }
  await fireEvent.press(picker);
  for (const option of options) {
    const wheel = screen.getByTestId('ios_picker');
    const newIndex = rowOf(wheel, option);
    await fireEvent(wheel, 'change', {
      nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
    });
  }
  await fireEvent.press(screen.getByTestId('done_button'));
}

/** Android's back button. False if nothing takes it, so that the app closes. */
export async function pressSystemBack() {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
  const isTaken = exit.mock.calls.length === 0;
  exit.mockRestore();
  return isTaken;
}
