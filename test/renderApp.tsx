import { render } from '@testing-library/react-native';
import App from '../App';
import { memoryRepository } from './memoryRepository';
import { deviceWith } from './storeData';

/** The whole app under React Native's Jest preset, on a device that holds `data`. */
export async function renderApp(data) {
  const device = await deviceWith(data);
  const repository = memoryRepository(device);
  await render(<App repository={repository} />);
  return { device, repository };
}
