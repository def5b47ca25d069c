import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import type { ComponentProps, ReactNode } from 'react';
import { useLayout } from '../../design-system';
import type { MatchRecord, Slot } from '../../domain/match';
import type { Lineup } from '../../engine/match/lineup';
import { replay } from '../../engine/match/replay';
import { cardOf } from '../../presenters/people';
import { usePeople } from '../../store/matchHooks';
import { PickTile } from './PickTile';
import { TileGrid } from './TileGrid';

const OUTFIELD: Slot[] = ['PIV', 'LW', 'RW', 'DEF'];

/** Those on court, in the order that prompts show them. */
export const courtOrder = (lineup: Lineup, keeperFirst?: boolean) => {
  const outfield = OUTFIELD.map(slot => lineup[slot]);
  return compact(
    keeperFirst ? [lineup.GK, ...outfield] : [...outfield, lineup.GK],
  );
};

type Props = Pick<
  ComponentProps<typeof PickTile>,
  'columns' | 'large' | 'Time' | 'onPick'
> & {
  record: MatchRecord;
  personIds: string[];
  chosenIds?: string[];
  /** The order in which they were chosen matters. */
  isOrdered?: boolean;
  /** Someone who stays in place and cannot be picked. */
  takenId?: string;
  leastPlayedId?: string;
  /** Further tiles, after the players. */
  children?: ReactNode;
};

/** A prompt's grid of players. */
export function PickTiles({
  record,
  personIds,
  chosenIds,
  isOrdered,
  takenId,
  leastPlayedId,
  children,
  ...tile
}: Props) {
  const people = usePeople(record);
  const played = replay(record);
  const chosenHere = isOrdered ? intersection(chosenIds, personIds) : [];
  const { isNarrow } = useLayout();
  return (
    <TileGrid>
      {personIds
        .flatMap(id => people.get(id) ?? [])
        .map(person => (
          <PickTile
            {...tile}
            key={person.id}
            matchId={record.match.id}
            person={person}
            isNarrow={isNarrow}
            card={cardOf(played, person.id)}
            chosen={person.id === takenId || chosenIds?.includes(person.id)}
            turn={
              chosenHere.length > 1
                ? chosenHere.indexOf(person.id) + 1
                : undefined
            }
            hasPlayedLeast={person.id === leastPlayedId}
            isTaken={person.id === takenId}
          />
        ))}
      {children}
    </TileGrid>
  );
}
