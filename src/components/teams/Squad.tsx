import { msg, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  LinkButton,
  ListCard,
  Row,
  Section,
  space,
  Text,
} from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { fullSquad } from '../../engine/teams/players';
import { byShirtNumber } from '../../engine/teams/squad';
import { showRefusal } from '../../flows/acceptedOrTold';
import { wordsFor } from '../../i18n/phrases';
import { useOpenPlayer } from '../history/useOpenPlayer';
import { PlayerRow } from './PlayerRow';

const firstPlayerHint = wordsFor({
  own: msg`A name is enough to add one. A match needs five, and guests can make up the numbers.`,
  opponent: msg`You can play them without any. To keep track of their players, a name is enough.`,
});

export function Squad({ record: { team, players } }: { record: TeamRecord }) {
  const navigation = useNavigation();
  const edit = (playerId?: string) =>
    navigation.navigate('PlayerEditor', { teamId: team.id, playerId });
  const openPlayer = useOpenPlayer();
  // Only the coach's own players have figures.
  const show = (playerId: string) =>
    team.kind === 'own'
      ? openPlayer({ teamId: team.id, playerId })
      : edit(playerId);
  const ifRoom = (open: () => void) => () => {
    const refusal = fullSquad(players);
    return refusal ? showRefusal(refusal) : open();
  };
  const add = ifRoom(edit);
  const addList = ifRoom(() =>
    navigation.navigate('AddList', { teamId: team.id }),
  );
  const isEmpty = players.length === 0;
  // An opponent does without players, so there they are only offered.
  const isNextStep = isEmpty && team.kind === 'own';

  return (
    <Section
      title={t`Squad`}
      action={
        <Row gap="lg">
          {!isNextStep && (
            <>
              <LinkButton
                label={t`Add a list`}
                icon="addList"
                onPress={addList}
              />
              <LinkButton label={t`Add player`} icon="add" onPress={add} />
            </>
          )}
        </Row>
      }
    >
      {isNextStep && (
        <Card style={styles.empty}>
          <Text variant="title">{t`No players yet`}</Text>
          <Text color="textSecond">{firstPlayerHint(team.kind)}</Text>
          <Button
            label={t`Add player`}
            icon="addPerson"
            tone={team.archived ? 'plain' : 'primary'}
            onPress={add}
          />
          <Button label={t`Add a list`} icon="addList" onPress={addList} />
        </Card>
      )}
      {isEmpty && !isNextStep && (
        <Text variant="caption" color="textSecond">
          {firstPlayerHint(team.kind)}
        </Text>
      )}
      {!isEmpty && (
        <ListCard>
          {byShirtNumber(players).map(player => (
            <PlayerRow
              key={player.id}
              player={player}
              onPress={() => show(player.id)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: { gap: space.md, padding: space.lg },
});
