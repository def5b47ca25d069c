import { StyleSheet } from 'react-native';
import { CaptainTag, ListRow, PositionTag, Text } from '../../design-system';
import { AVAILABILITY_LABELS, POSITION_LABELS } from '../../domain/labels';
import type { Player } from '../../domain/team';
import { ageOn } from '../../engine/teams/birthDate';
import { plural } from '../../engine/text';
import { FOOT_LABELS } from './teamWords';

type Props = { player: Player; onPress: () => void };

export function PlayerRow({ player, onPress }: Props) {
  const { name, number, position, foot, availability, captain, birthDate } =
    player;
  const absence =
    availability === 'available'
      ? undefined
      : AVAILABILITY_LABELS[availability];
  const facts = [
    foot && `${FOOT_LABELS[foot]} ${foot === 'B' ? 'feet' : 'foot'}`,
    birthDate && plural(ageOn(Date.now(), birthDate), 'year'),
  ].filter(Boolean);
  const spoken = [
    [number, name].join(' ').trim(),
    captain && 'captain',
    position && POSITION_LABELS[position],
    absence,
    ...facts,
  ].filter(Boolean);
  return (
    <ListRow
      testID="squad-row"
      label={spoken.join(', ')}
      title={name}
      tags={captain && <CaptainTag />}
      detail={facts.join(' · ')}
      warning={absence}
      leading={
        <Text
          variant="figure"
          color={absence || !number ? 'textSecond' : 'text'}
          align="center"
          style={styles.number}
        >
          {number ?? '–'}
        </Text>
      }
      trailing={position && <PositionTag position={position} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ number: { minWidth: 32 } });
