import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { CaptainTag, ListRow, PositionTag, Text } from '../../design-system';
import type { Player } from '../../domain/team';
import { ageOn } from '../../engine/teams/birthDate';
import { availabilityName, positionName } from '../../presenters/names';
import { numbered } from '../../presenters/people';
import { ageInWords, footInText } from '../../presenters/teams';

type Props = { player: Player; onPress: () => void };

export function PlayerRow({ player, onPress }: Props) {
  const { name, number, position, foot, availability, captain, birthDate } =
    player;
  const absence =
    availability === 'available' ? undefined : availabilityName(availability);
  const facts = [
    foot && footInText(foot),
    birthDate && ageInWords(ageOn(Date.now(), birthDate)),
  ].filter(Boolean);
  const spoken = [
    numbered(number, name),
    captain && t`captain`,
    position && positionName(position),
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
