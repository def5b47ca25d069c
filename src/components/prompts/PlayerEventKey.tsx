import { msg } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { CardMark, Icon, Key } from '../../design-system';
import { wordsFor } from '../../i18n/phrases';
import { useSpot } from '../LineupBoard/boardContext';
import type { PlayerEventType, usePlayerEntry } from './usePlayerEntry';

export type PlayerEntry = Omit<ReturnType<typeof usePlayerEntry>, 'prompt'>;

const keyName = wordsFor<PlayerEventType>({
  goal: msg`Goal`,
  foul: msg`Foul`,
  save: msg({ message: 'Save', context: 'by a goalkeeper' }),
  yellow: msg`Yellow`,
  red: msg`Red`,
});

/** A tap asks for the player; a player dropped on it answers at once. */
export function PlayerEventKey({
  type,
  ask,
  enter,
  isBare,
}: PlayerEntry & {
  type: PlayerEventType;
  /** There is room for its word alone. */
  isBare?: boolean;
}) {
  const label = keyName(type);
  const ref = useSpot({
    key: type,
    caption: label,
    onDrop: playerId => enter({ type, playerId }),
  });
  const isGoal = type === 'goal';
  return (
    <Key
      ref={ref}
      label={label}
      narrow
      tone={isGoal ? 'primary' : 'plain'}
      mark={
        isBare ? undefined : type === 'yellow' || type === 'red' ? (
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
