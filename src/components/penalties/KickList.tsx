import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import {
  GuestTag,
  ListCard,
  Row,
  Section,
  size,
  space,
  Text,
} from '../../design-system';
import type { Match } from '../../domain/match';
import { penaltiesOf, type TakenKick } from '../../engine/shootout/standing';
import { dotted, spokenList } from '../../i18n/phrases';
import {
  kickedFirst,
  kickOutcome,
  kickRounds,
  turnName,
} from '../../presenters/penalties';
import type { Cast } from '../../presenters/timeline';
import { KickMark } from './KickMark';

const MARK = 28;

function Mark({ kick }: { kick?: TakenKick }) {
  return kick ? (
    <View
      accessible
      role="img"
      aria-label={spokenList(turnName(kick), kickOutcome(kick.scored))}
    >
      <KickMark scored={kick.scored} size={MARK} />
    </View>
  ) : (
    <View style={styles.notTaken} />
  );
}

const TeamName = ({ name }: { name: string }) => (
  <Text variant="label" color="textSecond" numberOfLines={1}>
    {name}
  </Text>
);

/** A shoot-out kick by kick, ours on the left. Nothing for a match without kicks. */
export function KickList({ match, cast }: { match: Match; cast: Cast }) {
  const standing = penaltiesOf(match);
  if (!standing?.taken.length) {
    return null;
  }
  return (
    <Section title={dotted(t`Penalties`, kickedFirst(standing))}>
      <ListCard testID="kicks">
        {kickRounds(standing, cast.people).map(
          ({ round, ours, taker, theirs }) => (
            <Row key={round} gap="sm" style={styles.round}>
              <Row fill wrap style={styles.taker}>
                {taker ? (
                  <Text variant="name" numberOfLines={1}>
                    {taker.shortName}
                  </Text>
                ) : (
                  ours && <TeamName name={cast.teamName} />
                )}
                {taker?.isGuest && <GuestTag />}
              </Row>
              <Mark kick={ours} />
              <Text
                variant="time"
                color="textSecond"
                align="center"
                aria-hidden
                style={styles.number}
              >
                {round}
              </Text>
              <Mark kick={theirs} />
              <Row fill style={styles.theirs}>
                {theirs && <TeamName name={cast.opponentName} />}
              </Row>
            </Row>
          ),
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  round: { minHeight: size.touch, paddingHorizontal: space.md },
  taker: { columnGap: space.xs },
  number: { minWidth: 16 },
  notTaken: { width: MARK },
  theirs: { justifyContent: 'flex-end' },
});
