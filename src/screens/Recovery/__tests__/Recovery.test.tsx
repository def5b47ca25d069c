import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../../../../App';
import { liveMatch } from '../../../../test/builders';
import { memoryRepository } from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { deviceWith } from '../../../../test/storeData';
import { SCHEMA_VERSION } from '../../../domain/settings';

jest.mock('../../LiveMatch', () => ({
  LiveMatch() {
    throw new Error('A screen fails');
  },
}));

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function exported() {
  await press('Export all data');
  if (Platform.OS === 'android') {
    await press('Save to a folder');
  }
  await screen.findByText('Backup exported');
  return JSON.parse([...phone.shared, ...phone.saved][0].text);
}

test('after a crash the data can be exported, and trying again leaves the failing match', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const match = liveMatch().goal(9);
  await renderApp(match.data);
  expect((await exported()).events).toEqual(match.record.events);

  await press('Try again');
  expect(await screen.findByRole('tab', { name: 'Teams' })).toBeOnTheScreen();
});

test('a store from a newer version gets a message, and is neither read further nor written', async () => {
  const { data } = liveMatch();
  const settings = { ...data.settings, schemaVersion: SCHEMA_VERSION + 1 };
  const device = await deviceWith({ ...data, settings });
  Object.assign(device, { beforeRead: jest.fn(), beforeWrite: jest.fn() });
  await render(<App repository={memoryRepository(device)} />);
  expect(await screen.findByText('Update Rombo')).toBeOnTheScreen();
  expect(device.beforeRead.mock.calls).toEqual([[['settings']]]);
  expect(device.beforeWrite).not.toHaveBeenCalled();
});
