import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  BenchTile,
  ShirtMarks,
  Text,
  Touchable,
  useBlockStyles,
  type CardColour,
} from '../../design-system';
import type { Person } from '../../engine/match/queries/people';
import { spokenPerson } from '../../presenters/people';
import type { StintTime } from '../PlayerTimes';
import { cellIn } from './TileGrid';

type Props = {
  matchId: string;
  person: Person;
  card?: CardColour;
  columns: number;
  large?: boolean;
  chosen?: boolean;
  /** The time to show beside the number. */
  Time?: typeof StintTime;
  /** Shown, but not to be picked. */
  isTaken: boolean;
  onPick: (personId: string) => void;
};

/** A player in a prompt. */
export const PickTile = memo(
  ({
    matchId,
    person,
    card,
    columns,
    large,
    chosen,
    Time,
    isTaken,
    onPick,
  }: Props) => {
    const blocks = useBlockStyles();
    const touch = {
      label: spokenPerson(person, card, chosen && t`selected`),
      testID: isTaken ? undefined : `pick-${person.number ?? person.id}`,
      onPress: isTaken ? undefined : () => onPick(person.id),
    };
    const ink = chosen ? 'ink' : 'text';
    return large ? (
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
    ) : (
      <BenchTile
        {...touch}
        shirt={person}
        card={card}
        chosen={chosen}
        style={cellIn(columns)}
      >
        {Time && <Time matchId={matchId} personId={person.id} />}
      </BenchTile>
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
