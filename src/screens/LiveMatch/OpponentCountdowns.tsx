import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardMark, Row, Stack, Text } from '../../design-system';
import { opponentCountdownsMs } from '../../engine/match/queries/opponents';
import { formatRemaining } from '../../presenters/figures';
import { useMatchValue } from '../../store/matchHooks';

/** With a third off court the match cannot go on. */
const MOST_SHOWN = 2;

type Props = { matchId: string; children: ReactNode };

/** What is left of each of their reds' two minutes, under their name, which makes way for a second. */
export function OpponentCountdowns({ matchId, children }: Props) {
  const times = useMatchValue(matchId, (record, now) =>
    opponentCountdownsMs(record, now).map(formatRemaining).join(),
  );
  const shown = times ? times.split(',', MOST_SHOWN) : [];
  if (shown.length === 0) {
    return children;
  }
  return (
    <Stack style={styles.column}>
      {shown.length < MOST_SHOWN && children}
      {shown.map((time, place) => (
        <Row
          key={place}
          accessible
          role="timer"
          aria-label={t`They are a player short for ${time}`}
          testID="opp-countdown"
          style={styles.countdown}
        >
          <CardMark card="red" />
          <Text
            variant="figureSmall"
            color="onSlab"
            maxFontSizeMultiplier={1}
            style={styles.time}
          >
            {time}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, minWidth: 48 },
  countdown: { gap: 3 },
  time: { lineHeight: 18 },
});
