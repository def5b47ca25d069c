import { BackHandler } from 'react-native';

/** A browser has no back button to give an app, so Escape stands in for Android's. */
export function treatEscapeAsBack() {
  let handlers: (() => unknown)[] = [];
  Object.assign(BackHandler, {
    addEventListener(_event: string, handler: () => unknown) {
      handlers = [handler, ...handlers];
      return {
        remove: () => (handlers = handlers.filter(each => each !== handler)),
      };
    },
  });
  document.addEventListener(
    'keydown',
    ({ key }) => key === 'Escape' && handlers.some(handler => handler()),
    { capture: true },
  );
}
