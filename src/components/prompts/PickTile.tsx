import { t } from '@lingui/core/macro';
import { memo, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import {
  BenchTile,
  ShirtMarks,
  size,
  Text,
  Touchable,
  useBlockStyles,
  type CardColour,
} from '../../design-system';
import type { Person } from '../../engine/match/queries/people';
import { spokenPerson } from '../../presenters/people';
import { useMinutesPlayed, type StintTime } from '../PlayerTimes';
import { cellIn } from './TileGrid';

type Props = {
  matchId: string;
  person: Person;
  card?: CardColour;
  columns: number;
  large?: boolean;
  chosen?: boolean;
  turn?: number;
  /** The time to show under the name. With it come the minutes played. */
  Time?: typeof StintTime;
  hasPlayedLeast?: boolean;
  /** Smaller type, so that a word and a time fit on one line. */
  isNarrow?: boolean;
  /** Shown, but not to be picked. */
  isTaken: boolean;
  onPick: (personId: string) => void;
};

const SMALLEST_CELL = { width: size.touch, height: size.touch };

type TimedProps = ComponentProps<typeof BenchTile> &
  Required<Pick<Props, 'matchId' | 'Time'>> & { shirt: Person };

function TimedTile({ matchId, Time, ...tile }: TimedProps) {
  const whose = { matchId, personId: tile.shirt.id };
  const minutes = useMinutesPlayed(whose);
  return <BenchTile {...tile} minutes={minutes} foot={<Time {...whose} />} />;
}

/** A player in a prompt. */
export const PickTile = memo(
  ({
    matchId,
    person,
    card,
    columns,
    large,
    chosen,
    turn,
    Time,
    hasPlayedLeast,
    isNarrow,
    isTaken,
    onPick,
  }: Props) => {
    const blocks = useBlockStyles();
    const touch = {
      label: spokenPerson(
        person,
        card,
        hasPlayedLeast && t`has played least`,
        chosen && t`selected`,
      ),
      testID: isTaken ? undefined : `pick-${person.number ?? person.id}`,
      onPress: isTaken ? undefined : () => onPick(person.id),
    };
    if (!large) {
      const tile = {
        ...touch,
        shirt: person,
        card,
        chosen,
        turn,
        style: cellIn(columns),
      };
      return Time ? (
        <TimedTile
          {...tile}
          matchId={matchId}
          Time={Time}
          owed={hasPlayedLeast}
          cell={isNarrow ? SMALLEST_CELL : undefined}
        />
      ) : (
        <BenchTile {...tile} />
      );
    }
    const ink = chosen ? 'ink' : 'text';
    return (
      <Touchable
        {...touch}
        feedback="sink"
        style={[
          blocks[chosen ? 'signal' : 'plain'],
          styles.large,
          cellIn(columns),
        ]}
      >
        <Text variant="clock" color={ink}>
          {person.number ?? '–'}
        </Text>
        <Text variant="name" color={ink} numberOfLines={1}>
          {person.shortName}
        </Text>
        <ShirtMarks shirt={person} card={card} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  large: {
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
});
