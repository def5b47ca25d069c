import { screen } from '@testing-library/react-native';
import { draftMatch } from '../../../../test/builders';
import { press } from '../../../../test/hands';
import { recreateActivity, renderApp } from '../../../../test/renderApp';

test('a draft that the device refuses is not called saved, and stays marked', async () => {
  const { teams, matches } = draftMatch().data;
  const app = await renderApp({ teams, matches });
  await press('Matches', 'tab');
  await press(/^Unión Sur, Draft/);
  app.device.beforeWrite = () => Promise.reject(new Error('disk full'));
  await press('Save draft');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.queryByText('Draft saved')).toBeNull();

  await recreateActivity(app);
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
});
