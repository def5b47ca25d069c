import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { treatEscapeAsBack } from './backKey';

export function mount(App: ComponentType) {
  treatEscapeAsBack();
  AppRegistry.registerComponent('Rombo', () => App);
  AppRegistry.runApplication('Rombo', {
    initialProps: {},
    // In a browser the root is an element, not a native view's tag.
    rootTag: document.getElementById('root') as never,
  });
}
