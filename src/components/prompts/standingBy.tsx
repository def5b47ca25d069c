import { memo, useDeferredValue, type ComponentType } from 'react';
import type { MatchRecord } from '../../domain/match';

/**
 * For a prompt that is kept drawn while out of sight. It is first drawn after
 * its screen, and follows the match after each entry has been painted.
 */
export function standingBy<Props extends { record: MatchRecord }>(
  Prompt: ComponentType<Props>,
  isShown: (props: Props) => boolean,
) {
  const Memoised = memo(Prompt) as ComponentType<Props>;
  return function StandingBy(props: Props) {
    const unhurried = useDeferredValue<MatchRecord | null>(props.record, null);
    const record = isShown(props) ? props.record : unhurried;
    return record && <Memoised {...props} record={record} />;
  };
}
