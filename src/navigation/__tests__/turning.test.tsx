import { fireEvent, screen } from '@testing-library/react-native';
import { draftMatch } from '../../../test/builders';
import { press } from '../../../test/hands';
import { renderMatch } from '../../../test/setupScreen';
import { resize, turn } from '../../../test/turn';

test('a date being typed outlasts its field, which a turn takes off the page', async () => {
  await resize(1133, 744);
  await renderMatch(
    draftMatch({
      details: { dateTime: '2027-01-16T12:00:00+01:00', undated: undefined },
    }),
  );
  await press(/^Date, /);
  await fireEvent.changeText(
    await screen.findByDisplayValue(/^\d\d\/\d\d\/\d{4}$/),
    '23/01/2027',
  );
  await turn();
  await press('Done');
  await turn();
  expect(screen.getByLabelText('Date, 23 Jan 2027')).toBeOnTheScreen();
});
