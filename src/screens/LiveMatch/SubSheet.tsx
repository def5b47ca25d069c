import xor from 'lodash/xor';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { explainRefusal } from '../../components/explainRefusal';
import { GuestModal } from '../../components/guests';
import { usePreview } from '../../components/LineupBoard/usePreview';
import { cardOf } from '../../components/personMarks';
import { RestTime, StintTime } from '../../components/PlayerTimes';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { PickTile } from '../../components/prompts/PickTile';
import { OUTFIELD } from '../../components/prompts/PlayerPrompt';
import { cellIn, TileGrid } from '../../components/prompts/TileGrid';
import { clockNote } from '../../components/prompts/usePlayerEntry';
import {
  Key,
  OpenSeat,
  Section,
  Sheet,
  Stack,
  standingBy,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { offeredFours } from '../../engine/match/fours';
import type { Lineup } from '../../engine/match/lineup';
import { refusalIfSentOff } from '../../engine/match/recording';
import { replay } from '../../engine/match/replay';
import { changeLineup, planChanges } from '../../engine/match/substitutions';
import type { Moment } from '../../engine/match/time';
import { useLastMatch, usePeople, useRun } from '../../store/matchHooks';
import { FourList } from './FourList';

type Props = {
  record: MatchRecord;
  /** When Sub was tapped. Until then the sheet waits out of sight. */
  at?: Moment;
  onClose: () => void;
};

const COLUMNS = 5;
const UNTOUCHED = {
  picked: [] as string[],
  showsAllFours: false,
  isAddingGuest: false,
};

function confirmLabel(off: string[], on: string[]) {
  if (off.length <= on.length) {
    return 'Make changes';
  }
  return on.length === 0
    ? 'Off without replacement'
    : `Make changes, ${off.length - on.length} short`;
}

function Prompt({ record, at, onClose }: Props) {
  const matchId = record.match.id;
  const run = useRun(matchId);
  const { isWide } = useLayout();
  const people = usePeople(record);
  const lastMatch = useLastMatch(record.match);
  const fours = useMemo(
    () => offeredFours(record, lastMatch, Date.now()),
    [record, lastMatch],
  );
  const hasOpened = useDeferredValue(at !== undefined);
  const [state, setState] = useState(UNTOUCHED);
  const update = (changes: Partial<typeof state>) =>
    setState({ ...state, ...changes });
  const played = replay(record);
  const { picked } = state;
  const on = picked.filter(id => played.bench.includes(id));
  const off = xor(picked, on);
  const isSplit = isWide && fours.length > 0;
  const plan = planChanges(record, off, on);

  function close() {
    setState(UNTOUCHED);
    onClose();
  }
  const changeTo = (lineup: Lineup) =>
    changeLineup({ ...played.lineup, ...lineup }, at);
  const sendOn = (lineup: Lineup) =>
    explainRefusal(run(changeTo(lineup))) && close();
  const preview = usePreview(matchId);
  const addGuest = useLatestCallback(() => update({ isAddingGuest: true }));
  const toggle = useLatestCallback((personId: string) => {
    const refusal = refusalIfSentOff(record, [personId]);
    return refusal
      ? explainRefusal(refusal)
      : update({ picked: xor(picked, [personId]) });
  });

  const tiles = (ids: (string | undefined)[], Time: typeof StintTime) =>
    ids
      .flatMap(id => people.get(id ?? '') ?? [])
      .map((person, position) => (
        <PickTile
          key={position}
          matchId={matchId}
          person={person}
          card={cardOf(played, person.id)}
          chosen={picked.includes(person.id)}
          columns={COLUMNS}
          Time={Time}
          hasTestID={hasOpened}
          onPick={toggle}
        />
      ));

  return (
    <Sheet
      title={at ? 'Substitution' : ''}
      note={at && clockNote(record, at)}
      action={<PromptClock record={record} />}
      onClose={close}
      footer={
        <Key
          tone="primary"
          label={plan.ok ? confirmLabel(off, on) : plan.message}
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
              onPick={at && sendOn}
              whileHeld={lineup => preview(changeTo(lineup))}
              showsAll={state.showsAllFours}
              onShowAll={() => update({ showsAllFours: true })}
            />
          </Stack>
        )}
        <Stack gap="md" fill={isSplit}>
          <Section title="Pick who comes off">
            <TileGrid>
              {tiles(
                [
                  ...OUTFIELD.map(slot => played.lineup[slot]),
                  played.lineup.GK,
                ],
                StintTime,
              )}
            </TileGrid>
          </Section>
          <Section title="And who goes on, in the same order">
            <TileGrid>
              {tiles(played.bench, RestTime)}
              <OpenSeat
                label="Add guest"
                text="Guest"
                icon="addPerson"
                onPress={addGuest}
                style={cellIn(COLUMNS)}
              />
            </TileGrid>
          </Section>
        </Stack>
      </Stack>
      {state.isAddingGuest && (
        <GuestModal
          record={record}
          run={run}
          onClose={() => update({ isAddingGuest: false })}
        />
      )}
    </Sheet>
  );
}

/** Several changes as one action. */
export const SubSheet = standingBy(Prompt, ({ at }) => at !== undefined);

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
