import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Icon,
  LinkButton,
  ListCard,
  ListRow,
  Section,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { offeredFours } from '../../engine/match/fours';
import { onCourt, type Lineup } from '../../engine/match/lineup';
import { nameInText } from '../../engine/match/people';
import { formatDuration } from '../../engine/match/time';
import { byShirtNumber } from '../../engine/teams/squad';
import { signed } from '../../engine/text';
import { usePeople } from '../../store/matchHooks';

const FIRST_FOURS = 3;

type Props = {
  record: MatchRecord;
  lastMatch?: MatchRecord;
  onPick: (outfield: Lineup) => void;
};

export function FourList({ record, lastMatch, onPick }: Props) {
  const people = usePeople(record);
  // Worked out once, so that the rows cannot change under the finger.
  const [fours] = useState(() => offeredFours(record, lastMatch, Date.now()));
  const [limit, setLimit] = useState(FIRST_FOURS);
  if (fours.length === 0) {
    return null;
  }
  return (
    <Section title="Send a four on, in one tap">
      <ListCard>
        {fours
          .slice(0, limit)
          .map(({ lineup, togetherMs, plusMinus, fromLastMatch }, position) => {
            const four = byShirtNumber(
              onCourt(lineup).flatMap(id => people.get(id) ?? []),
            );
            return (
              <ListRow
                key={position}
                testID="four"
                title={four.map(nameInText).join(', ')}
                detail={`${formatDuration(togetherMs)} together${fromLastMatch ? ' last match' : ''} · ${signed(plusMinus)}`}
                leading={
                  <Text
                    variant="figure"
                    maxFontSizeMultiplier={1}
                    style={styles.numbers}
                  >
                    {four.map(({ number }) => number ?? '–').join('·')}
                  </Text>
                }
                trailing={<Icon name="up" color="action" />}
                onPress={() => onPick(lineup)}
              />
            );
          })}
        {fours.length > limit && (
          <LinkButton
            label="More fours"
            icon="expand"
            onPress={() => setLimit(Infinity)}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ numbers: { width: 104, fontSize: 22 } });
