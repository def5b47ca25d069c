import { render, screen } from '@testing-library/react-native';
import App from '../App';
import { MemoryDevice, memoryRepository } from './memoryRepository';
import { deviceWith } from './storeData';

async function launchOn(device, repository = memoryRepository(device)) {
  await render(<App repository={repository} />);
  return { device, repository };
}

/** The whole app under React Native's Jest preset, on a device that holds `data`. */
export const renderApp = async data => launchOn(await deviceWith(data));

/** Android destroys the activity and makes another, in the same process. */
export async function recreateActivity({ device, repository }) {
  await screen.unmount();
  return launchOn(device, repository);
}

/** The process dies unwarned: only what has reached the device by now is there at the next launch. */
export async function killAndRelaunch({ device }) {
  const left = new MemoryDevice();
  left.values = new Map(device.values);
  await screen.unmount();
  return launchOn(left);
}
