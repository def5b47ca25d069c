import { screen } from '@testing-library/react-native';
import { liveMatch } from '../../../../test/builders';
import { pick, press } from '../../../../test/hands';
import {
  killAndRelaunch,
  recreateActivity,
  renderApp,
} from '../../../../test/renderApp';
import { backupOf } from '../../../engine/files/fileContents';
import * as device from '../../../i18n/device';
import { useSettings } from '../../../store/settings';

const tab = name => screen.findByRole('tab', { name });
const setDeviceTo = locale =>
  jest.spyOn(device, 'deviceLocale').mockReturnValue(locale);

beforeEach(() => {
  setDeviceTo('en-GB');
});

test('a change during a match stays on Settings, and keeps the clock and Undo', async () => {
  const app = await renderApp(liveMatch().data);
  await press('Start clock');
  await press('Opp. goal');
  await press('Back');
  await press('Settings', 'tab');
  const storedRecords = () =>
    [...app.device.values].filter(([key]) => key !== 'settings');
  const before = storedRecords();

  await pick('Language', 'Español');
  expect(await tab('Ajustes')).toBeSelected();
  expect(storedRecords()).toEqual(before);
  await press('Partidos', 'tab');
  await press(/Volver al partido/);
  await press('Deshacer gol rival');
  expect(screen.getByTestId('score')).toHaveTextContent('0 – 0');
  expect(screen.getByRole('button', { name: 'Parar reloj' })).toBeEnabled();
});

test('the device decides until the coach does, and the choice stays out of backups', async () => {
  setDeviceTo('pt-AO');
  const app = await renderApp({});
  await tab('Equipas');
  setDeviceTo('pt-BR');
  await recreateActivity(app);
  await tab('Times');

  await press('Ajustes', 'tab');
  await pick('Idioma', 'English');
  await tab('Settings');
  await killAndRelaunch(app);
  await press('Settings', 'tab');
  const backup = backupOf(
    { teams: [], matches: [] },
    useSettings.getState(),
    0,
  );
  expect(backup.settings).not.toHaveProperty('language');

  await pick('Language', 'Same as the device');
  expect(await tab('Ajustes')).toBeSelected();
});
