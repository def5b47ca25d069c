import xor from 'lodash/xor';
import { useState } from 'react';
import { explainRefusal } from '../../components/explainRefusal';
import { GuestModal } from '../../components/guests';
import { cardOf, spokenPerson } from '../../components/personMarks';
import { RestTime, StintTime } from '../../components/PlayerTimes';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { TileGrid } from '../../components/prompts/TileGrid';
import { clockNote } from '../../components/prompts/usePlayerEntry';
import {
  BenchTile,
  Button,
  OpenSeat,
  Section,
  Sheet,
  useLayout,
} from '../../design-system';
import { SLOTS, type MatchRecord } from '../../domain/match';
import type { Lineup } from '../../engine/match/lineup';
import { momentAt } from '../../engine/match/reading';
import { refusalIfSentOff } from '../../engine/match/recording';
import { replay } from '../../engine/match/replay';
import { changeLineup, planChanges } from '../../engine/match/substitutions';
import { usePeople, useRun } from '../../store/matchHooks';
import { FourList } from './FourList';

type Props = {
  record: MatchRecord;
  lastMatch?: MatchRecord;
  onClose: () => void;
};

function confirmLabel(off: string[], on: string[]) {
  if (off.length <= on.length) {
    return 'Make changes';
  }
  return on.length === 0
    ? 'Off without replacement'
    : `Make changes, ${off.length - on.length} short`;
}

/** Several changes as one action. */
export function SubSheet({ record, lastMatch, onClose }: Props) {
  const matchId = record.match.id;
  const run = useRun(matchId);
  const { isWide } = useLayout();
  const people = usePeople(record);
  const played = replay(record);
  const [at] = useState(() => momentAt(record, Date.now()));
  const [picked, setPicked] = useState<string[]>([]);
  const [isAddingGuest, setAddingGuest] = useState(false);
  const on = picked.filter(id => played.bench.includes(id));
  const off = xor(picked, on);
  const plan = planChanges(record, off, on);

  const sendOn = (lineup: Lineup) =>
    explainRefusal(run(changeLineup({ ...played.lineup, ...lineup }, at))) &&
    onClose();

  function toggle(personId: string) {
    const refusal = refusalIfSentOff(record, [personId]);
    return refusal
      ? explainRefusal(refusal)
      : setPicked(xor(picked, [personId]));
  }

  const tiles = (ids: (string | undefined)[], Time: typeof StintTime) =>
    ids.map(id => {
      const person = people.get(id ?? '');
      const card = cardOf(played, id);
      const isPicked = picked.includes(id ?? '');
      return (
        person && (
          <BenchTile
            key={person.id}
            testID={`pick-${person.number ?? person.id}`}
            label={spokenPerson(person, card, isPicked && 'selected')}
            shirt={person}
            card={card}
            chosen={isPicked}
            onPress={() => toggle(person.id)}
          >
            <Time matchId={matchId} personId={id} />
          </BenchTile>
        )
      );
    });

  return (
    <Sheet
      title="Substitution"
      note={clockNote(record, at)}
      action={<PromptClock record={record} />}
      onClose={onClose}
      footer={
        <Button
          tone="primary"
          label={plan.ok ? confirmLabel(off, on) : plan.message}
          disabled={!plan.ok || picked.length === 0}
          onPress={() => plan.ok && sendOn(plan.value)}
        />
      }
    >
      <FourList record={record} lastMatch={lastMatch} onPick={sendOn} />
      <Section title="Pick who comes off">
        <TileGrid columns={5}>
          {tiles(
            [...SLOTS].reverse().map(slot => played.lineup[slot]),
            StintTime,
          )}
        </TileGrid>
      </Section>
      <Section title="And who goes on, in the same order">
        <TileGrid columns={isWide ? 10 : 5}>
          {tiles(played.bench, RestTime)}
          <OpenSeat
            label="Add guest"
            text="Guest"
            icon="addPerson"
            onPress={() => setAddingGuest(true)}
          />
        </TileGrid>
      </Section>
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
