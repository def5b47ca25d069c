import { fireEvent, screen } from '@testing-library/react-native';
import { draftMatch, LEO, liveMatch } from '../../../../test/builders';
import { press } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { renderMatch } from '../../../../test/setupScreen';
import { toDateTime } from '../../../engine/dates';

test('a tapped substitute is told to be given a position', async () => {
  await renderMatch(draftMatch({ starters: [] }));
  await fireEvent.press(await screen.findByTestId('player-9'));
  expect(screen.getByText('Now tap a position for Dani')).toBeOnTheScreen();
});

test('a date that has passed offers to enter the result', async () => {
  await renderMatch(
    draftMatch({ details: { dateTime: '2020-01-03T19:00:00+01:00' } }),
  );
  await fireEvent.press(await screen.findByText('Already played?'));
  expect(
    await screen.findByRole('button', { name: 'Save result' }),
  ).toBeOnTheScreen();
});

test('on the day of the last match, Teams sets up the next with its guests and format', async () => {
  const details = { dateTime: toDateTime(new Date()) };
  const rules = { periods: 1, periodMin: 12 };
  await renderApp({
    ...liveMatch({ guests: [LEO], details, rules }).finish().data,
    settings: {},
  });
  await press('Set up the next match');
  expect(await screen.findByTestId('player-20')).toBeOnTheScreen();
  expect(screen.getByText(/1 × 12/)).toBeOnTheScreen();
});
