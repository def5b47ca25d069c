import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { cellIn, TileGrid } from '../../components/prompts/TileGrid';
import {
  ShirtMarks,
  Text,
  Touchable,
  useBlockStyles,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Person } from '../../engine/match/queries/people';
import { takersOf } from '../../engine/shootout/standing';
import { byShirtNumber } from '../../engine/teams/squad';
import { spokenPerson } from '../../presenters/people';
import { usePeople } from '../../store/matchHooks';

/** From this height, a full squad fits in large tiles. */
const ROOMY_HEIGHT = 760;

type TileProps = {
  person: Person;
  isChosen: boolean;
  hasKicked: boolean;
  onChoose: (personId: string | undefined) => void;
};

const Taker = memo(({ person, isChosen, hasKicked, onChoose }: TileProps) => {
  const blocks = useBlockStyles();
  const { height, isTablet } = useLayout();
  const isRoomy = height >= ROOMY_HEIGHT;
  const resting = hasKicked
    ? ({ block: 'disabled', ink: 'textSecond' } as const)
    : ({ block: 'plain', ink: 'text' } as const);
  const ink = isChosen ? 'ink' : resting.ink;
  return (
    <Touchable
      testID={`pick-${person.number ?? person.id}`}
      label={spokenPerson(
        person,
        undefined,
        hasKicked && t`has kicked`,
        isChosen && t`selected`,
      )}
      feedback="sink"
      onPress={() => onChoose(isChosen ? undefined : person.id)}
      style={[
        blocks[isChosen ? 'signal' : resting.block],
        styles.tile,
        isRoomy && styles.roomy,
        isTablet && styles.onTablet,
        cellIn(4),
      ]}
    >
      <Text
        variant={isRoomy ? 'display' : 'figure'}
        color={ink}
        allowFontScaling={false}
      >
        {person.number ?? '–'}
      </Text>
      <Text
        variant={isRoomy ? 'name' : 'nameSmall'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.name}
      >
        {person.shortName}
      </Text>
      <ShirtMarks shirt={person} />
    </Touchable>
  );
});

type Props = Pick<TileProps, 'onChoose'> & {
  record: MatchRecord;
  chosenId?: string;
};

/** Everyone who may kick. Those who should wait are dimmed, and can still be chosen. */
export function Takers({ record, chosenId, onChoose }: Props) {
  const people = usePeople(record);
  const { eligible, waiting } = takersOf(record);
  return (
    <TileGrid>
      {byShirtNumber(eligible.flatMap(id => people.get(id) ?? [])).map(
        person => (
          <Taker
            key={person.id}
            person={person}
            isChosen={person.id === chosenId}
            hasKicked={waiting.includes(person.id)}
            onChoose={onChoose}
          />
        ),
      )}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  roomy: { minHeight: 72 },
  onTablet: { minHeight: 108 },
  name: { marginTop: -3 },
});
