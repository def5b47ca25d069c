import { fireEvent, screen } from '@testing-library/react-native';
import { liveMatch } from '../../../../test/builders';
import { press } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';

test('after a start straight into Live, the Sub sheet offers the last match’s four', async () => {
  const match = liveMatch();
  const last = liveMatch({ ...match, starters: [1, 2, 3, 5, 10] }).finish();
  await renderApp({ ...match.data, matches: [match.record, last.record] });

  await press('Sub');
  const four = await screen.findByTestId('four');
  expect(four).toHaveTextContent(/together last match/);
  await fireEvent.press(four);
  expect(screen.getByTestId('slot-PIV')).toHaveTextContent(/Mateo/);
});
