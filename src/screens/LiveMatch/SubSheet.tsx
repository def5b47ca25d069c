import { t } from '@lingui/core/macro';
import max from 'lodash/max';
import without from 'lodash/without';
import xor from 'lodash/xor';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GuestModal } from '../../components/guests/GuestModal';
import { RestTime, TimeOn } from '../../components/PlayerTimes';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { courtOrder, PickTiles } from '../../components/prompts/PickTiles';
import { cellIn } from '../../components/prompts/TileGrid';
import { clockNote } from '../../components/prompts/usePlayerEntry';
import {
  Key,
  OpenSeat,
  Section,
  Sheet,
  Stack,
  useLayout,
} from '../../design-system';
import { SLOTS, type MatchRecord } from '../../domain/match';
import type { Moment } from '../../domain/time';
import { refusalIfSentOff } from '../../engine/match/commands/recording';
import {
  changeLineup,
  planChanges,
} from '../../engine/match/commands/substitutions';
import type { Lineup } from '../../engine/match/lineup';
import { shortHandedLeftMs } from '../../engine/match/queries/advice';
import { offeredFours } from '../../engine/match/queries/fours';
import { leastPlayedId } from '../../engine/match/queries/leastPlayed';
import { replay } from '../../engine/match/replay';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { formatRemaining } from '../../presenters/figures';
import { refusalText } from '../../presenters/refusals';
import { useLastMatch, usePeople, useRun } from '../../store/matchHooks';
import { FourList } from './FourList';

type Props = {
  record: MatchRecord;
  /** When Sub was tapped. */
  at: Moment;
  onClose: () => void;
};

const COLUMNS = 5;

function confirmLabel(off: string[], on: string[]) {
  if (off.length <= on.length) {
    return t`Make changes`;
  }
  return on.length === 0
    ? t`Off without replacement`
    : t`Make changes, ${off.length - on.length} short`;
}

/** A four takes every outfield slot, also one that a red card has emptied. */
function refillWarning(record: MatchRecord, now: number) {
  const leftMs = max(
    without(SLOTS, 'GK').map(slot => shortHandedLeftMs(record, slot, now)),
  );
  if (leftMs === undefined) {
    return undefined;
  }
  return leftMs > 0
    ? t`Fills the red’s slot ${formatRemaining(leftMs)} early`
    : t`Fills the red’s slot`;
}

/** Several changes as one action. */
export function SubSheet({ record, at, onClose }: Props) {
  const matchId = record.match.id;
  const run = useRun(matchId);
  const { isWide, isLow } = useLayout();
  const people = usePeople(record);
  const lastMatch = useLastMatch(record.match);
  const [openedAt] = useState(Date.now);
  const fours = offeredFours(record, lastMatch, openedAt);
  const [picked, setPicked] = useState<string[]>([]);
  const [isAddingGuest, setAddingGuest] = useState(false);
  const played = replay(record);
  const on = picked.filter(id => played.bench.includes(id));
  const off = xor(picked, on);
  const isSplit = (isWide || isLow) && fours.length > 0;
  const plan = planChanges(record, off, on);

  const sendOn = (lineup: Lineup) =>
    acceptedOrTold(run(changeLineup({ ...played.lineup, ...lineup }, at))) &&
    onClose();
  const toggle = (personId: string) => {
    const refusal = refusalIfSentOff(record, [personId]);
    return refusal
      ? acceptedOrTold(refusal)
      : setPicked(ids => xor(ids, [personId]));
  };

  const tiles = {
    record,
    chosenIds: picked,
    isOrdered: true,
    columns: COLUMNS,
    onPick: toggle,
  };
  return (
    <Sheet
      title={t`Substitution`}
      note={clockNote(record, at)}
      action={<PromptClock record={record} />}
      onClose={onClose}
      footer={
        <Key
          tone="primary"
          label={plan.ok ? confirmLabel(off, on) : refusalText(plan)}
          disabled={!plan.ok || picked.length === 0}
          onPress={() => plan.ok && sendOn(plan.value)}
        />
      }
    >
      <Stack gap="md" style={isSplit && styles.sideBySide}>
        {fours.length > 0 && (
          <Stack fill={isSplit}>
            <FourList
              fours={fours}
              people={people}
              warning={refillWarning(record, openedAt)}
              onPick={sendOn}
            />
          </Stack>
        )}
        <Stack gap="md" fill={isSplit}>
          <Section title={t`Pick who comes off`}>
            <PickTiles
              {...tiles}
              personIds={courtOrder(played.lineup)}
              Time={TimeOn}
            />
          </Section>
          <Section title={t`And who goes on, in the same order`}>
            <PickTiles
              {...tiles}
              personIds={played.bench}
              Time={RestTime}
              leastPlayedId={leastPlayedId(record)}
            >
              <OpenSeat
                label={t`Add guest`}
                text={t({
                  message: 'Guest',
                  context: 'on the seat that adds one',
                })}
                icon="addPerson"
                onPress={() => setAddingGuest(true)}
                style={cellIn(COLUMNS)}
              />
            </PickTiles>
          </Section>
        </Stack>
      </Stack>
      {isAddingGuest && (
        <GuestModal
          record={record}
          run={run}
          onClose={() => setAddingGuest(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
