import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { press } from '../../../test/hands';
import { OverlayHost } from '../overlays/OverlayHost';
import { DateField } from '../pickers/DateField';

const KICK_OFF = new Date(2027, 0, 31, 19, 30);

async function open(mode) {
  const onChange = jest.fn();
  await render(
    <GestureHandlerRootView>
      <OverlayHost>
        <DateField
          label="When"
          mode={mode}
          value={KICK_OFF}
          onChange={onChange}
        />
      </OverlayHost>
    </GestureHandlerRootView>,
  );
  await press(/^When, /);
  return onChange;
}

const retype = async (shown, text) =>
  fireEvent.changeText(await screen.findByDisplayValue(shown), text);

test('a tap on a day of another month chooses it, and keeps the time', async () => {
  const onChange = await open('date');
  await press('Next month');
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  await press(/^Saturday 13 February 2027/, 'radio');

  expect(onChange.mock.calls).toEqual([[new Date(2027, 1, 13, 19, 30)]]);
  expect(screen.queryByText('February 2027')).toBeNull();
});

test('a date that does not exist stays to be mended, and the calendar follows one that does', async () => {
  const onChange = await open('date');
  await press('Next month');
  await retype('31/01/2027', '31/04/2026');
  await press('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/April 2026 has/);
  expect(onChange).not.toHaveBeenCalled();

  await retype('31/04/2026', '15/03/26');
  expect(screen.getByRole('radio', { name: /15 March 2026/ })).toBeChecked();
  await press('Done');
  expect(onChange.mock.calls).toEqual([[new Date(2026, 2, 15, 19, 30)]]);
});

test('the hour 93 is refused, and tapping an hour and a minute keeps the day', async () => {
  const onChange = await open('time');
  await retype('19:30', '93');
  await press('Done');
  expect(screen.getByRole('alert')).toHaveTextContent(/hour from 0 to 23/);

  await press('09', 'radio');
  await press('45', 'radio');
  await press('Done');
  expect(onChange.mock.calls).toEqual([[new Date(2027, 0, 31, 9, 45)]]);
});

test('cancelling asks before typed text is lost, and changes nothing', async () => {
  const onChange = await open('time');
  await retype('19:30', '2045');
  await press('Cancel');
  await press('Discard');
  expect(screen.queryByDisplayValue('2045')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});
