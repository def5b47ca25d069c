import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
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
import { onCourt, type Lineup } from '../../engine/match/lineup';
import type { Four } from '../../engine/match/queries/fours';
import type { People } from '../../engine/match/queries/people';
import { byShirtNumber } from '../../engine/teams/squad';
import { dotted } from '../../i18n/phrases';
import { formatDuration, signed } from '../../presenters/figures';
import { nameInText } from '../../presenters/people';

const FIRST_FOURS = 3;

function FourWords({
  four,
  people,
  warning,
}: { four: Four } & Pick<Props, 'people' | 'warning'>) {
  const players = byShirtNumber(
    onCourt(four.lineup).flatMap(id => people.get(id) ?? []),
  );
  const time = formatDuration(four.togetherMs);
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
          {dotted(
            four.fromLastMatch
              ? t`${time} together last match`
              : t`${time} together`,
            signed(four.plusMinus),
          )}
        </Text>
        {warning ? (
          <Text variant="nameSmall" color="danger">
            {warning}
          </Text>
        ) : null}
      </Stack>
      <Icon name="up" color="action" />
    </>
  );
}

type Props = {
  fours: Four[];
  people: People;
  /** What else sending any of them on would do. */
  warning?: string;
  onPick: (outfield: Lineup) => void;
};

export function FourList({ fours, onPick, ...words }: Props) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? fours : fours.slice(0, FIRST_FOURS);
  return (
    <Section title={t`Send a four on, in one tap`}>
      <ListCard>
        {shown.map((four, position) => (
          <Touchable
            key={position}
            testID="four"
            onPress={() => onPick(four.lineup)}
            style={styles.row}
          >
            <FourWords {...words} four={four} />
          </Touchable>
        ))}
        {fours.length > shown.length && (
          <LinkButton
            label={t`More fours`}
            icon="expand"
            onPress={() => setShowsAll(true)}
          />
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
