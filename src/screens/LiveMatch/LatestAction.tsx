import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useBoardState } from '../../components/LineupBoard/boardContext';
import { EventMark } from '../../components/Timeline/EventMark';
import {
  GuestTag,
  LinkButton,
  Row,
  size,
  Stack,
  Text,
  Touchable,
} from '../../design-system';
import { isCard } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { editEvents } from '../../engine/match/commands/corrections';
import { actionsOf } from '../../engine/match/queries/actions';
import { actionRow } from '../../presenters/timeline';
import { runOnMatch } from '../../store/matches';
import { useCast } from '../../store/matchHooks';

type LinesProps = {
  title: string;
  isGuest?: boolean;
  detail: string;
  isOffer?: boolean;
};

function Lines({ title, isGuest, detail, isOffer }: LinesProps) {
  return (
    <Stack fill testID="latest">
      <Row gap="xs">
        <Text
          variant="name"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.title}
        >
          {title}
        </Text>
        {isGuest && <GuestTag />}
      </Row>
      <Text
        variant={isOffer ? 'nameSmall' : 'caption'}
        color={isOffer ? 'action' : 'textSecond'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {detail}
      </Text>
    </Stack>
  );
}

function useLatestRow(record: MatchRecord) {
  const cast = useCast(record);
  const last = record.events.at(-1);
  const action = findLast(actionsOf(record), entries =>
    entries.some(({ event }) => event === last),
  );
  const row = action && actionRow(record, action, cast);
  const spoken = row && `${row.title}, ${row.detail}`;
  useEffect(() => {
    if (spoken) {
      AccessibilityInfo.announceForAccessibility(spoken);
    }
  }, [spoken, row?.key]);
  return row;
}

type Props = { record: MatchRecord; onEditGuest: (guestId: string) => void };

/** Confirms what was just entered, or guides the second tap of a change. */
export function LatestAction({ record, onEditGuest }: Props) {
  const selected = useBoardState(state => state.selected);
  const row = useLatestRow(record);

  if (selected) {
    const { person } = selected;
    return (
      <Row fill gap="sm">
        <Lines
          title={person?.shortName ?? selected.caption}
          isGuest={person?.isGuest}
          detail={t`Tap who changes places`}
        />
        {person?.isGuest && (
          <LinkButton label={t`Edit`} onPress={() => onEditGuest(person.id)} />
        )}
      </Row>
    );
  }
  if (!row) {
    return <Lines title={t`Ready`} detail={t`Drag a player to substitute`} />;
  }
  const card = row.events.find(event => isCard(event) && event.countsAsFoul);
  const summary = (
    <Row fill gap="xs">
      <EventMark kind={row.kind} />
      <Lines
        title={`${row.minute}′ ${row.title}`}
        isGuest={row.person?.isGuest}
        detail={card ? t`+1 team foul · Take off` : row.detail}
        isOffer={Boolean(card)}
      />
    </Row>
  );
  return card ? (
    <Touchable
      accessibilityHint={t`Keeps the card and takes its foul off the count`}
      onPress={() =>
        runOnMatch(
          record.match.id,
          editEvents([{ ...card, countsAsFoul: false }]),
        )
      }
      style={styles.offer}
    >
      {summary}
    </Touchable>
  ) : (
    summary
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 15, lineHeight: 18 },
  offer: { flex: 1, height: size.touch },
});
