import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useFollowFlag } from '../../components/corrections/useFollowFlag';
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
  type ColorRole,
} from '../../design-system';
import { isCard } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { editEvents } from '../../engine/match/commands/corrections';
import { actionsOf } from '../../engine/match/queries/actions';
import { spokenList } from '../../i18n/phrases';
import { actionRow, type TimelineRow } from '../../presenters/timeline';
import { runOnMatch } from '../../store/matches';
import { useCast } from '../../store/matchHooks';

type LinesProps = {
  title: string;
  isGuest?: boolean;
  detail: string;
  /** Set when the detail is something to tap. */
  offerColor?: ColorRole;
};

function Lines({ title, isGuest, detail, offerColor }: LinesProps) {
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
        variant={offerColor ? 'nameSmall' : 'caption'}
        color={offerColor ?? 'textSecond'}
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
  const spoken = row && spokenList(row.title, row.detail, row.warning);
  useEffect(() => {
    if (spoken) {
      AccessibilityInfo.announceForAccessibility(spoken);
    }
  }, [spoken, row?.key]);
  return row;
}

type Offer = {
  words: string;
  color: ColorRole;
  hint: string;
  take: () => void;
};

/** What one tap on the latest entry would put right, if anything. */
function useOffer(record: MatchRecord, row?: TimelineRow): Offer | undefined {
  const followFlag = useFollowFlag(record);
  if (row?.offCourtId && row.warning) {
    return {
      words: row.warning,
      color: 'danger',
      hint: t`Adds the stint that was missed`,
      take: () => followFlag(row),
    };
  }
  const card = row?.events.find(event => isCard(event) && event.countsAsFoul);
  return (
    card && {
      words: t`+1 team foul · Take off`,
      color: 'action',
      hint: t`Keeps the card and takes its foul off the count`,
      take: () =>
        runOnMatch(
          record.match.id,
          editEvents([{ ...card, countsAsFoul: false }]),
        ),
    }
  );
}

type Props = { record: MatchRecord; onEditGuest: (guestId: string) => void };

/** Confirms what was just entered, or guides the second tap of a change. */
export function LatestAction({ record, onEditGuest }: Props) {
  const selected = useBoardState(state => state.selected);
  const row = useLatestRow(record);
  const offer = useOffer(record, row);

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
  const summary = (
    <Row fill gap="xs">
      <EventMark kind={row.kind} />
      <Lines
        title={`${row.minute}′ ${row.title}`}
        isGuest={row.person?.isGuest}
        detail={offer?.words ?? row.detail}
        offerColor={offer?.color}
      />
    </Row>
  );
  return offer ? (
    <Touchable
      accessibilityHint={offer.hint}
      onPress={offer.take}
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
