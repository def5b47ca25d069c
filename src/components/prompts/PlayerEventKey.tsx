import capitalize from 'lodash/capitalize';
import { StyleSheet } from 'react-native';
import { CardMark, Icon, Key } from '../../design-system';
import { useSpot } from '../LineupBoard/boardContext';
import type { PlayerEventType, usePlayerEntry } from './usePlayerEntry';

export type PlayerEntry = Omit<ReturnType<typeof usePlayerEntry>, 'prompt'>;

/** A tap asks for the player; a player dropped on it answers at once. */
export function PlayerEventKey({
  type,
  ask,
  enter,
  eager,
}: PlayerEntry & { type: PlayerEventType; eager?: boolean }) {
  const label = capitalize(type);
  const ref = useSpot({
    key: type,
    caption: label,
    onDrop: playerId => enter({ type, playerId }),
  });
  const isGoal = type === 'goal';
  return (
    <Key
      ref={ref}
      eager={eager}
      label={label}
      tone={isGoal ? 'primary' : 'plain'}
      mark={
        type === 'yellow' || type === 'red' ? (
          <CardMark card={type} />
        ) : (
          <Icon name={type} size={18} color={isGoal ? 'onAction' : 'text'} />
        )
      }
      onPress={() => ask(type)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
