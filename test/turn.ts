import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const resize = (width, height) =>
  act(async () =>
    Dimensions.set({ window: { ...Dimensions.get('window'), width, height } }),
  );

export function turn() {
  const { width, height } = Dimensions.get('window');
  return resize(height, width);
}
