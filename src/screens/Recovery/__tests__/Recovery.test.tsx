import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../../../../App';
import { liveMatch } from '../../../../test/builders';
import { memoryRepository } from '../../../../test/memoryRepository';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { deviceWith } from '../../../../test/storeData';
import { SCHEMA_VERSION } from '../../../domain/settings';
import { forgetHistory } from '../../../store/history';

jest.mock('../../LiveMatch', () => ({
  LiveMatch() {
    throw new Error('A screen fails');
  },
}));

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

async function exported(...answers) {
  for (const button of ['Export all data', ...answers]) {
    await press(button);
  }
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

test('a store from a newer version gets a message and is not written, but can be saved to a file', async () => {
  const { data } = liveMatch();
  const settings = { ...data.settings, schemaVersion: SCHEMA_VERSION + 1 };
  const device = await deviceWith({ ...data, settings });
  Object.assign(device, { beforeRead: jest.fn(), beforeWrite: jest.fn() });
  await render(<App repository={memoryRepository(device)} />);
  expect(await screen.findByText('Update Rombo')).toBeOnTheScreen();
  expect(device.beforeRead.mock.calls).toEqual([[['settings']]]);
  expect((await exported('Export the rest')).events).toEqual(
    data.matches[0].events,
  );
  expect(device.beforeWrite).not.toHaveBeenCalled();
});

describe('at launch', () => {
  test.each([
    [
      'the settings never answer',
      ([key]) => key === 'settings',
      () => new Promise(() => {}),
    ],
    [
      'a team never answers',
      ([key]) => key?.startsWith('team:'),
      () => new Promise(() => {}),
    ],
    [
      'the keys cannot be listed',
      ([key]) => !key,
      () => Promise.reject(new Error('locked')),
    ],
  ])(
    'when %s, once, it says so and Try again opens the app',
    async (_name, isHit, fault) => {
      const device = await deviceWith({ teams: [liveMatch().team] });
      const once = jest.fn().mockImplementationOnce(fault);
      device.beforeRead = keys => isHit(keys) && once();
      await render(<App repository={memoryRepository(device)} />);
      await screen.findByText(
        'Your data could not be read',
        {},
        { timeout: 30_000 },
      );
      await press('Try again');
      expect(
        (await screen.findAllByText('Atlético Norte'))[0],
      ).toBeOnTheScreen();
    },
  );
});

test('matches that cannot be listed are not shown as none', async () => {
  const { teams, matches } = liveMatch().finish().data;
  const { device } = await renderApp({ teams, matches });
  await screen.findByRole('tab', { name: 'Matches' });
  device.beforeRead = () => Promise.reject(new Error('locked'));
  await act(async () => forgetHistory());
  await fireEvent.press(screen.getByRole('tab', { name: 'Matches' }));
  await screen.findByText('Your matches could not be read');
  device.beforeRead = () => {};
  await press('Try again');
  expect(await screen.findByTestId('match-row')).toBeOnTheScreen();
});
