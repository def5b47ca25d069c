import { StyleSheet } from 'react-native';
import {
  BenchTile,
  Key,
  Row,
  Section,
  Sheet,
  ShirtMarks,
  Text,
  Touchable,
  useBlockStyles,
  useLayout,
} from '../../design-system';
import type { MatchRecord, Slot } from '../../domain/match';
import { replay } from '../../engine/match/replay';
import { usePeople } from '../../store/matchHooks';
import { cardOf, spokenPerson } from '../personMarks';
import { PromptClock } from './ClockToggle';
import { TileGrid } from './TileGrid';

const OUTFIELD: Slot[] = ['PIV', 'LW', 'RW', 'DEF'];

type Props = {
  record: MatchRecord;
  title: string;
  note?: string;
  keeperFirst?: boolean;
  /** Someone who cannot be the answer: the scorer, for the assist. */
  withoutId?: string;
  /** Answers that are not a player. */
  others?: { label: string; onPress: () => void }[];
  onPick: (personId: string) => void;
  onClose: () => void;
};

/** Asks for a player: those on court first and large, and the bench below. */
export function PlayerPrompt({
  record,
  keeperFirst,
  withoutId,
  others = [],
  onPick,
  ...sheet
}: Props) {
  const blocks = useBlockStyles();
  const { isWide } = useLayout();
  const people = usePeople(record);
  const played = replay(record);
  const slots: Slot[] = keeperFirst ? ['GK', ...OUTFIELD] : [...OUTFIELD, 'GK'];
  const choices = (ids: (string | undefined)[]) =>
    ids.flatMap(id => {
      const shirt = id === withoutId ? undefined : people.get(id ?? '');
      const card = cardOf(played, id);
      return shirt
        ? {
            shirt,
            card,
            label: spokenPerson(shirt, card),
            testID: `pick-${shirt.number ?? shirt.id}`,
            onPress: () => onPick(shirt.id),
          }
        : [];
    });
  const bench = choices(played.bench);

  return (
    <Sheet {...sheet} action={<PromptClock record={record} />}>
      <TileGrid columns={isWide ? 5 : 3}>
        {choices(slots.map(slot => played.lineup[slot])).map(
          ({ shirt, card, ...touch }, position) => (
            <Touchable
              key={position}
              {...touch}
              feedback="sink"
              style={[blocks.plain, styles.large]}
            >
              <Text variant="clock">{shirt.number ?? '–'}</Text>
              <Text variant="name" numberOfLines={1}>
                {shirt.shortName}
              </Text>
              <ShirtMarks shirt={shirt} card={card} />
            </Touchable>
          ),
        )}
      </TileGrid>
      {others.length > 0 && (
        <Row gap="sm">
          {others.map(other => (
            <Key
              key={other.label}
              {...other}
              tone="quiet"
              style={styles.other}
            />
          ))}
        </Row>
      )}
      {bench.length > 0 && (
        <Section title="Bench">
          <TileGrid columns={isWide ? 10 : 5}>
            {bench.map((choice, position) => (
              <BenchTile key={position} {...choice} />
            ))}
          </TileGrid>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  large: {
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    marginRight: 2,
  },
  other: { flex: 1, minHeight: 48 },
});
