import { memo, useDeferredValue, type ComponentType } from 'react';
import { IsWaiting } from './Sheet';

/**
 * Keeps a component's Sheet drawn out of sight, so that it can show at once.
 * While it waits, it follows its props only after the screen has been painted.
 */
export function standingBy<Props extends object>(
  Prompt: ComponentType<Props>,
  isShown: (props: Props) => boolean,
) {
  const Memoised = memo(Prompt) as ComponentType<Props>;
  return function StandingBy(props: Props) {
    const unhurried = useDeferredValue<Props | null>(props, null);
    const drawn = isShown(props) ? props : unhurried;
    return (
      <IsWaiting value={!isShown(props)}>
        {drawn && <Memoised {...drawn} />}
      </IsWaiting>
    );
  };
}
