import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  Key,
  Row,
  Section,
  Sheet,
  standingBy,
  useLayout,
} from '../../design-system';
import type { MatchRecord, Slot } from '../../domain/match';
import { replay } from '../../engine/match/replay';
import { usePeople } from '../../store/matchHooks';
import { cardOf } from '../personMarks';
import { PromptClock } from './ClockToggle';
import { PickTile } from './PickTile';
import { TileGrid } from './TileGrid';

export const OUTFIELD: Slot[] = ['PIV', 'LW', 'RW', 'DEF'];

export type Question = {
  title: string;
  note?: string;
  keeperFirst?: boolean;
  /** The scorer, who stays in place during the assist and cannot be picked. */
  takenId?: string;
  /** Answers that are not a player. */
  others: { label: string; onPress: () => void }[];
  onPick: (personId: string) => void;
};

type Props = {
  record: MatchRecord;
  /** With none, the prompt waits out of sight. */
  question?: Question;
  onClose: () => void;
};

function Prompt({ record, question, onClose }: Props) {
  const { isWide } = useLayout();
  const people = usePeople(record);
  const played = replay(record);
  const pick = useLatestCallback((personId: string) =>
    personId === question?.takenId ? undefined : question?.onPick(personId),
  );
  const {
    title = '',
    note,
    keeperFirst,
    takenId,
    others = [],
  } = question ?? {};
  const slots: Slot[] = keeperFirst ? ['GK', ...OUTFIELD] : [...OUTFIELD, 'GK'];
  const columns = isWide ? { court: 5, bench: 10 } : { court: 3, bench: 5 };
  const tiles = (ids: (string | undefined)[], large?: boolean) =>
    ids
      .flatMap(id => people.get(id ?? '') ?? [])
      .map((person, position) => (
        <PickTile
          key={position}
          matchId={record.match.id}
          person={person}
          card={cardOf(played, person.id)}
          columns={columns[large ? 'court' : 'bench']}
          large={large}
          chosen={person.id === takenId}
          hasTestID={question !== undefined && person.id !== takenId}
          onPick={pick}
        />
      ));

  return (
    <Sheet
      title={title}
      note={note}
      action={<PromptClock record={record} />}
      onClose={onClose}
    >
      <TileGrid>
        {tiles(
          slots.map(slot => played.lineup[slot]),
          true,
        )}
      </TileGrid>
      {others.length > 0 && (
        <Row gap="sm">
          {others.map((other, position) => (
            <Key key={position} {...other} tone="quiet" style={styles.other} />
          ))}
        </Row>
      )}
      {played.bench.length > 0 && (
        <Section title="Bench">
          <TileGrid>{tiles(played.bench)}</TileGrid>
        </Section>
      )}
    </Sheet>
  );
}

/** Asks for a player: those on court first and large, and the bench below. */
export const PlayerPrompt = standingBy(
  Prompt,
  ({ question }) => question !== undefined,
);

const styles = StyleSheet.create({ other: { flex: 1, minHeight: 48 } });
