import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import {
  Crest,
  Icon,
  LinkButton,
  ListCard,
  ListRow,
  Row,
  space,
  Tag,
  Text,
} from '../../design-system';
import { storedScore } from '../../engine/match/queries/result';
import { askToPutBack, askToRemoveForGood } from '../../flows/recentlyDeleted';
import { formatDate } from '../../i18n/dates';
import { dotted } from '../../i18n/phrases';
import { formatScore } from '../../presenters/figures';
import { counted } from '../../presenters/files/counts';
import { formatAsWritten } from '../../presenters/matchFacts';
import { penaltiesLine } from '../../presenters/penalties';
import { identityOf } from '../../presenters/teamIdentity';
import { daysLeft, type DeletedItem } from '../../storage/recentlyDeleted';
import { useRecentlyDeleted } from '../../store/recentlyDeleted';
import { useTeam } from '../../store/teams';
import { useCopy } from './useCopy';

const LAST_DAYS = 3;

/** The team may have been deleted too. */
function useTeamHereOrDeleted(teamId: string | undefined) {
  const here = useTeam(teamId);
  const copy = useCopy(
    useRecentlyDeleted(({ items }) =>
      here
        ? undefined
        : items?.find(({ original }) => original === `team:${teamId}`)?.key,
    ),
  );
  return (here ?? (copy && 'team' in copy ? copy : undefined))?.team;
}

function useWords({ key, keys }: DeletedItem) {
  const copy = useCopy(key);
  const match = copy && 'match' in copy ? copy.match : undefined;
  const own = useTeamHereOrDeleted(match?.teamId);
  const opponent = identityOf(useTeamHereOrDeleted(match?.opponentId));
  if (!copy) {
    return copy;
  }
  if ('team' in copy) {
    const { team, players } = copy;
    const held = counted({ players: players.length, matches: keys.length - 1 });
    return {
      crest: identityOf(team),
      name: team.name,
      detail: dotted(team.kind === 'own' ? t`Team` : t`Opponent`, ...held),
    };
  }
  const { dateTime, status } = copy.match;
  const date = formatAsWritten(dateTime, 'date');
  return {
    crest: opponent,
    name: t`The match against ${opponent.name} on ${date}`,
    detail: dotted(
      status === 'setup' ? t`Draft` : t`Match`,
      date,
      own?.name,
      penaltiesLine(copy.match),
    ),
    score: status !== 'setup' && formatScore(storedScore(copy.match)),
  };
}

export function DeletedCard({ item, now }: { item: DeletedItem; now: number }) {
  const words = useWords(item);
  if (words === undefined) {
    return <ListCard style={styles.waiting} />;
  }
  const name = words?.name ?? t`A team or match that cannot be read`;
  const days = daysLeft(item, now);
  const { at: deletedMs } = item;
  const day = formatDate(new Date(deletedMs), 'dayAndTime');
  return (
    <ListCard testID="deleted-row" role="group" aria-label={name}>
      <Row gap="sm" style={styles.history}>
        <Text variant="eyebrow" color="textSecond">
          {item.reason === 'deleted' ? t`Deleted ${day}` : t`Replaced ${day}`}
        </Text>
        <Tag
          label={plural(days, { one: '# day left', other: '# days left' })}
          {...(days <= LAST_DAYS && { fill: 'redTint', color: 'red' })}
        />
      </Row>
      <ListRow
        title={words?.crest.name ?? name}
        detail={words?.detail}
        leading={
          words ? (
            <Crest team={words.crest} />
          ) : (
            <Icon name="warning" color="danger" />
          )
        }
        trailing={
          words?.score ? <Text variant="figure">{words.score}</Text> : undefined
        }
      />
      <Row wrap style={styles.actions}>
        <LinkButton
          label={t`Remove for good`}
          icon="delete"
          color="danger"
          onPress={() => askToRemoveForGood(item, name)}
        />
        <LinkButton
          label={t`Put back`}
          icon="undo"
          onPress={() => askToPutBack(item, name)}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  waiting: { height: 134 },
  history: {
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
  },
  actions: { justifyContent: 'space-between', paddingHorizontal: space.md },
});
