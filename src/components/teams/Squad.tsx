import { useNavigation } from '@react-navigation/native';
import {
  Icon,
  LinkButton,
  ListCard,
  ListRow,
  Section,
} from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { fullSquad } from '../../engine/teams/players';
import { byShirtNumber } from '../../engine/teams/squad';
import { explainRefusal } from '../explainRefusal';
import { PlayerRow } from './PlayerRow';

const FIRST_PLAYER_HINTS = {
  own: 'Start with Add player. A match needs five, and guests can make up the numbers.',
  opponent: 'Matches need none. To keep track of theirs, a name is enough.',
};

export function Squad({ record: { team, players } }: { record: TeamRecord }) {
  const navigation = useNavigation();
  const edit = (playerId?: string) =>
    navigation.navigate('PlayerEditor', { teamId: team.id, playerId });
  const add = () => {
    const refusal = fullSquad(players);
    return refusal ? explainRefusal(refusal) : edit();
  };
  return (
    <Section
      title="Squad"
      action={<LinkButton label="Add player" icon="add" onPress={add} />}
    >
      <ListCard>
        {players.length === 0 && (
          <ListRow
            title="No players yet"
            detail={FIRST_PLAYER_HINTS[team.kind]}
            leading={<Icon name="addPerson" size={28} color="action" />}
          />
        )}
        {byShirtNumber(players).map(player => (
          <PlayerRow
            key={player.id}
            player={player}
            onPress={() => edit(player.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
