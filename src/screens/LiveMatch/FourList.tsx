import { memo } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import {
  Icon,
  LinkButton,
  ListCard,
  Section,
  size,
  space,
  Stack,
  Text,
  Touchable,
} from '../../design-system';
import type { Four } from '../../engine/match/fours';
import { onCourt, type Lineup } from '../../engine/match/lineup';
import { nameInText, type People } from '../../engine/match/people';
import { formatDuration } from '../../engine/match/time';
import { byShirtNumber } from '../../engine/teams/squad';
import { signed } from '../../engine/text';

const FIRST_FOURS = 3;

const FourWords = memo(({ four, people }: { four: Four; people: People }) => {
  const players = byShirtNumber(
    onCourt(four.lineup).flatMap(id => people.get(id) ?? []),
  );
  const when = four.fromLastMatch ? 'together last match' : 'together';
  return (
    <>
      <Text variant="figure" maxFontSizeMultiplier={1} style={styles.numbers}>
        {players.map(({ number }) => number ?? '–').join('·')}
      </Text>
      <Stack fill>
        <Text variant="nameSmall" numberOfLines={2}>
          {players.map(nameInText).join(', ')}
        </Text>
        <Text variant="caption" color="textSecond">
          {`${formatDuration(four.togetherMs)} ${when} · ${signed(four.plusMinus)}`}
        </Text>
      </Stack>
      <Icon name="up" color="action" />
    </>
  );
});

type Props = {
  fours: Four[];
  people: People;
  /** Absent while the sheet is out of sight. */
  onPick?: (outfield: Lineup) => void;
  whileHeld: (outfield: Lineup) => ViewProps;
  showsAll: boolean;
  onShowAll: () => void;
};

export function FourList({
  fours,
  people,
  onPick,
  whileHeld,
  showsAll,
  onShowAll,
}: Props) {
  const shown = showsAll ? fours : fours.slice(0, FIRST_FOURS);
  return (
    <Section title="Send a four on, in one tap">
      <ListCard>
        {shown.map((four, position) => (
          <Touchable
            key={position}
            testID={onPick && 'four'}
            onPress={() => onPick?.(four.lineup)}
            {...whileHeld(four.lineup)}
            style={styles.row}
          >
            <FourWords four={four} people={people} />
          </Touchable>
        ))}
        {fours.length > shown.length && (
          <LinkButton label="More fours" icon="expand" onPress={onShowAll} />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  numbers: { minWidth: 100, fontSize: 22, letterSpacing: 0.8 },
});
