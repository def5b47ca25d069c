import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  useBoard,
  useBoardState,
} from '../../components/LineupBoard/boardContext';
import { OfferButton } from '../../components/OfferButton';
import { LinkButton, Row } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { startClock } from '../../engine/match/commands/clock';
import { actionsOf } from '../../engine/match/queries/actions';
import { hasClockRun } from '../../engine/match/queries/reading';
import { spokenList } from '../../i18n/phrases';
import { opponentInText } from '../../presenters/people';
import { actionRow, type TimelineRow } from '../../presenters/timeline';
import { runOnMatch } from '../../store/matches';
import { useCast } from '../../store/matchHooks';
import { EarlierSheet } from './EarlierSheet';
import { useOffers } from './offers';
import { StripLines } from './StripLines';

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

/** A narrow strip cuts the detail short, so a sending-off is told in the title. */
function headline({ kind, title, detail, events }: TimelineRow) {
  const name = opponentInText(events[0] ?? {}) ?? title;
  return kind === 'secondYellow'
    ? { title: t`${name} sent off`, detail: t`Second yellow` }
    : { title, detail };
}

type Props = { record: MatchRecord; onEditGuest: (guestId: string) => void };

/** Confirms what was just entered and offers to put it right, or guides the second tap of a change. */
export function LatestAction({ record, onEditGuest }: Props) {
  const { deselect } = useBoard();
  const selected = useBoardState(state => state.selected);
  const row = useLatestRow(record);
  const [offer, ...otherOffers] = useOffers(record, row);
  const [isMoving, setMoving] = useState(false);

  if (selected) {
    const { person } = selected;
    return (
      <Row fill gap="xs" testID="latest">
        <StripLines
          title={person?.shortName ?? selected.caption}
          isGuest={person?.isGuest}
          advice={t`Tap who changes places`}
          hint={t`Cancels the selection`}
          onPress={deselect}
        />
        {person?.isGuest && (
          <LinkButton label={t`Edit`} onPress={() => onEditGuest(person.id)} />
        )}
      </Row>
    );
  }
  const link = hasClockRun(record)
    ? { link: t`It was earlier…`, onPress: () => setMoving(true) }
    : {
        link: t`Start the clock`,
        onPress: () => runOnMatch(record.match.id, startClock),
      };
  return (
    <Row fill gap="xs" testID="latest">
      {row ? (
        <StripLines
          {...headline(row)}
          {...link}
          kind={row.kind}
          minute={row.minute}
          isGuest={row.person?.isGuest}
          isBesideOffer={Boolean(offer)}
        />
      ) : (
        <StripLines title={t`Ready`} advice={t`Drag a player to substitute`} />
      )}
      {offer && <OfferButton {...offer} />}
      {isMoving && row && (
        <EarlierSheet
          record={record}
          row={row}
          offers={otherOffers}
          onClose={() => setMoving(false)}
        />
      )}
    </Row>
  );
}
