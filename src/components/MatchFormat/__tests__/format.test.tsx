import { screen } from '@testing-library/react-native';
import { draftMatch, liveMatch } from '../../../../test/builders';
import { pick, press } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { renderMatch } from '../../../../test/setupScreen';
import { dataOn } from '../../../../test/storeData';

test('halves turn out to last 25 minutes: the match changes, and Settings and other matches do not', async () => {
  const match = liveMatch().at('3:00');
  const other = liveMatch({ ...match })
    .finish()
    .restart();
  const { device } = await renderApp({
    ...match.data,
    matches: [match.record, other.record],
  });
  await press('More');
  await press('Format');
  await pick('Period length', '25');
  await press('Save');
  expect(await screen.findByTestId('clock')).toHaveTextContent('22:00');

  const { matches } = await dataOn(device);
  expect(matches).toContainEqual({ ...other.record, journal: [] });
  expect(matches.map(each => each.match.settingsSnapshot.periodMin)).toContain(
    25,
  );
  expect(JSON.parse(device.values.get('settings')).periodMin).toBe(20);
});

test('a format set in setup is the one that kicks off', async () => {
  await renderMatch(draftMatch());
  await press('More');
  await press('Format');
  await press('Decrease periods');
  await pick('Period length', '12');
  await press('Save');
  await press('Start match');
  expect(await screen.findByTestId('clock')).toHaveTextContent('12:00');
});
